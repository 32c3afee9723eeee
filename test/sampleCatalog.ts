import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';

import { buildSearchDocuments, type SearchCatalog } from '@/domain/search/searchDocuments';
import { buildSearchIndex } from '@/domain/search/searchIndex';
import { listSearchableActions } from '@/features/search/listSearchableActions';

type CsvRow = { code: string } & Record<string, string>;

/** The sample operator's whole catalog, with the fields that search reads. */
export function readSampleCatalog(): SearchCatalog {
  return {
    actions: listSearchableActions(),
    services: readRows('services').map(row => ({
      id: row.code,
      name: getText(row, 'name'),
      description: getText(row, 'description'),
      keywords: getList(row, 'keywords'),
    })),
    offers: readRows('offers').map(row => ({
      id: row.code,
      deviceName: getText(row, 'device_name'),
      deviceKind: row.device_kind ?? '',
      keywords: getList(row, 'keywords'),
    })),
    faqs: readRows('faqs').map(row => ({
      id: row.code,
      question: getText(row, 'question'),
      answer: getText(row, 'answer'),
      keywords: getList(row, 'keywords'),
    })),
    stores: readRows('stores').map(row => ({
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

function readRows(name: string): CsvRow[] {
  return parse(readFileSync(`${__dirname}/../dev/sample-data/${name}.csv`, 'utf8'), {
    columns: true,
  });
}

function getText(row: CsvRow, column: string) {
  return { en: row[`${column}_en`] ?? row[column] ?? '', ar: row[`${column}_ar`] ?? '' };
}

function getList(row: CsvRow, column: string): string[] {
  return row[column]?.split('|').filter(Boolean) ?? [];
}
