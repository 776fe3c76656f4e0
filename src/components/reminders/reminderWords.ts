import type { Day } from '../../types/records/fields';
import type { CareType, Tree } from '../../types/records/tree';
import { daysBetween, formatDay } from '../../utils/base/dates';
import { stateOf, type Due } from '../../utils/lawn/log/reminders';
import { plural } from '../../utils/base/text';

const CARE_VERBS: Record<CareType, string> = {
  water: 'Water',
  feed: 'Feed',
  prune: 'Prune',
  ph: 'Test the pH under',
};

export function treeName({ nickname, commonName }: Tree): string {
  return nickname || commonName;
}

export function dueTitle(due: Due): string {
  return due.targetType === 'tree'
    ? `${CARE_VERBS[due.care]} ${treeName(due.tree)}`
    : `${due.product.name} on ${due.zone.name}`;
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
