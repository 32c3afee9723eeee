import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Button } from '@/components/Button';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { TintedIcon } from '@/components/TintedIcon';
import type { Transaction } from '@/data/api/schema';
import { useLines } from '@/data/queries/home';
import { isDueForRenewal } from '@/domain/lines/renewal';
import { localizeText, t } from '@/i18n';
import { formatDayAndMonth } from '@/i18n/dates';

/** Offers "Renew now" after a recharge of the user's own line that is due for renewal. */
export function RenewalPrompt({ transaction }: { transaction: Transaction }) {
  const line = useLines().find(candidate => candidate.id === transaction.lineId);
  if (transaction.type !== 'recharge' || !line?.expiryDate) return null;
  if (!isDueForRenewal(line, transaction.createdAt)) return null;

  return (
    <ListSection>
      <ListItem
        leading={<TintedIcon icon={RefreshCw} tone="warning" />}
        title={localizeText(line.planName)}
        subtitle={t(line.status === 'expired' ? 'lines.expiredOn' : 'lineDetail.validUntil', {
          date: formatDayAndMonth(line.expiryDate),
        })}
        trailing={
          <Button
            isCompact
            requiresConnection
            label={t('renewal.renewNow')}
            onPress={() => router.dismissTo(`/line?sheet=renew&lineId=${line.id}`)}
          />
        }
      />
    </ListSection>
  );
}
