import pLimit from 'p-limit';
import * as z from 'zod';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/base/dates';
import { readJson, retryAfterMs } from '../../providerReply';
import { ProviderFailure } from '../provider';

const MAX_WAITING = 100;

/** How often each of Open-Meteo's counters clears, by the first word of its refusal. */
const LIMIT_PERIODS_MS: Partial<Record<string, number>> = {
  Minutely: MINUTE_MS,
  Hourly: HOUR_MS,
  Daily: DAY_MS,
};

const refusalSchema = z.object({ reason: z.string() });

function msUntilCleared(reason: string, now: number): number | undefined {
  const period = LIMIT_PERIODS_MS[reason.split(' ')[0]!];
  if (!period) {
    return undefined;
  }
  // A counter can clear up to a minute late, so a refusal that early may still be the last period's.
  const elapsed = now % period;
  return (elapsed < MINUTE_MS ? MINUTE_MS : period) - elapsed;
}

/** One of Open-Meteo's addresses, called at the pace that it allows. */
export class Host {
  /** The free hosts run one request at a time for each caller. */
  private readonly queue = pLimit(1);
  private limitedUntil = 0;

  constructor(
    private readonly url: string,
    private readonly key: string | undefined,
    private readonly timeoutMs: number,
  ) {}

  /** The reply's JSON. Time spent in the queue counts against the timeout. */
  async get(query: Record<string, string>): Promise<unknown> {
    const signal = AbortSignal.timeout(this.timeoutMs);
    if (this.key) {
      return this.send({ ...query, apikey: this.key }, signal);
    }
    if (this.queue.pendingCount >= MAX_WAITING) {
      throw new ProviderFailure('Too many calls are waiting for Open-Meteo.', MINUTE_MS);
    }
    return this.queue(() => this.send(query, signal));
  }

  private async send(query: Record<string, string>, signal: AbortSignal): Promise<unknown> {
    // A refused request still counts, so none is sent until the limit clears.
    const limitedMs = this.limitedUntil - Date.now();
    if (limitedMs > 0) {
      throw new ProviderFailure('Open-Meteo’s request limit has not cleared yet.', limitedMs);
    }
    const response = await fetch(`${this.url}?${new URLSearchParams(query)}`, { signal });
    if (response.ok) {
      return readJson(response);
    }
    const body = await readJson(response).catch(() => undefined);
    const reason = refusalSchema.safeParse(body).data?.reason ?? 'no reason given';
    const now = Date.now();
    const waitMs = retryAfterMs(response, now) ?? msUntilCleared(reason, now);
    if (waitMs) {
      this.limitedUntil = now + waitMs;
    }
    const busy = response.status === 429 || response.status === 503;
    throw new ProviderFailure(
      `Open-Meteo answered ${response.status}: ${this.key ? reason.replaceAll(this.key, '…') : reason}`,
      waitMs ?? (busy ? MINUTE_MS : undefined),
    );
  }
}
