import type { PhReading } from '../../types/records/phReading';
import { daysBetween } from '../base/dates';

export const OPTIMAL_PH = { low: 6, high: 7 };

interface PhPlot {
  /** Whole numbers that hold the band and every reading. */
  ticks: number[];
  /** From 0 at the left and the bottom to 1. */
  points: { id: string; x: number; y: number }[];
  heightOf(ph: number): number;
}

/** `readings` are the oldest first. They stand at their true distances in time. */
export function plotOf(readings: readonly PhReading[]): PhPlot {
  const values = readings.map(reading => reading.ph);
  const low = Math.floor(Math.min(OPTIMAL_PH.low - 1, ...values));
  const high = Math.ceil(Math.max(OPTIMAL_PH.high + 1, ...values));
  const first = readings[0]!.date;
  const days = daysBetween(first, readings.at(-1)!.date);
  const heightOf = (ph: number): number => (ph - low) / (high - low);
  return {
    ticks: Array.from({ length: high - low + 1 }, (_, step) => low + step),
    points: readings.map(({ id, date, ph }) => ({
      id,
      x: days === 0 ? 0.5 : daysBetween(first, date) / days,
      y: heightOf(ph),
    })),
    heightOf,
  };
}

export function standingOf(ph: number): 'below' | 'within' | 'above' {
  return ph < OPTIMAL_PH.low ? 'below' : ph > OPTIMAL_PH.high ? 'above' : 'within';
}
