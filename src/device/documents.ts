/** A page that the phone prints to a PDF. */
export interface PrintableDocument {
  fileName: string;
  html: string;
}

export interface BinaryDocument {
  fileName: string;
  mimeType: 'application/pdf' | 'text/csv';
  bytes: Uint8Array<ArrayBuffer>;
}

/** Opens the system's share sheet, which also previews, saves and prints a file. */
export interface Documents {
  shareAsPdf(document: PrintableDocument): Promise<void>;
  shareFile(document: BinaryDocument): Promise<void>;
  /** Deletes the temporary files of everything that was shared. */
  deleteFiles(): void;
}
