import { Banner } from '@/components/Banner';
import { describeNumber } from '@/components/lines/lineLabels';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { TintedIcon } from '@/components/TintedIcon';
import { ValueRow } from '@/components/ValueRow';
import type { Line, Quote } from '@/data/api/schema';
import { isBilled } from '@/domain/lines/lineType';
import { localizeText, t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';
import { SERVICE_CATEGORY_ICONS } from '../categories';
import { describeServicePrice, getAvailableChange, type ServiceEntry } from '../serviceEntries';

interface ServiceChangeSummaryProps {
  line: Line;
  entry: ServiceEntry;
  quote: Quote;
}

export function ServiceChangeSummary({ line, entry, quote }: ServiceChangeSummaryProps) {
  const isDeactivation = getAvailableChange(entry) === 'deactivate';
  // The cached catalog can be older than the quote, which is 0 unless the balance pays now.
  const priceFils = quote.totalFils || entry.priceFils;
  const isCharged = !isDeactivation && priceFils > 0;

  return (
    <>
      <ListSection>
        <ListItem
          leading={<TintedIcon {...SERVICE_CATEGORY_ICONS[entry.category]} />}
          title={localizeText(entry.name)}
          subtitle={entry.description && localizeText(entry.description)}
        />
      </ListSection>
      <ListSection>
        <ValueRow label={t('renewal.line')} value={describeNumber(line.msisdn, [line])} />
        {!isDeactivation && (
          <ValueRow
            label={t('services.price')}
            value={describeServicePrice({ ...entry, priceFils })}
          />
        )}
        {isCharged && (
          <ValueRow
            label={t('checkout.payWith')}
            value={t(isBilled(line.type) ? 'services.nextBill' : 'transactions.methods.balance')}
          />
        )}
        {isCharged && quote.balanceAfterFils !== undefined && (
          <ValueRow
            label={t('transactions.newBalance')}
            value={formatJod(quote.balanceAfterFils)}
          />
        )}
      </ListSection>
      {entry.period !== 'once' && priceFils > 0 && (
        <Banner
          tone="info"
          message={t(isDeactivation ? 'services.deactivationNotice' : 'services.recurringNotice')}
        />
      )}
    </>
  );
}
