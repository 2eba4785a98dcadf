import {settle, startStore} from '../../../test/support/store';
import {settingsChanged} from '../slices/settings';
import {buy, giveUp} from '../thunks/decisions';
import {selectRemindersRefused, selectTodaysNeeds} from './needs';
import {selectBlockedFigures, selectEntries, selectSearch} from './wishList';

const itemIds = entries =>
  entries
    .filter(entry => !entry.kind)
    .map(({id}) => id)
    .sort();
const needKinds = state => selectTodaysNeeds(state).map(({kind}) => kind);

test.each(['2027-01-07T22:00', '2027-03-01T00:00', '2026-12-31T23:00'])(
  'at %s, every item is listed once with all months unfolded, and found once by search',
  async time => {
    const {state, device} = await startStore({sample: '200'});
    device.clock.moveTo(time);
    const all = itemIds(Object.values(state().items).flat());
    const entries = selectEntries(state(), 'price', Object.keys(state().items));
    expect(all).toHaveLength(200);
    expect(itemIds(entries)).toEqual(all);
    expect(new Set(entries.map(({id}) => id)).size).toBe(entries.length);
    expect(itemIds(selectSearch(state(), 'price')(''))).toEqual(all);
  },
);

test('a new month starts at zero and keeps the all-time total', async () => {
  const {state, device} = await startStore({sample: 'demo'});
  expect(selectBlockedFigures(state())).toMatchObject({
    total: '4386.00',
    count: 5,
    allTime: '13152.00',
  });
  device.clock.moveTo('2027-02-01T00:00');
  expect(selectBlockedFigures(state())).toEqual({
    total: '0.00',
    count: 0,
    allTime: '13152.00',
  });
});

test('the spending prompt outlasts a purchase, and once dismissed returns the next month', async () => {
  const {state, dispatch, device} = await startStore({sample: 'demo'});
  expect(needKinds(state())).toEqual([]);
  device.clock.moveTo('2027-02-01T09:00');
  dispatch(
    buy('kettle', {
      regretOn: '2027-02-15',
      addToSpent: true,
      takeOffBalance: false,
    }),
  );
  expect(needKinds(state())).toEqual(['regret', 'balance', 'spending']);
  dispatch(settingsChanged({spendingPromptSeenFor: '2027-02'}));
  expect(needKinds(state())).not.toContain('spending');
  device.clock.moveTo('2027-03-01T09:00');
  expect(needKinds(state())).toContain('spending');
});

test('refused notifications are mentioned only while they are wanted and something cools', async () => {
  const {state, dispatch} = await startStore({
    sample: 'demo',
    notifications: 'denied',
  });
  dispatch(settingsChanged({notificationsOn: false}));
  expect(selectRemindersRefused(state())).toBe(false);
  dispatch(settingsChanged({notificationsOn: true}));
  await settle();
  expect(selectRemindersRefused(state())).toBe(true);
  dispatch(giveUp(['headphones', 'camera']));
  expect(selectRemindersRefused(state())).toBe(false);
});
