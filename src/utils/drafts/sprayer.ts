import type { SprayerDraft } from '../../types/calculatorDraft';
import type { LinkParams } from '../../types/routes/calculator';
import type { Given } from '../lawn/calculator/problems';
import { flagParam, linkFlag, linkNumber, numberParam } from '../product/linkValues';
import { entryOf, storedOf } from '../units/entries';

export const FIRST_SPRAYER: SprayerDraft = {
  hoseEnd: false,
  carrier: entryOf(1, 'gal_1k'),
  tank: entryOf(null, 'gal'),
  hoseCarrier: entryOf(null, 'gal_1k'),
  spotTank: entryOf(null, 'gal'),
  calibratedGalPer1k: null,
};

/** Which of the draft's fields each kind of sprayer has. */
export const SPRAYER_FIELDS = {
  tank: { carrier: 'carrier', tank: 'tank' },
  hoseEnd: { carrier: 'hoseCarrier', tank: null },
  spot: { carrier: null, tank: 'spotTank' },
} as const;
export type SprayerKind = keyof typeof SPRAYER_FIELDS;

export function sprayerKindOf(sprayer: SprayerDraft, spot: boolean): SprayerKind {
  return spot ? 'spot' : sprayer.hoseEnd ? 'hoseEnd' : 'tank';
}

export function readSprayer(
  sprayer: SprayerDraft,
  kind: SprayerKind,
): { carrierGalPer1k: Given; tankGal: Given } {
  const { carrier, tank } = SPRAYER_FIELDS[kind];
  return {
    carrierGalPer1k: carrier && storedOf(sprayer[carrier]),
    tankGal: tank && storedOf(sprayer[tank]),
  };
}

/** Close enough to allow for the digits that the field shows. */
const TOLERANCE = 0.005;

export function isCalibrated({ carrier, calibratedGalPer1k }: SprayerDraft): boolean {
  return (
    calibratedGalPer1k !== null &&
    Math.abs((storedOf(carrier) ?? 0) / calibratedGalPer1k - 1) < TOLERANCE
  );
}

/** A copy of the reader's settings, with whatever the link gives in their place. */
export function sprayerFromLink(
  params: LinkParams,
  own: SprayerDraft,
  only?: SprayerKind,
): SprayerDraft {
  const [carrier, tank] = [linkNumber(params, 'carrier'), linkNumber(params, 'tank')];
  const silent = carrier === undefined && tank === undefined;
  const sprayer = { ...own, hoseEnd: linkFlag(params, 'hose') ?? (silent && own.hoseEnd) };
  const fields = SPRAYER_FIELDS[only ?? sprayerKindOf(sprayer, false)];
  return {
    ...sprayer,
    ...(fields.carrier &&
      carrier !== undefined && { [fields.carrier]: entryOf(carrier, 'gal_1k') }),
    ...(fields.tank && tank !== undefined && { [fields.tank]: entryOf(tank, 'gal') }),
  };
}

/** A blank is written too, or the reader's own figure would change the answer. */
export function sprayerToLink(sprayer: SprayerDraft, kind: SprayerKind | null): LinkParams {
  const written = (part: 'carrier' | 'tank'): string | undefined => {
    const field = kind && SPRAYER_FIELDS[kind][part];
    return field ? (numberParam(storedOf(sprayer[field])) ?? '') : undefined;
  };
  return {
    carrier: written('carrier'),
    tank: written('tank'),
    hose: flagParam(kind === 'hoseEnd'),
  };
}
