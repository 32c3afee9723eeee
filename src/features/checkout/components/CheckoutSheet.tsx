import { useState } from 'react';

import { RequestErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { SkeletonList } from '@/components/SkeletonBlock';
import { getProblem, isRefusal } from '@/data/api/errors';
import type { Quote } from '@/data/api/schema';
import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';
import { closeCheckout, type Checkout } from '../checkoutStore';
import { useConfirmation } from '../hooks/useConfirmation';
import { OtherMethodSheet } from './OtherMethodSheet';
import { QuoteSummary } from './QuoteSummary';
import { RechargeLineButton } from './RechargeLineButton';

const CARD_PROBLEM_CODES = ['card_removed', 'card_expired', 'unlinked_daily_limit'];

export function CheckoutSheet({ checkout }: { checkout: Checkout }) {
  const { quote, error, isQuoting, isSending, retryQuote, confirmPayment } =
    useConfirmation(checkout);
  const [isChoosingMethod, setIsChoosingMethod] = useState(false);
  if (isChoosingMethod) return <OtherMethodSheet checkout={checkout} onClose={closeCheckout} />;

  return (
    <Sheet
      title={checkout.title ?? t(`checkout.titles.${checkout.intent.type}`)}
      isLocked={isSending}
      onClose={closeCheckout}
    >
      {quote &&
        (checkout.renderSummary?.(quote) ?? (
          <QuoteSummary intent={checkout.intent} quote={quote} />
        ))}
      {!quote && !error && <SkeletonList rowCount={4} />}
      <RequestErrorBanner error={error} />
      {(quote || !error) && (
        <Button
          label={getConfirmLabel(quote)}
          requiresConnection
          isDisabled={isQuoting}
          isLoading={isSending}
          onPress={confirmPayment}
        />
      )}
      {!quote && error && !isRefusal(error) && (
        <Button label={t('common.retry')} onPress={retryQuote} />
      )}
      {CARD_PROBLEM_CODES.includes(getProblem(error)?.code ?? '') && (
        <Button label={t('checkout.otherMethod')} onPress={() => setIsChoosingMethod(true)} />
      )}
      {getProblem(error)?.code === 'balance_insufficient' && (
        <RechargeLineButton checkout={checkout} />
      )}
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isDisabled={isSending}
        onPress={closeCheckout}
      />
    </Sheet>
  );
}

function getConfirmLabel(quote: Quote | undefined): string {
  if (!quote?.totalFils || quote.type === 'renewal_deferred') return t('checkout.confirm');
  return t('checkout.confirmAmount', { amount: formatJod(quote.totalFils) });
}
