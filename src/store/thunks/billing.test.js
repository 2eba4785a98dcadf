import {createDevice} from '../../../dev/standIns';
import {settle, startStore} from '../../../test/support/store';
import {PRODUCTS} from '../../rules/products';
import {StoreUnavailable} from '../../services/billing';
import {selectCanOpen, selectHasPro} from '../selectors/access';
import {buyProduct, loadProducts, restorePurchases} from './billing';

const buy = key => buyProduct(PRODUCTS[key].id);

async function resume(device) {
  device.lifecycle.resume();
  await settle();
}

/** Holds back the store's next answer about ownership. */
function holdAnswer(device) {
  let release;
  const answer = new Promise(resolve => (release = resolve));
  jest.spyOn(device.billing, 'getEntitlements').mockReturnValueOnce(answer);
  return release;
}

afterEach(() => jest.useRealTimers());

test('a purchase is on disk before the store is told that it was delivered', async () => {
  const {device, dispatch, state} = await startStore();
  const {storage} = device;
  let onDisk;
  jest.spyOn(device.billing, 'acknowledge').mockImplementation(async () => {
    onDisk = JSON.stringify(await storage.getMany(await storage.getAllKeys()));
  });
  expect(await dispatch(buy('cart'))).toBe('purchased');
  expect(onDisk).toContain(PRODUCTS.cart.id);
  expect(selectCanOpen(state(), 'cart')).toBe(true);
});

test('a purchase that cannot be saved unlocks, and is acknowledged only once it is saved', async () => {
  const {device, dispatch, state} = await startStore();
  const fullDisk = jest
    .spyOn(device.storage, 'setMany')
    .mockRejectedValue(new Error('Full'));
  expect(await dispatch(buy('cart'))).toBe('purchased');
  expect(selectCanOpen(state(), 'cart')).toBe(true);
  expect(device.billing.unacknowledged.get()).toEqual(['cart']);
  fullDisk.mockRestore();
  await resume(device);
  expect(device.billing.unacknowledged.get()).toEqual([]);
});

test('a payment made while the app was dead is granted and acknowledged at launch', async () => {
  const device = createDevice();
  device.billing.pending.set('lifetime');
  device.billing.approvePending();
  const {state} = await startStore({}, device);
  expect(selectHasPro(state())).toBe(true);
  expect(device.billing.unacknowledged.get()).toEqual([]);
});

test.each([
  [{store: 'cancel'}, 'cancelled'],
  [{store: 'pending'}, 'pending'],
  [{store: 'fail'}, 'refused'],
  [{offline: '1'}, 'unavailable'],
])('with %j a purchase is %s and changes nothing', async (options, outcome) => {
  const {dispatch, state} = await startStore({owns: 'car', ...options});
  const before = state().entitlements;
  expect(await dispatch(buy('yearly'))).toBe(outcome);
  expect(state().entitlements).toBe(before);
});

test('a change of plan replaces the old one and keeps the packs', async () => {
  const {dispatch, state} = await startStore({owns: 'monthly,car'});
  await dispatch(buy('yearly'));
  const active = state().entitlements.filter(record => record.active);
  expect(active.map(({kind}) => kind)).toEqual(['pack', 'sub_year']);
});

test('a lapse is seen only when the store answers online', async () => {
  const {device, state} = await startStore({
    owns: 'yearly',
    offline: '1',
    store: 'fail',
  });
  device.billing.owned.set([]);
  await resume(device);
  expect(selectHasPro(state())).toBe(true);
  device.network.offline.set(false);
  await resume(device);
  expect(selectHasPro(state())).toBe(true);
  device.billing.mode.set('succeed');
  await resume(device);
  expect(selectHasPro(state())).toBe(false);
});

test('an empty answer that arrives after the connection dropped revokes nothing', async () => {
  const {device, state} = await startStore({owns: 'yearly'});
  const answer = holdAnswer(device);
  await resume(device);
  device.network.offline.set(true);
  answer([]);
  await settle();
  expect(selectHasPro(state())).toBe(true);
});

test('an answer from before a purchase does not revoke it', async () => {
  const {device, dispatch, state} = await startStore();
  const answer = holdAnswer(device);
  await resume(device);
  await dispatch(buy('lifetime'));
  answer([]);
  await settle();
  expect(selectHasPro(state())).toBe(true);
});

test('a restore that fails or is backed out of keeps what is cached', async () => {
  const {device, dispatch, state} = await startStore({
    owns: 'yearly',
    store: 'fail',
  });
  expect(await dispatch(restorePurchases())).toBe('unavailable');
  jest.spyOn(device.billing, 'restore').mockResolvedValue(undefined);
  expect(await dispatch(restorePurchases())).toBe('cancelled');
  expect(selectHasPro(state())).toBe(true);
});

test('a store slower than ten seconds is unavailable', async () => {
  const {device, dispatch} = await startStore();
  jest.useFakeTimers();
  device.billing.mode.set('delay');
  const failed = jest.fn();
  dispatch(loadProducts()).catch(failed);
  await jest.advanceTimersByTimeAsync(9999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.any(StoreUnavailable));
});
