import {pickLanguage} from '../src/i18n';
import {
  entitlementsFor,
  PRODUCTS,
  type ProductKey,
} from '../src/rules/products';
import {LINK_PREFIX} from '../src/services/links';
import {replaceStoredData} from '../src/store/persist/engine';
import {FORMAT_VERSION} from '../src/store/persist/format';
import {MANIFEST_KEY, pageKey} from '../src/store/persist/rows';
import {freshData, type UserData} from '../src/store/userData';
import {sampleNamed} from './samples';
import type {Device} from './standIns';
import {STORE_MODES} from './standIns/billing';

/** The states that have an address. `data` is for tests that bring their own records. */
export type Preparation = Partial<
  Record<
    | 'now'
    | 'sample'
    | 'store'
    | 'owns'
    | 'offline'
    | 'photos'
    | 'notifications'
    | 'storage'
    | 'open',
    string
  >
> & {data?: Partial<UserData>};

/** `unreadable`, `full` and `slow` last until they are switched off; `damaged` and `newer` change the rows. */
async function causeStorageFault(storage: Device['storage'], fault?: string) {
  if (fault === 'damaged') {
    await storage.setMany({[pageKey('profile', 0)]: '[{"currency":"CN'});
  }
  if (fault === 'newer') {
    await storage.setMany({
      [MANIFEST_KEY]: JSON.stringify({version: FORMAT_VERSION + 1}),
    });
  }
  if (fault === 'unreadable' || fault === 'full' || fault === 'slow') {
    storage[fault].set(true);
  }
}

export async function prepareDevice(
  device: Device,
  {
    now,
    sample,
    data,
    store,
    owns,
    offline,
    photos,
    notifications,
    storage: storageFault,
    open,
  }: Preparation,
) {
  const {billing, clock, storage} = device;
  if (now) {
    clock.moveTo(now);
  }
  billing.mode.set(STORE_MODES.find(mode => mode === store) ?? 'succeed');
  device.network.offline.set(offline === '1');
  device.photoLibrary.denied.set(photos === 'denied');
  device.reminders.denied.set(notifications === 'denied');
  const owned = owns
    ?.split(',')
    .filter((key): key is ProductKey => key in PRODUCTS);
  if (owned) {
    billing.owned.set(owned);
  }
  if (sample || data || (owned && (await storage.getAllKeys()).length === 0)) {
    const language = pickLanguage(
      'system',
      device.locale.region().languageTags,
    );
    await device.reminders.cancelAll();
    await replaceStoredData(storage, {
      ...freshData,
      ...(sample ? sampleNamed(sample, clock.now(), language) : {}),
      ...data,
      entitlements: entitlementsFor(
        (owned ?? []).map(key => PRODUCTS[key].id),
        clock.now(),
      ),
    });
  }
  await causeStorageFault(storage, storageFault);
  if (open) {
    device.links.open(LINK_PREFIX + open);
  }
}
