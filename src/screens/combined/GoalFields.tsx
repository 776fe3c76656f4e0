import React, { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLateSelector } from '../../components/afterPaint';
import { CheckField } from '../../components/fields/CheckField';
import { NumberField } from '../../components/fields/NumberField';
import { NUTRIENT_NAMES } from '../../components/product/nutrientWords';
import { Button } from '../../components/ui/Button';
import { Stack } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { space } from '../../components/ui/theme';
import { NPK, type MajorNutrient } from '../../types/nutrients';
import { nextId } from '../../utils/base/ids';
import { rowOf } from '../../utils/drafts/blankDrafts';
import { withRates } from '../../utils/drafts/editMix';
import { STRAIGHTS } from '../../utils/lawn/calculator/generics';
import { MAX_ROWS } from '../../utils/lawn/mix/rows';
import { N_LIMIT_LB_PER_1K } from '../../utils/lawn/nutrients';
import { fromGeneric } from '../../utils/product/editProduct';
import { persistedMix, useChange } from '../../utils/store/calculator/drafts';
import { selectMix, type LiveMix } from '../../utils/store/calculator/mix';
import { useAppSelector } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { inSystem } from '../../utils/units/entries';
import type { Format } from '../../utils/units/format';

const GoalField = memo(({ nutrient }: { nutrient: MajorNutrient }) => {
  const { system } = useFormat();
  const change = useChange(persistedMix);
  const entry = useAppSelector(state => persistedMix.select(state).goal[nutrient]);
  const shown = inSystem(entry, system);
  return (
    <View style={styles.field}>
      <NumberField
        label={`${NUTRIENT_NAMES[nutrient]} goal`}
        value={shown.typed}
        suffix={system === 'metric' ? 'g' : 'lb'}
        onChange={typed =>
          change(({ goal }) => ({ goal: { ...goal, [nutrient]: { ...shown, typed, system } } }))
        }
      />
    </View>
  );
});

function explanation({ solution, goalProblem }: LiveMix, format: Format): string {
  const blanks = `Per ${format.nutrientBasis}. A blank N means at most ${format.nutrient(N_LIMIT_LB_PER_1K)}; another blank means any.`;
  if (!solution) {
    return `${blanks} ${goalProblem === 'missing' ? 'Enter a goal above 0' : 'Mend the goal'} to get rates.`;
  }
  const chosen =
    solution.chosenBy === 'cost'
      ? 'This is the cheapest mix.'
      : 'This mix uses the least product. Give every row a size and price for the cheapest.';
  const spare =
    solution.spareKLbPer1k > 0
      ? ` It brings ${format.nutrient(solution.spareKLbPer1k)} more K₂O than the goal.`
      : '';
  return `${blanks} ${chosen}${spare}`;
}

const Outcome = memo(() => {
  const mix = useLateSelector(selectMix);
  const change = useChange(persistedMix);
  const format = useFormat();
  const { draft, solution } = mix;
  const addStraight = (nutrient: MajorNutrient): void =>
    change(({ rows }) => ({
      rows: [...rows, rowOf(fromGeneric(STRAIGHTS[nutrient], 'granular'), nextId(rows))],
    }));
  return (
    <>
      <Text variant="small" tone="muted">
        {explanation(mix, format)}
      </Text>
      {draft.rows.length < MAX_ROWS &&
        solution?.short.map(({ nutrient }) => (
          <Button
            key={nutrient}
            kind="plain"
            icon="plus"
            label={`Add ${STRAIGHTS[nutrient].name.toLowerCase()}`}
            onPress={() => addStraight(nutrient)}
          />
        ))}
      {solution && (
        <Button
          kind="plain"
          icon="pencil"
          label="Keep these rates and edit them"
          onPress={() =>
            change(({ rows }) => ({ rows: withRates(rows, solution.rows), solving: false }))
          }
        />
      )}
    </>
  );
});

export function GoalFields(): ReactElement {
  const change = useChange(persistedMix);
  const solving = useAppSelector(state => persistedMix.select(state).solving);
  return (
    <Stack gap="s">
      <CheckField
        label="Find the rates for me"
        hint="From a soil test’s goals and the products above."
        value={solving}
        onChange={checked => change({ solving: checked })}
      />
      {solving && (
        <>
          <View style={styles.row}>
            {NPK.map(nutrient => (
              <GoalField key={nutrient} nutrient={nutrient} />
            ))}
          </View>
          <Outcome />
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s },
  field: { flex: 1 },
});
