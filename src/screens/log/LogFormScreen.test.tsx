import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { log, product, zone } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { selectRecords } from '../../utils/store/records/selectors';
import { syncNow } from '../../utils/store/records/sync';

test('the form warns above a label’s rate, and says what to do', async () => {
  const weedKiller = product('weeds', {
    category: 'herbicide',
    form: 'liquid',
    n: 0,
    k: 0,
    defaultRatePer1k: 1.5,
    rateUnit: 'fl oz',
  });
  await renderApp({
    path: '/log?productId=weeds',
    pro: true,
    records: [zone('front'), weedKiller],
  });
  const amount = await screen.findByLabelText('Amount used');

  await act(async () => fireEvent.changeText(amount, '75'));
  expect(
    screen.getByText(/^15 fl oz per 1,000 sq ft is above the label’s 1.5 fl oz/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/call the number on its label/)).toBeOnTheScreen();

  await act(async () => fireEvent.changeText(amount, '7.5'));
  expect(screen.queryByText(/above the label/)).toBeNull();
});

test('a note saved from a form left open keeps another device’s correction', async () => {
  const records = [zone('front'), product('food'), log('first')];
  const { store, backend } = await renderApp({ path: '/history/first', pro: true, records });
  const notes = await screen.findByLabelText('Notes');
  backend.put(log('first', { amount: 15, nDelivered: 0.72, kDelivered: 0.18 }));
  await act(() => store.dispatch(syncNow()));

  await act(async () => fireEvent.changeText(notes, 'Windy'));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() =>
    expect(selectRecords(store.getState(), 'application')).toMatchObject([
      { amount: 15, nDelivered: 0.72, notes: 'Windy' },
    ]),
  );
});
