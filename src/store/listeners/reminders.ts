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
  const sync = oneAtATime(async () => {
    if (
      !getState().device.askedForNotifications &&
      wantedReminders(getState(), clock.now()).length > 0
    ) {
      await reminders.requestPermission();
      dispatch(notificationsRequested());
    }
    const allowed = await reminders.isAllowed();
    dispatch(
      notificationPermissionRead({
        denied: !allowed && getState().device.askedForNotifications,
      }),
    );
    const pending = await reminders.pendingIds();
    const wanted = allowed ? wantedReminders(getState(), clock.now()) : [];
    await reminders.cancel(
      pending.filter(id => !wanted.some(reminder => reminder.id === id)),
    );
    for (const reminder of wanted) {
      await reminders.schedule(reminder);
    }
  });
  listen({
    predicate: (action, state, before) =>
      appOpened.match(action) ||
      inputs.some(select => select(state) !== select(before)),
    effect: sync,
  });
};
