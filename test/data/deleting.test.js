import {loadStoredData} from '../../src/store/persist/engine';
import {deleteAllData} from '../../src/store/thunks/deleteAllData';
import {deleteItem} from '../../src/store/thunks/items';
import {freshUserData} from '../../src/store/userData';
import {
  addItemWithPhoto,
  backupOf,
  dataOf,
  rowsOf,
  storedOn,
} from '../support/data';
import {settle, startStore} from '../support/store';

async function phoneInUse() {
  const app = await startStore({sample: 'demo', owns: 'lifetime'});
  await addItemWithPhoto(app, 'a.jpg', [1]);
  await backupOf(app);
  app.device.files.place('library', 'picked.jpg', Uint8Array.of(1));
  await app.saveNow();
  return app;
}

test('Delete all data clears records, files, reminders and the widget, and keeps purchases', async () => {
  const {device, dispatch} = await phoneInUse();
  expect(device.reminders.pending()).not.toEqual([]);
  await dispatch(deleteAllData());
  await settle();

  expect(await storedOn(device)).toEqual(freshUserData);
  expect(JSON.stringify(await rowsOf(device))).not.toMatch(/Kettle|items\//);
  expect([...device.files.contents.keys()]).toEqual([]);
  expect(device.reminders.all.get()).toEqual([]);
  expect(device.widget.snapshot.get()).toMatchObject({
    blockedTotal: '0.00',
    blockedCount: 0,
  });
  expect(
    (await loadStoredData(device.storage)).stored.entitlements,
  ).toMatchObject([{kind: 'lifetime', active: true}]);
});

test('Delete all data deletes nothing when it cannot be saved', async () => {
  const app = await phoneInUse();
  const before = [dataOf(app), app.device.reminders.pending()];
  app.device.storage.full.set(true);
  const deleting = app.dispatch(deleteAllData());
  expect(app.state().settings.onboarded).toBe(true);
  await expect(deleting).rejects.toThrow('full');
  await settle();

  expect([dataOf(app), app.device.reminders.pending()]).toEqual(before);
  expect(await app.device.files.list('photos')).toEqual(['a.jpg']);
  expect(app.state().session.saveFailed).toBe(false);
});

test('a save that waits behind Delete all data does not bring the records back', async () => {
  const app = await phoneInUse();
  const setMany = jest.spyOn(app.device.storage, 'setMany');
  await Promise.all([app.dispatch(deleteAllData()), app.saveNow()]);
  await app.saveNow();
  expect(setMany).toHaveBeenCalledTimes(1);
  expect(await storedOn(app.device)).toEqual(freshUserData);
});

test('a launch sweeps exports, picker copies and photos that no item has', async () => {
  const app = await phoneInUse();
  app.dispatch(deleteItem(await addItemWithPhoto(app, 'b.jpg', [2])));
  await app.saveNow();
  expect(await app.device.files.list('photos')).toEqual(['a.jpg', 'b.jpg']);

  app.close();
  await startStore({}, app.device);
  expect([...app.device.files.contents.keys()]).toEqual(['photos/a.jpg']);
});
