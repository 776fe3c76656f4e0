import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

export interface Scheduled {
  id: string;
  /** Milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
}

const allows = ({ authorizationStatus }: NotificationSettings): boolean =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

// A tap only opens the app, but notifee warns unless something listens.
notifee.onBackgroundEvent(async () => {});

export async function mayNotify(): Promise<boolean> {
  return allows(await notifee.getNotificationSettings());
}

export async function askToNotify(): Promise<boolean> {
  return allows(await notifee.requestPermission());
}

/** Once refused, only the system's settings can allow them. */
export function openSystemSettings(): Promise<void> {
  return Linking.openSettings();
}

async function schedule({ id, at, title, body }: Scheduled, channelId: string): Promise<void> {
  // One with the same id is replaced.
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body: escapeForAndroid(body),
      android: { channelId, smallIcon: 'ic_grass', pressAction: { id: 'default' } },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // Doze defers the default, WorkManager, for hours. This alarm needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/**
 * Makes these the only notifications that are waiting. One whose time has passed is left as it is,
 * since Android may be late in showing it.
 */
export async function scheduleOnly(wanted: readonly Scheduled[]): Promise<void> {
  const stale = (await notifee.getTriggerNotificationIds()).filter(
    id => !wanted.some(one => one.id === id),
  );
  if (stale.length > 0) {
    await notifee.cancelTriggerNotifications(stale);
  }
  const channelId = await notifee.createChannel({ id: 'reminders', name: 'Reminders' });
  for (const notification of wanted) {
    if (notification.at > Date.now()) {
      await schedule(notification, channelId);
    }
  }
}

export function cancelEveryNotification(): Promise<void> {
  return notifee.cancelAllNotifications();
}

/** Android reads a notification's body as HTML. */
function escapeForAndroid(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}
