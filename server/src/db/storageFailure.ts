interface StorageFailure {
  code: 'database_busy' | 'storage_full';
  message: string;
}

/** SQLite reports an exceeded quota or file size limit as a failed write, not as SQLITE_FULL. */
const STORAGE_FULL_CODES = [
  'SQLITE_FULL',
  'SQLITE_IOERR_WRITE',
  'SQLITE_IOERR_SHMSIZE',
  'ENOSPC',
  'EDQUOT',
  'EFBIG',
];

/** Recognises a held write lock or a full disk in an error of SQLite or of the file system. */
export function getStorageFailure(error: Error): StorageFailure | null {
  const code = 'code' in error ? String(error.code) : '';
  if (code.startsWith('SQLITE_BUSY')) {
    const message = 'Another process, such as an import, is writing to the database. Retry later.';
    return { code: 'database_busy', message };
  }
  if (STORAGE_FULL_CODES.includes(code)) {
    return { code: 'storage_full', message: `The disk is full (${code}). Nothing was saved.` };
  }
  return error.cause instanceof Error ? getStorageFailure(error.cause) : null;
}
