import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListItem } from '@/components/ListItem';
import { TintedIcon } from '@/components/TintedIcon';
import type { Transaction } from '@/data/api/schema';
import { useLines } from '@/data/queries/home';
import { Column } from '@/design-system/layout';
import { isDueForRenewal } from '@/domain/lines/renewal';
import { localizeText, t } from '@/i18n';
import { formatDayAndMonth } from '@/i18n/dates';

/** Offers "Renew now" after a recharge of the user's own line that is due for renewal. */
export function RenewalPrompt({ transaction }: { transaction: Transaction }) {
  const line = useLines().find(candidate => candidate.id === transaction.lineId);
  if (transaction.type !== 'recharge' || !line?.expiryDate) return null;
  if (!isDueForRenewal(line, transaction.createdAt)) return null;

  return (
    <Card isFlush>
      <ListItem
        leading={<TintedIcon icon={RefreshCw} tone="warning" />}
        title={localizeText(line.planName)}
        subtitle={t(line.status === 'expired' ? 'lines.expiredOn' : 'lineDetail.validUntil', {
          date: formatDayAndMonth(line.expiryDate),
        })}
      />
      <Column style={{ paddingHorizontal: 16, paddingBottom: 16 }}>
        <Button
          isCompact
          requiresConnection
          label={t('renewal.renewNow')}
          onPress={() => router.dismissTo(`/line?sheet=renew&lineId=${line.id}`)}
        />
      </Column>
    </Card>
  );
}
