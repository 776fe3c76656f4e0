import { act, fireEvent, screen } from '@testing-library/react-native';
import { ONE_OF_EACH, zone } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { SelectField } from '../../components/fields/SelectField';

const zonePicker = () => screen.UNSAFE_getAllByType(SelectField).at(-1);
const choices = () => zonePicker().props.options.map(option => option.label);

test('no picker offers an archived zone, and a reading saved to another zone shows there', async () => {
  const zones = [zone('back', { name: 'Back' }), zone('old', { name: 'Old', archived: true })];
  await renderApp({ path: '/soil-ph', pro: true, records: [...ONE_OF_EACH, ...zones] });
  const add = await screen.findByText('Add a reading');
  expect(choices()).toEqual(['Back', 'Front']);
  fireEvent.press(add);
  const save = await screen.findByText('Save');
  expect(choices()).toEqual(['Back', 'Front']);

  fireEvent.changeText(screen.getByLabelText('pH'), '5.5');
  fireEvent(zonePicker(), 'change', 'back');
  await act(async () => fireEvent.press(save));
  expect(await screen.findByText('Saved to Back.')).toBeOnTheScreen();
  expect(await screen.findByText('pH 5.5, below the band')).toBeOnTheScreen();
  // Only an `accessible` view has a role for a screen reader.
  expect(screen.getByRole('img', { name: /Soil pH over time, from 5.5/ })).toBeOnTheScreen();
});
