import type { LogDraft } from '../../types/logDraft';
import { plural, saidOnce } from '../../utils/base/text';
import { allowanceOf, summedPer1k } from '../../utils/drafts/log/logWarnings';
import { rowsByProduct, type LogRow } from '../../utils/drafts/log/readLog';
import type { ZoneYear } from '../../utils/drafts/log/zoneYears';
import { asMeasured } from '../../utils/lawn/log/asMeasured';
import { yearlyAllowance } from '../../utils/lawn/log/yearly';
import { isDry } from '../../utils/lawn/products';
import { useFormat } from '../../utils/store/records/profile';
import type { Format } from '../../utils/units/format';
import type { Worded } from '../calculator/Notices';
import { overYearlyMaxWords, productName, loggedRateAndLimit } from './logWords';
import { useDraftInYear } from './useDraftInYear';

interface Line {
  name: string;
  text: string;
  tone: Worded['tone'];
}

function zoneLine(
  rows: readonly LogRow[],
  { zone, logs, logged }: ZoneYear,
  format: Format,
): Line | [] {
  const allowance = allowanceOf(rows, zone, logs);
  if (!allowance) {
    return [];
  }
  const { product } = rows[0]!;
  const { over, uncounted } = allowance;
  const [left, max] = loggedRateAndLimit(allowance.left, allowance.max, product, format);
  const sentences =
    over && !logged
      ? [
          overYearlyMaxWords(allowance, product, format),
          allowance.left > 0 ? `Only ${left} is left.` : 'None is left.',
        ]
      : [
          `${logged ? 'After' : 'Before'} this application, ${left} of ${productName(product)} is left this year. The label’s yearly maximum is ${max}.`,
          over && 'Another like it would pass that.',
        ];
  const leftOut =
    uncounted > 0 &&
    `That leaves out ${plural(uncounted, 'log')} measured by ${isDry(asMeasured(product)) ? 'volume' : 'weight'}.`;
  return {
    name: zone.name,
    text: [...sentences, leftOut].filter(Boolean).join(' '),
    tone: !over ? 'water' : logged ? 'caution' : 'danger',
  };
}

/** With no zone's log to go by, only the application in hand can be held against the maximum. */
function unzonedLine(rows: readonly LogRow[], format: Format): Line | [] {
  const { product } = rows[0]!;
  const allowance = yearlyAllowance(product, summedPer1k(rows));
  if (!allowance) {
    return [];
  }
  return allowance.over
    ? { name: '', text: overYearlyMaxWords(allowance, product, format), tone: 'danger' }
    : {
        name: '',
        text: `Earlier applications of ${productName(product)} count toward its yearly maximum too. Log them, and pick the zone here to see what is left.`,
        tone: 'water',
      };
}

/** What is left of each label's yearly maximum on the calculation's zones. It warns before one is passed. */
export function useYearlyMaximum(draft: LogDraft): Worded[] {
  const format = useFormat();
  const { rows, years } = useDraftInYear(draft);
  const lines = rowsByProduct(rows).flatMap(own =>
    years.length > 0
      ? saidOnce(years.flatMap(year => zoneLine(own, year, format)))
      : unzonedLine(own, format),
  );
  return lines.map(({ name, text, tone }) => ({
    tone,
    flag: tone === 'danger' ? 'Over the label’s yearly maximum' : 'Near the yearly maximum',
    text: name ? `${name}: ${text}` : text,
  }));
}
