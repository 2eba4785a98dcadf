import {createDevice} from '../../dev/standIns';
import {startStore} from '../support/store';
import {startPhone} from './doubles/notifee';

const NOW = Date.UTC(2027, 0, 7);
const DAY = 86_400_000;
const [DISMISSED, PRESS, DELIVERED] = [0, 1, 3];

const reminder = (changes = {}) => ({
  id: 'revisit:a',
  at: NOW + DAY,
  title: 'Still want it?',
  body: 'Headphones',
  channelName: 'Reminders',
  link: 'afterwant://revisit/a',
  ...changes,
});

function linksOpened({reminders}) {
  const links = [];
  reminders.onOpen(link => links.push(link));
  return links;
}

beforeEach(() => jest.useFakeTimers({now: NOW}));

describe.each(['ios', 'android'])('on %s', os => {
  test.each([true, false])('permission follows the answer %s', async grants => {
    const {reminders} = startPhone(os, {grants});
    expect(await reminders.isAllowed()).toBe(false);
    expect(await reminders.requestPermission()).toBe(grants);
    expect(await reminders.isAllowed()).toBe(grants);
  });

  test('a reminder wakes the phone, and never before its time', async () => {
    const phone = startPhone(os);
    await phone.reminders.schedule(reminder({at: NOW + DAY + 400}));
    expect(phone.shownBy(NOW + DAY + 399)).toEqual([]);
    expect(phone.shownBy(NOW + DAY + 1000)).toMatchObject([
      {title: 'Still want it?', body: 'Headphones', [os]: {sound: 'default'}},
    ]);
  });

  test('a time that has just slipped into the past rings at once', async () => {
    const phone = startPhone(os);
    await phone.reminders.schedule(reminder({at: NOW - 5}));
    expect(phone.shownBy(NOW + 2000)).toHaveLength(1);
  });

  test('scheduling an id again moves its reminder', async () => {
    const phone = startPhone(os);
    await phone.reminders.schedule(reminder());
    await phone.reminders.schedule(reminder({at: NOW + 2 * DAY}));
    expect(await phone.reminders.pendingIds()).toEqual(['revisit:a']);
    expect(phone.shownBy(NOW + DAY)).toEqual([]);
  });

  test('cancelling removes pending and shown reminders, and only those named', async () => {
    const {reminders, shownBy} = startPhone(os);
    for (const [id, days] of [
      ['a', 1],
      ['b', 2],
      ['c', 3],
    ]) {
      await reminders.schedule(reminder({id, at: NOW + days * DAY}));
    }
    expect(shownBy(NOW + DAY)).toHaveLength(1);
    await reminders.cancel([]);
    await reminders.cancel(['a', 'b']);
    expect(shownBy(NOW + DAY)).toEqual([]);
    expect(await reminders.pendingIds()).toEqual(['c']);
    await reminders.cancelAll();
    expect(await reminders.pendingIds()).toEqual([]);
  });

  test.each(['inForeground', 'inBackground'])(
    'a tap %s opens its link, also after an Extend, and other events do not',
    async send => {
      const phone = startPhone(os);
      const links = linksOpened(phone);
      for (const days of [1, 2]) {
        await phone.reminders.schedule(reminder({at: NOW + days * DAY}));
        const [shown] = phone.shownBy(NOW + days * DAY);
        await phone[send](DELIVERED, shown);
        await phone[send](DISMISSED, shown);
        expect(links).toHaveLength(days - 1);
        await phone[send](PRESS, shown);
      }
      expect(links).toEqual([reminder().link, reminder().link]);
    },
  );

  test('of 70 cooling items with one overdue, the app sets the soonest 50', async () => {
    jest.useFakeTimers({now: NOW, advanceTimers: true});
    const items = Array.from({length: 70}, (_, index) => ({
      id: `item-${index}`,
      name: 'Lamp',
      price: '10.00',
      desire: 5,
      source: 'ad',
      status: 'cooling',
      coolingHours: 24,
      coolingUntil: NOW + (index - 0.5) * DAY,
      createdAt: NOW - 2 * DAY,
      createdOn: '2027-01-05',
      createdHour: 8,
    }));
    const {reminders} = startPhone(os);
    await startStore(
      {now: NOW, data: {items: {'2027-01': [...items].reverse()}}},
      {...createDevice(), reminders: {...reminders, denied: {set() {}}}},
    );
    expect(await reminders.pendingIds()).toEqual(
      items.slice(1, 51).map(({id}) => `revisit:${id}`),
    );
  });

  test('the tap that launched the app waits for it, and opens once', async () => {
    const earlier = startPhone(os);
    await earlier.reminders.schedule(reminder());
    const [launchedBy] = earlier.shownBy(NOW + DAY);
    const phone = startPhone(os, {launchedBy});
    await phone.inBackground(PRESS, launchedBy);
    await jest.advanceTimersByTimeAsync(3000);
    expect(linksOpened(phone)).toEqual([reminder().link]);
  });
});

test('Android opens a cold-start tap that reaches neither handler', async () => {
  const phone = startPhone('android', {
    launchedBy: {id: 'a', data: {link: 'afterwant://regret/a'}},
  });
  await jest.advanceTimersByTimeAsync(0);
  expect(linksOpened(phone)).toEqual(['afterwant://regret/a']);
});

test.each([
  ['android', '&#60;b&#62;B&#38;O'],
  ['ios', '<b>B&O'],
])('an item’s name stays text on %s', async (os, body) => {
  const phone = startPhone(os);
  await phone.reminders.schedule(reminder({body: '<b>B&O'}));
  expect(phone.shownBy(NOW + DAY)).toMatchObject([{body}]);
});

test('Android gets an icon, a tap that opens the app, and one audible channel in the app’s language', async () => {
  const {reminders, channels, shownBy} = startPhone('android');
  await reminders.schedule(reminder());
  await reminders.schedule(reminder({channelName: '提醒'}));
  expect([...channels.values()]).toMatchObject([
    {name: '提醒', sound: 'default'},
  ]);
  expect(shownBy(NOW + DAY)[0].android).toMatchObject({
    smallIcon: 'ic_notification',
    pressAction: {id: 'default', launchActivity: 'default'},
  });
});

test('a blocked Android channel counts as denied', async () => {
  const {reminders, channels} = startPhone('android');
  await reminders.requestPermission();
  await reminders.schedule(reminder());
  channels.forEach(channel => (channel.blocked = true));
  expect(await reminders.isAllowed()).toBe(false);
});
