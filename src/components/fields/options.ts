import { WEEKDAYS } from '../../utils/base/dates';
import type { Option } from '../../utils/device/OptionPicker';

/** Options from a table of labels, in the table's order. */
export function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return Object.entries<string>(labels).map(([value, label]) => ({ value: value as Value, label }));
}

export function namedOptions(records: readonly { id: string; name: string }[]): Option[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

/** Their values count from "0" for Sunday. */
export const WEEKDAY_OPTIONS = WEEKDAYS.map((label, day) => ({ value: String(day), label }));
