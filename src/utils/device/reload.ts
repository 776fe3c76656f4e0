// A phone's code is all installed with it, so only the browser's twin has anything to do.

/** Starts over with the server's present release, if the server can be reached. */
export async function reloadApp(): Promise<void> {}
