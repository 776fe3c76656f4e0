import React, { type ReactElement } from 'react';
import type { Job } from '../../types/job';
import { byStrictness } from '../../utils/lawn/spray/rules';
import { bestWindow, nextGoodWindow } from '../../utils/lawn/spray/sprayDays';
import { lawnTime } from '../../utils/lawn/weather/lawnTime';
import { useFormat } from '../../utils/store/records/profile';
import { sharedSprayDays } from '../../utils/store/weather/sprayDays';
import { useWeather } from '../../utils/store/weather/useWeather';
import { ListRow } from '../ui/ListRow';
import { JOB_NAMES, sprayAnswer, windowWord } from './sprayWords';
import { sprayParams, useOpenWeather } from './useOpenWeather';
import { caveatOf, CREDIT } from './WeatherStatus';

/** The next window that is good for every one of the jobs, under the strictest one's name. */
export function SprayWindowLine({ jobs }: { jobs: readonly Job[] }): ReactElement | null {
  const { weather, now, zip, failure } = useWeather();
  const format = useFormat();
  const open = useOpenWeather();
  if (!zip) {
    return null;
  }

  const ordered = byStrictness(jobs);
  const name = JOB_NAMES[ordered[0]];
  let title = `Best time for ${name}`;
  let detail = failure ? 'Weather unavailable' : 'Getting the weather…';
  if (weather) {
    const days = sharedSprayDays(weather, now, ...ordered);
    const today = lawnTime(weather, now).date;
    const good = nextGoodWindow(days);
    title = good
      ? `Good for ${name}: ${windowWord(good, today)}`
      : `No good day for ${name} this week`;
    const best = bestWindow(days);
    // The calculator gives the rule in full, just above this line.
    const why = best?.verdict.closure
      ? 'A local rule bans fertilizer now.'
      : sprayAnswer(best, today, format).reason;
    const reason = good ? '' : why;
    detail = `${reason}${caveatOf(weather, now)} ${weather.sample ? '' : CREDIT}`.trim();
  }
  return (
    <ListRow
      icon="weather-windy"
      title={title}
      detail={detail}
      onPress={() => open(sprayParams(jobs))}
    />
  );
}
