import React, { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { labelSummary } from '../../components/product/figureWords';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { space, themedStyles } from '../../components/ui/theme';
import type { RowDraft } from '../../types/calculatorDraft';
import { nextId } from '../../utils/base/ids';
import { withProductAdded } from '../../utils/drafts/mix/editMix';
import { MAX_ROWS } from '../../utils/lawn/mix/rows';
import { withBlank } from '../../utils/product/carryOver';
import { blankProduct } from '../../utils/product/convert';
import { selectRates } from '../../utils/store/calculator/mix';
import { shownMix } from '../../utils/store/calculator/worksheets';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { RowEditor } from './RowEditor';
import { RowLine } from './RowLine';

export function Rows(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const rows = useAppSelector(state => shownMix.select(state).rows, shallowEqual);
  // Until the user chooses, a lone row is open and several are folded.
  const [chosenId, setOpenId] = useState<string | null>();
  const openId = chosenId === undefined && rows.length === 1 ? rows[0]!.id : chosenId;

  const add = (): void => {
    dispatch(
      shownMix.update(mix =>
        withProductAdded(mix, blankProduct({ form: rows.at(-1)?.form ?? 'granular' })),
      ),
    );
    setOpenId(nextId(rows));
  };

  return (
    <View>
      {rows.map((row, index) => (
        <View key={row.id} style={styles.row}>
          <RowLine id={row.id} index={index} open={row.id === openId} onOpen={setOpenId} />
          {row.id === openId ? <RowEditor draft={row} /> : <RowSummary draft={row} />}
        </View>
      ))}
      <View style={styles.add}>
        {rows.length < MAX_ROWS ? (
          <Button label="Add a product" icon="plus" onPress={add} />
        ) : (
          <Text variant="small" tone="muted">{`A mix holds up to ${MAX_ROWS} products.`}</Text>
        )}
      </View>
    </View>
  );
}

/** What a folded row's amount rests on, so that nothing feeds the answer unseen. */
function RowSummary({ draft }: { draft: RowDraft }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const solved = useAppSelector(state => selectRates(state).solvedIds.includes(draft.id));
  const summary = labelSummary(solved ? withBlank(draft, ['rate']) : draft, format);
  return (
    summary !== '' && (
      <Text variant="small" tone="muted" pointerEvents="none" style={styles.summary}>
        {summary}
      </Text>
    )
  );
}

const useStyles = themedStyles(colors => ({
  row: { borderBottomWidth: 1, borderColor: colors.rule },
  summary: { marginTop: -space.m, marginLeft: 26, paddingBottom: space.xs },
  add: { paddingTop: space.m },
}));
