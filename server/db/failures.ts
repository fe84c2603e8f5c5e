const codeOf = (error: unknown): string => String((error as { code?: unknown } | undefined)?.code);

/** From the file system, SQLite or PostgreSQL. SQLite says SHMSIZE when its index of the log cannot grow. */
export function isDiskFull(error: unknown): boolean {
  return ["ENOSPC", "EDQUOT", "SQLITE_FULL", "SQLITE_IOERR_SHMSIZE", "53100"].includes(codeOf(error));
}

/** The database gave no connection in time. */
export class DatabaseUnreachableError extends Error {
  override name = "DatabaseUnreachableError";
}

/** PostgreSQL's lock, statement and idle timeouts, and a deadlock. Nothing was changed, so it is safe to ask again. */
export function isDatabaseBusy(error: unknown): boolean {
  return (
    error instanceof DatabaseUnreachableError ||
    ["55P03", "57014", "25P03", "40P01", "SQLITE_BUSY"].includes(codeOf(error))
  );
}
