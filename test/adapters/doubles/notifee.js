const EVENT = 'app.notifee.notification-event';
const MOST_PENDING = {android: 50, ios: 64};
const INEXACT_WAKING_ALARM = 1;
const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];

/**
 * Starts the reminder adapter on Notifee's real JavaScript, validators included,
 * over a double of its native half that drops what a phone would drop.
 */
export function startPhone(os, {launchedBy, grants = true} = {}) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  const android = os === 'android';
  const headlessTasks = {};
  const [pending, shown, channels] = [new Map(), new Map(), new Map()];
  let authorizationStatus = android ? DENIED : NOT_DETERMINED;

  Platform.OS = os;
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provide) => (headlessTasks[name] = provide));
  NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    addListener() {},
    removeListeners() {},
    getInitialNotification: async () =>
      android && launchedBy ? {notification: launchedBy} : null,
    getNotificationSettings: async () => ({authorizationStatus}),
    async requestPermission() {
      authorizationStatus = grants ? AUTHORIZED : DENIED;
      return {authorizationStatus};
    },
    createChannel: async channel =>
      channels.set(channel.id, {
        ...channel,
        ...channels.get(channel.id),
        name: channel.name,
      }),
    isChannelBlocked: async id => channels.get(id)?.blocked === true,
    async createTriggerNotification(notification, trigger) {
      // Past the cap a reminder is lost, with no error.
      if (pending.has(notification.id) || pending.size < MOST_PENDING[os]) {
        pending.set(notification.id, {notification, trigger});
      }
    },
    getTriggerNotificationIds: async () => [...pending.keys()],
    cancelAllNotificationsWithIds: async ids =>
      ids.forEach(id => [pending, shown].forEach(list => list.delete(id))),
    cancelAllNotifications: async () =>
      [pending, shown].forEach(list => list.clear()),
  };

  const wakesAndroid = ({notification, trigger}) =>
    channels.has(notification.android.channelId) &&
    trigger.alarmManager?.type === INEXACT_WAKING_ALARM;
  const rings = (entry, time) =>
    android
      ? entry.trigger.timestamp <= time && wakesAndroid(entry)
      : Math.floor(entry.trigger.timestamp / 1000) * 1000 <= time;

  return {
    reminders:
      require('../../../src/services/native/reminders').createReminders(),
    channels,
    /** What a sleeping phone with no exact-alarm permission has shown by then. */
    shownBy(time) {
      for (const [id, entry] of pending) {
        if (rings(entry, time)) {
          pending.delete(id);
          shown.set(id, entry.notification);
        }
      }
      return [...shown.values()];
    },
    inForeground: (type, notification) =>
      DeviceEventEmitter.emit(EVENT, {type, detail: {notification}}),
    inBackground: (type, notification) =>
      android
        ? headlessTasks[EVENT]()({type, detail: {notification}})
        : DeviceEventEmitter.emit(`${EVENT}-background`, {
            type,
            detail: {notification},
          }),
  };
}
