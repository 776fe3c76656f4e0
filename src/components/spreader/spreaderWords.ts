import { formatDay } from '../../utils/base/dates';
import type { KnownSetting, SpreadProduct } from '../../utils/lawn/calculator/spreader';
import type { Format } from '../../utils/units/format';
import { formatRate } from '../../utils/units/measures';

export function spreadRate(lbPer1k: number, format: Format): string {
  return formatRate(lbPer1k, { dry: true, form: 'granular' }, format);
}

export function productWithGrade({ name, grade }: SpreadProduct): string {
  return name.includes(grade) ? name : `${name} ${grade}`.trim();
}

const TURNS: Record<KnownSetting['turn'], string> = {
  open: ' You need more now, so go higher.',
  close: ' You need less now, so start lower.',
  leave: '',
};

/** What a setting was saved for, so that it is never taken for another product or rate. */
export function settingDetail({ saved, turn }: KnownSetting, format: Format): string {
  const source = `${saved.calibrated ? 'Tested' : 'Saved'} ${formatDay(saved.date)}`;
  return `${productWithGrade(saved)} at ${spreadRate(saved.lbPer1k, format)}. ${source}.${TURNS[turn]}`;
}
