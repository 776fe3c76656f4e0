import { createSelector } from '@reduxjs/toolkit';
import type { Day } from '../../../types/records/fields';
import { yearOf } from '../../base/dates';
import type { LogContext } from '../../drafts/log/logValues';
import { selectProductsById, selectZonesById } from '../records/productsAndZones';
import { selectRecords } from '../records/selectors';
import type { AppState } from '../store';
import { selectClosedSeasons } from './seasons';

export const selectLogContext = createSelector(
  [
    selectProductsById,
    selectZonesById,
    (state: AppState) => selectRecords(state, 'application'),
    selectClosedSeasons,
    (_: AppState, today: Day) => today,
  ],
  (products, zones, logs, closed, today): LogContext => ({ products, zones, logs, closed, today }),
);

/** So that a keystroke in the calculator doesn't go through every year's logs. */
export const selectLogsOfYear = createSelector(
  [(state: AppState) => selectRecords(state, 'application'), (_: AppState, year: number) => year],
  (logs, year) => logs.filter(log => yearOf(log.date) === year),
);
