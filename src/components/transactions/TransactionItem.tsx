import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { Line, Transaction } from '@/data/api/schema';
import { Column, Row } from '@/design-system/layout';
import { useHasLargeText } from '@/design-system/useHasLargeText';
import { joinParts } from '@/domain/text/bidi';
import { countDaysUntil } from '@/domain/time/calendar';
import { formatRecentDay, formatWithPattern } from '@/i18n/dates';
import { AmountText } from '../AmountText';
import { getLineName } from '../lines/lineLabels';
import { ListItem } from '../ListItem';
import { TintedIcon } from '../TintedIcon';
import {
  describeCounterpart,
  describePaymentMethod,
  getBalanceDirection,
  getDisplayStatus,
  getTransactionTitle,
  TRANSACTION_ICONS,
} from './transactionLabels';
import { TransactionStatusTag } from './TransactionStatusTag';

interface TransactionItemProps {
  transaction: Transaction;
  /** The user's lines. With more than one, the row names its line. */
  lines: Line[];
  /** For a row under a heading that names the year. */
  omitsYear?: boolean;
  onPress?: () => void;
  /** A control under the amount. It is a sibling of the row's button, so both can be focused. */
  action?: ReactNode;
}

export function TransactionItem({
  transaction,
  lines,
  omitsYear = false,
  onPress,
  action,
}: TransactionItemProps) {
  const { status } = transaction;
  const { icon, tone } = TRANSACTION_ICONS[transaction.type];
  const hasLargeText = useHasLargeText();
  return (
    <Row
      wrap={hasLargeText}
      justify="flex-end"
      style={{ paddingEnd: 16, paddingBottom: hasLargeText ? 12 : 0 }}
    >
      <Column flex={1} style={{ marginEnd: -8, flexBasis: hasLargeText ? '100%' : 0 }}>
        <ListItem
          leading={<TintedIcon icon={icon} tone={status === 'failed' ? 'error' : tone} />}
          title={getTransactionTitle(transaction)}
          subtitle={buildSubtitle(transaction, lines, omitsYear)}
          onPress={onPress}
        />
      </Column>
      <Column align="flex-end" gap={2}>
        {/* Extends the row's touch target without adding a second button for a screen reader. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onPress}
          style={{ alignItems: 'flex-end', gap: 2 }}
        >
          <TransactionAmount transaction={transaction} />
          {getDisplayStatus(transaction) !== 'succeeded' && (
            <TransactionStatusTag transaction={transaction} />
          )}
        </Pressable>
        {action}
      </Column>
    </Row>
  );
}

function TransactionAmount({ transaction }: { transaction: Transaction }) {
  const totalFils = transaction.amountFils + transaction.feeFils;
  if (totalFils === 0) return null;
  if (transaction.status === 'failed') {
    return (
      <AmountText
        fils={totalFils}
        color="onSurfaceVariant"
        style={{ textDecorationLine: 'line-through' }}
      />
    );
  }
  const direction = getBalanceDirection(transaction);
  if (direction === 0) return <AmountText fils={totalFils} />;
  return (
    <AmountText
      fils={direction * totalFils}
      isSigned
      color={direction > 0 ? 'primary' : 'onSurface'}
    />
  );
}

function buildSubtitle(transaction: Transaction, lines: Line[], omitsYear: boolean): string {
  const { createdAt } = transaction;
  const isBeforeYesterday = countDaysUntil(createdAt) < -1;
  const line = lines.find(candidate => candidate.id === transaction.lineId);
  return joinParts(
    omitsYear && isBeforeYesterday
      ? formatWithPattern(createdAt, 'D MMM')
      : formatRecentDay(createdAt),
    line && lines.length > 1 && getLineName(line),
    describeCounterpart(transaction) ?? describePaymentMethod(transaction),
  );
}
