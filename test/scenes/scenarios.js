const address = {sample: 'demo', owns: 'yearly', open: 'scenarios'};
const TYPES = ['bonus', 'cart', 'phone', 'move', 'car'];

const openRun = (app, type) => app.page.getByTestId(`run-${type}-run`).click();
async function editRun(app, type) {
  await openRun(app, type);
  await app.tap(app.t('common.edit'));
}

export default [
  {name: 'scenarios-list', address: {...address, owns: 'cart'}},
  {name: 'scenarios-none-saved', address: {sample: 'empty', open: 'scenarios'}},
  ...TYPES.flatMap(type => [
    {name: `scenarios-${type}-form`, address, steps: app => editRun(app, type)},
    {
      name: `scenarios-${type}-result`,
      address,
      async steps(app) {
        await openRun(app, type);
        await app.tap(app.t('common.working'));
      },
    },
  ]),
  ...['bonus', 'cart', 'car'].map(type => ({
    name: `scenarios-${type}-refused`,
    address: {...address, sample: 'empty', open: `scenarios/${type}`},
    steps: app => app.tap(app.t('scenarios.seeResult')),
  })),
  {
    name: 'scenarios-bonus-excess',
    address,
    async steps(app) {
      await editRun(app, 'bonus');
      await app.type(app.t('scenarios.bonus.amount'), '20000');
      await app.tap(app.t('scenarios.seeResult'));
    },
  },
  {
    name: 'scenarios-cart-line',
    address: {...address, open: 'scenarios/cart'},
    steps: app => app.tap(app.t('scenarios.cart.addLine')),
  },
  {
    name: 'scenarios-wish-picker',
    address: {...address, open: 'scenarios/cart'},
    async steps(app) {
      await app.tap(app.t('scenarios.cart.fromWishes'));
      await app.page.getByRole('checkbox').first().click();
    },
  },
];
