import { buildSearchDocuments, type SearchCatalog } from '@/domain/search/searchDocuments';
import { buildSearchIndex } from '@/domain/search/searchIndex';
import { listSearchableActions } from '@/features/search/listSearchableActions';
import { getList, getText, readSampleRows } from './sampleData';

/** The sample operator's whole catalog, with the fields that search reads. */
export function readSampleCatalog(): SearchCatalog {
  return {
    actions: listSearchableActions(),
    services: readSampleRows('services').map(row => ({
      id: row.code,
      name: getText(row, 'name'),
      description: getText(row, 'description'),
      keywords: getList(row, 'keywords'),
    })),
    offers: readSampleRows('offers').map(row => ({
      id: row.code,
      deviceName: getText(row, 'device_name'),
      deviceKind: row.device_kind ?? '',
      keywords: getList(row, 'keywords'),
    })),
    faqs: readSampleRows('faqs').map(row => ({
      id: row.code,
      question: getText(row, 'question'),
      answer: getText(row, 'answer'),
      keywords: getList(row, 'keywords'),
    })),
    stores: readSampleRows('stores').map(row => ({
      id: row.code,
      name: getText(row, 'name'),
      city: getText(row, 'city'),
      address: getText(row, 'address'),
      facilities: getList(row, 'facilities'),
    })),
  };
}

export function buildSampleIndex() {
  return buildSearchIndex(buildSearchDocuments(readSampleCatalog()));
}
