import Headset from 'lucide-react-native/icons/headset';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { QueryContent } from '@/components/QueryContent';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SkeletonList } from '@/components/SkeletonBlock';
import type { Faq } from '@/data/api/schema';
import { useFaqsQuery } from '@/data/queries/catalog';
import { t } from '@/i18n';
import { ContactSheet } from './ContactSheet';

interface HelpLayoutProps {
  header: ReactNode;
  children: (faqs: Faq[]) => ReactNode;
}

/** Loads the FAQs. "Contact us" stays available even when they fail to load. */
export function HelpLayout({ header, children }: HelpLayoutProps) {
  const faqsQuery = useFaqsQuery();
  const [isContactOpen, setIsContactOpen] = useState(false);

  return (
    <ScreenLayout
      header={header}
      footer={
        <Button
          variant="secondary"
          icon={Headset}
          label={t('help.contactUs')}
          onPress={() => setIsContactOpen(true)}
        />
      }
    >
      <QueryContent query={faqsQuery} skeleton={<SkeletonList rowCount={6} />}>
        {children}
      </QueryContent>
      {isContactOpen && <ContactSheet onClose={() => setIsContactOpen(false)} />}
    </ScreenLayout>
  );
}
