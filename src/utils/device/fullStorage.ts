export const FULL_STORAGE = 'This device is out of storage space. Free some up and try again.';

// AsyncStorage passes on only the message: SQLite's, or the browser's. Chromium's is empty.
const FULL = /disk is full|SQLITE_FULL|quota|^$/i;

/** Throws a failed AsyncStorage write again, in the user's words if it failed for lack of space. */
export function explainFullStorage(error: Error): never {
  throw FULL.test(error.message) ? new Error(FULL_STORAGE) : error;
}
