import React, { memo, useMemo, type ReactElement } from 'react';
import type { Job } from '../../types/job';
import { byStrictness } from '../../utils/lawn/spray/rules';
import { bestWindow, nextGoodWindow, sprayDays } from '../../utils/lawn/spray/sprayDays';
import { lawnTime } from '../../utils/lawn/weather/lawnTime';
import { useWeather } from '../../utils/store/weather/useWeather';
import { useFormat } from '../../utils/store/records/profile';
import { ListRow } from '../ui/ListRow';
import { JOB_NAMES, sprayAnswer, windowWord } from './sprayWords';
import { unbroken } from './timeWords';
import { useOpenWeather } from './useOpenWeather';
import { caveatOf, CREDIT } from './WeatherStatus';

/** Its jobs come as one string, so that a new array of the same jobs renders nothing again. */
const Line = memo(({ jobList }: { jobList: string }) => {
  const { weather, now, zip, failure } = useWeather();
  const format = useFormat();
  const open = useOpenWeather();
  const jobs = useMemo(() => byStrictness(jobList.split(',') as Job[]), [jobList]);
  const days = useMemo(() => weather && sprayDays(weather, now, jobs), [weather, now, jobs]);
  if (!zip) {
    return null;
  }

  const [job, ...others] = jobs;
  let title = `Best time for ${JOB_NAMES[job]}`;
  let detail = failure ? 'Weather unavailable' : 'Getting the weather…';
  if (weather && days) {
    const today = lawnTime(weather, now).date;
    const good = nextGoodWindow(days);
    title = good
      ? `Good for ${JOB_NAMES[job]}: ${windowWord(good, today)}`
      : `No good day for ${JOB_NAMES[job]} this week`;
    const reason = good ? '' : sprayAnswer(bestWindow(days), today, format).reason;
    detail = `${reason}${caveatOf(weather, now)} ${weather.sample ? '' : CREDIT}`.trim();
  }
  return (
    <ListRow
      icon="weather-windy"
      title={unbroken(title)}
      detail={detail}
      onPress={() => open({ view: 'spray', job, also: others.join() || undefined })}
    />
  );
});

/** The next window that is good for every one of the jobs, under the strictest one's name. */
export function SprayWindowLine({ jobs }: { jobs: readonly Job[] }): ReactElement {
  return <Line jobList={byStrictness(jobs).join()} />;
}
