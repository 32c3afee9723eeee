import { useState } from 'react';
import { View } from 'react-native';

import { AmountText, useAmountMask } from '@/components/AmountText';
import { Chip } from '@/components/Chip';
import { ColumnChart, type ChartColumn } from '@/components/ColumnChart';
import { SupportingText, Text } from '@/components/Text';
import type { TransactionSummary } from '@/data/api/schema';
import { Column, Row } from '@/design-system/layout';
import { useColors } from '@/design-system/useColors';
import { t } from '@/i18n';
import { formatMonth, formatMonthAxisLabel } from '@/i18n/dates';
import { formatJod } from '@/i18n/quantities';
import { listCategoryTotals, MEASURES, type Measure } from '../spending';

interface SpendingChartProps {
  summary: TransactionSummary;
  /** At least one, oldest first. */
  months: string[];
}

/** Monthly spending, stacked by category. The legend breaks down the selected month. */
export function SpendingChart({ summary, months }: SpendingChartProps) {
  const maskAmounts = useAmountMask();
  const [chosenMeasure, setChosenMeasure] = useState<Measure>();
  const [chosenMonth, setChosenMonth] = useState<string>();

  const measure = chosenMeasure ?? (summary.paidFils > 0 ? 'paidFils' : 'fromBalanceFils');
  const findTotal = (month: string) => summary.months.find(total => total.month === month);
  const getMonthFils = (month: string) => findTotal(month)?.[measure] ?? 0;
  const formatMonthAmount = (month: string) => maskAmounts(formatJod(getMonthFils(month)));
  const selectedMonth =
    chosenMonth ?? months.findLast(month => getMonthFils(month) > 0) ?? months.at(-1)!;

  const columns = months.map((month): ChartColumn => ({
    key: month,
    segments: listCategoryTotals(findTotal(month), measure).map(({ fils, tone }) => ({
      value: fils,
      tone,
    })),
    axisLabel: formatMonthAxisLabel(month),
    description: t('history.chart.column', {
      month: formatMonth(month),
      amount: formatMonthAmount(month),
    }),
  }));

  return (
    <Column role="group" aria-label={t('history.chart.title')} gap={12}>
      <Row wrap justify="space-between" gap={8}>
        <Column accessible>
          <SupportingText variant="caption">{formatMonth(selectedMonth)}</SupportingText>
          <Text weight="semibold">{formatMonthAmount(selectedMonth)}</Text>
        </Column>
        <Row wrap role="radiogroup" gap={8} style={{ flexShrink: 1 }}>
          {MEASURES.map(option => (
            <Chip
              key={option}
              role="radio"
              label={t(`history.totals.${option}`)}
              isSelected={option === measure}
              onPress={() => setChosenMeasure(option)}
            />
          ))}
        </Row>
      </Row>
      {months.length > 1 && (
        <ColumnChart columns={columns} selectedKey={selectedMonth} onSelect={setChosenMonth} />
      )}
      <Legend totals={listCategoryTotals(findTotal(selectedMonth), measure)} />
    </Column>
  );
}

function Legend({ totals }: { totals: ReturnType<typeof listCategoryTotals> }) {
  const colors = useColors();
  if (totals.length === 0) return <SupportingText>{t('history.chart.nothing')}</SupportingText>;
  return (
    <Row wrap style={{ columnGap: 16, rowGap: 4 }}>
      {totals.map(({ category, fils, tone }) => (
        <Row key={category} accessible gap={6} style={{ flexShrink: 1 }}>
          <View style={{ width: 10, height: 10, borderRadius: 3, backgroundColor: colors[tone] }} />
          <SupportingText>{t(`history.categories.${category}`)}</SupportingText>
          <AmountText fils={fils} variant="footnote" />
        </Row>
      ))}
    </Row>
  );
}
