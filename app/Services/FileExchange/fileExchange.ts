export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** A file outside the app's storage, picked by the user or opened from another app. */
export interface ExternalFile {
  name: string;
  readText: () => Promise<string>;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the copy that the system made for this app, if any. Never deletes the original. */
  deleteTemporaryCopy: () => Promise<void>;
}

export class FileTooLargeError extends Error {
  constructor(
    readonly byteCount: number,
    readonly maxBytes: number,
  ) {
    super(`File exceeds the byte limit: byteCount=${byteCount}, maxBytes=${maxBytes}`);
    this.name = 'FileTooLargeError';
  }
}

export function assertByteLimit(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) throw new FileTooLargeError(byteCount, maxBytes);
}

/** Files to and from other apps. A file over `maxBytes` rejects with `FileTooLargeError`, unread. */
export interface FileExchange {
  /** Shows the system share sheet. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Shows the system document picker. Resolves to null when the user cancels. */
  pickFile: (maxBytes: number) => Promise<ExternalFile | null>;
  /** Reports each `file:` or `content:` URL that opens the app, including the launch URL. */
  subscribeToFileUrls: (listener: (url: string) => void) => () => void;
  openFileUrl: (url: string, maxBytes: number) => Promise<ExternalFile>;
}
