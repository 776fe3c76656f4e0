import notifee, { AuthorizationStatus, TriggerType } from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { log, product, zone } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { syncNow } from '../../utils/store/records/sync';
import { writeRecords } from '../../utils/store/records/write';

// Far ahead, so that they are still to come whenever this runs.
const RECORDS = [zone('front'), product('food'), log('first', { date: '2090-04-01' })];

let waiting;
function phoneAnswers(authorizationStatus) {
  waiting = new Map();
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifee.requestPermission.mockReset().mockResolvedValue({ authorizationStatus });
  notifee.getTriggerNotificationIds.mockImplementation(async () => [...waiting.keys()]);
  notifee.cancelTriggerNotifications.mockImplementation(async ids =>
    ids.forEach(id => waiting.delete(id)),
  );
  notifee.createTriggerNotification.mockImplementation(async ({ id, body }, trigger) =>
    waiting.set(id, { body, ...trigger }),
  );
}
const expectWaiting = (...days) =>
  waitFor(
    () =>
      expect([...waiting.values()]).toEqual(
        days.map(day => ({
          body: 'Turf Food on Front',
          type: TriggerType.TIMESTAMP,
          timestamp: new Date(`${day}T08:00`).getTime(),
        })),
      ),
    { timeout: 20_000 },
  );

test('notifications are for the due morning, and follow each change and sync', async () => {
  phoneAnswers(AuthorizationStatus.AUTHORIZED);
  const { store, backend } = await renderApp({ path: '/more', pro: true, records: RECORDS });
  await expectWaiting('2090-05-13');
  await act(() => store.dispatch(writeRecords([product('food', { reapplyDays: 30 })])));
  await expectWaiting('2090-05-01');
  backend.records.set('application/first', {
    ...backend.records.get('application/first'),
    deleted: true,
    version: ++backend.version,
  });
  await act(() => store.dispatch(syncNow()));
  await expectWaiting();
});

test('when they are denied it asks once, and reminders show in the app under a banner', async () => {
  phoneAnswers(AuthorizationStatus.DENIED);
  await renderApp({ path: '/reminders', pro: true, records: RECORDS });
  await screen.findByText(/Notifications are off/, {}, { timeout: 20_000 });
  expect(screen.getByText(/Due May 13, 2090/)).toBeOnTheScreen();
  expect([notifee.requestPermission.mock.calls.length, waiting.size]).toEqual([1, 0]);
});
