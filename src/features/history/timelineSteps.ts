import { describeFailure, type DisplayStatus } from '@/components/transactions/transactionLabels';
import type { Transaction } from '@/data/api/schema';
import { t } from '@/i18n';

export interface TimelineStep {
  status: DisplayStatus;
  title: string;
  time?: string;
  message?: string;
}

/** What has happened to a transaction, oldest first. */
export function listTimelineSteps(transaction: Transaction): TimelineStep[] {
  const { type, method, status, paidByUser, createdAt, fundedAt } = transaction;
  const steps: TimelineStep[] = [];
  // Nobody requests a usage charge or a received gift.
  if (paidByUser || status !== 'succeeded') {
    steps.push({ status: 'succeeded', title: t('history.timeline.requested'), time: createdAt });
  }
  if (method === 'card' && type !== 'refund' && fundedAt) {
    steps.push({ status: 'succeeded', title: t('history.timeline.funded'), time: fundedAt });
  }
  steps.push(buildStatusStep(transaction));
  if (transaction.refundTransactionId) {
    steps.push({ status: 'refunded', title: t('history.timeline.refunded') });
  }
  return steps;
}

function buildStatusStep(transaction: Transaction): TimelineStep {
  const { type, method, status, amountFils, fundedAt, settledAt } = transaction;
  if (status === 'succeeded')
    return { status, title: t('history.timeline.completed'), time: settledAt };
  if (status === 'failed') {
    const message = describeFailure(transaction);
    return { status, title: t('history.timeline.failed'), time: settledAt, message };
  }
  const isAwaitingBank = method === 'card' && (type === 'refund' || !fundedAt);
  return {
    status,
    title: t(
      isAwaitingBank ? 'history.timeline.awaitingBank' : 'history.timeline.awaitingOperator',
    ),
    message: type === 'refund' || amountFils === 0 ? undefined : t('history.timeline.awaitingHint'),
  };
}
