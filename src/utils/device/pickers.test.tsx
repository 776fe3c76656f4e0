import { act, fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { Platform, Text } from 'react-native';
import { dateDialog } from '../../../test/mocks/datePicker';
import { DayPicker } from './DayPicker';
import { OptionPicker } from './OptionPicker';

const onChange = jest.fn();
beforeEach(() => onChange.mockClear());

describe('the date picker', () => {
  const picker = (label, value) => (
    <DayPicker label={label} value={value} latest="2026-06-30" onChange={onChange}>
      <Text>{value}</Text>
    </DayPicker>
  );
  const page = otherDay => (
    <>
      {picker('Date', '2026-06-01')}
      {picker('Planted', otherDay)}
    </>
  );

  test('opens on its day, and gives the phone’s own day at either end of it', () => {
    render(page(null));
    for (const time of ['00:05', '23:55']) {
      fireEvent.press(screen.getByLabelText('Date'));
      act(() => dateDialog.confirm(new Date(`2026-06-10T${time}`)));
    }
    expect(onChange.mock.calls).toEqual([['2026-06-10'], ['2026-06-10']]);
    expect(new Date(dateDialog.props.date).toDateString()).toBe('Mon Jun 01 2026');
    expect(new Date(dateDialog.props.maximumDate).toDateString()).toBe('Tue Jun 30 2026');
  });

  test('changes nothing when canceled, and opens again', () => {
    render(page(null));
    fireEvent.press(screen.getByLabelText('Date'));
    const { props: canceled } = dateDialog;
    act(() => dateDialog.cancel());
    fireEvent.press(screen.getByLabelText('Date'));
    expect(onChange).not.toHaveBeenCalled();
    expect(dateDialog.props).not.toBe(canceled);
  });

  test('still hears its answer when another date field renders meanwhile', () => {
    render(page(null));
    fireEvent.press(screen.getByLabelText('Date'));
    screen.rerender(page('2020-01-01'));
    act(() => dateDialog.confirm(new Date('2026-06-10T12:00')));
    expect(onChange.mock.calls).toEqual([['2026-06-10']]);
  });
});

describe('the option picker', () => {
  const UNITS = ['lb', 'oz', 'g'].map(value => ({ value, label: value }));
  const picker = (value, options = UNITS) => (
    <OptionPicker label="Unit" value={value} options={options} onChange={onChange}>
      <Text>{value}</Text>
    </OptionPicker>
  );

  /** An iPhone's wheel rests on each of these in turn. Android's list takes one tap, on the last. */
  function pick(...labels) {
    const rowOf = (list, label) => list.props.items.findIndex(item => item.label === label);
    if (Platform.OS === 'android') {
      const list = screen.getByTestId('android_picker_headless');
      fireEvent(list, 'select', { nativeEvent: { position: rowOf(list, labels.at(-1)) } });
      return;
    }
    fireEvent.press(screen.getByRole('combobox', { name: 'Unit' }));
    for (const label of labels) {
      const wheel = screen.getByTestId('ios_picker');
      fireEvent(wheel, 'change', { nativeEvent: { newIndex: rowOf(wheel, label) } });
    }
    fireEvent.press(screen.getByText('Done'));
  }

  test.each([null, 'lb'])('from %s, reports only the final choice', value => {
    render(picker(value));
    pick('oz', 'g');
    expect(onChange.mock.calls).toEqual([['g']]);
  });

  test('reports nothing when the user comes back to where it was', () => {
    render(picker(null));
    pick('oz', 'Choose…');
    expect(onChange).not.toHaveBeenCalled();
  });

  test('reports nothing when its value or its options change', () => {
    render(picker('lb'));
    screen.rerender(picker('oz'));
    screen.rerender(picker('oz', UNITS.slice(2)));
    expect(onChange).not.toHaveBeenCalled();
  });
});
