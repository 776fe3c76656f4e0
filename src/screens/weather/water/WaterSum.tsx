import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { Figure } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { shape, space, themedStyles } from '../../../components/ui/theme';
import {
  ROOT_ZONE_IN,
  SESSION_IN,
  SMALLEST_SESSION_IN,
  type Balance,
  type MethodName,
} from '../../../utils/lawn/watering/methods';
import { useFormat } from '../../../utils/store/records/profile';

export function WaterSum({
  balance,
  method,
}: {
  balance: Balance;
  method: MethodName;
}): ReactElement {
  const styles = useStyles();
  const { depth } = useFormat();
  const weekly = method === 'weeklyInch';
  const period = weekly ? 'last 7 days' : 'last 14 days';
  return (
    <View testID="water-sum" style={styles.sum}>
      <Figure
        label={weekly ? 'Wanted each week' : `Used by the grass, ${period}`}
        value={depth(balance.wantedIn)}
      />
      <Figure label={`Rain, ${period}`} value={`− ${depth(balance.rainIn)}`} />
      <Figure label={`Watering, ${period}`} value={`− ${depth(balance.wateredIn)}`} />
      {!weekly && (
        <View style={styles.total}>
          <Figure label="The soil is short" value={depth(balance.shortIn)} />
        </View>
      )}
      <Figure label="Rain likely by tomorrow night" value={`− ${depth(balance.forecastIn)}`} />
      <View style={styles.total}>
        <Figure label="Still needed" value={depth(balance.needIn)} />
      </View>
      <Text variant="small" tone="muted">
        {weekly
          ? `It is given about ${depth(SESSION_IN)} at a time, 3–4 days apart, best from 6 to 10 in the morning. Less than ${depth(SMALLEST_SESSION_IN)} waits.`
          : `The shortfall is worked out day by day: a full soil drains, and roots can’t lack more than ${depth(ROOT_ZONE_IN)}. Watering is due at ${depth(SESSION_IN)}.`}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  sum: { gap: space.s },
  total: { paddingTop: space.s, borderTopWidth: shape.edge, borderColor: colors.edge },
}));
