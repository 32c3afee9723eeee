import { router } from 'expo-router';
import { useState } from 'react';
import { Banner, RequestErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { describeUnitQuantity } from '@/components/lines/unitLabels';
import { Sheet } from '@/components/Sheet';
import { SkeletonList } from '@/components/SkeletonBlock';
import type { Allowance, Line, PaymentIntent } from '@/data/api/schema';
import { findOpenAttempt } from '@/data/paymentAttempts';
import { refreshLines } from '@/data/queries/lineDetail';
import { getRenewalOption, getShortfallRechargeFils } from '@/domain/lines/renewal';
import { formatFilsForInput } from '@/domain/money/amount';
import { joinParts } from '@/domain/text/bidi';
import { openCheckout, useConfirmation } from '@/features/checkout';
import { localizeText, t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';
import { BalanceComparison } from './BalanceComparison';
import { RenewalQuote } from './RenewalQuote';

interface RenewSheetProps {
  line: Line;
  allowances: Allowance[];
  onClose: () => void;
}

/** The confirmation of a renewal, or a link to the renewal whose outcome is still unknown. */
export function RenewSheet(props: RenewSheetProps) {
  const { line, onClose } = props;
  // Read once, so that the attempt that this sheet creates does not replace the confirmation.
  const [openAttempt] = useState(() => findOpenAttempt(buildIntent(line), line.msisdn));
  if (!openAttempt) return <RenewalConfirmation {...props} />;

  return (
    <Sheet title={buildTitle(line)} onClose={onClose}>
      <Banner tone="info" message={t('renewal.openAttempt')} />
      <Button
        label={t('renewal.viewAttempt')}
        requiresConnection
        onPress={() => {
          onClose();
          openCheckout({ intent: openAttempt.request.intent });
        }}
      />
    </Sheet>
  );
}

function RenewalConfirmation({ line, allowances, onClose }: RenewSheetProps) {
  const option = getRenewalOption(line);
  const confirmation = useConfirmation({ intent: buildIntent(line), onSent: onClose });
  const { quote, error, isSending } = confirmation;
  const rechargeFils = getShortfallRechargeFils(line);

  function retryQuote() {
    // A refusal can mean that the cached balance is out of date.
    void refreshLines();
    void confirmation.retryQuote();
  }

  function openRecharge() {
    onClose();
    router.push(`/recharge?to=${line.msisdn}&amount=${formatFilsForInput(rechargeFils)}`);
  }

  return (
    <Sheet
      title={buildTitle(line)}
      subtitle={describePlan(line, allowances)}
      isLocked={isSending}
      onClose={onClose}
    >
      <BalanceComparison line={line} />
      {option === 'balance' || option === 'pay_later' ? (
        <>
          {quote && <RenewalQuote quote={quote} />}
          {!quote && !error && <SkeletonList rowCount={2} />}
          <RequestErrorBanner error={error} />
          {!quote && error ? (
            <Button label={t('common.retry')} requiresConnection onPress={retryQuote} />
          ) : (
            <Button
              label={t(option === 'balance' ? 'renewal.renewNow' : 'renewal.payLater')}
              requiresConnection
              isDisabled={confirmation.isQuoting}
              isLoading={isSending}
              onPress={confirmation.confirmPayment}
            />
          )}
        </>
      ) : (
        <Banner
          tone="warning"
          message={t(`renewal.reasons.${option}`, { amount: formatJod(line.deferredDebtFils) })}
        />
      )}
      {option === 'balance' || option === 'suspended' ? (
        <Button
          variant="secondary"
          label={t('common.cancel')}
          isDisabled={isSending}
          onPress={onClose}
        />
      ) : (
        <Button
          variant={option === 'pay_later' ? 'secondary' : 'primary'}
          label={t(option === 'pay_later' ? 'renewal.rechargeInstead' : 'renewal.recharge', {
            amount: formatJod(rechargeFils),
          })}
          requiresConnection
          isDisabled={isSending}
          onPress={openRecharge}
        />
      )}
    </Sheet>
  );
}

function buildIntent(line: Line): PaymentIntent {
  const payLater = getRenewalOption(line) === 'pay_later';
  return { type: 'renewal', lineId: line.id, method: 'balance', payLater };
}

function buildTitle(line: Line): string {
  return t('renewal.title', { plan: localizeText(line.planName) });
}

function describePlan(line: Line, allowances: Allowance[]): string {
  return joinParts(
    ...allowances.map(({ kind, unlimited, total }) =>
      unlimited ? t(`units.unlimited.${kind}`) : describeUnitQuantity(kind, total),
    ),
    t('renewal.period', { days: t('units.days', { count: line.planPeriodDays }) }),
  );
}
