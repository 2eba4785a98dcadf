import {strFromU8, unzipSync} from 'fflate';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {loadStoredData} from '../../src/store/persist/engine';
import {
  dataOf,
  deviceHolding,
  itemsOf,
  photoOn,
  restoreOn,
} from '../support/data';
import {settle, startStore} from '../support/store';

// These files stand for what is on users' phones. Never regenerate them: a new format gets new files.
const frozen = name => readFileSync(join(__dirname, 'format1', name));

const rows = JSON.parse(frozen('rows.json'));
const entries = unzipSync(frozen('backup.zip'));
const backup = JSON.parse(strFromU8(entries['afterwant.json']));

const distinct = (records, field) =>
  [...new Set(records.map(record => record[field]))].sort().join(' ');

function expectWhole(app) {
  const data = dataOf(app);
  expect({
    app: 'afterwant',
    version: 1,
    createdAt: backup.createdAt,
    ...data,
    items: itemsOf(data),
  }).toEqual(backup);
  expect(app.device.widget.snapshot.get()).toMatchObject({
    blockedTotal: '4386.00',
    blockedCount: 5,
  });
}

test('the samples hold every kind of record', async () => {
  const {stored} = await loadStoredData((await deviceHolding(rows)).storage);
  expect(Object.keys(stored).filter(kind => stored[kind].length === 0)).toEqual(
    [],
  );
  expect(distinct(itemsOf(stored), 'status')).toBe(
    'blocked bought considering cooling',
  );
  expect(distinct(stored.scenarioRuns, 'type')).toBe(
    'bonus car cart move phone',
  );
  expect(distinct(stored.entitlements, 'kind')).toBe(
    'lifetime pack sub_month sub_year',
  );
});

test('stored data in format 1 opens whole', async () => {
  expectWhole(await startStore({}, await deviceHolding(rows)));
});

test('a backup in format 1 restores whole', async () => {
  const app = await startStore();
  await restoreOn(app, frozen('backup.zip'));
  await settle();
  expectWhole(app);
  expect(photoOn(app.device, 'photo.png')).toEqual(
    Buffer.from(entries['photos/photo.png']),
  );
});
