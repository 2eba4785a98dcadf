async function openProfile(app) {
  await app.tap(app.t('profile.title'));
}

const settings = {sample: 'demo', open: 'settings'};

export default [
  {name: 'profile-welcome'},
  {
    name: 'profile-first',
    steps: app => app.tap(app.t('profile.welcome.continue')),
  },
  {
    name: 'profile-errors',
    async steps(app) {
      await app.tap(app.t('profile.welcome.continue'));
      await app.choose(app.t('profile.modes.hourly'));
      await app.type(app.t('profile.fields.hourly'), '85');
      await app.type(app.t('profile.fields.balance'), '-1200');
      await app.type(app.t('profile.fields.payday'), '31');
      await app.tap(app.t('profile.welcome.continue'));
    },
  },
  {name: 'profile-edit', address: settings, steps: openProfile},
  {
    name: 'profile-currency',
    address: settings,
    async steps(app) {
      await openProfile(app);
      await app.tap(app.t('profile.fields.currency'));
    },
  },
  {
    name: 'profile-balance',
    address: {sample: 'demo', open: 'item/kettle'},
    async steps(app) {
      await app.waitHours(8 * 24);
      await app.tap(app.t('cost.curve.stale'));
    },
  },
];
