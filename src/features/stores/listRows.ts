import type { StoreResult, StoreResults } from '@/domain/stores/storeResults';
import type { MessageKey } from '@/i18n';

export interface StoreRow {
  kind: 'store';
  key: string;
  result: StoreResult;
  isFirst: boolean;
  isLast: boolean;
}

export type ListRow = StoreRow | { kind: 'heading'; key: MessageKey };

/** Flattens the sections for a virtualized list. A lone section of matches has no heading. */
export function buildListRows({ matches, openingNext }: StoreResults): ListRow[] {
  if (openingNext.length === 0) return buildStoreRows('stores.allStores', matches);
  const areAllOpen = matches.every(result => result.status.isOpen);
  return [
    ...buildSection('stores.openingNext', openingNext),
    ...buildSection(areAllOpen ? 'stores.openFarther' : 'stores.allStores', matches),
  ];
}

function buildSection(headingKey: MessageKey, results: StoreResult[]): ListRow[] {
  if (results.length === 0) return [];
  return [{ kind: 'heading', key: headingKey }, ...buildStoreRows(headingKey, results)];
}

function buildStoreRows(sectionKey: string, results: StoreResult[]): StoreRow[] {
  return results.map((result, index) => ({
    kind: 'store',
    key: `${sectionKey}:${result.store.id}`,
    result,
    isFirst: index === 0,
    isLast: index === results.length - 1,
  }));
}
