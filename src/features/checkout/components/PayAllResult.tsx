import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { Button } from '@/components/Button';
import { ListSection } from '@/components/ListSection';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Text } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useLines } from '@/data/queries/home';
import { Column } from '@/design-system/layout';
import { t } from '@/i18n';
import { navigateBack } from '@/navigation/stack';
import type { LinePaymentResult } from '../linePayments';
import { LineResultRow } from './LineResultRow';
import { SuccessMark } from './SuccessMark';

export function PayAllResult({ results }: { results: LinePaymentResult[] }) {
  // The current lines are read, so that a line that is paid another way afterwards counts too.
  const lines = useLines();
  const isLinePaid = (result: LinePaymentResult) =>
    lines.some(line => line.id === result.line.id && line.amountDueFils === 0);
  const paidCount = results.filter(isLinePaid).length;
  const areAllPaid = paidCount === results.length;
  const title = getTitle(paidCount, results.length);
  useAnnouncement(title);

  return (
    <ScreenLayout footer={<Button label={t('common.done')} onPress={navigateBack} />}>
      <Column align="center" gap={4} style={{ paddingTop: 32, paddingBottom: 8 }}>
        {areAllPaid ? <SuccessMark /> : <TintedIcon icon={ReceiptText} tone="warning" size={88} />}
        <Text role="heading" variant="heading" isCentered style={{ marginTop: 12 }}>
          {title}
        </Text>
        <Text color="onSurfaceVariant" isCentered>
          {t(areAllPaid ? 'bills.payAll.receiptHint' : 'bills.payAll.retryHint')}
        </Text>
      </Column>
      <ListSection>
        {results.map(result => (
          <LineResultRow key={result.line.id} result={result} isLinePaid={isLinePaid(result)} />
        ))}
      </ListSection>
    </ScreenLayout>
  );
}

function getTitle(paidCount: number, lineCount: number): string {
  if (paidCount === lineCount) return t('bills.payAll.allPaidTitle');
  if (paidCount === 0) return t('bills.payAll.nonePaidTitle');
  return t('bills.payAll.partlyPaidTitle', { paid: paidCount, total: lineCount });
}
