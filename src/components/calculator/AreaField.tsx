import React, { memo, useCallback } from 'react';
import type { Entry } from '../../types/entry';
import { persistedArea, selectArea, useDraft } from '../../utils/store/calculator/drafts';
import { useAppSelector } from '../../utils/store/hooks';
import { useActiveZones } from '../../utils/store/records/productsAndZones';
import { entryOf } from '../../utils/units/entries';
import { AREA_UNITS } from '../../utils/units/units';
import { AnyOf } from '../fields/Choices';
import { namedOptions } from '../fields/options';
import { QuantityField } from '../fields/QuantityField';
import { IconButton } from '../ui/Button';
import { Stack } from '../ui/Layout';
import { useNavigate } from '../useNavigate';

const MeasureButton = memo(() => {
  const navigation = useNavigate();
  return (
    <IconButton
      icon="ruler-square"
      label="Measure by shapes"
      onPress={() => navigation.navigate('MeasureArea')}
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
  const [draft, change] = useDraft(persistedArea);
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
