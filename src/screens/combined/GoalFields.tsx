import React, { type ReactElement } from 'react';
import { CheckField } from '../../components/fields/CheckField';
import { OneOf } from '../../components/fields/Choices';
import { NumberField } from '../../components/fields/NumberField';
import { optionsOf } from '../../components/fields/options';
import { TARGET_NAMES } from '../../components/product/nutrientWords';
import { Button } from '../../components/ui/Button';
import { Columns, Stack } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import type { MixDraft } from '../../types/calculatorDraft';
import { TARGETS, type Target } from '../../types/nutrients';
import { withRates } from '../../utils/drafts/mix/editMix';
import { isGoalPastLimit, type Solution } from '../../utils/lawn/mix/solve';
import { selectRates } from '../../utils/store/calculator/mix';
import { shownMix } from '../../utils/store/calculator/worksheets';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { inSystem } from '../../utils/units/entries';
import type { Format } from '../../utils/units/format';
import { GrassField } from './GrassField';

const SPANS = optionsOf<MixDraft['goalFor']>({ feed: 'One feed', year: 'A year' });

function GoalField({ target }: { target: Target }): ReactElement {
  const { system } = useFormat();
  const dispatch = useAppDispatch();
  const shown = inSystem(
    useAppSelector(state => shownMix.select(state).goal[target]),
    system,
  );
  const unit = system === 'metric' ? 'g_m2' : 'lb_1k';
  return (
    <NumberField
      label={`${TARGET_NAMES[target]} goal`}
      value={shown.typed}
      suffix={system === 'metric' ? 'g' : 'lb'}
      onChange={typed =>
        dispatch(
          shownMix.update(mix => ({
            ...mix,
            goal: { ...mix.goal, [target]: { typed, unit, system } },
          })),
        )
      }
    />
  );
}

function solvedWords({ chosenBy, spareKLbPer1k, solvedIds }: Solution, format: Format): string {
  if (solvedIds.length === 0) {
    return 'No row is free to change. Unlock one, or add a product.';
  }
  const chosen =
    chosenBy === 'cost'
      ? 'This is the cheapest mix.'
      : 'This mix uses the least product. Give every row a size and price for the cheapest.';
  return spareKLbPer1k > 0
    ? `${chosen} It can’t avoid ${format.nutrient(spareKLbPer1k)} more K₂O than the goal.`
    : chosen;
}

function FeedOutcome(): ReactElement {
  const { goal, solution } = useAppSelector(selectRates);
  const dispatch = useAppDispatch();
  const format = useFormat();
  return (
    <>
      <Text variant="small" tone="muted">
        {`Per ${format.nutrientBasis}. A blank allows any amount up to its limit. ${solution ? solvedWords(solution, format) : ''}`}
      </Text>
      {isGoalPastLimit(goal) && (
        <Notice
          tone="caution"
          text="That is more than one feed should carry. A soil test’s figures are usually for a whole year."
        >
          <Button
            kind="plain"
            label="Plan the year"
            onPress={() => dispatch(shownMix.update(mix => ({ ...mix, goalFor: 'year' })))}
          />
        </Notice>
      )}
      {solution && (
        <Button
          kind="plain"
          icon="pencil"
          label="Keep these rates and edit them"
          onPress={() => dispatch(shownMix.update(mix => withRates(mix, solution.rows)))}
        />
      )}
    </>
  );
}

export function GoalFields(): ReactElement {
  const dispatch = useAppDispatch();
  const solving = useAppSelector(state => shownMix.select(state).solving);
  const goalFor = useAppSelector(state => shownMix.select(state).goalFor);
  const change = (part: Partial<MixDraft>): void =>
    dispatch(shownMix.update(mix => ({ ...mix, ...part })));
  return (
    <Stack gap="s">
      <CheckField
        label="Find the rates for me"
        hint="For one feed or a whole year, from a soil test and the products above."
        value={solving}
        onChange={checked => change({ solving: checked })}
      />
      {solving && (
        <>
          <OneOf
            label="The goals are for"
            options={SPANS}
            value={goalFor}
            onChange={picked => change({ goalFor: picked })}
          />
          {goalFor === 'year' && <GrassField />}
          <Columns minWidth={120}>
            {TARGETS.map(target => (
              <GoalField key={target} target={target} />
            ))}
          </Columns>
          {goalFor === 'feed' && <FeedOutcome />}
        </>
      )}
    </Stack>
  );
}
