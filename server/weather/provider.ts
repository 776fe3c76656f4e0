import type { Place } from '../../src/types/place';
import type { Day } from '../../src/types/records/fields';
import type { PastDay, Weather } from '../../src/types/weather';

export const PAST_DAYS = 14;
/** Days after today. The seventh day's last hour has 48 hours to look ahead. */
export const DAYS_AHEAD = 8;
export const SHOWN_DAYS = 7;

export interface WeatherProvider {
  /** Its history holds only the last `PAST_DAYS`. */
  forecast(place: Place, now: number): Promise<Weather>;
  archive(place: Place, from: Day, to: Day): Promise<PastDay[]>;
}

/** Its message is for the server's log, and never holds the key. */
export class ProviderFailure extends Error {
  constructor(
    message: string,
    /** Set when the provider is up, but has too much to do or has had enough of us. */
    readonly waitMs?: number,
  ) {
    super(message);
  }
}
