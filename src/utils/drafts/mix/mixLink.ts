import type { MixDraft, RowDraft, SprayerDraft, Worksheet } from '../../../types/calculatorDraft';
import { keyed } from '../../../types/keyed';
import { NPK, TARGETS } from '../../../types/nutrients';
import type { LinkParams } from '../../../types/routes/calculator';
import type { Given } from '../../lawn/calculator/problems';
import { grassWithId } from '../../lawn/grasses';
import { MAX_ROWS } from '../../lawn/mix/rows';
import { usablePart } from '../../product/carryOver';
import { productFromLink, productToLink } from '../../product/convert';
import {
  BadLink,
  flagParam,
  givenParams,
  linkFlag,
  linkNumber,
  linkText,
  linkValue,
  numberParam,
} from '../../product/linkValues';
import { entryOf } from '../../units/entries';
import { areaFromLink } from '../area';
import { FIRST_SPRAYER, sprayerFromLink, sprayerToLink } from '../sprayer';
import { BLANK_MIX, rowOf } from './editMix';
import { goalOf, isLocked, isPlanningYear } from './readRows';

// A name may hold the marks that part rows and options, so inside a row they are written as ~xx.
const escape = (text: string): string =>
  text.replace(/[~,:=]/g, mark => `~${mark.charCodeAt(0).toString(16)}`);
const unescape = (text: string): string =>
  text.replace(/~(7e|2c|3a|3d)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

/** `24-0-6:2.5`, then any `:key=value` options. */
function rowFromLink(text: string, index: number): RowDraft {
  const [analysis = '', rate, ...options] = text.split(':');
  const [n, p, k, extra] = analysis.split('-');
  if (analysis !== '' && (k === undefined || extra !== undefined)) {
    throw new BadLink(`Its row ${index + 1} doesn’t start with N-P-K.`);
  }
  const params = {
    ...Object.fromEntries(options.map(option => option.split('=').map(unescape))),
    n,
    p,
    k,
    rate,
  };
  return {
    ...rowOf(productFromLink(params), String(index + 1)),
    locked: linkFlag(params, 'locked') ?? null,
    logged: linkFlag(params, 'logged') ?? false,
  };
}

function goalFromLink(params: LinkParams): MixDraft['goal'] {
  const figures = (linkValue(params, 'goal', linkText) || '--').split('-');
  if (figures.length !== NPK.length) {
    throw new BadLink('Its “goal” is not three numbers, such as 1-0.5-1.');
  }
  return keyed(TARGETS, target =>
    entryOf(
      target === 'lime'
        ? linkNumber(params, 'lime')
        : linkNumber({ goal: figures[NPK.indexOf(target)] }, 'goal'),
      'lb_1k',
    ),
  );
}

export function mixFromLink(
  params: LinkParams,
  own: Omit<Worksheet, 'draft'>,
): Worksheet & { draft: MixDraft } {
  const rows = linkValue(params, 'rows', linkText)?.split(',').filter(Boolean) ?? [];
  if (rows.length > MAX_ROWS) {
    throw new BadLink(`A mix holds at most ${MAX_ROWS} products.`);
  }
  const year = linkFlag(params, 'year') ?? false;
  const draft: MixDraft = {
    rows: rows.length > 0 ? rows.map(rowFromLink) : BLANK_MIX.rows,
    solving: year || Boolean(params.goal || params.lime),
    goal: goalFromLink(params),
    goalFor: year ? 'year' : 'feed',
    grass: linkValue(params, 'grass', linkText.refine(grassWithId, 'is not a grass')) ?? null,
  };
  return {
    draft,
    area: areaFromLink(params, own.area),
    sprayer: sprayerFromLink(params, own.sprayer, 'tank'),
  };
}

function rowText(draft: RowDraft, solving: boolean): string {
  const { n, p, k, mode, rate = '', ...rest } = productToLink(usablePart(draft));
  const options = givenParams({
    mode: mode === 'granular' ? undefined : mode,
    ...rest,
    // The reader can't tell a library's rate, which the solver may change, from a typed one.
    locked:
      solving && (draft.productId || draft.locked !== null)
        ? String(Number(isLocked(draft)))
        : undefined,
    logged: flagParam(draft.logged),
  });
  return [[n, p, k].join('-'), rate, ...options.map(([key, value]) => `${key}=${escape(value)}`)]
    .join(':')
    .replace(/:$/, '');
}

export function mixToLink(
  draft: MixDraft,
  areaSqFt: Given,
  sprayer: SprayerDraft | null,
): LinkParams {
  const { solving } = draft;
  const goal = goalOf(draft);
  const year = isPlanningYear(draft);
  return {
    area: numberParam(areaSqFt),
    rows: draft.rows.map(row => rowText(row, solving)).join(','),
    goal: solving ? NPK.map(nutrient => numberParam(goal[nutrient])).join('-') : undefined,
    lime: solving ? numberParam(goal.lime) : undefined,
    year: flagParam(year),
    grass: (year && draft.grass) || undefined,
    ...(sprayer &&
      sprayerToLink(sprayer, draft.rows.some(row => row.form === 'liquid') ? 'tank' : null)),
  };
}

/** False for a query of other keys alone, such as a newsletter's `utm_source`. */
export function isMixLink(params: LinkParams): boolean {
  return Object.keys(mixToLink(BLANK_MIX, null, FIRST_SPRAYER)).some(key => key in params);
}
