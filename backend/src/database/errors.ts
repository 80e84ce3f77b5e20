import pg from 'pg';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention. 25P03 is the
// idle-in-transaction timeout and 55000 a database that does not accept connections.
const UNAVAILABLE_SQLSTATE = /^(08|53|57|25P03|55000)/;
const NETWORK_ERROR_CODE = /^E(CONN|HOST|NET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN)/;
// pg gives these errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  if ('code' in error) return NETWORK_ERROR_CODE.test(String(error.code));
  return CONNECTION_ERROR_MESSAGE.test(error.message);
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
