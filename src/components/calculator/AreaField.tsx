import React, { memo, useCallback } from 'react';
import type { Entry } from '../../types/entry';
import { keptArea, selectArea, useDraft } from '../../utils/store/calculator';
import { useAppSelector } from '../../utils/store/store';
import { useActiveZones } from '../../utils/store/zones';
import { entryOf } from '../../utils/units/entries';
import { AREA_UNITS } from '../../utils/units/units';
import { IconButton } from '../Button';
import { AnyOf } from '../fields/Choices';
import { namedOptions } from '../fields/options';
import { QuantityField } from '../fields/QuantityField';
import { Stack } from '../Layout';
import { useGo } from '../useGo';

const MeasureButton = memo(() => {
  const go = useGo();
  return (
    <IconButton
      icon="ruler-square"
      label="Measure by shapes"
      onPress={() => go.navigate('MeasureArea')}
    />
  );
});
const measure = <MeasureButton />;

const ZonePicker = memo(
  ({ ids, onChange }: { ids: string[]; onChange(patch: { zoneIds: string[] }): void }) => {
    const zones = useActiveZones();
    const options = namedOptions(zones);
    return (
      zones.length > 0 && (
        <AnyOf
          label="Or pick zones"
          options={options}
          value={ids}
          onChange={zoneIds => onChange({ zoneIds })}
        />
      )
    );
  },
);

const NO_ZONES: string[] = [];

/** The one area of every mode: typed, measured, or the sum of zones. */
export const AreaField = memo(({ error }: { error?: string }) => {
  const [draft, change] = useDraft(keptArea);
  const { sqFt, zones } = useAppSelector(selectArea);
  const type = useCallback((typed: Entry) => change({ typed, zoneIds: NO_ZONES }), [change]);
  return (
    <Stack gap="s">
      <QuantityField
        label="Area"
        units={AREA_UNITS}
        value={zones.length > 0 ? entryOf(sqFt, 'sqft') : draft.typed}
        onChange={type}
        error={error}
        beside={measure}
      />
      <ZonePicker ids={draft.zoneIds} onChange={change} />
    </Stack>
  );
});
