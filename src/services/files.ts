export type FileFormat = 'html' | 'json' | 'pgn';

export interface OutgoingFile {
  /** The name without an extension. It may contain any user text; the service sanitizes it. */
  baseName: string;
  format: FileFormat;
  /** UTF-8 text, written chunk by chunk so that a large file is never one string. */
  chunks: Iterable<string> | AsyncIterable<string>;
}

export interface PickedFile {
  name: string;
  /** Known before the content is read. */
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FileService {
  /** Writes `file` and opens the share sheet. Also resolves when the user dismisses the sheet. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
