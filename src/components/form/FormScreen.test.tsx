import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { proUntil } from '../../../test/account';
import { product, zone } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { selectRecord } from '../../utils/store/records/selectors';
import { sync } from '../../utils/store/records/sync';

/** Types a name, hears of another device's change, and saves. */
async function renameDuring(path, record, elsewhere) {
  const { store, backend } = await renderApp({ path, pro: true, records: [record] });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Renamed');
  backend.put(elsewhere);
  await act(() => store.dispatch(sync()));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return () => selectRecord(store.getState(), record.type, record.data.id);
}

test('a form left open saves only what the user changed', async () => {
  // The form would save a bag in kilograms as pounds, though nobody touched it.
  const held = await renameDuring(
    '/product?id=food',
    product('food', { bagSize: 20, bagUnit: 'kg' }),
    product('food', { bagSize: 25, bagUnit: 'kg', price: 32 }),
  );
  await waitFor(() => expect(held().name).toBe('Renamed'));
  expect(held()).toMatchObject({ bagSize: 25, bagUnit: 'kg', price: 32 });
});

test('a form left open doesn’t revive what another device deleted, and says so', async () => {
  const held = await renameDuring('/zone?id=front', zone('front'), {
    ...zone('front'),
    deleted: true,
  });
  expect(await screen.findByText(/This zone was deleted while you were editing it/)).toBeTruthy();
  expect(held()).toBeUndefined();
});

test('a read-only form takes no typing', async () => {
  await renderApp({
    path: '/product?id=food',
    records: [proUntil('2020-01-01T00:00:00Z'), product('food')],
  });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Renamed');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Turf Food');
});
