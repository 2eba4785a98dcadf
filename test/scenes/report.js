const address = {sample: 'demo', open: 'report'};

const tapStarting = (app, start) => app.button(new RegExp(`^${start}`)).click();

async function goBack(app, months) {
  for (let step = 0; step < months; step++) {
    await app.tap(app.t('report.month.previous'));
  }
}

export default [
  {name: 'report-calm', address},
  {name: 'report-chaser', address, steps: app => goBack(app, 1)},
  {name: 'report-forming', address: {...address, sample: '6'}},
  {name: 'report-empty', address: {...address, sample: 'empty'}},
  {
    name: 'report-new-month',
    address,
    steps: app => app.moveClockTo('2027-02-01T09:00'),
  },
  {
    name: 'report-months',
    address: {...address, sample: '500'},
    async steps(app) {
      await app
        .button(new RegExp(app.t('report.month.showing', {month: ''})))
        .click();
      await app.choose('2026');
    },
  },
  {
    name: 'report-items',
    address,
    steps: app => tapStarting(app, app.t('report.triggers.sources')),
  },
  {
    name: 'report-exporting',
    address,
    async steps(app) {
      await app.page.evaluate(() => window.device.pdf.stalled.set(true));
      await app.tap(app.t('report.pdf.export'));
    },
  },
  {
    name: 'report-export-failed',
    address,
    async steps(app) {
      await app.page.evaluate(() => window.device.pdf.failing.set(true));
      await app.tap(app.t('report.pdf.export'));
    },
  },
];
