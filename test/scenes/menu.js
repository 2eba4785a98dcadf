export default [
  {
    name: 'menu',
    address: {sample: 'demo'},
    steps: app => app.tap(app.t('common.openMenu')),
  },
];
