import React, { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg';
import { Text } from '../../components/ui/Text';
import { CHART_FONT, useColors } from '../../components/ui/theme';
import type { PhReading } from '../../types/records/phReading';
import { formatDay } from '../../utils/base/dates';
import { OPTIMAL_PH, plotOf } from '../../utils/lawn/soilPh';
import { useFormat } from '../../utils/store/records/profile';

const HEIGHT = 200;
const AXIS = 22;
const MARGIN = 12;

/** `readings` are the oldest first. */
export function PhChart({ readings }: { readings: readonly PhReading[] }): ReactElement {
  const format = useFormat();
  const colors = useColors();
  const [width, setWidth] = useState(280);
  const { ticks, points, heightOf } = plotOf(readings);
  const xOf = (share: number): number => AXIS + MARGIN + share * (width - AXIS - 2 * MARGIN);
  const yOf = (share: number): number => HEIGHT - MARGIN - share * (HEIGHT - 2 * MARGIN);
  const [top, bottom] = [yOf(heightOf(OPTIMAL_PH.high)), yOf(heightOf(OPTIMAL_PH.low))];
  const [first, last] = [readings[0]!, readings.at(-1)!];
  const days = [...new Set([first.date, last.date])];
  return (
    <View
      accessible
      role="img"
      aria-label={`Soil pH over time, from ${format.number(first.ph)} to ${format.number(last.ph)}. The optimal band is 6.0 to 7.0.`}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Rect
          testID="ph-band"
          x={AXIS}
          y={top}
          width={Math.max(0, width - AXIS)}
          height={bottom - top}
          fill={colors.goodGround}
        />
        {ticks.map(ph => (
          <G key={ph}>
            <Line
              x1={AXIS}
              x2={width}
              y1={yOf(heightOf(ph))}
              y2={yOf(heightOf(ph))}
              stroke={colors.rule}
            />
            <SvgText
              x={0}
              y={yOf(heightOf(ph)) + 4}
              fontSize={13}
              fontFamily={CHART_FONT}
              fill={colors.muted}
            >
              {ph}
            </SvgText>
          </G>
        ))}
        <SvgText x={AXIS + 6} y={top + 16} fontSize={13} fontFamily={CHART_FONT} fill={colors.good}>
          Optimal 6.0–7.0
        </SvgText>
        <Polyline
          points={points.map(({ x, y }) => `${xOf(x)},${yOf(y)}`).join(' ')}
          fill="none"
          stroke={colors.action}
          strokeWidth={2}
        />
        {points.map(({ id, x, y }) => (
          <Circle key={id} testID="ph-point" cx={xOf(x)} cy={yOf(y)} r={5} fill={colors.action} />
        ))}
      </Svg>
      <View style={[styles.days, days.length === 1 && styles.oneDay]}>
        {days.map(day => (
          <Text key={day} variant="small" tone="muted">
            {formatDay(day)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingLeft: AXIS,
  },
  oneDay: { justifyContent: 'center' },
});
