import React, { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline, Rect } from 'react-native-svg';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text, type Tone } from '../../../components/ui/Text';
import { space, themedStyles, useColors } from '../../../components/ui/theme';
import { levelWord } from '../../../components/weather/reasonWords';
import { dayWord } from '../../../components/weather/timeWords';
import type { Day } from '../../../types/records/fields';
import { formatDay } from '../../../utils/base/dates';
import { capital, listOf } from '../../../utils/base/text';
import type { ChartDay, ZonePlan } from '../../../utils/lawn/watering/planZone';
import { DRY_SHARE } from '../../../utils/lawn/watering/soilBalance';
import { soilLine, type SoilPoint } from '../../../utils/lawn/watering/soilLine';
import { useFormat } from '../../../utils/store/records/profile';
import type { Format } from '../../../utils/units/format';

const HEIGHT = 132;
/** Leaves room for the dot on a full or an empty soil. */
const INSET = 7;

function inWords({ soil, chart }: ZonePlan, today: Day, { depthInWords }: Format): string {
  const days = chart
    .filter(({ date }) => date >= today)
    .map(({ date, rainIn, wateredIn, levels }) => {
      const water = listOf([
        ...(rainIn > 0 ? [`${depthInWords(rainIn)} of rain`] : []),
        ...(wateredIn > 0 ? [`${depthInWords(wateredIn)} of watering`] : []),
      ]);
      return `${capital(dayWord(date, today))} should end ${levelWord(levels.atEnd)}${water && `, after ${water}`}.`;
    });
  return [`The soil is ${levelWord(soil.level)} now.`, ...days].join(' ');
}

interface AmountsProps {
  days: readonly ChartDay[];
  of: 'rainIn' | 'wateredIn';
  icon: IconName;
  tone: Tone;
}

function Amounts({ days, of, icon, tone }: AmountsProps): ReactElement {
  const styles = useStyles();
  const { depth } = useFormat();
  /** Short enough for its column: ".25" or "13". */
  const figure = (inches: number): string => depth(inches).replace(/^0(?=\D)|\s.*/g, '');
  return (
    <View style={styles.columns}>
      {days.map(day => (
        <View key={day.date} style={styles.column}>
          {day[of] > 0 && (
            <>
              <Icon name={icon} tone={tone} size={16} />
              <Text allowFontScaling={false} tone={tone} style={styles.figure}>
                {figure(day[of])}
              </Text>
            </>
          )}
        </View>
      ))}
    </View>
  );
}

/** The soil's water through last week and the next, between the rain and the watering that fill it. */
export function SoilChart({ zonePlan, today }: { zonePlan: ZonePlan; today: Day }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const format = useFormat();
  const [width, setWidth] = useState(280);
  const { chart, soil } = zonePlan;
  const { past, now, ahead } = soilLine(zonePlan);
  const yOf = (level: number): number => HEIGHT - INSET - level * (HEIGHT - 2 * INSET);
  const path = (points: readonly SoilPoint[]): string =>
    points.map(({ across, level }) => `${across * width},${yOf(level)}`).join(' ');
  const [full, dry, empty] = [yOf(1), yOf(1 - DRY_SHARE), yOf(0)];
  const stroke = {
    fill: 'none',
    stroke: colors.water,
    strokeWidth: 3,
    strokeLinejoin: 'round',
  } as const;
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={inWords(zonePlan, today, format)}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <Amounts days={chart} of="rainIn" icon="weather-rainy" tone="water" />
        <View>
          <Svg width={width} height={HEIGHT}>
            <Rect y={full} width={width} height={empty - full} fill={colors.surface} />
            <Polygon
              points={`0,${empty} ${path([...past, now, ...ahead])} ${width},${empty}`}
              fill={colors.water}
              fillOpacity={0.18}
            />
            <Rect y={dry} width={width} height={empty - dry} fill={colors.cautionGround} />
            <Line x2={width} y1={dry} y2={dry} stroke={colors.caution} />
            <Polyline points={path([...past, now])} {...stroke} />
            <Polyline
              points={path([now, ...ahead])}
              {...stroke}
              strokeWidth={2}
              strokeDasharray="5 3"
            />
            <Circle
              cx={now.across * width}
              cy={yOf(now.level)}
              r={INSET - 1}
              fill={colors.water}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </Svg>
          <Text allowFontScaling={false} tone="caution" style={[styles.figure, styles.dry]}>
            Under half full, grass suffers
          </Text>
        </View>
        <View style={styles.columns}>
          {chart.map(({ date }) => (
            <View key={date} style={[styles.column, date === today && styles.today]}>
              <Text
                allowFontScaling={false}
                tone={date === today ? 'onAction' : 'muted'}
                style={styles.figure}
              >
                {formatDay(date, 'dd')}
              </Text>
            </View>
          ))}
        </View>
        <Amounts days={chart} of="wateredIn" icon="sprinkler-variant" tone="good" />
      </View>
      <Text variant="small" tone="muted">
        {`Rain is above and watering below, in ${format.system === 'metric' ? 'millimeters' : 'inches'}. The dashed line is the plan. Full, the roots hold ${format.depthInWords(soil.holdsIn)}, and any more drains away.`}
      </Text>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', paddingVertical: 2, borderRadius: 4 },
  today: { backgroundColor: colors.action },
  figure: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
  dry: { position: 'absolute', right: 0, bottom: INSET, padding: space.xs },
}));
