/** Photos shrink to this on their long side, which is also all that Pl@ntNet uses. */
export const PHOTO_PIXELS = 1280;

/** A photo is a JPEG in base64, already shrunk and with no location in it. */
export type Taken = { kind: 'photo'; jpeg: string } | { kind: 'cancelled' } | { kind: 'denied' };
