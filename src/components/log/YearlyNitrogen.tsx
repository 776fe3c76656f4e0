import React, { type ReactNode } from 'react';
import type { LogDraft } from '../../types/logDraft';
import { formatDay } from '../../utils/base/dates';
import { plural, saidOnce } from '../../utils/base/text';
import { nitrogenOfYear } from '../../utils/drafts/log/zoneYears';
import { grassNamed, type Grass } from '../../utils/lawn/grasses';
import type { YearsNitrogen } from '../../utils/lawn/log/yearly';
import { useAppSelector } from '../../utils/store/hooks';
import { selectNextApplications } from '../../utils/store/log/reminders';
import { useFormat } from '../../utils/store/records/profile';
import type { Format } from '../../utils/units/format';
import { Stack } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { useDraftInYear } from './useDraftInYear';

function sumWords(year: YearsNitrogen, alreadyLogged: boolean, format: Format): string {
  const logged = `${format.nutrient(year.logged)} N logged this year`;
  const total = alreadyLogged
    ? `${logged} per ${format.nutrientBasis}, counting this feed.`
    : `${logged} + ${format.nutrient(year.added)} = ${format.nutrient(year.total)} per ${format.nutrientBasis}.`;
  return year.uncounted > 0
    ? `${total} That leaves out ${plural(year.uncounted, 'log')} whose N isn’t known.`
    : total;
}

function rangeWords(grass: Grass | undefined, over: boolean, format: Format): string {
  if (!grass) {
    return 'Set the zone’s grass to see its yearly range.';
  }
  const range = grass.yearlyNLbPer1k.map(lb => format.nutrient(lb)).join(' to ');
  return over
    ? `That is more than ${grass.name} needs: ${range}.`
    : `A year’s range for ${grass.name}: ${range}.`;
}

/** What the log has to say about a calculation: the year's nitrogen, and whether it is too soon. */
export function YearlyNitrogen({ draft }: { draft: LogDraft }): ReactNode {
  const format = useFormat();
  const { rows, years, today } = useDraftInYear(draft);
  const notDue = useAppSelector(selectNextApplications)
    .filter(({ dueDate }) => dueDate > today)
    .filter(({ product }) => rows.some(row => row.libraryId === product.id))
    .filter(({ zone }) => years.some(year => year.zone.id === zone.id))
    .map(
      ({ product, zone, dueDate }) =>
        `${product.name} isn’t due on ${zone.name} until ${formatDay(dueDate)}.`,
    );
  const fed = rows.some(row => row.delivered.nDelivered) ? years : [];
  const totals = fed.map(year => {
    const nitrogen = nitrogenOfYear(rows, year);
    const { name, grassType } = year.zone;
    const range = rangeWords(grassNamed(grassType), nitrogen.over, format);
    return {
      name,
      text: `${sumWords(nitrogen, year.logged, format)} ${range}`,
      over: nitrogen.over,
    };
  });
  if (draft.zoneIds.length === 0 || notDue.length + totals.length === 0) {
    return null;
  }
  return (
    <Stack gap="s">
      {notDue.length > 0 && <Notice tone="caution" text={notDue.join('\n')} />}
      {saidOnce(totals).map(({ name, text, over }) => (
        <Notice key={name} tone={over ? 'caution' : 'water'} text={`${name}: ${text}`} />
      ))}
    </Stack>
  );
}
