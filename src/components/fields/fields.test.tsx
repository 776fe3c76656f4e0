import { fireEvent, render, screen } from '@testing-library/react-native';
import React, { useState } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { Provider } from 'react-redux';
import { createStore } from '../../utils/store/store';
import { entryOf, numberOf, storedOf, withoutUnit } from '../../utils/units/entries';
import { AREA_UNITS, VOLUME_UNITS, WEIGHT_UNITS } from '../../utils/units/units';
import { AppShell } from '../AppShell';
import { CheckField } from './CheckField';
import { DayField } from './DayField';
import { FieldOrder } from './FieldOrder';
import { FieldUnits } from './FieldUnits';
import { NumberField } from './NumberField';
import { QuantityField } from './QuantityField';
import { ReadOnlyFields } from './ReadOnlyFields';

function show(fields, system = 'imperial') {
  render(
    <Provider store={createStore()}>
      <AppShell>
        <FieldUnits value={system}>{fields}</FieldUnits>
      </AppShell>
    </Provider>,
  );
}

function Holder({ Field, value: first, onChange, ...props }) {
  const [value, setValue] = useState(first);
  const change = next => {
    setValue(next);
    onChange(next);
  };
  return <Field {...props} label="Size" value={value} onChange={change} />;
}

/** Shows one field, and returns a function that gives what it last reported. */
function showHeld(Field, props, system) {
  const onChange = jest.fn();
  show(<Holder {...props} Field={Field} onChange={onChange} />, system);
  return () => onChange.mock.lastCall[0];
}

const input = (label = 'Size') => screen.getByLabelText(label);
const typeKeys = keys =>
  [...keys].forEach(key => fireEvent.changeText(input(), input().props.value + key));
const backspace = () => fireEvent.changeText(input(), input().props.value.slice(0, -1));
const pick = unit => fireEvent(screen.UNSAFE_getByType(PickerSelect), 'valueChange', unit);

test.each([
  ['2.5 gal', VOLUME_UNITS, 'floz', '2.5', 'gal'],
  ['1 lb 4 oz', WEIGHT_UNITS, 'kg', '1.25', 'lb'],
  ['5 kg', WEIGHT_UNITS, 'lb', '5', 'kg'],
  ['1/4 acre', AREA_UNITS, 'sqft', '1/4', 'acre'],
  ['5k sq ft', AREA_UNITS, 'acre', '5000', 'sqft'],
])('%j, typed key by key, sets the picker', (keys, units, picked, typed, unit) => {
  const held = showHeld(QuantityField, { units, value: entryOf(null, picked) });
  for (const key of keys) {
    typeKeys(key);
    expect(screen.queryByRole('alert')).toBeNull();
  }
  expect(input()).toHaveDisplayValue(keys);
  fireEvent(input(), 'blur');
  expect(input()).toHaveDisplayValue(typed);
  expect(held()).toMatchObject({ typed, unit });
});

test('a unit that was only passed on the way to another doesn’t stay in the picker', () => {
  const held = showHeld(QuantityField, { units: VOLUME_UNITS, value: entryOf(null, 'floz') });
  typeKeys('2 lb');
  expect(storedOf(held())).toBeNaN();
  backspace();
  backspace();
  expect(storedOf(held())).toBe(2 / 128);
});

test('a range asks for one figure', () => {
  const held = showHeld(QuantityField, { units: WEIGHT_UNITS, value: entryOf(null, 'lb') });
  fireEvent.changeText(input(), '2-4 lb');
  expect(screen.getByRole('alert')).toHaveTextContent(/one figure/);
  expect(storedOf(held())).toBeNaN();
});

test('a rate typed in ounces stays in ounces, whatever is picked for its basis', () => {
  const units = ['lb_1k', 'oz_1k', 'oz_gal'];
  const held = showHeld(QuantityField, { units, value: entryOf(null, null) });
  fireEvent.changeText(input(), '2 oz');
  expect(screen.getByRole('alert')).toHaveTextContent(/Pick its unit/);
  pick('lb_1k');
  expect(held()).toMatchObject({ typed: '2', unit: 'oz_1k' });
});

test('a price is read with its sign', () => {
  const held = showHeld(NumberField, { suffix: '$', value: '' });
  typeKeys('$1,024.98');
  expect(numberOf(held())).toBe(1024.98);
});

test('what is typed in a blank field is in the units on screen', () => {
  const value = entryOf(null, 'sqft');
  const held = showHeld(QuantityField, { units: AREA_UNITS, value }, 'metric');
  typeKeys('230');
  expect(storedOf(held())).toBeCloseTo(230 * 10.7639);
});

test('20 g/m² is still 20 once its unit is cleared and picked again', () => {
  const value = withoutUnit(entryOf(4.09632, 'lb_1k'), 'metric');
  const held = showHeld(QuantityField, { units: ['lb_1k', 'g_m2'], value }, 'metric');
  pick('g_m2');
  expect(input()).toHaveDisplayValue('20');
  expect(storedOf(held())).toBeCloseTo(4.09632, 9);
});

test('each field asks for a keyboard that this phone has, with the keys that it needs', () => {
  show(
    <>
      <NumberField label="Price" value="" />
      <NumberField label="Rate" value="" fractions />
      <NumberField label="N" value="" keys="grade" />
    </>,
  );
  expect(['Price', 'Rate', 'N'].map(label => input(label).props.keyboardType)).toEqual(
    {
      ios: ['decimal-pad', 'numbers-and-punctuation', 'numbers-and-punctuation'],
      android: ['decimal-pad', 'phone-pad', 'numeric'],
    }[Platform.OS],
  );
});

test('Next leads from N to P to K, past a field that isn’t shown', () => {
  const labels = ['N', 'P', 'K'];
  const { focus } = TextInput.prototype;
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  show(
    <FieldOrder labels={['N', 'Hidden', 'P', 'K']}>
      {labels.map(label => (
        <NumberField key={label} label={label} value="" />
      ))}
    </FieldOrder>,
  );
  expect(labels.map(label => input(label).props.returnKeyType)).toEqual(['next', 'next', 'done']);
  fireEvent(input('N'), 'submitEditing');
  fireEvent(input('P'), 'submitEditing');
  expect(focus.mock.contexts.map(focused => focused.props['aria-label'])).toEqual(['P', 'K']);
  expect(dismiss).not.toHaveBeenCalled();
});

test('read-only fields take no typing, picking or checking', () => {
  const onChange = jest.fn();
  show(
    <ReadOnlyFields value>
      <QuantityField
        label="Size"
        units={AREA_UNITS}
        value={entryOf(5, 'sqft')}
        onChange={onChange}
      />
      <CheckField label="Archived" value={false} onChange={onChange} />
      <DayField label="Date" value="2027-04-01" onChange={onChange} />
    </ReadOnlyFields>,
  );
  typeKeys('0');
  fireEvent.press(screen.getByText('Archived'));
  expect(onChange).not.toHaveBeenCalled();
  expect([screen.queryByRole('combobox'), screen.queryByRole('button')]).toEqual([null, null]);
});

test('a day after the latest is an error', () => {
  show(<DayField label="Date" value="2027-04-02" latest="2027-04-01" />);
  expect(screen.getByRole('alert')).toHaveTextContent('Choose Apr 1, 2027 or earlier.');
});
