import React, { useState, type ReactElement } from 'react';
import { measurementWords } from '../../components/measure/measureWords';
import { ShapeList } from '../../components/measure/ShapeList';
import { Button } from '../../components/ui/Button';
import { LiveRegion } from '../../components/ui/LiveRegion';
import { Notice } from '../../components/ui/Notice';
import { PanelText } from '../../components/ui/PanelText';
import { Screen } from '../../components/ui/Screen';
import { useNavigate } from '../../components/useNavigate';
import type { Zone } from '../../types/records/zone';
import { persistedMode } from '../../utils/store/calculator/drafts';
import { measureDrafts, persistedShapes } from '../../utils/store/calculator/shapes';
import { shownAreas } from '../../utils/store/calculator/worksheets';
import { useAppSelector } from '../../utils/store/hooks';
import { usePersisted, useSetPersisted } from '../../utils/store/persisted';
import { useFormat, useProfile } from '../../utils/store/records/profile';
import { entryOf } from '../../utils/units/entries';
import { NewZoneSheet } from './NewZoneSheet';

export function MeasureAreaScreen(): ReactElement {
  const navigation = useNavigate();
  const format = useFormat();
  const hasAccount = useProfile() !== undefined;
  const [shapes, update] = usePersisted(persistedShapes);
  const setArea = useSetPersisted(shownAreas[useAppSelector(persistedMode.select)]);
  const [naming, setNaming] = useState(false);
  const [saved, setSaved] = useState<Zone>();

  const measurement = measureDrafts(shapes);
  const sqFt = measurement.kind === 'area' ? measurement.sqFt : null;
  const words = measurementWords(measurement, format);
  const zone = saved?.areaSqFt === sqFt ? saved : undefined;

  const calculate = (): void => {
    setArea({ typed: entryOf(zone ? null : sqFt, 'sqft'), zoneIds: zone ? [zone.id] : [] });
    navigation.navigate('Tabs', { screen: 'Calculator' }, { pop: true });
  };
  return (
    <Screen
      title="Measure the lawn"
      pinned={
        <LiveRegion text={words}>
          <PanelText
            testID="measured"
            variant={sqFt === null ? 'heading' : 'answer'}
            tone={sqFt === null ? 'onEnamel' : 'marking'}
          >
            {words}
          </PanelText>
        </LiveRegion>
      }
      footer={
        <Button kind="main" label="Use this area" disabled={sqFt === null} onPress={calculate} />
      }
    >
      <ShapeList shapes={shapes} update={update} />
      {zone ? (
        <Notice tone="good" text={`Saved as the zone ${zone.name}.`} />
      ) : (
        hasAccount && (
          <Button
            label="Save as a zone"
            icon="vector-square"
            disabled={sqFt === null}
            onPress={() => setNaming(true)}
          />
        )
      )}
      {naming && sqFt !== null && (
        <NewZoneSheet areaSqFt={sqFt} onSaved={setSaved} onClose={() => setNaming(false)} />
      )}
    </Screen>
  );
}
