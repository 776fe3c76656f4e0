import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { NutrientBars } from '../../components/calculator/NutrientBars';
import { blockerHeadline } from '../../components/calculator/problemWords';
import { Notice } from '../../components/ui/Notice';
import { PanelText } from '../../components/ui/PanelText';
import { space } from '../../components/ui/theme';
import { scaledToLimit, type OverLimit } from '../../utils/lawn/mix/totals';
import { withRates } from '../../utils/drafts/editMix';
import { persistedMix, useChange } from '../../utils/store/calculator/drafts';
import { useFormat } from '../../utils/store/records/profile';
import { Amounts } from './Amounts';
import { amountsLine, mixNotices, overLimitNotice, solutionNotices } from './mixWords';
import { useMix } from '../../utils/store/calculator/mix';

export function TotalsPanel(): ReactElement {
  const format = useFormat();
  const mix = useMix();
  const { rows, totals, solution } = mix;
  const change = useChange(persistedMix);
  const { amounts, dosed, overLimit } = totals;
  const started = dosed.length > 0;
  const segments = dosed.map(({ id, nutrients }) => ({
    nutrients,
    series: rows.findIndex(row => row.id === id),
  }));
  const scale = (over: OverLimit): void =>
    change(draft => ({
      rows: withRates(withRates(draft.rows, rows), scaledToLimit(over)),
      solving: false,
    }));
  const notices = [
    ...(solution ? solutionNotices(solution, format) : []),
    ...(started ? mixNotices(totals, format) : []),
  ];
  return (
    <View testID="result" style={styles.panel}>
      <NutrientBars large total={started ? totals.nutrients : null} segments={segments} />
      <View aria-live="polite">
        <Amounts mix={mix} />
        <PanelText variant="small">
          {amounts.kind === 'blocked'
            ? `${blockerHeadline(amounts.blocker)} for the amounts.`
            : started
              ? amountsLine(amounts, format)
              : 'Enter a product and its rate.'}
        </PanelText>
      </View>
      {overLimit && (
        <Notice {...overLimitNotice(overLimit, format)}>
          {overLimit.scale !== null && (
            <Button kind="plain" label="Scale down to the limit" onPress={() => scale(overLimit)} />
          )}
        </Notice>
      )}
      {notices.map((notice, index) => (
        <Notice key={index} {...notice} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.xs + 2 } });
