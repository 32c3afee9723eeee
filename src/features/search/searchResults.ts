import type { Faq, Invoice, Line, LineType, Offer, Service, Store } from '@/data/api/schema';
import { buildDocumentId } from '@/domain/search/searchDocuments';
import {
  ACTION_REGISTRY,
  appliesToLineType,
  isActionKey,
  type ActionKey,
} from '@/navigation/actions';

export interface Catalog {
  services: Service[];
  offers: Offer[];
  faqs: Faq[];
  stores: Store[];
}

type CatalogResult =
  | { kind: 'action'; item: { id: ActionKey } }
  | { kind: 'service'; item: Service }
  | { kind: 'offer'; item: Offer }
  | { kind: 'faq'; item: Faq }
  | { kind: 'store'; item: Store };

export type SearchResult =
  CatalogResult | { kind: 'line'; item: Line } | { kind: 'invoice'; item: Invoice };

export type ResultKind = SearchResult['kind'];

export interface ResultGroup {
  kind: ResultKind;
  results: SearchResult[];
}

/** Maps document ids to the items that a line of `lineType` may see. */
export function mapVisibleResults(catalog: Catalog, lineType: LineType | undefined) {
  const actionKeys = Object.keys(ACTION_REGISTRY).filter(isActionKey);
  const offers = appliesToLineType('view_offers', lineType) ? catalog.offers : [];
  const results: CatalogResult[] = [
    ...actionKeys
      .filter(id => appliesToLineType(id, lineType))
      .map(id => ({ kind: 'action' as const, item: { id } })),
    ...catalog.services
      .filter(service => lineType && service.lineTypes.includes(lineType))
      .map(item => ({ kind: 'service' as const, item })),
    ...offers.map(item => ({ kind: 'offer' as const, item })),
    ...catalog.faqs.map(item => ({ kind: 'faq' as const, item })),
    ...catalog.stores.map(item => ({ kind: 'store' as const, item })),
  ];
  return new Map(results.map(result => [buildDocumentId(result.kind, result.item.id), result]));
}

/** Groups ranked results by kind, in the order of each kind's best result. */
export function groupResults(results: SearchResult[]): ResultGroup[] {
  const kinds = new Set(results.map(result => result.kind));
  return [...kinds].map(kind => ({
    kind,
    results: results.filter(result => result.kind === kind),
  }));
}
