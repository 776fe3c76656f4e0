import { HttpError, TryLater } from '../errors';

/** PostgreSQL's error code. */
export const DISK_FULL = '53100';

export function databaseDown(): HttpError {
  return new TryLater(503, 'databaseDown', 'The server can’t reach its database.', 5000);
}

export function diskFull(): HttpError {
  return new HttpError(507, 'diskFull', 'The server’s disk is full, so it can’t save anything.');
}
