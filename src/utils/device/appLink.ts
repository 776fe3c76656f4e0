/** Hands a path to the phone app. Null in the phone app itself. */
export const openInApp: ((path: string) => void) | null = null;
