import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { dateDialog } from '../../../test/mocks/datePicker';
import { ONE_OF_EACH } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { selectRecords } from '../../utils/store/records/selectors';

jest.mock('../../utils/device/choosePhoto', () => ({
  choosePhoto: async () => ({ kind: 'photo', jpeg: '/9j/2Q==' }),
}));

async function press(text) {
  const target = await screen.findByText(text);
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
  await waitFor(() => expect(fail).toBeDefined());
  await press('Pick from the species list');
  await press('Apple');
  await screen.findByText('New tree');
  await act(async () => fail(new Error('Timed out.')));
  expect(screen.getByText(/wasn’t identified/, { includeHiddenElements: true })).toBeTruthy();
  expect(screen.queryByText(/Pick the species here/, { includeHiddenElements: true })).toBeNull();
});

test('“Oak” is added beside its partial matches, and pruned every three years', async () => {
  const { store } = await renderApp({ path: '/trees/species', pro: true });
  const search = await screen.findByLabelText('Search');
  fireEvent.changeText(search, 'white oak');
  expect(screen.queryByText(/^Add “/)).toBeNull();
  fireEvent.changeText(search, 'Oak ');
  expect(screen.getByText('White oak')).toBeOnTheScreen();
  await press('Add “Oak”');
  fireEvent.changeText(await screen.findByLabelText(/^Prune every/), '1095');
  await press('Save');
  await waitFor(() =>
    expect(selectRecords(store.getState(), 'tree')).toMatchObject([
      { commonName: 'Oak', careDays: { prune: 1095 } },
    ]),
  );
});

test.each([
  ['/trees/edit?id=maple', 'Planted on'],
  ['/tree-photo/leaf', 'Taken on'],
  ['/tree/maple/care', 'Date'],
  ['/soil-ph/reading?id=ph', 'Date'],
])('%s refuses a date in the future', async (path, name) => {
  await renderApp({ path, pro: true, records: ONE_OF_EACH });
  fireEvent.press(await screen.findByLabelText(name));
  expect(new Date(dateDialog.props.maximumDate).toDateString()).toBe(new Date().toDateString());
  await act(async () => dateDialog.confirm(new Date(2999, 0, 1)));
  await press('Save');
  expect(await screen.findByText('Pick today or an earlier day.')).toBeOnTheScreen();
});
