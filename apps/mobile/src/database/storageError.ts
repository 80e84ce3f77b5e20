// AsyncStorage and expo-sqlite report these conditions only in their messages. iOS translates the
// description of a file error, but not its code: 640 is NSFileWriteOutOfSpaceError.
const DISK_FULL_MESSAGE = /disk is full|SQLITE_FULL|no space left|ENOSPC|NSCocoaErrorDomain Code=640/i;
const DAMAGED_FILE_MESSAGE = /disk image is malformed|not a database|malformed database schema/i;

/** A failure of AsyncStorage or SQLite. */
export class StorageError extends Error {
  readonly isDiskFull: boolean;
  readonly isFileDamaged: boolean;

  constructor(operation: string, cause: unknown) {
    super(`${operation} failed: ${String(cause)}`, { cause });
    this.isDiskFull = DISK_FULL_MESSAGE.test(this.message);
    this.isFileDamaged = DAMAGED_FILE_MESSAGE.test(this.message);
  }
}

export async function wrapStorageErrors<Result>(operation: string, result: Promise<Result>): Promise<Result> {
  try {
    return await result;
  } catch (error) {
    throw new StorageError(operation, error);
  }
}
