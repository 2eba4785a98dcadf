import {shallowEqual} from 'react-redux';
import {planReminders} from '../../rules/reminders';
import {LINK_PREFIX} from '../../services/links';
import type {Reminder} from '../../services/reminders';
import {appOpened} from '../events';
import {selectOpenItems, selectUnansweredPurchases} from '../selectors/items';
import {
  selectLanguage,
  selectToday,
  selectTranslator,
} from '../selectors/session';
import {notificationsRequested} from '../slices/device';
import {notificationPermissionRead} from '../slices/session';
import type {Listener, RootState} from '../types';
import {oneAtATime} from './oneAtATime';

const inputs = [
  selectOpenItems,
  selectUnansweredPurchases,
  selectLanguage,
  selectToday,
  (state: RootState) => state.settings.notificationsOn,
];

function wantedReminders(state: RootState, now: number): Reminder[] {
  const t = selectTranslator(state);
  const planned = state.settings.notificationsOn
    ? planReminders(
        selectOpenItems(state),
        selectUnansweredPurchases(state),
        now,
      )
    : [];
  return planned.map(({kind, item, at}) => ({
    id: `${kind}:${item.id}`,
    at,
    title: t(`reminders.${kind}.title`),
    body: t(`reminders.${kind}.body`, {name: item.name}),
    channelName: t('reminders.channel'),
    link: `${LINK_PREFIX}${kind}/${item.id}`,
  }));
}

export const syncReminders: Listener = ({
  listen,
  dispatch,
  getState,
  services: {reminders, clock},
}) => {
  const scheduled = new Map<string, Reminder>();
  const wantedNow = () => wantedReminders(getState(), clock.now());
  const hasAsked = () => getState().device.askedForNotifications;

  async function isAllowed() {
    if (!hasAsked() && wantedNow().length > 0) {
      await reminders.requestPermission();
      dispatch(notificationsRequested());
    }
    const allowed = await reminders.isAllowed();
    dispatch(notificationPermissionRead({denied: !allowed && hasAsked()}));
    return allowed;
  }

  async function schedule(reminder: Reminder) {
    await reminders.schedule(reminder);
    scheduled.set(reminder.id, reminder);
  }

  const sync = oneAtATime(async () => {
    if (!(await isAllowed()) || !getState().settings.notificationsOn) {
      return reminders.cancelAll();
    }
    const pending = await reminders.pendingIds();
    const wanted = wantedNow();
    await reminders.cancel(
      pending.filter(id => !wanted.some(reminder => reminder.id === id)),
    );
    const changed = wanted.filter(
      reminder =>
        !pending.includes(reminder.id) ||
        !shallowEqual(reminder, scheduled.get(reminder.id)),
    );
    // One that falls due in this very moment is refused, which must not cost the others.
    await Promise.allSettled(changed.map(schedule));
  });

  listen({
    actionCreator: appOpened,
    effect() {
      // Android can drop an alarm and still list it, so each is set again.
      scheduled.clear();
      return sync();
    },
  });
  listen({
    predicate: (_, state, before) =>
      inputs.some(select => select(before) !== select(state)),
    effect: sync,
  });
};
