import {createDevice} from '../../dev/standIns';
import {openBackup} from '../../src/store/backup/openBackup';
import {restoreBackup} from '../../src/store/backup/restoreBackup';
import {loadStoredData} from '../../src/store/persist/engine';
import {backUp} from '../../src/store/thunks/backUp';
import {addItem} from '../../src/store/thunks/items';
import {
  replaceUserData,
  userDataOf,
} from '../../src/store/thunks/replaceUserData';

export const rowsOf = async ({storage}) =>
  storage.getMany(await storage.getAllKeys());

/** What the next launch would find. */
export const storedOn = async ({storage}) =>
  userDataOf((await loadStoredData(storage)).stored);

export const dataOf = app => userDataOf(app.state());
export const itemsOf = ({items}) => Object.values(items).flat();

export async function deviceHolding(rows) {
  const device = createDevice();
  await device.storage.setMany(rows);
  return device;
}

export const draft = changes => ({
  name: 'Kettle',
  price: '199.00',
  desire: 2,
  source: 'ad',
  ...changes,
});

export async function addItemWithPhoto(app, photoPath, bytes) {
  await app.device.files.append('photos', photoPath, Uint8Array.from(bytes));
  return app.dispatch(addItem(draft({photoPath})));
}

export const photoOn = ({files}, name) =>
  Buffer.from(files.bytesAt(files.uri('photos', name)));

export async function backupOf(app, onProgress = () => {}) {
  await app.dispatch(backUp({withPhotos: true}, onProgress));
  return app.device.share.offered.get().bytes.slice();
}

export async function restoreOn(app, bytes, onProgress = () => {}) {
  const {files} = app.device;
  const uri = files.place('documents', 'chosen', Uint8Array.from(bytes));
  await restoreBackup(
    files,
    await openBackup(files, uri),
    data => app.dispatch(replaceUserData(data)),
    onProgress,
  );
}
