import { router } from 'expo-router';
import { useState } from 'react';

import { MainAmount, useAmountMask } from '@/components/AmountText';
import { Card } from '@/components/Card';
import { ColumnChart, type ChartColumn } from '@/components/ColumnChart';
import { DisclosureIcon } from '@/components/Icon';
import { getLineName } from '@/components/lines/lineLabels';
import { StatusTag } from '@/components/StatusTag';
import { SupportingText } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Invoice, Line } from '@/data/api/schema';
import { Row } from '@/design-system/layout';
import { listChartMonths, summarizePeriod } from '@/domain/invoices/periods';
import { formatFils } from '@/domain/money/amount';
import { joinParts } from '@/domain/text/bidi';
import { addMonths } from '@/domain/time/calendar';
import { t } from '@/i18n';
import { formatMonth, formatMonthAxisLabel, formatWithPattern } from '@/i18n/dates';
import { formatJod } from '@/i18n/quantities';
import { getTrend, TREND_TONES } from '../invoiceLabels';

interface InvoiceChartProps {
  line: Line;
  invoices: Invoice[];
  lastMonth: string;
}

/** Twelve months of bills. A bar selects its month, and the figure above opens that month's bill. */
export function InvoiceChart({ line, invoices, lastMonth }: InvoiceChartProps) {
  const maskAmounts = useAmountMask();
  const [chosenMonth, setChosenMonth] = useState<string>();
  const selectedMonth = chosenMonth ?? lastMonth;
  const selection = summarizePeriod(invoices, selectedMonth);
  const [selectedInvoice] = selection.invoices;

  function buildColumn(month: string): ChartColumn {
    const summary = summarizePeriod(invoices, month);
    const amount = summary.invoices.length > 0 ? formatJod(summary.totalFils) : t('bills.noBill');
    return {
      key: month,
      segments: summary.invoices.map(({ amountFils, status }) => ({
        value: amountFils,
        tone: status === 'overdue' ? 'error' : 'info',
      })),
      axisLabel: formatMonthAxisLabel(month),
      description: formatMonth(month) + t('common.comma') + maskAmounts(amount),
    };
  }

  return (
    <Card>
      <Touchable
        disabled={!selectedInvoice}
        onPress={() => selectedInvoice && router.push(`/invoices/${selectedInvoice.id}`)}
      >
        <Row wrap justify="space-between" style={{ columnGap: 8, minHeight: 24 }}>
          <SupportingText>
            {joinParts(getLineName(line), formatWithPattern(selectedMonth, 'MMMM'))}
          </SupportingText>
          <ComparisonTag invoices={invoices} month={selectedMonth} />
        </Row>
        <Row justify="space-between">
          <MainAmount variant="display" fils={selection.totalFils} />
          {selectedInvoice && <DisclosureIcon />}
        </Row>
      </Touchable>
      <ColumnChart
        columns={listChartMonths(lastMonth).map(buildColumn)}
        selectedKey={selectedMonth}
        onSelect={setChosenMonth}
      />
    </Card>
  );
}

function ComparisonTag({ invoices, month }: { invoices: Invoice[]; month: string }) {
  const maskAmounts = useAmountMask();
  const current = summarizePeriod(invoices, month);
  const previous = summarizePeriod(invoices, addMonths(month, -1));
  if (current.invoices.length === 0) return <StatusTag tone="neutral" label={t('bills.noBill')} />;
  if (previous.invoices.length === 0) return null;

  const differenceFils = current.totalFils - previous.totalFils;
  const trend = getTrend(differenceFils);
  const label = t(`bills.comparison.${trend}`, {
    amount: formatFils(Math.abs(differenceFils)),
    month: formatWithPattern(previous.period, 'MMM'),
  });
  return <StatusTag tone={TREND_TONES[trend]} label={maskAmounts(label)} />;
}
