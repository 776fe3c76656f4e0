import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { persistedLogDraft } from '../../utils/store/log/logDraft';

test('“Log this” drafts the amount that is on screen, straight after an edit', async () => {
  const { store } = await renderApp({
    path: '/calculator?area=5000&n=24&p=0&k=6&by=n&value=1',
    pro: true,
  });
  await screen.findByText('Spread 20.8 lb', {}, { timeout: 30_000 });
  fireEvent.changeText(screen.getByLabelText('Area'), '500');
  expect(screen.getByText('Spread 2.08 lb')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Log this'));
  expect(persistedLogDraft.select(store.getState())).toMatchObject({
    areaSqFt: 500,
    rows: [{ amount: expect.closeTo(2.0833, 4), amountUnit: 'lb' }],
  });
  expect(await screen.findByLabelText('Amount used', {}, { timeout: 30_000 })).toHaveDisplayValue(
    '2.083',
  );
});
