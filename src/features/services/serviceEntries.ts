import type { LineService, LineType, Service } from '@/data/api/schema';
import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';
import { parseServiceCategory, type ServiceCategory } from './categories';

/** A service with its state on one line. */
export interface ServiceEntry
  extends
    Omit<LineService, 'lineId' | 'changedAt'>,
    Partial<Pick<Service, 'description' | 'unitKind' | 'unitAmount'>> {
  category: ServiceCategory;
}

/** Lists the catalog for `lineType`, then the withdrawn services that the line still has. */
export function listServiceEntries(
  catalog: Service[],
  lineServices: LineService[],
  lineType: LineType,
): ServiceEntry[] {
  const offered = catalog
    .filter(service => service.lineTypes.includes(lineType))
    .map((service): ServiceEntry => ({
      ...service,
      serviceId: service.id,
      category: parseServiceCategory(service.category),
      state: 'inactive',
      ...lineServices.find(lineService => lineService.serviceId === service.id),
    }));
  const withdrawn = lineServices
    .filter(({ state }) => state !== 'inactive')
    .filter(({ serviceId }) => !offered.some(entry => entry.serviceId === serviceId))
    .map((lineService): ServiceEntry => ({ ...lineService, category: 'other' }));
  return [...offered, ...withdrawn];
}

/** The categories of `entries`, in catalog order. */
export function listCategories(entries: ServiceEntry[]): ServiceCategory[] {
  return [...new Set(entries.map(entry => entry.category))];
}

/** True for an active service, and for one that waits for the operator. */
export function isSubscribed(entry: ServiceEntry): boolean {
  return entry.state !== 'inactive';
}

/** A priced one-time service is bought, any number of times. Every other service toggles. */
export function getAvailableChange(entry: ServiceEntry): 'buy' | 'activate' | 'deactivate' {
  if (entry.period === 'once' && entry.priceFils > 0) return 'buy';
  return entry.state === 'active' ? 'deactivate' : 'activate';
}

export function describeServicePrice({
  priceFils,
  period,
}: Pick<Service, 'priceFils' | 'period'>): string {
  if (priceFils === 0) return t('services.free');
  return t(`services.prices.${period}`, { amount: formatJod(priceFils) });
}
