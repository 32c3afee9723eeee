import type { ReactNode } from 'react';

import { AmountText } from '@/components/AmountText';
import { Banner } from '@/components/Banner';
import { Card, Divider } from '@/components/Card';
import { SkeletonBlock } from '@/components/SkeletonBlock';
import { SupportingText, Text } from '@/components/Text';
import {
  useTransactionsQuery,
  useTransactionSummaryQuery,
  type TransactionFilter,
} from '@/data/queries/transactions';
import { Column, Row } from '@/design-system/layout';
import { listChartMonths } from '@/domain/history/periods';
import { groupThousands } from '@/domain/text/digits';
import { t } from '@/i18n';
import { MEASURES } from '../spending';
import { SpendingChart } from './SpendingChart';

const CHART_SKELETON_HEIGHT = 190;

/** The totals of the whole filter, above its monthly chart. */
export function SummaryCard({ filter, today }: { filter: TransactionFilter; today: string }) {
  const { data: summary, isError, refetch } = useTransactionSummaryQuery(filter);
  const hasRows = useTransactionsQuery(filter).data !== undefined;

  if (!summary && isError) {
    // Without rows, the list shows the error.
    return (
      hasRows && (
        <Banner
          tone="warning"
          message={t('history.totals.failed')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )
    );
  }
  if (summary?.transactionCount === 0) return null;

  // Search results must stay above the keyboard.
  const hasChart = !filter.search && (!summary || MEASURES.some(measure => summary[measure] > 0));
  return (
    <Card>
      <Row wrap align="flex-start" style={{ columnGap: 16, rowGap: 8 }}>
        {MEASURES.map(measure => (
          <Total key={measure} label={t(`history.totals.${measure}`)}>
            {summary && <AmountText fils={summary[measure]} variant="title" weight="bold" />}
          </Total>
        ))}
        <Total label={t('history.totals.count')}>
          {summary && (
            <Text variant="title" isNumeric>
              {groupThousands(summary.transactionCount)}
            </Text>
          )}
        </Total>
      </Row>
      {hasChart && <Divider />}
      {hasChart &&
        (summary ? (
          <SpendingChart summary={summary} months={listChartMonths(filter, today)} />
        ) : (
          <SkeletonBlock height={CHART_SKELETON_HEIGHT} />
        ))}
    </Card>
  );
}

function Total({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column accessible gap={2} style={{ flexGrow: 1 }}>
      <SupportingText variant="caption">{label}</SupportingText>
      {children ?? <SkeletonBlock width={68} height={26} />}
    </Column>
  );
}
