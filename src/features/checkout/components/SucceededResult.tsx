import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';

import { Button } from '@/components/Button';
import { describeNumber } from '@/components/lines/lineLabels';
import { ListSection } from '@/components/ListSection';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Text } from '@/components/Text';
import { listBreakdownRows } from '@/components/transactions/breakdownRows';
import { ReferenceRow } from '@/components/transactions/ReferenceRow';
import { ShareReceiptButton } from '@/components/transactions/ShareReceiptButton';
import { useAnnouncement } from '@/components/useAnnouncement';
import { ValueRow } from '@/components/ValueRow';
import type { Line, Transaction } from '@/data/api/schema';
import { useLines } from '@/data/queries/home';
import { Column } from '@/design-system/layout';
import { t } from '@/i18n';
import { formatTimestamp, formatFullDate } from '@/i18n/dates';
import { formatJod } from '@/i18n/quantities';
import { navigateBack } from '@/navigation/stack';
import { RenewalPrompt } from './RenewalPrompt';
import { SuccessMark } from './SuccessMark';

export function SucceededResult({ transaction }: { transaction: Transaction }) {
  const lines = useLines();
  const title = getSuccessTitle(transaction);
  const expiryDate = findRenewedExpiryDate(transaction, lines);
  useAnnouncement(title);
  return (
    <ScreenLayout
      header={<ShareReceiptButton transaction={transaction} />}
      footer={
        <>
          {transaction.repeatable && (
            <Button
              variant="secondary"
              icon={Repeat}
              label={t('repeats.saveAsRepeat')}
              onPress={() => router.push(`/repeats/new?transactionId=${transaction.id}`)}
            />
          )}
          <Button label={t('common.done')} onPress={navigateBack} />
        </>
      }
    >
      <Column align="center" gap={4} style={{ paddingBottom: 8 }}>
        <SuccessMark />
        <Text role="heading" variant="heading" isCentered style={{ marginTop: 12 }}>
          {title}
        </Text>
        <Text color="onSurfaceVariant" isCentered>
          {describeNumber(transaction.targetMsisdn, lines)}
        </Text>
      </Column>
      <RenewalPrompt transaction={transaction} />
      <ListSection>
        {listBreakdownRows(transaction).map(row => (
          <ValueRow key={row.label} {...row} />
        ))}
        {expiryDate !== undefined && (
          <ValueRow label={t('renewal.validUntil')} value={formatFullDate(expiryDate)} />
        )}
      </ListSection>
      <ListSection>
        <ReferenceRow reference={transaction.reference} />
        <ValueRow label={t('transactions.date')} value={formatTimestamp(transaction.createdAt)} />
      </ListSection>
    </ScreenLayout>
  );
}

function findRenewedExpiryDate({ type, lineId, createdAt }: Transaction, lines: Line[]) {
  const line = lines.find(candidate => candidate.id === lineId);
  const isRenewal = type === 'renewal' || type === 'renewal_deferred';
  // A line that was read before the renewal still has the previous date.
  return isRenewal && line && Date.parse(line.lastSync) >= Date.parse(createdAt)
    ? line.expiryDate
    : undefined;
}

function getSuccessTitle({ type, amountFils }: Transaction): string {
  switch (type) {
    case 'recharge':
    case 'bill_payment':
    case 'gift_sent':
      return t(`checkout.successTitles.${type}`, { amount: formatJod(amountFils) });
    case 'renewal':
    case 'renewal_deferred':
      return t('checkout.successTitles.renewal');
    default:
      return t('checkout.successTitles.other');
  }
}
