import fc from 'fast-check';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {addItem} from '../../src/store/thunks/items';
import {
  addItemWithPhoto,
  backupOf,
  dataOf,
  draft,
  itemsOf,
  photoOn,
  restoreOn,
  rowsOf,
  storedOn,
} from '../support/data';
import {settle, startStore} from '../support/store';

// Longer than one piece, and full of the bytes that begin a zip's own records.
const PHOTO = Buffer.alloc(
  600_000,
  'photo PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06',
);

let original, zip, json;

beforeAll(async () => {
  const app = await startStore({sample: 'demo', owns: 'lifetime'});
  app.dispatch(addItem(draft({name: 'Café 咖啡 🎧'})));
  await addItemWithPhoto(app, 'a.jpg', PHOTO);
  original = app;
  zip = await backupOf(app);
  json = strFromU8(unzipSync(zip)['afterwant.json']);
});

const photoNames = app =>
  itemsOf(app.state()).flatMap(({photoPath}) => photoPath ?? []);

function edited(change) {
  const backup = JSON.parse(json);
  change(backup);
  return strToU8(JSON.stringify(backup));
}

function patched(find, offset, bytes) {
  const copy = Buffer.from(zip);
  copy.set(bytes, find(copy) + offset);
  return copy;
}
const directory = bytes => bytes.readUInt32LE(bytes.length - 6);

test('any data restores whole on another phone', async () => {
  const text = maxLength =>
    fc.string({unit: 'binary', minLength: 1, maxLength});
  const wish = fc.record({
    name: fc.oneof(text(60), fc.constant('cut in an emoji \ud83c')),
    note: fc.option(text(500), {nil: undefined}),
    price: fc
      .integer({min: 1, max: 999_999_999})
      .map(cents => (cents / 100).toFixed(2)),
    photo: fc.option(fc.uint8Array({minLength: 1})),
  });
  const samples = fc.constantFrom('empty', 'demo', 'extreme', '200');
  await fc.assert(
    fc.asyncProperty(samples, fc.array(wish), async (sample, wishes) => {
      const [from, to] = [await startStore({sample}), await startStore()];
      for (const [index, {photo, ...fields}] of wishes.entries()) {
        const photoPath = photo ? `p${index}.png` : undefined;
        await (photo && from.device.files.append('photos', photoPath, photo));
        from.dispatch(addItem(draft({...fields, photoPath})));
      }
      await restoreOn(to, await backupOf(from));

      expect(await storedOn(to.device)).toEqual(dataOf(from));
      for (const name of photoNames(from)) {
        expect(photoOn(to.device, name)).toEqual(photoOn(from.device, name));
      }
    }),
    {numRuns: 25},
  );
});

test('reminders and the widget follow a restore', async () => {
  const app = await startStore();
  await restoreOn(app, zip);
  await settle();
  expect(app.device.reminders.pending()).toEqual(
    original.device.reminders.pending(),
  );
  expect(app.device.widget.snapshot.get().blockedTotal).toBe(
    original.device.widget.snapshot.get().blockedTotal,
  );
});

test('a backup is made in pieces, with progress, and a cancelled one leaves no file', async () => {
  const read = jest.spyOn(original.device.files, 'read');
  const progress = [];
  await backupOf(original, fraction => progress.push(fraction));
  expect(original.device.share.offered.get().name).toBe(
    'Afterwant-backup-2027-01-07.zip',
  );
  expect(read.mock.calls.map(call => call[2])).toEqual([
    262_144, 262_144, 75_712,
  ]);
  expect(progress).toHaveLength(4);
  expect(progress.at(-1)).toBe(1);

  await expect(
    backupOf(original, () => {
      throw new Error('Cancelled');
    }),
  ).rejects.toThrow('Cancelled');
  expect(await original.device.files.list('exports')).toEqual([]);
});

test('a backup too large to restore is not made', async () => {
  jest.spyOn(original.device.files, 'size').mockResolvedValueOnce(2e9);
  await expect(backupOf(original)).rejects.toMatchObject({
    reason: {cause: 'fileTooLarge'},
  });
});

test('a backup neither carries nor grants purchases', async () => {
  expect(json).not.toMatch(/entitlements|lifetime/);
  const app = await startStore();
  const {entitlements} = original.state();
  await restoreOn(
    app,
    edited(backup => Object.assign(backup, {entitlements})),
  );
  expect(app.state().entitlements).toEqual([]);
});

test.each([
  [
    'macOS',
    'Backup/',
    {
      '__MACOSX/Backup/._afterwant.json': strToU8('x'),
      'Backup/.DS_Store': strToU8('x'),
    },
  ],
  ['Windows', '备份 (1)/', {}],
  ['PowerShell', 'Backup\\', {}],
])(
  'a backup zipped again by %s restores the same',
  async (_, folder, extras) => {
    const app = await startStore();
    await restoreOn(
      app,
      zipSync({
        ...extras,
        [`${folder}photos${folder.at(-1)}a.jpg`]: Uint8Array.from(PHOTO),
        [`${folder}afterwant.json`]: Uint8Array.from(strToU8(json)),
      }),
    );
    expect(dataOf(app)).toEqual(dataOf(original));
    expect(photoOn(app.device, 'a.jpg').equals(PHOTO)).toBe(true);
  },
);

