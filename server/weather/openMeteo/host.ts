import * as z from 'zod';
import { DAY_MS, HOUR_MS } from '../../../src/utils/base/dates';
import { ProviderFailure } from '../provider';

const MAX_WAITING = 100;

/** How often each of Open-Meteo's counters clears, by the first word of its refusal. */
const LIMIT_PERIODS_MS: Partial<Record<string, number>> = {
  Minutely: HOUR_MS / 60,
  Hourly: HOUR_MS,
  Daily: DAY_MS,
};

const refusalSchema = z.object({ reason: z.string() });

/** One of Open-Meteo's addresses, called at the pace that it allows. */
export class Host {
  private queue: Promise<unknown> = Promise.resolve();
  private waiting = 0;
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
    // The free hosts run one request at a time for each caller.
    if (this.waiting >= MAX_WAITING) {
      throw new ProviderFailure('Too many calls are waiting for Open-Meteo.', true);
    }
    this.waiting += 1;
    const reply = this.queue.then(() => this.send(query, signal));
    this.queue = reply.catch(() => {}).finally(() => (this.waiting -= 1));
    return reply;
  }

  private async send(query: Record<string, string>, signal: AbortSignal): Promise<unknown> {
    if (Date.now() < this.limitedUntil) {
      throw new ProviderFailure('Open-Meteo’s request limit has not cleared yet.', true);
    }
    const response = await fetch(`${this.url}?${new URLSearchParams(query)}`, { signal });
    if (response.ok) {
      return response.json();
    }
    const body = await response.json().catch(() => undefined);
    const reason = refusalSchema.safeParse(body).data?.reason ?? 'no reason given';
    const period = response.status === 429 && LIMIT_PERIODS_MS[reason.split(' ')[0]!];
    if (period) {
      // A refused request still counts, so none is sent until the counter clears.
      this.limitedUntil = (Math.floor(Date.now() / period) + 1) * period;
    }
    throw new ProviderFailure(
      `Open-Meteo answered ${response.status}: ${this.key ? reason.replaceAll(this.key, '…') : reason}`,
      response.status === 429 || response.status === 503,
    );
  }
}
