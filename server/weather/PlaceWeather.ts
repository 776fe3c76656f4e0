import { setTimeout as sleep } from 'node:timers/promises';
import type { Place } from '../../src/types/place';
import type { Day } from '../../src/types/records/fields';
import type { PastDay, Weather } from '../../src/types/weather';
import { addDays, daysFrom, newYearsDay } from '../../src/utils/base/dates';
import { localClock } from './localClock';
import { PAST_DAYS, type WeatherProvider } from './provider';

const FRESH_MS = 30 * 60_000;
/** How long the last good copy is served after a failure before the provider is tried again. */
const RETRY_MS = 60_000;
const ARCHIVE_WAIT_MS = 3000;

const isKnown = (day?: PastDay): boolean => day?.tmaxF != null && day.tminF != null;

/** All that is held for one place, and the one refresh that its requests share. */
export class PlaceWeather {
  private forecast?: Weather;
  private readonly pastDays = new Map<Day, PastDay>();
  private refreshing?: Promise<void>;
  private retryAt = 0;

  constructor(
    private readonly place: Place,
    private readonly provider: WeatherProvider,
    private readonly onFailure: (error: Error) => void,
  ) {}

  /** Rejects only when the provider fails and there is no earlier copy. */
  async read(now: number): Promise<Weather> {
    if (!this.isFresh(now)) {
      this.refreshing ??= this.refresh(now).finally(() => (this.refreshing = undefined));
    }
    await this.refreshing;
    const forecast = this.forecast!;
    const unknown = { tmaxF: null, tminF: null, rainIn: null, et0In: null };
    const history = historyDays(forecast).map(
      date => this.pastDays.get(date) ?? { date, ...unknown },
    );
    return { ...forecast, history };
  }

  /** Whether it can be read without calling the provider. */
  isFresh(now: number): boolean {
    if (!this.forecast) {
      return false;
    }
    const { fetchedAt, timezone, daily } = this.forecast;
    const sameDay = localClock(timezone)(now).date <= daily[0]!.date;
    return now < this.retryAt || (now - Date.parse(fetchedAt) < FRESH_MS && sameDay);
  }

  private async refresh(now: number): Promise<void> {
    try {
      this.forecast = await this.provider.forecast(this.place, now);
    } catch (error) {
      this.onFailure(error as Error);
      if (!this.forecast) {
        throw error;
      }
      this.retryAt = now + RETRY_MS;
      return;
    }
    this.hold(this.forecast.history);
    // A slow archive doesn't hold up the forecast: its days are there for the next request.
    await Promise.race([
      this.fillHistory(this.forecast).catch(this.onFailure),
      sleep(ARCHIVE_WAIT_MS, undefined, { ref: false }),
    ]);
  }

  private async fillHistory(forecast: Weather): Promise<void> {
    const wanted = historyDays(forecast);
    for (const date of this.pastDays.keys()) {
      if (date < wanted[0]!) {
        this.pastDays.delete(date);
      }
    }
    // The archive runs days behind, so it is never asked for what the forecast should cover.
    const missing = wanted.slice(0, -PAST_DAYS).filter(date => !isKnown(this.pastDays.get(date)));
    if (missing.length > 0) {
      const days = await this.provider.archive(this.place, missing[0]!, missing.at(-1)!);
      this.hold(days.filter(({ date }) => missing.includes(date)));
    }
  }

  private hold(days: readonly PastDay[]): void {
    for (const day of days) {
      if (isKnown(day) || !isKnown(this.pastDays.get(day.date))) {
        this.pastDays.set(day.date, day);
      }
    }
  }
}

/** From January 1, or 14 days back if that is earlier, to the day before the forecast's first. */
function historyDays({ daily }: Weather): Day[] {
  const today = daily[0]!.date;
  const [first] = [newYearsDay(today), addDays(today, -PAST_DAYS)].sort();
  return daysFrom(first!, addDays(today, -1));
}
