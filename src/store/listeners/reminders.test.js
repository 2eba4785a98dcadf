import {settle, startStore} from '../../../test/support/store';
import {HOUR, MINUTE} from '../../rules/calendar';
import {settingsChanged} from '../slices/settings';
import {answerRegret, buy, extendWait, giveUp} from '../thunks/decisions';
import {addItem, changeItem} from '../thunks/items';

const lamp = {name: 'Lamp', price: '200.00', desire: 4, source: 'ad'};

async function start(options) {
  const app = await startStore({sample: 'empty', ...options});
  async function act(action) {
    const result = app.dispatch(action);
    await settle();
    return result;
  }
  return {...app, ...app.device, act};
}

test('permission is asked for once, when the first reminder is needed', async () => {
  const {act, reminders} = await start();
  await act(addItem({...lamp, desire: 1}));
  expect(reminders.timesAsked.get()).toBe(0);
  await act(addItem(lamp));
  await act(addItem(lamp));
  expect([reminders.timesAsked.get(), reminders.pending().length]).toEqual([
    1, 2,
  ]);
});

test('with permission denied nothing is scheduled, until it is given in Settings', async () => {
  const {act, reminders, lifecycle, state} = await start({
    notifications: 'denied',
  });
  await act(addItem(lamp));
  expect([
    reminders.pending().length,
    state().session.notificationsDenied,
  ]).toEqual([0, true]);
  reminders.denied.set(false);
  lifecycle.resume();
  await settle();
  expect([
    reminders.pending().length,
    state().session.notificationsDenied,
  ]).toEqual([1, false]);
});

test('a reminder follows its item through a rename, a late Extend, Buy and the regret answer', async () => {
  const {act, reminders, clock} = await start();
  const {id, coolingUntil} = await act(addItem(lamp));
  await act(changeItem(id, {name: '<b>{{name}}</b> $t(common.buy)'}));
  expect(reminders.pending()).toMatchObject([
    {
      at: coolingUntil,
      body: 'The wait is over for “<b>{{name}}</b> $t(common.buy)”.',
      link: `afterwant://revisit/${id}`,
    },
  ]);
  clock.advance((24 + 30) * HOUR);
  await act(extendWait(id));
  expect(
    reminders.pending().map(({at}) => Math.round((at - clock.now()) / HOUR)),
  ).toEqual([24]);
  await act(buy(id, {regretOn: '2027-01-24'}));
  expect(reminders.pending()).toMatchObject([
    {title: 'Do you regret it?', at: new Date('2027-01-24T10:00').getTime()},
  ]);
  await act(answerRegret(id, 'no'));
  expect(reminders.pending()).toEqual([]);
});

test('of 70 reminders with one overdue, the soonest 50 still ahead are pending', async () => {
  const {act, dispatch, reminders, clock} = await start();
  const ids = Array.from({length: 70}, () => {
    clock.advance(10 * MINUTE);
    return dispatch(addItem(lamp)).id;
  });
  await settle();
  const pendingItems = () =>
    reminders.pending().map(({id}) => id.replace('revisit:', ''));
  clock.moveTo(reminders.pending()[0].at + MINUTE);
  await settle();
  expect(pendingItems()).toEqual(ids.slice(1, 51));
  await act(giveUp([ids[1]]));
  expect(pendingItems()).toEqual(ids.slice(2, 52));
});

test('turning notifications off cancels all, and turning them on restores them', async () => {
  const {act, reminders} = await start({sample: 'demo'});
  const before = reminders.pending();
  await act(settingsChanged({notificationsOn: false}));
  expect([before.length, reminders.all.get()]).toEqual([3, []]);
  await act(settingsChanged({notificationsOn: true}));
  expect(reminders.pending()).toEqual(before);
});
