import React, { type ReactElement } from 'react';
import type { ShapeDraft, ShapeKind } from '../../types/shape';
import { nextId } from '../../utils/base/ids';
import { shapeAreaSqFt } from '../../utils/lawn/calculator/shapes';
import { blankShape, shapeOf } from '../../utils/store/calculator/shapes';
import { LENGTH_UNITS } from '../../utils/units/units';
import { CheckField } from '../fields/CheckField';
import { FieldOrder } from '../fields/FieldOrder';
import { useFieldFormat } from '../fields/FieldUnits';
import { optionsOf } from '../fields/options';
import { QuantityField } from '../fields/QuantityField';
import { SelectField } from '../fields/SelectField';
import { zeroError } from '../fields/zeroError';
import { Button, IconButton } from '../ui/Button';
import { Columns, Section } from '../ui/Layout';
import { Text } from '../ui/Text';

const KINDS = optionsOf<ShapeKind>({
  rectangle: 'Rectangle',
  triangle: 'Triangle',
  circle: 'Circle',
  halfCircle: 'Half circle',
  quarterCircle: 'Quarter circle',
});

const SIDES: Record<ShapeKind, [a: string] | [a: string, b: string]> = {
  rectangle: ['Length', 'Width'],
  triangle: ['Base', 'Height'],
  circle: ['Diameter'],
  halfCircle: ['Straight edge'],
  quarterCircle: ['Straight edge'],
};

interface ShapeProps {
  draft: ShapeDraft;
  number: number;
  change(patch: Partial<ShapeDraft>): void;
  remove(): void;
}

function ShapeFields({ draft, number, change, remove }: ShapeProps): ReactElement {
  const format = useFieldFormat();
  const [first, second] = SIDES[draft.kind];
  const sqFt = shapeAreaSqFt(shapeOf(draft));
  const size = sqFt === null ? '' : `: ${draft.subtract ? 'minus ' : ''}${format.area(sqFt)}`;
  const side = (key: 'a' | 'b', label: string): ReactElement => (
    <QuantityField
      label={label}
      units={LENGTH_UNITS}
      value={draft[key]}
      onChange={entry => change({ [key]: entry })}
      error={zeroError(draft[key])}
    />
  );
  return (
    <Section
      title={`Shape ${number}${size}`}
      action={<IconButton icon="close" label={`Remove shape ${number}`} onPress={remove} />}
    >
      <SelectField
        label="Shape"
        options={KINDS}
        value={draft.kind}
        onChange={kind => change({ kind })}
      />
      <FieldOrder labels={SIDES[draft.kind]}>
        <Columns>
          {side('a', first)}
          {second && side('b', second)}
        </Columns>
      </FieldOrder>
      <CheckField
        label="Subtract it"
        hint="A bed, patio or pool inside another shape."
        value={draft.subtract}
        onChange={subtract => change({ subtract })}
      />
    </Section>
  );
}

export interface ShapeListProps {
  shapes: readonly ShapeDraft[];
  update(change: (shapes: ShapeDraft[]) => ShapeDraft[]): void;
}

export function ShapeList({ shapes, update }: ShapeListProps): ReactElement {
  return (
    <>
      <Text tone="muted">Split the lawn into simple shapes, and subtract what isn’t grass.</Text>
      {shapes.map((shape, index) => (
        <ShapeFields
          key={shape.id}
          draft={shape}
          number={index + 1}
          change={patch =>
            update(all => all.map(one => (one.id === shape.id ? { ...one, ...patch } : one)))
          }
          remove={() => update(all => all.filter(one => one.id !== shape.id))}
        />
      ))}
      <Button
        label="Add a shape"
        icon="plus"
        onPress={() => update(all => [...all, blankShape(nextId(all))])}
      />
    </>
  );
}
