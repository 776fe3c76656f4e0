import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import DatePicker from 'react-native-date-picker';
import { ONE_OF_EACH } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { selectRecords } from '../../utils/store/records/selectors';

jest.mock('../../utils/device/choosePhoto', () => ({
  choosePhoto: async () => ({ kind: 'photo', jpeg: '/9j/2Q==' }),
}));

const SLOW = { timeout: 20_000 };
const find = text => screen.findByText(text, {}, SLOW);
async function press(text) {
  const target = await find(text);
  await act(async () => fireEvent.press(target));
}

test('an identification that fails late leaves alone the form that is open by then', async () => {
  await renderApp({ path: '/trees/add', pro: true });
  const { adapter } = axios.defaults;
  let fail;
  axios.defaults.adapter = config =>
    config.url === '/trees/identify'
      ? new Promise((_, reject) => (fail = reject))
      : adapter(config);
  await press('Choose a photo');
  await waitFor(() => expect(fail).toBeDefined(), SLOW);
  await press('Pick from the species list');
  await press('Apple');
  await find('New tree');
  await act(async () => fail(new Error('Timed out.')));
  expect(screen.getByText(/wasn’t identified/, { includeHiddenElements: true })).toBeTruthy();
  expect(screen.queryByText(/Pick the species here/, { includeHiddenElements: true })).toBeNull();
});

test('“Oak” is added beside its partial matches, and pruned every three years', async () => {
  const { store } = await renderApp({ path: '/trees/species', pro: true });
  const search = await screen.findByLabelText('Search', {}, SLOW);
  fireEvent.changeText(search, 'white oak');
  expect(screen.queryByText(/^Add “/)).toBeNull();
  fireEvent.changeText(search, 'Oak ');
  expect(screen.getByText('White oak')).toBeOnTheScreen();
  await press('Add “Oak”');
  fireEvent.changeText(await screen.findByLabelText(/^Prune every/, {}, SLOW), '1095');
  await press('Save');
  await waitFor(
    () =>
      expect(selectRecords(store.getState(), 'tree')).toMatchObject([
        { commonName: 'Oak', careDays: { prune: 1095 } },
      ]),
    SLOW,
  );
});

test.each([
  '/trees/edit?id=maple',
  '/tree-photo/leaf',
  '/tree/maple/care',
  '/soil-ph/reading?id=ph',
])('%s refuses a date in the future', async path => {
  await renderApp({ path, pro: true, records: ONE_OF_EACH });
  await find('Save');
  const picker = screen.UNSAFE_getByType(DatePicker).props;
  expect(picker.maximumDate.toDateString()).toBe(new Date().toDateString());
  await act(async () => picker.onConfirm(new Date(2999, 0, 1)));
  await press('Save');
  expect(await find('Pick today or an earlier day.')).toBeOnTheScreen();
});
