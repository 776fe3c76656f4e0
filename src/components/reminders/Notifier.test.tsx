import { AlarmType } from '@notifee/react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { notifications } from '../../../test/mocks/notifications';
import { system } from '../../../test/mocks/system';
import { log, product, zone } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { writeRecords } from '../../utils/store/records/write';
import { signOut } from '../../utils/store/session/account';

// Far ahead, so that they are still to come whenever this runs. The product's interval is 42 days.
const RECORDS = [zone('front'), product('food'), log('first', { date: '2090-04-01' })];

const start = (records = RECORDS) => renderApp({ path: '/reminders', pro: true, records });
const returnToApp = () => act(async () => system.setAppState('active'));
const waiting = () => [...notifications.waiting.values()];
const expectWaiting = (...days) =>
  waitFor(() =>
    expect(waiting().map(({ trigger }) => new Date(trigger.timestamp))).toEqual(
      days.map(day => new Date(`${day}T08:00`)),
    ),
  );

const realNow = Date.now;
beforeEach(() => notifications.reset({ userAllows: true }));
afterEach(() => {
  Date.now = realNow;
});

test('a reminder is an alarm for the due morning, which moves and goes with its log', async () => {
  const { store, backend } = await start();
  await expectWaiting('2090-05-13');
  expect(waiting()[0]).toMatchObject({
    title: 'Due today',
    body: 'Turf Food on Front',
    trigger: { alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  });

  await act(() => store.dispatch(writeRecords([product('food', { reapplyDays: 30 })])));
  await expectWaiting('2090-05-01');

  backend.put({ ...RECORDS[2], deleted: true });
  await returnToApp();
  await expectWaiting();
});

test('opening the app after 8 neither cancels a late notification nor repeats a shown one', async () => {
  const { store } = await start();
  await expectWaiting('2090-05-13');
  Date.now = () => new Date('2090-05-13T08:20').getTime();
  const logOnBack = date =>
    act(() => store.dispatch(writeRecords([zone('back'), log('next', { zoneId: 'back', date })])));

  await logOnBack('2090-04-02');
  await expectWaiting('2090-05-13', '2090-05-14');

  notifications.waiting.delete('due-2090-05-13');
  await logOnBack('2090-04-03');
  await expectWaiting('2090-05-15');
});

test('a name stays text, though Android reads a notification as HTML', async () => {
  await start([zone('front', { name: '<b>A&B' }), ...RECORDS.slice(1)]);
  await expectWaiting('2090-05-13');
  expect(waiting()[0].body).toBe(
    Platform.select({ ios: 'Turf Food on <b>A&B', android: 'Turf Food on &lt;b>A&amp;B' }),
  );
});

test('signing out cancels them', async () => {
  const { store } = await start();
  await expectWaiting('2090-05-13');
  await act(() => store.dispatch(signOut()));
  expect(waiting()).toEqual([]);
});

test('when denied, it asks once and shows a banner, until the phone’s settings allow them', async () => {
  notifications.reset({ userAllows: false });
  await start();
  await screen.findByText(/Notifications are off/);
  await returnToApp();
  expect(screen.getByText(/Due May 13, 2090/)).toBeOnTheScreen();
  expect([notifications.timesAsked, waiting()]).toEqual([1, []]);

  fireEvent.press(screen.getByText('Open Settings'));
  fireEvent.press(await screen.findByText('Notifications'));
  await waitFor(() => expect(system.openSettings).toHaveBeenCalled());
  notifications.userAllows = true;
  await returnToApp();
  await expectWaiting('2090-05-13');
});
