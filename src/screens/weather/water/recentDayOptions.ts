import { dayWord } from '../../../components/weather/timeWords';
import type { Day } from '../../../types/records/fields';
import { addDays, daysFrom } from '../../../utils/base/dates';
import { capital } from '../../../utils/base/text';
import type { Option } from '../../../utils/device/OptionPicker';
import { WEEK } from '../../../utils/lawn/watering/calendar';

/** The days that the weekly sum covers, latest first. */
export function recentDayOptions(today: Day): Option<Day>[] {
  return daysFrom(addDays(today, 1 - WEEK), today)
    .reverse()
    .map(date => ({ value: date, label: capital(dayWord(date, today)) }));
}
