import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Mode } from '../../types/calculatorDraft';
import { pickedArea, typedArea } from '../../utils/drafts/area';
import { selectArea, shownAreas } from '../../utils/store/calculator/worksheets';
import { useAppSelector } from '../../utils/store/hooks';
import { usePersisted } from '../../utils/store/persisted';
import { useActiveZones } from '../../utils/store/records/productsAndZones';
import { entryOf } from '../../utils/units/entries';
import { AREA_UNITS } from '../../utils/units/units';
import { AnyOf } from '../fields/Choices';
import { namedOptions } from '../fields/options';
import { QuantityField } from '../fields/QuantityField';
import { IconButton } from '../ui/Button';
import { Stack } from '../ui/Layout';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { useNavigate } from '../useNavigate';

/** The one area of every mode: typed, measured, or the sum of zones. */
export function AreaField({ mode, error }: { mode: Mode; error?: string }): ReactElement {
  const navigation = useNavigate();
  const [draft, update] = usePersisted(shownAreas[mode]);
  const { sqFt, zones: picked } = useAppSelector(state => selectArea(state, mode));
  const zones = useActiveZones();
  const only = zones.length === 1 ? zones[0] : undefined;
  return (
    <Stack gap="s">
      <QuantityField
        label="Area"
        units={AREA_UNITS}
        value={draft.zoneIds?.length === 0 ? draft.typed : entryOf(sqFt, 'sqft')}
        onChange={typed => update(() => typedArea(typed))}
        error={error}
        beside={
          <IconButton
            icon="ruler-square"
            label="Measure by shapes"
            onPress={() => navigation.navigate('MeasureArea')}
          />
        }
      />
      {only && (
        <View pointerEvents="box-none" style={styles.corner}>
          {picked.length > 0 ? (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {only.name}
            </Text>
          ) : (
            <Tappable onPress={() => update(() => pickedArea([only.id]))} style={styles.use}>
              <Text variant="label" tone="action" numberOfLines={1}>{`Use ${only.name}`}</Text>
            </Tappable>
          )}
        </View>
      )}
      {zones.length > 1 && (
        <AnyOf
          label="Or pick zones"
          options={namedOptions(zones)}
          value={draft.zoneIds ?? []}
          onChange={zoneIds => update(() => pickedArea(zoneIds))}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // On the label's own line. The target reaches up into the margin above it.
  corner: {
    position: 'absolute',
    right: 0,
    top: -space.xl,
    minHeight: 44,
    maxWidth: '70%',
    justifyContent: 'flex-end',
  },
  use: { minHeight: 44, justifyContent: 'flex-end' },
});
