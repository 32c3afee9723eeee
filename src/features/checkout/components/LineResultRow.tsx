import { router } from 'expo-router';

import { AmountText } from '@/components/AmountText';
import { DisclosureIcon } from '@/components/Icon';
import { LineAvatar } from '@/components/lines/LineAvatar';
import { getLineName } from '@/components/lines/lineLabels';
import { ListItem } from '@/components/ListItem';
import { StatusTag } from '@/components/StatusTag';
import { STATUS_ICONS } from '@/components/transactions/transactionLabels';
import type { Transaction } from '@/data/api/schema';
import type { PaymentAttempt } from '@/data/paymentAttempts';
import type { Tone } from '@/design-system/colors';
import { Column, Row } from '@/design-system/layout';
import { isolateLtr } from '@/domain/text/bidi';
import { localizeText, t } from '@/i18n';
import { openResult } from '../checkoutStore';
import { usePaymentProgress } from '../hooks/usePaymentProgress';
import type { LinePaymentResult } from '../linePayments';

interface LineResultRowProps {
  result: LinePaymentResult;
  isLinePaid: boolean;
}

interface Outcome {
  label: string;
  tone: Tone;
  message: string;
  /** The line's history holds the receipt, in place of this payment's result. */
  isPaidSeparately?: boolean;
}

export function LineResultRow({ result, isLinePaid }: LineResultRowProps) {
  const { line, attempt, refusalMessage = t('bills.payAll.notSent') } = result;
  if (attempt) return <AttemptRow result={result} isLinePaid={isLinePaid} attempt={attempt} />;
  return (
    <OutcomeRow
      result={result}
      outcome={getFailedLineOutcome(refusalMessage, isLinePaid)}
      onPress={() => router.navigate(`/pay-bill?lineId=${line.id}`)}
    />
  );
}

function AttemptRow({
  result,
  isLinePaid,
  attempt,
}: LineResultRowProps & { attempt: PaymentAttempt }) {
  const { idempotencyKey, request } = attempt;
  const { query, hasTimedOut } = usePaymentProgress(idempotencyKey);
  const failureReason = query.data?.failureReason;
  return (
    <OutcomeRow
      result={{ ...result, totalFils: request.quotedTotalFils }}
      outcome={
        failureReason
          ? getFailedLineOutcome(localizeText(failureReason), isLinePaid)
          : describeProgress(query.data, hasTimedOut)
      }
      onPress={() => openResult(idempotencyKey, { intent: request.intent })}
    />
  );
}

function OutcomeRow({
  result,
  outcome,
  onPress,
}: {
  result: LinePaymentResult;
  outcome: Outcome;
  onPress: () => void;
}) {
  return (
    <ListItem
      leading={<LineAvatar type={result.line.type} />}
      title={getLineName(result.line)}
      subtitle={outcome.message}
      trailing={
        <Row gap={4}>
          <Column align="flex-end" gap={2}>
            <AmountText fils={result.totalFils} />
            <StatusTag tone={outcome.tone} label={outcome.label} />
          </Column>
          <DisclosureIcon />
        </Row>
      }
      onPress={
        outcome.isPaidSeparately
          ? () => router.push(`/transactions?lineId=${result.line.id}`)
          : onPress
      }
    />
  );
}

function getFailedLineOutcome(reason: string, isLinePaid: boolean): Outcome {
  return isLinePaid
    ? {
        label: t('bills.statuses.paid'),
        tone: 'primary',
        message: t('bills.payAll.paidSeparately'),
        isPaidSeparately: true,
      }
    : { label: t('bills.payAll.notPaid'), tone: 'error', message: reason };
}

function describeProgress(
  transaction: Transaction | null | undefined,
  hasTimedOut: boolean,
): Outcome {
  if (!transaction) {
    return {
      label: t('bills.payAll.unconfirmed'),
      tone: 'warning',
      message: t('checkout.unknownTitle'),
    };
  }
  const { tone } = STATUS_ICONS[transaction.status];
  if (transaction.status === 'succeeded') {
    return { label: t('bills.statuses.paid'), tone, message: isolateLtr(transaction.reference) };
  }
  const label = t('transactions.statuses.pending');
  if (transaction.actionUrl) return { label, tone, message: t('checkout.actionTitle') };
  const message = t(hasTimedOut ? 'checkout.notifyTitle' : 'checkout.pendingTitle');
  return { label, tone, message };
}
