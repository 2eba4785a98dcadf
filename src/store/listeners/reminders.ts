import type {TFunction} from 'i18next';
import {planReminders, type PlannedReminder} from '../../rules/reminders';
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

const idOf = ({kind, item}: PlannedReminder) => `${kind}:${item.id}`;

function worded(planned: PlannedReminder, t: TFunction): Reminder {
  const {kind, item, at} = planned;
  return {
    id: idOf(planned),
    at,
    title: t(`reminders.${kind}.title`),
    body: t(`reminders.${kind}.body`, {name: item.name}),
    channelName: t('reminders.channel'),
    link: `${LINK_PREFIX}${kind}/${item.id}`,
  };
}

export const syncReminders: Listener = ({
  listen,
  dispatch,
  getState,
  services: {reminders, clock},
}) => {
  const scheduled = new Map<string, string>();
  const contentOf = ({at, item}: PlannedReminder) =>
    `${selectLanguage(getState())} ${at} ${item.name}`;
  const wantedNow = (state = getState()) =>
    state.settings.notificationsOn
      ? planReminders(
          selectOpenItems(state),
          selectUnansweredPurchases(state),
          clock.now(),
        )
      : [];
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

  async function schedule(planned: PlannedReminder) {
    const content = contentOf(planned);
    await reminders.schedule(worded(planned, selectTranslator(getState())));
    scheduled.set(idOf(planned), content);
  }

  const sync = oneAtATime(async () => {
    if (!(await isAllowed()) || !getState().settings.notificationsOn) {
      return reminders.cancelAll();
    }
    const pending = await reminders.pendingIds();
    const wanted = wantedNow();
    const wantedIds = wanted.map(idOf);
    await reminders.cancel(pending.filter(id => !wantedIds.includes(id)));
    const changed = wanted.filter(
      planned =>
        !pending.includes(idOf(planned)) ||
        scheduled.get(idOf(planned)) !== contentOf(planned),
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
