import React, { type ReactElement } from 'react';
import type { Lacking } from '../../utils/drafts/year/yearDraft';
import { useFormat } from '../../utils/store/records/profile';
import type { LiveYear } from '../../utils/store/year/plan';
import type { Format } from '../../utils/units/format';
import { ListRow } from '../ui/ListRow';
import { dueWords, feedWords, headlineWords } from './feedWords';
import { useMyYear } from './useYear';

function wordsFor(
  year: LiveYear | Lacking | null,
  format: Format,
): { title: string; detail: string } {
  if (year === null || typeof year === 'string') {
    return { title: 'Finish your feeding plan', detail: 'Pick up where you left off.' };
  }
  const { plan, areaSqFt, question } = year;
  const [next] = plan.feeds;
  if (!next) {
    return { title: headlineWords(plan), detail: 'See your feeding plan.' };
  }
  const where = areaSqFt === null ? '' : ` on ${format.area(areaSqFt)}`;
  return {
    title: dueWords(next, question.today),
    detail:
      next.date < question.today
        ? 'Did you put it down? Tap to update your plan.'
        : feedWords(next, areaSqFt, format) + where,
  };
}

export function NextFeed({ onPress }: { onPress(): void }): ReactElement {
  return (
    <ListRow icon="calendar-check" {...wordsFor(useMyYear(), useFormat())} onPress={onPress} />
  );
}
