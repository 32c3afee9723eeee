import Share from 'lucide-react-native/icons/share';

import type { Transaction } from '@/data/api/schema';
import { Row } from '@/design-system/layout';
import { t } from '@/i18n';
import { ToolbarButton } from '../ToolbarButton';
import { useShareReceipt } from './useShareReceipt';

/** A round button at the end of a screen's header. */
export function ShareReceiptButton({ transaction }: { transaction: Transaction }) {
  const { shareDocument } = useShareReceipt(transaction);
  return (
    <Row justify="flex-end">
      <ToolbarButton icon={Share} label={t('transactions.receipt.share')} onPress={shareDocument} />
    </Row>
  );
}
