const address = {sample: 'demo', open: 'sandbox'};

async function pick(app, positions) {
  await app.tap(app.t('sandbox.new'));
  for (const position of positions) {
    await app.page.getByRole('checkbox').nth(position).click();
  }
}

export default [
  {name: 'sandbox-comparison', address},
  {name: 'sandbox-empty', address: {...address, sample: 'empty'}},
  {
    name: 'sandbox-picking',
    address: {...address, sample: '100'},
    steps: app => pick(app, [1]),
  },
  {
    name: 'sandbox-fourth-refused',
    address,
    steps: app => pick(app, [0, 1, 2, 3]),
  },
  {
    name: 'sandbox-two-items',
    address,
    async steps(app) {
      await pick(app, [2, 3]);
      await app.tap(app.t('sandbox.compare'));
    },
  },
  {
    name: 'sandbox-decided-and-stale',
    address,
    async steps(app) {
      await app.page
        .getByRole('button', {
          name: app.t('sandbox.giveUpOthers', {count: 2, amount: ''}),
        })
        .click();
      await app.tap(app.t('common.done'));
      await app.waitHours(10 * 24);
    },
  },
];
