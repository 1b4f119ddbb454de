type ArchiveErrorCode =
  | 'invalidZip'
  | 'missingManifest'
  | 'invalidManifest'
  | 'multipleManifests'
  | 'unsafePath'
  | 'undecodablePath';

/** A file that cannot be restored as an export. `entryName` is the zip entry at fault, if any. */
export class ArchiveError extends Error {
  constructor(
    readonly code: ArchiveErrorCode,
    readonly entryName = '',
    options?: ErrorOptions,
  ) {
    super(`Invalid archive: code=${code}, entryName="${entryName}"`, options);
    this.name = 'ArchiveError';
  }
}
