import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';

type CsvRow = { code: string } & Record<string, string>;

/** The rows of dev/sample-data/NAME.csv. */
export function readSampleRows(name: string): CsvRow[] {
  return parse(readFileSync(`${__dirname}/../dev/sample-data/${name}.csv`, 'utf8'), {
    columns: true,
  });
}

export function getText(row: CsvRow, column: string) {
  return { en: row[`${column}_en`] ?? row[column] ?? '', ar: row[`${column}_ar`] ?? '' };
}

export function getList(row: CsvRow, column: string): string[] {
  return row[column]?.split('|').filter(Boolean) ?? [];
}
