import {createDevice} from '../../dev/standIns';
import {sampleNamed} from '../../dev/samples';
import {openStore} from '../../src/store/openStore';
import {replaceStoredData} from '../../src/store/persist/engine';
import {exportStoredRows, startAgain} from '../../src/store/persist/recovery';
import {freshData, freshUserData} from '../../src/store/userData';
import {strFromU8, unzipSync} from 'fflate';
import {deviceHolding, itemsOf, rowsOf, storedOn} from '../support/data';
import {NOW} from '../support/now';
import {settle} from '../support/store';

const ROW = 'items/2027-01/0';
const sample = (name, language = 'en') =>
  sampleNamed(name, new Date(NOW).getTime(), language);

async function deviceWith(data) {
  const device = createDevice();
  await replaceStoredData(device.storage, {...freshData, ...data});
  return device;
}

const drop = key => rows => delete rows[key];
const edit = (key, change) => rows => (rows[key] = change(rows[key]));

test.each(['demo', 'extreme', 'empty', '500'])(
  'the %s sample loads as it was stored',
  async name => {
    const data = sample(name, 'zh');
    expect(await storedOn(await deviceWith(data))).toEqual(data);
  },
);

test.each([
  ['a cut-off row', 'damaged', edit(ROW, row => row.slice(0, 90))],
  ['a missing row', 'damaged', drop(ROW)],
  ['an emptied row', 'damaged', edit(ROW, () => '[]')],
  ['a row that is no list', 'damaged', edit(ROW, () => 'null')],
  ['a missing manifest', 'damaged', drop('manifest')],
  [
    'a missing kind',
    'damaged',
    edit('manifest', row => row.replace('"goals":1,', '')),
  ],
  [
    'an unknown kind',
    'damaged',
    edit('manifest', row => row.replace('"goals"', '"pets":0,"goals"')),
  ],
  [
    'an invalid record',
    'damaged',
    edit(ROW, row => row.replace('"price":"', '"price":"x')),
  ],
  [
    'an unknown older version',
    'damaged',
    edit('manifest', row => row.replace('"version":1', '"version":0')),
  ],
  ['a newer version', 'newer', edit('manifest', () => '{"version":2}')],
  ['a row past 2 MB', 'unreadable', edit(ROW, row => row.padEnd(2_200_000))],
])('%s fails as %s and changes nothing', async (_, fault, spoil) => {
  const rows = await rowsOf(await deviceWith(sample('demo')));
  spoil(rows);
  const device = await deviceHolding(rows);
  await device.files.append('photos', 'kept.jpg', Uint8Array.of(1));
  const writes = ['setMany', 'removeMany'].map(name =>
    jest.spyOn(device.storage, name),
  );

  await expect(openStore(device)).rejects.toMatchObject({fault});
  device.lifecycle.background();
  await settle();

  writes.forEach(write => expect(write).not.toHaveBeenCalled());
  expect(await device.files.list('photos')).toEqual(['kept.jpg']);
  expect(device.widget.snapshot.get()).toBeNull();
});

test('a read error leaves the bytes as they were, and the next try opens', async () => {
  const device = await deviceWith(sample('50'));
  const before = await rowsOf(device);
  device.storage.unreadable.set(true);
  await expect(openStore(device)).rejects.toMatchObject({fault: 'unreadable'});
  await settle();
  device.storage.unreadable.set(false);

  expect(await rowsOf(device)).toEqual(before);
  expect(itemsOf((await openStore(device)).store.getState())).toHaveLength(50);
});

test('a read that takes a minute is waited for', async () => {
  const device = await deviceWith(sample('50'));
  const {getMany} = device.storage;
  const setMany = jest.spyOn(device.storage, 'setMany');
  jest.useFakeTimers();
  device.storage.getMany = keys =>
    new Promise(resolve => setTimeout(() => resolve(getMany(keys)), 60_000));

  const opening = openStore(device);
  await jest.advanceTimersByTimeAsync(59_000);
  expect(setMany).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1000);
  jest.useRealTimers();

  expect(itemsOf((await opening).store.getState())).toHaveLength(50);
});

describe('recovery', () => {
  test('exports each readable row as it is, with the photos', async () => {
    const device = await deviceHolding({
      cut: '[{"na',
      huge: 'x'.repeat(2_200_000),
    });
    await device.files.append('photos', 'a.jpg', Uint8Array.of(1, 2));
    await exportStoredRows(device, () => {});

    const entries = unzipSync(device.share.offered.get().bytes);
    expect(JSON.parse(strFromU8(entries['stored-rows.json']))).toEqual({
      rows: {cut: '[{"na'},
      unreadable: ['huge'],
    });
    expect([...entries['photos/a.jpg']]).toEqual([1, 2]);
  });

  test('offers no empty copy when nothing can be read', async () => {
    const device = await deviceWith(sample('demo'));
    device.storage.unreadable.set(true);
    await expect(exportStoredRows(device, () => {})).rejects.toThrow(
      'unreadable',
    );
    expect(device.share.offered.get()).toBeUndefined();
  });

  test('starting again keeps the photos until the new rows are written', async () => {
    const device = await deviceHolding({cut: '[{"na'});
    await device.files.append('photos', 'a.jpg', Uint8Array.of(1));
    device.storage.full.set(true);
    await expect(startAgain(device)).rejects.toThrow('full');
    expect(await device.files.list('photos')).toEqual(['a.jpg']);

    device.storage.full.set(false);
    await startAgain(device);
    expect(await storedOn(device)).toEqual(freshUserData);
    expect(await device.storage.getAllKeys()).not.toContain('cut');
    expect(await device.files.list('photos')).toEqual([]);
  });
});
