import { router } from 'expo-router';
import Headset from 'lucide-react-native/icons/headset';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { QueryContent } from '@/components/QueryContent';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Sheet } from '@/components/Sheet';
import { SkeletonList } from '@/components/SkeletonBlock';
import { SupportContacts } from '@/components/SupportContacts';
import type { Faq } from '@/data/api/schema';
import { useFaqsQuery } from '@/data/queries/catalog';
import { t } from '@/i18n';

interface HelpLayoutProps {
  header: ReactNode;
  children: (faqs: Faq[]) => ReactNode;
}

/** Loads the FAQs. "Contact us" stays available even when they fail to load. */
export function HelpLayout({ header, children }: HelpLayoutProps) {
  const faqsQuery = useFaqsQuery();
  const [isContactOpen, setIsContactOpen] = useState(false);

  function openContactSheet() {
    Keyboard.dismiss();
    setIsContactOpen(true);
  }

  function openStores() {
    setIsContactOpen(false);
    router.push('/find-store');
  }

  return (
    <ScreenLayout
      header={header}
      footer={
        <Button
          variant="secondary"
          icon={Headset}
          label={t('help.contactUs')}
          onPress={openContactSheet}
        />
      }
    >
      <QueryContent query={faqsQuery} skeleton={<SkeletonList rowCount={6} />}>
        {children}
      </QueryContent>
      {isContactOpen && (
        <Sheet
          title={t('help.contactUs')}
          subtitle={t('help.contactHint')}
          onClose={() => setIsContactOpen(false)}
        >
          <SupportContacts />
          <Button
            variant="secondary"
            icon={MapPin}
            label={t('actions.find_store.title')}
            onPress={openStores}
          />
        </Sheet>
      )}
    </ScreenLayout>
  );
}
