import { createSelector } from '@reduxjs/toolkit';
import { applicationsDue, treeCareDue, undismissed } from '../../lawn/log/reminders';
import { selectProductsById, selectZonesById } from '../records/productsAndZones';
import { selectRecords } from '../records/selectors';
import type { AppState } from '../store';

export const selectApplicationsDue = createSelector(
  [(state: AppState) => selectRecords(state, 'application'), selectProductsById, selectZonesById],
  applicationsDue,
);

const selectTreeCareDue = createSelector(
  [(state: AppState) => selectRecords(state, 'treeCareLog'), state => selectRecords(state, 'tree')],
  treeCareDue,
);

export const selectReminders = createSelector(
  [selectApplicationsDue, selectTreeCareDue, state => selectRecords(state, 'reminder')],
  (applications, trees, dismissals) => undismissed([...applications, ...trees], dismissals),
);
