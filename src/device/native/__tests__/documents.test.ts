import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { BinaryDocument } from '../../documents';
import { documents } from '../documents';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const RECEIPT = { fileName: 'receipt.pdf', html: '<p>Paid</p>' };
const STATEMENT: BinaryDocument = {
  fileName: 'statement.csv',
  mimeType: 'text/csv',
  bytes: new Uint8Array([97, 44, 98]),
};

const getPrintedFile = () => new File(Paths.cache, 'printed.pdf');
const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall![0]);

beforeEach(() => {
  jest.mocked(shareAsync).mockClear();
  jest.mocked(printToFileAsync).mockImplementation(async ({ html = '' } = {}) => {
    getPrintedFile().write(html);
    return { uri: getPrintedFile().uri, numberOfPages: 1 };
  });
});

it('shares a printed page under its file name', async () => {
  await documents.shareAsPdf(RECEIPT);

  expect(getSharedFile().name).toBe('receipt.pdf');
  expect(getSharedFile().textSync()).toBe('<p>Paid</p>');
});

it('replaces an earlier file of the same name', async () => {
  await documents.shareFile({ ...STATEMENT, bytes: new Uint8Array(10) });

  await documents.shareFile(STATEMENT);

  expect(getSharedFile().textSync()).toBe('a,b');
});

it('replaces a path separator in a file name', async () => {
  await documents.shareFile({ ...STATEMENT, fileName: 'INV/2026.csv' });

  expect(getSharedFile().name).toBe('INV-2026.csv');
});

it('leaves no copy of a PDF after deleteFiles', async () => {
  await documents.shareAsPdf(RECEIPT);

  documents.deleteFiles();

  expect([getSharedFile().exists, getPrintedFile().exists]).toEqual([false, false]);
});

it('discards a PDF that finishes rendering after deleteFiles', async () => {
  const sharing = documents.shareAsPdf(RECEIPT);

  documents.deleteFiles();
  await sharing;

  expect(shareAsync).not.toHaveBeenCalled();
  expect(getPrintedFile().exists).toBe(false);
});
