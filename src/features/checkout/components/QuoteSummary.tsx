import { Banner } from '@/components/Banner';
import { describeNumber } from '@/components/lines/lineLabels';
import { ListSection } from '@/components/ListSection';
import { listBalanceEffectRows, listFeeRows } from '@/components/transactions/breakdownRows';
import { formatCard } from '@/components/transactions/transactionLabels';
import { ValueRow } from '@/components/ValueRow';
import type { PaymentIntent, Quote } from '@/data/api/schema';
import { useLines } from '@/data/queries/home';
import { localizeText, t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';
import { QuotedTotal } from './QuotedTotal';

/** What the user confirms. Its amounts show even while amounts are hidden. */
export function QuoteSummary({ intent, quote }: { intent: PaymentIntent; quote: Quote }) {
  const lines = useLines();
  const sender = intent.type === 'gift' && lines.find(line => line.id === quote.lineId);
  return (
    <>
      <QuotedTotal totalFils={quote.totalFils} />
      <ListSection>
        {quote.label && <ValueRow label={t('checkout.item')} value={localizeText(quote.label)} />}
        {sender && (
          <ValueRow label={t('checkout.sender')} value={describeNumber(sender.msisdn, lines)} />
        )}
        <ValueRow label={t('checkout.target')} value={describeNumber(quote.targetMsisdn, lines)} />
        <ValueRow label={t('checkout.payWith')} value={describeSource(intent, quote)} />
        {[...listFeeRows(quote), ...listBalanceEffectRows(quote)].map(row => (
          <ValueRow key={row.label} {...row} />
        ))}
      </ListSection>
      {!!quote.debtRepaidFils && (
        <Banner
          tone="info"
          message={t('checkout.debtNotice', { amount: formatJod(quote.debtRepaidFils) })}
        />
      )}
    </>
  );
}

function describeSource(intent: PaymentIntent, quote: Quote): string {
  if (quote.card) return formatCard(quote.card);
  return intent.method === 'card'
    ? t('checkout.newCard')
    : t(`transactions.methods.${intent.method}`);
}
