import React, { type ReactNode } from 'react';
import type { LogDraft } from '../../types/logDraft';
import { formatDay } from '../../utils/base/dates';
import { groupBy } from '../../utils/base/lists';
import { plural, saidOnce } from '../../utils/base/text';
import { nitrogenOfYear } from '../../utils/drafts/log/zoneYears';
import { grassNamed, type Grass } from '../../utils/lawn/grasses';
import type { NextApplication } from '../../utils/lawn/log/reminders';
import type { YearsNitrogen } from '../../utils/lawn/log/yearly';
import { useAppSelector } from '../../utils/store/hooks';
import { selectNextApplications } from '../../utils/store/log/reminders';
import { useFormat } from '../../utils/store/records/profile';
import type { Format } from '../../utils/units/format';
import { Stack } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { namesOf } from './logWords';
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

/** A sentence for each date and set of zones, so that a mix takes one and not a dozen. */
function notDueWords(notDue: readonly NextApplication[]): string {
  const byProduct = [...groupBy(notDue, one => `${one.product.id} ${one.dueDate}`).values()];
  const whereAndWhen = (own: NextApplication[]): string =>
    `on ${namesOf(own.map(one => one.zone))} until ${formatDay(own[0]!.dueDate)}`;
  return [...groupBy(byProduct, whereAndWhen)]
    .map(
      ([rest, alike]) =>
        `${namesOf(alike.map(own => own[0]!.product))} ${alike.length > 1 ? 'aren’t' : 'isn’t'} due ${rest}.`,
    )
    .join('\n');
}

/** What the log has to say about a calculation: the year's nitrogen, and whether it is too soon. */
export function YearlyNitrogen({ draft }: { draft: LogDraft }): ReactNode {
  const format = useFormat();
  const { rows, years, today } = useDraftInYear(draft);
  const notDue = useAppSelector(selectNextApplications)
    .filter(({ dueDate }) => dueDate > today)
    .filter(({ product }) => rows.some(row => row.libraryId === product.id))
    .filter(({ zone }) => years.some(year => year.zone.id === zone.id));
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
      {notDue.length > 0 && <Notice tone="caution" text={notDueWords(notDue)} />}
      {saidOnce(totals).map(({ name, text, over }) => (
        <Notice key={name} tone={over ? 'caution' : 'water'} text={`${name}: ${text}`} />
      ))}
    </Stack>
  );
}
