import { exceeds } from '../../utils/base/numbers';
import { capital, listOf } from '../../utils/base/text';
import type { Lacking } from '../../utils/drafts/year/yearDraft';
import type { Grass, GrassSeason } from '../../utils/lawn/grasses';
import { doubtfulGoals, type Gap } from '../../utils/lawn/year/gaps';
import type { WhyUnused } from '../../utils/lawn/year/planYear';
import type { LiveYear } from '../../utils/store/year/plan';
import type { Format } from '../../utils/units/format';
import { GOAL_NAMES } from './feedWords';

export const LACKING: Record<Lacking, { headline: string; line: string }> = {
  product: {
    headline: 'Plan the year',
    line: 'Enter the fertilizer that you have or want to buy.',
  },
  grass: { headline: 'Pick your grass', line: 'It decides which months to feed in.' },
  goal: { headline: 'Check the goals', line: 'One of them isn’t a number.' },
};

const NO_DATES: Record<'lime' | 'feed', string> = {
  lime: 'Lime goes down in doses six months apart, so the rest comes next year.',
  feed: 'No more fits safely in the season. Don’t make it up with heavier feeds.',
};

export function gapWords(gap: Gap, format: Format): string {
  const short = `${capital(GOAL_NAMES[gap.target])} is ${format.nutrient(gap.lbPer1k, 2)} short per ${format.nutrientBasis}.`;
  switch (gap.why) {
    case 'products':
      return `${short} ${gap.builtIn.name} would ${gap.closesIt ? 'close' : 'narrow'} the gap.`;
    case 'tooLittle':
      return `${short} That is too little to spread evenly, and the lawn won’t miss it.`;
    case 'noDates':
      return `${short} ${NO_DATES[gap.target === 'lime' ? 'lime' : 'feed']}`;
  }
}

/** What is worth a second look in the goals themselves. Null if nothing is. */
export function goalCaution(
  { plan, question: { grass } }: LiveYear,
  format: Format,
): string | null {
  const doubtful = doubtfulGoals(plan).map(goal => GOAL_NAMES[goal]);
  if (doubtful.length > 0) {
    return `That is far more ${listOf(doubtful)} than a lawn takes in a year. Check that your soil test gives it per ${format.nutrientBasis}, not per acre or hectare.`;
  }
  return exceeds(plan.goal.n, grass.yearlyNLbPer1k[1])
    ? `${usualNitrogenWords(grass, format)} Your goal is more than that.`
    : null;
}

function usualNitrogenWords({ name, yearlyNLbPer1k }: Grass, format: Format): string {
  const range = yearlyNLbPer1k.map(lb => format.nutrient(lb, 2)).join(' to ');
  return `${name} usually takes ${range} of nitrogen per ${format.nutrientBasis} in a year.`;
}

export const UNUSED: Record<WhyUnused, string> = {
  pesticide: 'Weed, insect and disease controls go by their labels, so they are never planned.',
  incomplete: 'Its row isn’t filled in yet.',
  noNutrients: 'It has no N, P or K to plan with.',
  noRateFits:
    'At its own rate it doesn’t make a feed. To let the plan choose one, unlock its row and clear its rate.',
  hasPhosphate:
    'It has more phosphate than the goal allows. If your soil needs phosphate, enter a P₂O₅ goal.',
  tooQuick: 'It has less slow-release nitrogen than your state requires.',
  noLimeGoal: 'Enter the lime that your soil test asks for.',
  notNeeded: 'The plan doesn’t need it.',
};

const SEASONS: Record<GrassSeason, string> = {
  cool: 'Cool-season grass builds its roots in fall, so at least half of the nitrogen comes from September on. It gets none in the heat of July and August.',
  warm: 'Warm-season grass is fed from a few weeks after it turns green until late summer, and for longer in the far South. If spring is late, wait until it is fully green.',
};

export function reasonLines({ question: { grass, location } }: LiveYear, format: Format): string[] {
  return [
    SEASONS[grass.season],
    `${usualNitrogenWords(grass, format)} In shade, it needs about half.`,
    location
      ? 'The dates follow a typical year where you live.'
      : 'The dates are for a typical lawn. Sign in to fit them to your ZIP code and its rules.',
    'Feeds are at least four weeks apart. A few days late does no harm: skip a day when heavy rain is coming.',
  ];
}
