import { useMutation } from '@tanstack/react-query';

import { describeError } from '@/data/api/errors';
import { useDevice } from '@/device/adapters';
import type { BinaryDocument, PrintableDocument } from '@/device/documents';
import { showSnackbar } from '../Snackbar';

type SharedDocument = PrintableDocument | BinaryDocument;

/** Shares the document that `loadDocument` builds or downloads, and reports a failure. */
export function useShareDocument(loadDocument: () => SharedDocument | Promise<SharedDocument>) {
  const { documents } = useDevice();
  const mutation = useMutation({
    async mutationFn() {
      const content = await loadDocument();
      await ('html' in content ? documents.shareAsPdf(content) : documents.shareFile(content));
    },
    onError: error => showSnackbar(describeError(error)),
  });
  function shareDocument() {
    if (!mutation.isPending) mutation.mutate();
  }
  return { shareDocument, isSharing: mutation.isPending };
}
