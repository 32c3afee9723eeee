import type { Line } from '@/data/api/schema';
import { openCheckout } from '@/features/checkout';
import { t } from '@/i18n';
import { ServiceChangeSummary } from './components/ServiceChangeSummary';
import { getAvailableChange, type ServiceEntry } from './serviceEntries';

/** Opens the confirmation of the entry's available change. */
export function confirmServiceChange(line: Line, entry: ServiceEntry) {
  const change = getAvailableChange(entry);
  openCheckout({
    intent: {
      type: 'service_change',
      lineId: line.id,
      serviceId: entry.serviceId,
      serviceAction: change === 'deactivate' ? 'deactivate' : 'activate',
      // A billed line is quoted 0 and pays on its next invoice.
      method: 'balance',
    },
    priceFils: entry.priceFils,
    title: t(`services.confirmTitles.${change}`),
    renderSummary: quote => <ServiceChangeSummary line={line} entry={entry} quote={quote} />,
    staysOnScreen: true,
  });
}
