import React, { useContext, useState, type ReactElement } from 'react';
import { blankShape, measureDrafts } from '../../utils/store/calculator/shapes';
import { entryOf } from '../../utils/units/entries';
import { AREA_UNITS } from '../../utils/units/units';
import { useFieldFormat } from '../fields/FieldUnits';
import { QuantityField, type QuantityFieldProps } from '../fields/QuantityField';
import { ReadOnlyFields } from '../fields/ReadOnlyFields';
import { Button, IconButton } from '../ui/Button';
import { LiveRegion } from '../ui/LiveRegion';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { measurementWords } from './measureWords';
import { ShapeList, type ShapeListProps } from './ShapeList';

interface SheetProps extends ShapeListProps {
  onUse(sqFt: number): void;
  onClose(): void;
}

function MeasureSheet({ shapes, update, onUse, onClose }: SheetProps): ReactElement {
  const format = useFieldFormat();
  const measurement = measureDrafts(shapes);
  const words = measurementWords(measurement, format);
  const measured = measurement.kind === 'area';
  return (
    <Sheet
      title="Measure by shapes"
      onDismiss={onClose}
      pinned={
        <LiveRegion text={words}>
          <Text variant="heading" tone={measured ? 'action' : 'muted'}>
            {words}
          </Text>
        </LiveRegion>
      }
      buttons={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button
            kind="main"
            label="Use this area"
            disabled={!measured}
            onPress={() => measured && onUse(measurement.sqFt)}
          />
        </>
      }
    >
      <ShapeList shapes={shapes} update={update} />
    </Sheet>
  );
}

/** An area that can be typed, or measured by shapes. The shapes last as long as the field does. */
export function MeasuredAreaField(props: Omit<QuantityFieldProps, 'units'>): ReactElement {
  const [shapes, setShapes] = useState([blankShape('1')]);
  const [measuring, setMeasuring] = useState(false);
  const readOnly = useContext(ReadOnlyFields);
  const close = (): void => setMeasuring(false);
  return (
    <>
      <QuantityField
        {...props}
        units={AREA_UNITS}
        beside={
          readOnly ? undefined : (
            <IconButton
              icon="ruler-square"
              label="Measure by shapes"
              onPress={() => setMeasuring(true)}
            />
          )
        }
      />
      {measuring && (
        <MeasureSheet
          shapes={shapes}
          update={setShapes}
          onClose={close}
          onUse={sqFt => {
            props.onChange(entryOf(sqFt, 'sqft'));
            close();
          }}
        />
      )}
    </>
  );
}
