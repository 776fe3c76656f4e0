import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { Figure } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { shape, space, themedStyles } from '../../../components/ui/theme';
import { SESSION_IN } from '../../../utils/lawn/watering/need';
import type { WateringPlan } from '../../../utils/lawn/watering/planWatering';
import type { ZonePlan } from '../../../utils/lawn/watering/planZone';
import { inSteps } from '../../../utils/lawn/watering/weeklySum';
import { useFormat } from '../../../utils/store/records/profile';

/** The finest step that each system prints: a hundredth of an inch, or a tenth of a millimeter. */
const PRINTED = {
  imperial: { unit: 'in', stepsPerInch: 100 },
  metric: { unit: 'mm', stepsPerInch: 254 },
} as const;

export function WaterSum({
  zonePlan,
  plan,
}: {
  zonePlan: ZonePlan;
  plan: WateringPlan;
}): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { unit, stepsPerInch } = PRINTED[format.system];
  const depth = (inches: number): string => format.inUnit(inches, unit, 4);
  const { wantedIn, rainIn, wateredIn, forecastIn, needIn } = inSteps(zonePlan.sum, stepsPerInch);
  const weekly = plan.method === 'weeklyInch';
  const less = weekly ? '− ' : '';
  return (
    <View testID="water-sum" style={styles.sum}>
      {weekly && <Figure label="Wanted each week" value={depth(wantedIn)} />}
      <Figure label="Rain, last 7 days" value={`${less}${depth(rainIn)}`} />
      <Figure label="Watering, last 7 days" value={`${less}${depth(wateredIn)}`} />
      <Figure label="Rain forecast through tomorrow" value={`${less}${depth(forecastIn)}`} />
      <View style={styles.total}>
        {weekly ? (
          <Figure label="Still needed" value={depth(needIn)} />
        ) : (
          <Figure label="The grass uses each week" value={format.depth(zonePlan.weeklyUseIn)} />
        )}
      </View>
      <Text variant="small" tone="muted">
        {weekly
          ? `It goes on about ${format.depthInWords(SESSION_IN)} at a time, 3–4 days apart, best at 6–10 am. Whatever this says, the plan waters before the soil is half dry.`
          : 'The plan refills the soil just before it is half dry, best at 6–10 am.'}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  sum: { gap: space.s },
  total: { paddingTop: space.s, borderTopWidth: shape.edge, borderColor: colors.edge },
}));
