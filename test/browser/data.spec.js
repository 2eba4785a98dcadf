import {
  chooseBackup,
  crash,
  openBackupScreen,
  shared,
} from '../support/backupSteps';
import {expect, test} from '../support/browser';

const blockedTotal = app => async () => (await app.widget()).blockedTotal;
const storedRows = app =>
  app.page.evaluate(async () => {
    const {storage} = window.device;
    return storage.getMany(await storage.getAllKeys());
  });
const expectWishList = app => expect(app.button('Open menu')).toBeVisible();

test('a backup brings everything back after Delete all data', async ({app}) => {
  await app.open({sample: '50'});
  const total = await blockedTotal(app)();
  await openBackupScreen(app);
  const file = await shared(app, 'Back up now');
  await app.tap('Back');
  await app.tap('Delete all data');
  await app.page.getByRole('alertdialog').getByRole('button').last().click();
  await expect.poll(blockedTotal(app)).toBe('0.00');

  await app.tap('Restore a backup');
  await expect(app.button('Back up now')).toBeHidden();
  await chooseBackup(app, {...file, buffer: file.buffer.subarray(0, 500)});
  await expect(app.text(/cut off.*Nothing was changed/)).toBeVisible();

  await app.page.evaluate(() => window.device.storage.full.set(true));
  await chooseBackup(app, file);
  await app.tap('Restore this backup');
  await expect(app.text(/free space.*Nothing was changed/)).toBeVisible();

  await app.page.evaluate(() => window.device.storage.full.set(false));
  await chooseBackup(app, file);
  await expect(app.page.getByRole('dialog')).toContainText('Items50');
  await app.tap('Restore this backup');
  await expect(app.text('Backup restored.')).toBeVisible();
  await expectWishList(app);

  await app.restart();
  await expectWishList(app);
  await expect.poll(blockedTotal(app)).toBe(total);
});

test('restoring over data in use asks first', async ({app}) => {
  await app.open({sample: 'empty'});
  await openBackupScreen(app);
  const file = await shared(app, 'Back up now');
  await app.open({sample: 'demo'});
  await openBackupScreen(app);
  await chooseBackup(app, file);

  await app.tap('Restore this backup');
  await app.tap('Cancel');
  expect(await blockedTotal(app)()).not.toBe('0.00');
  await app.tap('Restore this backup');
  await app.tap('Replace');
  await expect(app.text('Nothing yet. Add something you want.')).toBeVisible();
  await expect.poll(blockedTotal(app)).toBe('0.00');
});

test('damaged data stays as it is until a backup replaces it', async ({
  app,
}) => {
  await app.open({sample: 'demo'});
  await openBackupScreen(app);
  const file = await shared(app, 'Back up now');
  await app.open({storage: 'damaged'});
  await expect(app.text('Your data did not open')).toBeVisible();
  const rows = await storedRows(app);

  await app.tap('Try again');
  await expect(app.text(/still did not open/)).toBeVisible();
  expect((await shared(app, 'Export what is stored')).name).toBe(
    'Afterwant-stored-data-2027-01-07.zip',
  );
  await app.tap('Start again');
  await app.tap('Cancel');
  expect(await storedRows(app)).toEqual(rows);

  await chooseBackup(app, file);
  await app.tap('Restore this backup');
  await app.tap('Replace');
  await expectWishList(app);
});

test('recovery can try again, or start again', async ({app, page}) => {
  await app.open({sample: 'demo', storage: 'unreadable'});
  await page.evaluate(() => window.device.storage.unreadable.set(false));
  await app.tap('Try again');
  await expectWishList(app);

  await app.open({storage: 'newer'});
  await expect(app.text('Update Afterwant')).toBeVisible();
  await app.tap('Start again');
  await app.tap('Delete everything');
  await expect(app.button('Skip')).toBeVisible();
});

test('a failed save is shown until it goes through', async ({app, page}) => {
  await app.open();
  await page.evaluate(() => window.device.storage.full.set(true));
  await app.tap('Skip');
  await expect(app.text('Changes not saved yet')).toBeVisible();
  await app.tap('Try again');
  await expect(app.text('Changes still not saved')).toBeVisible();

  await page.evaluate(() => {
    window.device.storage.full.set(false);
    window.device.lifecycle.resume();
  });
  await expect(app.text('Changes still not saved')).toBeHidden();
  await app.restart();
  await expectWishList(app);
});

test('a rendering error leaves a backup and a way back', async ({app}) => {
  await app.open({sample: 'demo'});
  await crash(app);
  expect((await shared(app, 'Back up now')).mimeType).toBe('application/zip');
  await app.tap('Back to the start');
  await expectWishList(app);
});
