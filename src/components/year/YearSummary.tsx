import React, { type ReactElement } from 'react';
import { NPK } from '../../types/nutrients';
import { dotted, plural } from '../../utils/base/text';
import type { Lacking } from '../../utils/drafts/year/yearDraft';
import { useFormat } from '../../utils/store/records/profile';
import type { LiveYear } from '../../utils/store/year/plan';
import type { Format } from '../../utils/units/format';
import { Instruction } from '../calculator/Instruction';
import { PinnedAnswer } from '../calculator/PinnedAnswer';
import { NUTRIENT_NAMES } from '../product/nutrientWords';
import { PanelText } from '../ui/PanelText';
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
  const totals = NPK.map(
    nutrient => `${format.nutrient(plan.total[nutrient])} ${NUTRIENT_NAMES[nutrient]}`,
  );
  return (
    <PinnedAnswer delivered={null} notices={useYearNotices(year)}>
      <Instruction
        answered={plan.feeds.length + plan.done.length > 0}
        headline={headlineWords(plan)}
        line={lineOf(year, format)}
      />
      <PanelText variant="heading">
        {dotted(totals)}
        <PanelText variant="small" tone="onEnamelMuted">{` a year`}</PanelText>
      </PanelText>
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
