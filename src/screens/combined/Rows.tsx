import React, { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { space, themedStyles } from '../../components/ui/theme';
import { nextId } from '../../utils/base/ids';
import { rowOf } from '../../utils/drafts/blankDrafts';
import { MAX_ROWS } from '../../utils/lawn/mix/rows';
import { blankProduct } from '../../utils/product/blankProduct';
import { persistedMix, useChange } from '../../utils/store/calculator/drafts';
import { useAppSelector } from '../../utils/store/hooks';
import { RowEditor } from './RowEditor';
import { RowLine } from './RowLine';

export function Rows(): ReactElement {
  const styles = useStyles();
  const rows = useAppSelector(state => persistedMix.select(state).rows);
  const change = useChange(persistedMix);
  // Until the user chooses, a lone row is open and several are folded.
  const [chosenId, setOpenId] = useState<string | null>();
  const openId = chosenId === undefined && rows.length === 1 ? rows[0]!.id : chosenId;
  const toggle = useCallback((id: string, open: boolean) => setOpenId(open ? id : null), []);

  const add = (): void => {
    const id = nextId(rows);
    change({ rows: [...rows, rowOf(blankProduct(rows.at(-1)?.form ?? 'granular'), id)] });
    setOpenId(id);
  };

  return (
    <View>
      {rows.map((row, index) => (
        <View key={row.id} style={styles.row}>
          <RowLine id={row.id} index={index} open={row.id === openId} onToggle={toggle} />
          {row.id === openId && <RowEditor draft={row} />}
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

const useStyles = themedStyles(colors => ({
  row: { borderBottomWidth: 1, borderColor: colors.rule },
  add: { paddingTop: space.m },
}));
