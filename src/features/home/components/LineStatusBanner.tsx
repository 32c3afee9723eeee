import { Banner } from '@/components/Banner';
import type { LineStatus } from '@/data/api/schema';
import { t } from '@/i18n';

export function LineStatusBanner({ status }: { status: LineStatus }) {
  if (status === 'suspended') {
    return (
      <Banner tone="error" title={t('home.suspendedTitle')} message={t('home.suspendedMessage')} />
    );
  }
  if (status === 'expired') {
    return (
      <Banner tone="warning" title={t('home.expiredTitle')} message={t('home.expiredMessage')} />
    );
  }
  return null;
}
