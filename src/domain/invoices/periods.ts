import { addMonths } from '../time/calendar';
import { sumField } from './amounts';

const CHART_MONTH_COUNT = 12;

interface MonthlyInvoice {
  /** "2026-12". */
  month: string;
  amountFils: number;
}

/** The twelve calendar months that end with `lastMonth`, oldest first. */
export function listChartMonths(lastMonth: string): string[] {
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
    addMonths(lastMonth, index + 1 - CHART_MONTH_COUNT),
  );
}

/** The invoices of a year ("2026") or a month ("2026-12"), with their total. */
export function summarizePeriod<Invoice extends MonthlyInvoice>(
  allInvoices: Invoice[],
  period: string,
) {
  const invoices = allInvoices.filter(invoice => invoice.month.startsWith(period));
  return { period, invoices, totalFils: sumField(invoices, 'amountFils') };
}

/** One summary for each year, in the order of `invoices`. */
export function summarizeYears<Invoice extends MonthlyInvoice>(invoices: Invoice[]) {
  const years = new Set(invoices.map(invoice => invoice.month.slice(0, 4)));
  return [...years].map(year => summarizePeriod(invoices, year));
}
