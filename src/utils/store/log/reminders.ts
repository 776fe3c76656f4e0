import { createSelector } from '@reduxjs/toolkit';
import {
  applicationsDue,
  nextApplications,
  soonestFirst,
  treeCareDue,
  undismissed,
} from '../../lawn/log/reminders';
import { selectProductsById, selectZonesById } from '../records/productsAndZones';
import { selectRecords } from '../records/selectors';
import type { AppState } from '../store';

const selectLogs = (state: AppState) => selectRecords(state, 'application');
const selectDismissals = (state: AppState) => selectRecords(state, 'reminder');

/** Dismissed ones too: dismissing a reminder doesn't shorten the interval. */
export const selectNextApplications = createSelector(
  [selectLogs, selectProductsById, selectZonesById],
  nextApplications,
);

const selectApplicationsDue = createSelector(
  [selectNextApplications, selectDismissals, selectLogs, selectProductsById],
  (dates, dismissals, logs, products) =>
    applicationsDue(undismissed(dates, dismissals), logs, products),
);

const selectTreeCareDue = createSelector(
  [
    (state: AppState) => selectRecords(state, 'treeCareLog'),
    state => selectRecords(state, 'tree'),
    selectDismissals,
  ],
  (logs, trees, dismissals) => undismissed(treeCareDue(logs, trees), dismissals),
);

export const selectReminders = createSelector(
  [selectApplicationsDue, selectTreeCareDue],
  (applications, trees) => soonestFirst([...applications, ...trees]),
);
