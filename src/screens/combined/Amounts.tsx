import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { measureWords } from '../../components/product/measureWords';
import { LiveRegion } from '../../components/ui/LiveRegion';
import { PanelText } from '../../components/ui/PanelText';
import { space } from '../../components/ui/theme';
import type { Row } from '../../utils/lawn/mix/rows';
import type { MixAmounts } from '../../utils/lawn/mix/totals';
import { useFormat } from '../../utils/store/records/profile';
import { amountsLine } from './mixWords';
import { RowBadge } from './RowBadge';

/** More than this take the smaller type, in two lines. */
const MOST_LARGE = 2;

/** Each product's amount by its row's number. The rows below give the names. */
export function Amounts({
  rows,
  amounts,
}: {
  rows: readonly Row[];
  amounts: MixAmounts;
}): ReactElement {
  const format = useFormat();
  const portions = amounts.portions.map(({ id, name, amount, material }) => {
    // The second unit of a small measure is on its row and on the mix sheet.
    const [measure] = measureWords(amount, material, format).split(' (');
    return { id, measure, spoken: `${measure} of ${name}` };
  });
  const large = portions.length <= MOST_LARGE;
  return (
    <LiveRegion text={portions.map(({ spoken }) => spoken).join(', ')}>
      <View style={styles.grid}>
        {portions.map(({ id, measure, spoken }) => (
          <View key={id} accessible role="group" aria-label={spoken} style={styles.cell}>
            <RowBadge index={rows.findIndex(row => row.id === id)} />
            <PanelText
              variant="title"
              tone="marking"
              style={large ? styles.large : styles.small}
            >{` ${measure} `}</PanelText>
          </View>
        ))}
      </View>
      <PanelText variant="small">{`${amountsLine(amounts, format)} `}</PanelText>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', minHeight: 40 },
  cell: { flexDirection: 'row', alignItems: 'center', minWidth: '33%' },
  large: { fontSize: 27, lineHeight: 32, paddingRight: space.s },
  small: { fontSize: 20, lineHeight: 22 },
});
