import { useState } from 'react';

import { Banner } from '@/components/Banner';
import type { LineStatus } from '@/data/api/schema';
import { ContactSheet } from '@/features/help';
import { t } from '@/i18n';

export function LineStatusBanner({ status }: { status: LineStatus }) {
  if (status === 'suspended') return <SuspensionBanner />;
  if (status === 'expired') {
    return (
      <Banner tone="warning" title={t('home.expiredTitle')} message={t('home.expiredMessage')} />
    );
  }
  return null;
}

function SuspensionBanner() {
  const [isContactOpen, setIsContactOpen] = useState(false);
  return (
    <>
      <Banner
        tone="error"
        title={t('home.suspendedTitle')}
        message={t('home.suspendedMessage')}
        action={{ label: t('help.contactUs'), onPress: () => setIsContactOpen(true) }}
      />
      {isContactOpen && <ContactSheet onClose={() => setIsContactOpen(false)} />}
    </>
  );
}
