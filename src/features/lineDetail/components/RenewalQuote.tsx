import { Banner } from '@/components/Banner';
import { describeNumber } from '@/components/lines/lineLabels';
import { ListSection } from '@/components/ListSection';
import { ValueRow } from '@/components/ValueRow';
import type { Quote } from '@/data/api/schema';
import { useLines } from '@/data/queries/home';
import { t } from '@/i18n';
import { formatFullDate } from '@/i18n/dates';
import { formatJod } from '@/i18n/quantities';

export function RenewalQuote({ quote }: { quote: Quote }) {
  const lines = useLines();
  const { balanceAfterFils, debtDueDate, validUntil } = quote;
  const isDeferred = quote.type === 'renewal_deferred';
  return (
    <>
      <ListSection>
        {lines.length > 1 && (
          <ValueRow label={t('renewal.line')} value={describeNumber(quote.targetMsisdn, lines)} />
        )}
        <ValueRow
          label={t(isDeferred ? 'renewal.owed' : 'transactions.total')}
          value={formatJod(quote.totalFils)}
        />
        {isDeferred && debtDueDate !== undefined && (
          <ValueRow label={t('renewal.dueDate')} value={formatFullDate(debtDueDate)} />
        )}
        {!isDeferred && balanceAfterFils !== undefined && (
          <ValueRow label={t('transactions.newBalance')} value={formatJod(balanceAfterFils)} />
        )}
        {validUntil !== undefined && (
          <ValueRow label={t('renewal.validUntil')} value={formatFullDate(validUntil)} />
        )}
      </ListSection>
      {isDeferred && <Banner tone="info" message={t('renewal.payLaterNotice')} />}
    </>
  );
}
