import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createInbox} from '../inbox';
import type {Reminder, ReminderService} from '../reminders';

const CHANNEL_ID = 'reminders';
const SECOND = 1000;

/** Android reads a notification's title and body as HTML. */
const asPlainText = (text: string) =>
  Platform.OS === 'android'
    ? text.replace(/[&<>]/g, mark => `&#${mark.charCodeAt(0)};`)
    : text;

const notificationFor = ({
  id,
  at,
  title,
  body,
  link,
}: Reminder): Notification => ({
  id,
  title: asPlainText(title),
  body: asPlainText(body),
  data: {link, at: String(at)},
  android: {
    channelId: CHANNEL_ID,
    smallIcon: 'ic_notification',
    pressAction: {id: 'default'},
    // Android 7 has no channel to take the sound from.
    sound: 'default',
  },
  ios: {sound: 'default'},
});

/**
 * iOS drops fractions of a second, which would ring before the cooling has ended.
 * Notifee throws on a time that slipped into the past while other reminders were being set.
 */
const ringTime = (at: number) =>
  Math.ceil(Math.max(at, Date.now() + SECOND) / SECOND) * SECOND;

const allows = async ({authorizationStatus}: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
  !(await notifee.isChannelBlocked(CHANNEL_ID));

/** One tap can come by any of three routes, and at a cold start by two of them. */
function listenForTaps() {
  const taps = createInbox<string>();
  const seen = new Set<string>();
  function open(notification?: Notification) {
    const {link, at} = notification?.data ?? {};
    // An extended cooling keeps its id, so the time tells its reminders apart.
    const tap = `${notification?.id}@${at}`;
    if (typeof link === 'string' && !seen.has(tap)) {
      seen.add(tap);
      taps.post(link);
    }
  }
  async function hear({type, detail}: Event) {
    if (type === EventType.PRESS) {
      open(detail.notification);
    }
  }
  notifee.onForegroundEvent(hear);
  notifee.onBackgroundEvent(hear);
  notifee.getInitialNotification().then(
    initial => open(initial?.notification),
    () => {},
  );
  return taps.subscribe;
}

/** Call this at module scope: Notifee does not replay a tap for a late listener. */
export function createReminders(): ReminderService {
  let channelName: string | undefined;
  async function nameChannel(name: string) {
    if (name !== channelName) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name,
        importance: AndroidImportance.DEFAULT,
        sound: 'default',
      });
      channelName = name;
    }
  }

  return {
    isAllowed: async () => allows(await notifee.getNotificationSettings()),
    requestPermission: async () => allows(await notifee.requestPermission()),
    pendingIds: () => notifee.getTriggerNotificationIds(),
    async schedule(reminder) {
      await nameChannel(reminder.channelName);
      await notifee.createTriggerNotification(notificationFor(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: ringTime(reminder.at),
        // The one kind of alarm that wakes the phone without the exact-alarm permission.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      });
    },
    async cancel(ids) {
      if (ids.length > 0) {
        await notifee.cancelAllNotifications(ids);
      }
    },
    cancelAll: () => notifee.cancelAllNotifications(),
    onOpen: listenForTaps(),
  };
}
