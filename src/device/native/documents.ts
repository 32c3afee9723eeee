import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Documents } from '../documents';

// In points. Only iOS reads `margins`; Android takes them from the page's @page rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } };

let deletionCount = 0;

// A file is kept after the share sheet closes, because on Android the receiving app reads it later.
export const documents: Documents = {
  async shareAsPdf({ fileName, html }) {
    const initialDeletionCount = deletionCount;
    // textZoom keeps Android's font size setting from changing the page layout.
    const { uri } = await printToFileAsync({ ...A4_PAGE, html, textZoom: 100 });
    const printedFile = new File(uri);
    // The user signed out while the PDF was rendering.
    if (deletionCount !== initialDeletionCount) return printedFile.delete();

    const file = prepareFile(fileName);
    printedFile.moveSync(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },

  async shareFile({ fileName, mimeType, bytes }) {
    const file = prepareFile(fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  deleteFiles() {
    deletionCount += 1;
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};

function getDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-documents');
}

function prepareFile(fileName: string): File {
  const directory = getDirectory();
  directory.create({ idempotent: true });
  // An operator's invoice number may contain a path separator.
  return new File(directory, fileName.replace(/[^\w.-]/g, '-'));
}
