const address = {sample: 'demo', open: 'settings'};

export default [
  {name: 'settings-free', address},
  {
    name: 'settings-pro-denied',
    address: {...address, owns: 'yearly', notifications: 'denied'},
  },
  {
    name: 'settings-language',
    address,
    steps: app => app.tap(app.t('settings.language')),
  },
  {
    name: 'settings-delete-all',
    address,
    steps: app => app.tap(app.t('settings.deleteAll.action')),
  },
  {
    name: 'settings-substitutes',
    address,
    steps: app => app.tap(app.t('substitutes.title')),
  },
  {
    name: 'settings-new-substitute',
    address,
    async steps(app) {
      await app.tap(app.t('substitutes.title'));
      await app.tap(app.t('substitutes.add'));
      await app.tap(app.t('common.save'));
    },
  },
];
