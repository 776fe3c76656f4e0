import { NativeModules, Platform } from 'react-native';

const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];

export const notifications = {
  /** Those that have not been shown yet, by id. */
  waiting: new Map(),
  /** A new install, whose user will give this answer when asked. */
  reset({ userAllows }) {
    this.waiting.clear();
    Object.assign(this, { userAllows, timesAsked: 0 });
  },
};
notifications.reset({ userAllows: true });

async function getNotificationSettings() {
  // Android can't tell "never asked" from "refused".
  const unasked = Platform.OS === 'ios' ? NOT_DETERMINED : DENIED;
  const answer = notifications.userAllows ? AUTHORIZED : DENIED;
  return { authorizationStatus: notifications.timesAsked ? answer : unasked, [Platform.OS]: {} };
}

const cancel = async ids => ids.forEach(id => notifications.waiting.delete(id));

NativeModules.NotifeeApiModule = {
  addListener() {},
  removeListeners() {},
  getNotificationSettings,
  requestPermission() {
    notifications.timesAsked += 1;
    return getNotificationSettings();
  },
  createTriggerNotification: async (notification, trigger) =>
    void notifications.waiting.set(notification.id, { ...notification, trigger }),
  getTriggerNotificationIds: async () => [...notifications.waiting.keys()],
  cancelAllNotifications: async () => notifications.waiting.clear(),
  ...Platform.select({
    ios: { cancelTriggerNotificationsWithIds: cancel },
    android: {
      ANDROID_API_LEVEL: 36,
      createChannel: async () => {},
      cancelAllNotificationsWithIds: cancel,
    },
  }),
};
