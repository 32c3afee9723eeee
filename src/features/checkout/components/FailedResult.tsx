import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { describeFailure } from '@/components/transactions/transactionLabels';
import type { PaymentIntent, Transaction } from '@/data/api/schema';
import { t } from '@/i18n';
import { navigateBack } from '@/navigation/stack';
import { OtherMethodSheet } from './OtherMethodSheet';
import { ResultLayout } from './ResultLayout';

export function FailedResult({
  transaction,
  intent,
}: {
  transaction: Transaction;
  intent: PaymentIntent | undefined;
}) {
  const [isChoosingMethod, setIsChoosingMethod] = useState(false);
  const wasCharged = transaction.fundedAt !== undefined;
  return (
    <ResultLayout
      icon={CircleX}
      tone="error"
      title={t('checkout.failedTitle')}
      message={describeFailure(transaction) ?? ''}
      payment={transaction}
    >
      {intent && !wasCharged && (
        <Button label={t('checkout.otherMethod')} onPress={() => setIsChoosingMethod(true)} />
      )}
      <Button variant="secondary" label={t('common.close')} onPress={navigateBack} />
      {intent && isChoosingMethod && (
        <OtherMethodSheet
          checkout={{ intent, replacesScreen: true }}
          onClose={() => setIsChoosingMethod(false)}
        />
      )}
    </ResultLayout>
  );
}
