import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';

import { MainAmount, useAmountMask } from '@/components/AmountText';
import { DisclosureIcon, Icon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { SupportingText } from '@/components/Text';
import { listBreakdownRows } from '@/components/transactions/breakdownRows';
import { listPartyRows } from '@/components/transactions/partyRows';
import { ReferenceRow } from '@/components/transactions/ReferenceRow';
import {
  describePaymentMethod,
  getTransactionTitle,
} from '@/components/transactions/transactionLabels';
import { TransactionStatusTag } from '@/components/transactions/TransactionStatusTag';
import { ValueRow } from '@/components/ValueRow';
import type { Transaction } from '@/data/api/schema';
import { useLines } from '@/data/queries/home';
import { Column } from '@/design-system/layout';
import { joinParts } from '@/domain/text/bidi';
import { t } from '@/i18n';
import { formatTimestamp } from '@/i18n/dates';
import { formatJod } from '@/i18n/quantities';
import { RelatedLinks } from './RelatedLinks';
import { ReportProblemSheet } from './ReportProblemSheet';
import { StatusTimeline } from './StatusTimeline';

export function TransactionDetail({ transaction }: { transaction: Transaction }) {
  const lines = useLines();
  const maskAmounts = useAmountMask();
  const [isReporting, setIsReporting] = useState(false);
  const totalFils = transaction.amountFils + transaction.feeFils;
  const timestamp = formatTimestamp(transaction.createdAt);
  return (
    <>
      <Column align="center" gap={4} style={{ paddingVertical: 8 }}>
        <TransactionStatusTag transaction={transaction} />
        {totalFils > 0 && <MainAmount fils={totalFils} />}
        <SupportingText isCentered>
          {joinParts(timestamp, describePaymentMethod(transaction))}
        </SupportingText>
      </Column>
      <StatusTimeline transaction={transaction} />
      <ListSection>
        <ReferenceRow reference={transaction.reference} />
        {listPartyRows(transaction, lines).map(row => (
          <ValueRow key={row.label} {...row} />
        ))}
        {totalFils > 0 &&
          listBreakdownRows(transaction).map(row => (
            <ValueRow key={row.label} {...row} value={maskAmounts(row.value)} />
          ))}
      </ListSection>
      <RelatedLinks transaction={transaction} />
      <ListSection>
        {transaction.repeatable && (
          <ListItem
            leading={<Icon icon={Mic} color="primary" />}
            title={t('history.detail.addToAssistant')}
            trailing={<DisclosureIcon />}
            onPress={() => router.push(`/repeats/new?transactionId=${transaction.id}`)}
          />
        )}
        <ListItem
          leading={<Icon icon={LifeBuoy} color="primary" />}
          title={t('history.report.title')}
          trailing={<DisclosureIcon />}
          onPress={() => setIsReporting(true)}
        />
      </ListSection>
      {isReporting && (
        <ReportProblemSheet
          reference={transaction.reference}
          summary={joinParts(getTransactionTitle(transaction), formatJod(totalFils), timestamp)}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}
