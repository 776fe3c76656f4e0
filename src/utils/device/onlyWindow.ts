// A phone runs one copy of the app, so only the browser's twin has anything to do.

/** Makes this window the one that writes. `onLost` is called when another takes over. */
export function claimWindow(_onLost: () => void): void {}

export function assertOnlyWindow(): void {}
