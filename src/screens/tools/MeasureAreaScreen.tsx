import React, { type ReactElement } from 'react';
import { CheckField } from '../../components/fields/CheckField';
import { optionsOf } from '../../components/fields/options';
import { QuantityField } from '../../components/fields/QuantityField';
import { SelectField } from '../../components/fields/SelectField';
import { Button, IconButton } from '../../components/ui/Button';
import { Columns, Section } from '../../components/ui/Layout';
import { PanelText } from '../../components/ui/PanelText';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useNavigate } from '../../components/useNavigate';
import type { ShapeDraft, ShapeKind } from '../../types/shape';
import { nextId } from '../../utils/base/ids';
import { shapeAreaSqFt, totalAreaSqFt, type Shape } from '../../utils/lawn/calculator/shapes';
import { persistedArea } from '../../utils/store/calculator/drafts';
import { blankShape, persistedShapes } from '../../utils/store/calculator/shapes';
import { usePersisted, useSetPersisted } from '../../utils/store/persisted';
import { useFormat } from '../../utils/store/records/profile';
import { entryOf, storedOf } from '../../utils/units/entries';
import { LENGTH_UNITS } from '../../utils/units/units';

const KINDS = optionsOf<ShapeKind>({
  rectangle: 'Rectangle',
  triangle: 'Triangle',
  circle: 'Circle',
  halfCircle: 'Half circle',
  quarterCircle: 'Quarter circle',
});

const SIDES: Record<ShapeKind, [a: string, b?: string]> = {
  rectangle: ['Length', 'Width'],
  triangle: ['Base', 'Height'],
  circle: ['Diameter'],
  halfCircle: ['Straight edge'],
  quarterCircle: ['Straight edge'],
};

const shapeOf = ({ kind, subtract, a, b }: ShapeDraft): Shape => ({
  kind,
  subtract,
  aFt: storedOf(a),
  bFt: storedOf(b),
});

interface ShapeProps {
  draft: ShapeDraft;
  number: number;
  change(patch: Partial<ShapeDraft>): void;
  remove(): void;
}

function ShapeFields({ draft, number, change, remove }: ShapeProps): ReactElement {
  const format = useFormat();
  const [first, second] = SIDES[draft.kind];
  const sqFt = shapeAreaSqFt(shapeOf(draft));
  const size = sqFt === null ? '' : `: ${draft.subtract ? 'less ' : ''}${format.area(sqFt)}`;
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
      <Columns>
        <QuantityField
          label={first}
          units={LENGTH_UNITS}
          value={draft.a}
          onChange={a => change({ a })}
        />
        {second && (
          <QuantityField
            label={second}
            units={LENGTH_UNITS}
            value={draft.b}
            onChange={b => change({ b })}
          />
        )}
      </Columns>
      <CheckField
        label="Subtract it"
        hint="A bed, patio or pool inside another shape."
        value={draft.subtract}
        onChange={subtract => change({ subtract })}
      />
    </Section>
  );
}

export function MeasureAreaScreen(): ReactElement {
  const navigation = useNavigate();
  const format = useFormat();
  const [shapes, update] = usePersisted(persistedShapes);
  const setArea = useSetPersisted(persistedArea);
  const sqFt = totalAreaSqFt(shapes.map(shapeOf));
  const usable = sqFt !== null && sqFt > 0;
  const use = (): void => {
    setArea({ typed: entryOf(sqFt, 'sqft'), zoneIds: [] });
    navigation.goBack();
  };
  return (
    <Screen
      title="Measure the lawn"
      pinned={
        <PanelText
          testID="measured"
          variant={usable ? 'answer' : 'heading'}
          tone={usable ? 'marking' : 'onEnamel'}
          aria-live="polite"
        >
          {usable
            ? format.area(sqFt)
            : sqFt === null
              ? 'Enter each shape’s measures'
              : 'More is subtracted than added'}
        </PanelText>
      }
      footer={<Button kind="main" label="Use this area" disabled={!usable} onPress={use} />}
    >
      <Text tone="muted">Split the lawn into simple shapes, and subtract what isn’t grass.</Text>
      {shapes.map((shape, index) => (
        <ShapeFields
          key={shape.id}
          draft={shape}
          number={index + 1}
          change={patch =>
            update(all =>
              all.map(other => (other.id === shape.id ? { ...other, ...patch } : other)),
            )
          }
          remove={() => update(all => all.filter(other => other.id !== shape.id))}
        />
      ))}
      <Button
        label="Add a shape"
        icon="plus"
        onPress={() => update(all => [...all, blankShape(nextId(all))])}
      />
    </Screen>
  );
}