test.each([
  ['as it is', text => text],
  ['with a byte-order mark', text => `\ufeff${text}`],
  [
    'with tabs and CRLF',
    text =>
      JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n'),
  ],
])(
  'the JSON alone, %s, restores and keeps the photos on the phone',
  async (_, save) => {
    const app = await startStore({sample: 'empty'});
    await addItemWithPhoto(app, 'a.jpg', [1]);
    await addItemWithPhoto(app, 'other.jpg', [2]);
    await restoreOn(app, strToU8(save(json)));
    expect(dataOf(app)).toEqual(dataOf(original));
    expect(await app.device.files.list('photos')).toEqual(['a.jpg']);
  },
);

test('nothing points at a photo, item or category that is not there', async () => {
  const app = await startStore();
  await restoreOn(
    app,
    edited(backup => {
      backup.categories = [];
      backup.sandboxes = [
        {id: 's', createdAt: 1, itemIds: [backup.items[0].id, 'gone']},
      ];
    }),
  );
  expect(photoNames(app)).toEqual([]);
  expect(itemsOf(app.state()).filter(item => item.categoryId)).toEqual([]);
  expect(app.state().sandboxes).toEqual([]);
});

describe('on a phone in use', () => {
  let app, before;
  const everything = async () => [
    dataOf(app),
    await rowsOf(app.device),
    await app.device.files.list('photos'),
    photoOn(app.device, 'a.jpg'),
  ];

  beforeEach(async () => {
    app = await startStore({sample: 'empty'});
    await addItemWithPhoto(app, 'a.jpg', [7, 7]);
    await app.saveNow();
    before = await everything();
  });

  test('only the photos of the backup remain, whatever else the zip names', async () => {
    await restoreOn(
      app,
      zipSync({...unzipSync(zip), 'photos/../../b.jpg': Uint8Array.of(1)}),
    );
    const [name] = photoNames(app);
    expect([...app.device.files.contents.keys()]).toEqual([
      'documents/chosen',
      `photos/${name}`,
    ]);
    expect(photoOn(app.device, name).equals(PHOTO)).toBe(true);
  });

  test.each(
    [
      ['an empty file', () => [], 'notBackup'],
      ['a picture', () => [0xff, 0xd8, 0xff, 0xe0, 0, 16], 'notBackup'],
      ['other JSON', () => strToU8('{"items":[]}'), 'notBackup'],
      ['another zip', () => zipSync({'a.txt': Uint8Array.of(1)}), 'notBackup'],
      ['a cut-off zip', () => zip.slice(0, 900), 'cutOff'],
      ['cut-off JSON', () => strToU8(json.slice(0, 900)), 'brokenJson'],
      [
        'a version as text',
        () => edited(backup => (backup.version = '1')),
        'invalidValue',
        'version',
      ],
      [
        'times in seconds',
        () => edited(backup => (backup.createdAt = 1_799_329_200)),
        'invalidValue',
        'createdAt',
      ],
      [
        'a changed byte in the records',
        () => patched(() => 0, 400, [0, 0]),
        'damaged',
      ],
      [
        'a changed byte in a photo',
        () => patched(() => 0, 400_000, [0]),
        'damaged',
      ],
      [
        'records larger than they claim',
        () => patched(directory, 24, [9, 0, 0, 0]),
        'damaged',
      ],
      [
        'oversized records',
        () => patched(directory, 24, [0, 0, 0, 9]),
        'recordsTooLarge',
      ],
      ['a password', () => patched(directory, 8, [1]), 'locked'],
      [
        'two backups',
        () => zipSync({a: unzipSync(zip), b: unzipSync(zip)}),
        'severalBackups',
      ],
      ['UTF-16', () => Buffer.from(`\ufeff${json}`, 'utf16le'), 'notUtf8'],
      ['Latin-1', () => Buffer.from(json, 'latin1'), 'notUtf8'],
      [
        'a newer version',
        () => strToU8('{"app":"afterwant","version":2}'),
        'newer',
      ],
      [
        'too many items',
        () => edited(backup => (backup.items = Array(50_001))),
        'tooManyItems',
      ],
      [
        'a long note',
        () => edited(({items}) => (items[1].note = 'x'.repeat(1001))),
        'tooLong',
        'items[1].note',
      ],
      [
        'a path outside the photos',
        () => edited(({items}) => (items[0].photoPath = '../a.jpg')),
        'invalidValue',
        'items[0].photoPath',
      ],
      [
        'a missing kind',
        () => edited(backup => delete backup.goals),
        'invalidValue',
        'goals',
      ],
      [
        'a repeated item',
        () => edited(({items}) => (items[2].id = items[0].id)),
        'repeated',
        'items[2]',
      ],
    ].map(([name, file, cause, place]) => ({name, file, cause, place})),
  )(
    '$name is refused as $cause and changes nothing',
    async ({file, cause, place}) => {
      const refusal = await restoreOn(app, file()).catch(error => error);
      expect(refusal.reason).toEqual({cause, place});
      expect(await everything()).toEqual(before);
    },
  );

  test('an oversized file is refused unread', async () => {
    jest.spyOn(app.device.files, 'size').mockResolvedValue(3e9);
    const read = jest.spyOn(app.device.files, 'read');
    await expect(restoreOn(app, zip)).rejects.toMatchObject({
      reason: {cause: 'fileTooLarge'},
    });
    expect(read).not.toHaveBeenCalled();
  });

  test.each([
    ['the records', ({storage}) => storage.full.set(true)],
    [
      'a photo',
      ({files}) => {
        const {append} = files;
        files.append = jest
          .fn()
          .mockImplementationOnce(append)
          .mockRejectedValue(new Error('full'));
      },
    ],
  ])('running out of room for %s changes nothing', async (_, fill) => {
    fill(app.device);
    await expect(restoreOn(app, zip)).rejects.toThrow('full');
    expect(await everything()).toEqual(before);
  });
});
