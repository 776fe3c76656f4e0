import React, { type ReactElement } from 'react';
import { keyed } from '../../types/keyed';
import { NPK, NUTRIENTS } from '../../types/nutrients';
import { dotted, plural } from '../../utils/base/text';
import type { Lacking } from '../../utils/drafts/year/yearDraft';
import { useFormat } from '../../utils/store/records/profile';
import type { LiveYear } from '../../utils/store/year/plan';
import type { Format } from '../../utils/units/format';
import { Instruction } from '../calculator/Instruction';
import { PinnedAnswer } from '../calculator/PinnedAnswer';
import { dueWords, feedWords, headlineWords } from './feedWords';
import { LACKING } from './planWords';
import { useYearNotices } from './useYearNotices';

function lineOf({ plan, question, areaSqFt }: LiveYear, format: Format): string {
  const [next] = plan.feeds;
  if (!next) {
    return plan.done.length > 0 ? 'Nothing more to put down this year.' : 'The reasons are below.';
  }
  const what =
    next.portions.length > 1
      ? plural(next.portions.length, 'product')
      : feedWords(next, areaSqFt, format);
  return dotted([
    dueWords(next, question.today),
    areaSqFt === null ? 'enter the area for amounts' : what,
  ]);
}

function Summary({ year }: { year: LiveYear }): ReactElement {
  const format = useFormat();
  const { plan } = year;
  const total = { ...keyed(NUTRIENTS, () => 0), ...keyed(NPK, nutrient => plan.total[nutrient]) };
  return (
    <PinnedAnswer delivered={{ total, parts: [] }} notices={useYearNotices(year)}>
      <Instruction
        answered={plan.feeds.length + plan.done.length > 0}
        headline={headlineWords(plan)}
        line={lineOf(year, format)}
      />
    </PinnedAnswer>
  );
}

/** A year's answer in three lines: its feeds, the next one, and its totals. */
export function YearSummary({ year }: { year: LiveYear | Lacking }): ReactElement {
  return typeof year === 'string' ? (
    <PinnedAnswer delivered={null} notices={[]}>
      <Instruction answered={false} {...LACKING[year]} />
    </PinnedAnswer>
  ) : (
    <Summary year={year} />
  );
}
