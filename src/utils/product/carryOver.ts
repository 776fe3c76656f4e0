import { keyed } from '../../types/keyed';
import { NPK } from '../../types/nutrients';
import type { LabelFigure, LabelFigures, ProductDraft, Step } from '../../types/productDraft';
import { isPesticide } from '../lawn/products';
import { LABEL_FIGURES } from './convert';
import { FIGURES } from './figures';
import { blankRate } from './labelRate';

// Size, coverage, rate, density and price belong to one product. These rules notice when they may
// have been left behind by another.

function isFilled(value: LabelFigures[LabelFigure]): boolean {
  if (value === null || typeof value !== 'object' || !('typed' in value)) {
    return value !== null && value !== '';
  }
  return 'from' in value
    ? value.from === 'weightPerVolume' || isFilled(value[value.from])
    : value.typed !== '';
}

const CARRIABLE = LABEL_FIGURES.filter(
  figure => figure !== 'savedRate' && !NPK.some(nutrient => nutrient === figure),
);

/** Its figures that aren't blank, apart from the grade. */
export function filledFigures(draft: ProductDraft): LabelFigure[] {
  return CARRIABLE.filter(figure => isFilled(draft[figure]));
}

export function withStep<Draft extends ProductDraft>(draft: Draft, step: Step): Draft {
  return { ...draft, steps: [...draft.steps.filter(other => other !== step), step] };
}

export function withoutLibrary<Draft extends ProductDraft>(draft: Draft): Draft {
  return { ...draft, productId: null, overridden: [], savedRate: blankRate(draft) };
}

/**
 * With another grade or kind it is no longer the product that was picked, and its figures are in doubt.
 * Those just typed are not, unless this step goes back to replace what they were typed for.
 */
export function asAnotherProduct<Draft extends ProductDraft>(
  draft: Draft,
  step: 'grade' | 'kind',
  replaces: boolean,
): Draft {
  const picked = draft.productId !== null || draft.genericId !== null;
  const unnamed = { ...withoutLibrary(draft), genericId: null, name: picked ? '' : draft.name };
  const trusted = replaces && draft.steps.at(-1) !== step ? [] : draft.steps;
  const carried = filledFigures(unnamed).filter(figure => !trusted.includes(figure));
  return withStep({ ...unnamed, carried, steps: trusted }, step);
}

export function withBlank<Draft extends ProductDraft>(
  draft: Draft,
  figures: readonly LabelFigure[],
): Draft {
  return {
    ...draft,
    ...keyed(figures, figure => FIGURES[figure].blank(draft)),
    carried: draft.carried.filter(figure => !figures.includes(figure)),
  };
}

/** "New product": what was carried over goes. */
export function withoutCarried<Draft extends ProductDraft>(draft: Draft): Draft {
  return withBlank(draft, draft.carried);
}

/** The user says that what was carried over is on this label too. */
export function withCarriedConfirmed<Draft extends ProductDraft>(draft: Draft): Draft {
  return draft.carried.reduce(withStep, { ...draft, carried: [] });
}

/** What may be calculated from. A pesticide's figures count only once they are confirmed. */
export function usablePart<Draft extends ProductDraft>(draft: Draft): Draft {
  return isPesticide(draft) && draft.carried.length > 0 ? withoutCarried(draft) : draft;
}

/** Whether a pesticide's dose would rest on any of these figures before it is confirmed. */
export function awaitsConfirming(draft: ProductDraft, figures: readonly LabelFigure[]): boolean {
  return isPesticide(draft) && figures.some(figure => draft.carried.includes(figure));
}
