import {
  chooseBackup,
  crash,
  openBackupScreen,
  shared,
} from '../support/backupSteps';

const demo = {sample: 'demo'};

async function chooseOwnBackup(app, change = buffer => buffer) {
  await openBackupScreen(app);
  const file = await shared(app, app.t('backup.make.start'));
  await chooseBackup(app, {...file, buffer: change(file.buffer)});
}

export default [
  {name: 'data-backup', address: demo, steps: openBackupScreen},
  {
    name: 'data-backup-running',
    address: demo,
    async steps(app) {
      await openBackupScreen(app);
      await app.page.evaluate(() => {
        window.device.files.append = () => new Promise(() => {});
      });
      await app.tap(app.t('backup.make.start'));
    },
  },
  {name: 'data-restore-preview', address: demo, steps: chooseOwnBackup},
  {
    name: 'data-restore-refused',
    address: demo,
    steps: app => chooseOwnBackup(app, buffer => buffer.subarray(0, 500)),
  },
  {
    name: 'data-restore-new-phone',
    steps: app => app.tap(app.t('profile.welcome.restore')),
  },
  {
    name: 'data-loading',
    address: demo,
    async steps({page}) {
      await page.goto(`${page.url()}&storage=slow`);
      await page.getByRole('progressbar').waitFor();
    },
  },
  {name: 'data-recovery-damaged', address: {...demo, storage: 'damaged'}},
  {name: 'data-recovery-newer', address: {...demo, storage: 'newer'}},
  {
    name: 'data-recovery-unreadable',
    address: {...demo, storage: 'unreadable'},
    async steps(app) {
      await app.tap(app.t('common.retry'));
      await app.tap(app.t('recovery.export.start'));
    },
  },
  {
    name: 'data-save-failed',
    address: {...demo, storage: 'full'},
    steps: app => app.waitHours(48),
  },
  {name: 'data-crash', address: demo, steps: crash},
];
