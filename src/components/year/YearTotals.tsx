import React, { type ReactElement } from 'react';
import { TARGETS } from '../../types/nutrients';
import { capital } from '../../utils/base/text';
import type { Gap } from '../../utils/lawn/year/gaps';
import { useFormat } from '../../utils/store/records/profile';
import type { LiveYear } from '../../utils/store/year/plan';
import { NUTRIENT_NAMES } from '../product/nutrientWords';
import { Figure, Section, Stack } from '../ui/Layout';
import { ShareBar } from '../ui/ShareBar';
import { GOAL_NAMES } from './feedWords';

/** What the year delivers, done and planned together, against each goal. */
export function YearTotals({
  plan,
  gaps,
}: Pick<LiveYear, 'plan'> & { gaps: readonly Gap[] }): ReactElement {
  const format = useFormat();
  const { goal, total } = plan;
  return (
    <Section title={`The year, per ${format.nutrientBasis}`}>
      {TARGETS.filter(target => goal[target] > 0 || total[target] > 0).map(target => (
        <Stack key={target} gap="xs">
          <Figure
            label={
              target === 'lime'
                ? 'Lime'
                : `${capital(GOAL_NAMES[target])} (${NUTRIENT_NAMES[target]})`
            }
            value={
              format.nutrient(total[target]) +
              (goal[target] > 0 ? ` of ${format.nutrient(goal[target])}` : '')
            }
          />
          {goal[target] > 0 && (
            <ShareBar
              share={total[target] / goal[target]}
              color={gaps.some(gap => gap.target === target) ? 'caution' : 'action'}
            />
          )}
        </Stack>
      ))}
    </Section>
  );
}
