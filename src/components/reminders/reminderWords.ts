import type { Day } from '../../types/records/fields';
import type { CareType, Tree } from '../../types/records/tree';
import { daysBetween, formatDay } from '../../utils/base/dates';
import { unique } from '../../utils/base/lists';
import { plural } from '../../utils/base/text';
import { productsDue, stateOf, waitingParts, type Due } from '../../utils/lawn/log/reminders';
import { namesOf } from '../log/logWords';

const CARE_VERBS: Record<CareType, string> = {
  water: 'Water',
  feed: 'Feed',
  prune: 'Prune',
  ph: 'Test the pH under',
};

export function treeName({ nickname, commonName }: Tree): string {
  return nickname || commonName;
}

/** More of a mix falls due as the days pass. */
export function dueTitleOn(due: Due, day: Day): string {
  return due.targetType === 'tree'
    ? `${CARE_VERBS[due.care]} ${treeName(due.tree)}`
    : `${namesOf(productsDue(due, day))} on ${namesOf(due.zones)}`;
}

export function dueTitle(due: Due): string {
  return dueTitleOn(due, due.dueDate);
}

export function waitingLines(due: Due, today: Day): string[] {
  return due.targetType === 'tree'
    ? []
    : unique(
        waitingParts(due, today).map(
          ({ product, dueDate }) =>
            `Leave ${product.name} out of the mix until ${formatDay(dueDate)}.`,
        ),
      );
}

export function dueWhen(due: Due, today: Day): string {
  const date = formatDay(due.dueDate);
  const days = plural(Math.abs(daysBetween(today, due.dueDate)), 'day');
  return {
    scheduled: `Due ${date}, in ${days}`,
    due: 'Due today',
    overdue: `Overdue by ${days}, since ${date}`,
  }[stateOf(due, today)];
}
