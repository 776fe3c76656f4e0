import type { SprayerDraft } from '../../types/calculatorDraft';
import { storedOf } from '../units/entries';

/** Close enough to allow for the digits that the field shows. */
const TOLERANCE = 0.005;

export function isCalibrated({ carrier, calibratedGalPer1k }: SprayerDraft): boolean {
  return (
    calibratedGalPer1k !== null &&
    Math.abs((storedOf(carrier) ?? 0) / calibratedGalPer1k - 1) < TOLERANCE
  );
}
