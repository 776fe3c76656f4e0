import getStream from 'get-stream';
import { DAY_MS } from '../src/utils/base/dates';

/** The largest real reply, a forecast, is under 100 kB. */
const MAX_CHARACTERS = 2_000_000;

/** Rejects as soon as the reply has grown too large, and reads no more of it. */
export async function readJson({ body }: Response): Promise<unknown> {
  return JSON.parse(body ? await getStream(body, { maxBuffer: MAX_CHARACTERS }) : '');
}

/** The wait that Retry-After asks for, in seconds or as a date. No quota lasts longer than a day. */
export function retryAfterMs({ headers }: Response, now: number): number | undefined {
  const asked = headers.get('retry-after') ?? '';
  const waitMs = /^\d+$/.test(asked) ? Number(asked) * 1000 : Date.parse(asked) - now;
  return waitMs > 0 ? Math.min(waitMs, DAY_MS) : undefined;
}
