import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';

import { Button } from '@/components/Button';
import { getDisplayStatus } from '@/components/transactions/transactionLabels';
import { useShareReceipt } from '@/components/transactions/useShareReceipt';
import type { Transaction } from '@/data/api/schema';
import { Row } from '@/design-system/layout';
import { openCheckout } from '@/features/checkout';
import { t } from '@/i18n';

export function TransactionActions({ transaction }: { transaction: Transaction }) {
  const { shareDocument, isSharing } = useShareReceipt(transaction);
  const intent = transaction.repeatIntent;
  const hasReceipt = getDisplayStatus(transaction) === 'succeeded';
  return (
    <Row wrap gap={8}>
      <Button
        grow={1}
        variant={intent || !hasReceipt ? 'secondary' : 'primary'}
        icon={Share}
        label={t(hasReceipt ? 'transactions.receipt.share' : 'transactions.receipt.shareRecord')}
        isLoading={isSharing}
        onPress={shareDocument}
      />
      {intent && (
        <Button
          grow={1}
          icon={Repeat}
          label={t('checkout.repeat')}
          requiresConnection
          onPress={() => openCheckout({ intent })}
        />
      )}
    </Row>
  );
}
