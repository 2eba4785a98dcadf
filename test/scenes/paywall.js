const cart = {sample: 'demo', open: 'scenarios/cart'};
const settings = {sample: 'demo', open: 'settings'};

const openFromSettings = app => app.tap(app.t('paywall.title'));

const buy = (app, name, price) =>
  app.tap(app.t('paywall.action.once', {name: app.t(name), price}));
const buyCart = app => buy(app, 'scenarios.cart.title', '¥18.00');

export default [
  {name: 'paywall-pack', address: cart},
  {
    name: 'paywall-pro-only',
    address: {sample: 'demo', owns: 'cart', open: 'scenarios/phone'},
  },
  {name: 'paywall-plans', address: settings, steps: openFromSettings},
  {
    name: 'paywall-subscriber',
    address: {...settings, owns: 'monthly'},
    steps: openFromSettings,
  },
  {
    name: 'paywall-cancel-subscription',
    address: {...settings, owns: 'monthly'},
    async steps(app) {
      await openFromSettings(app);
      await app.page.getByTestId('offer-lifetime').click();
      await buy(app, 'paywall.plans.lifetime', '¥198.00');
    },
  },
  {name: 'paywall-loading', address: {...cart, store: 'delay'}},
  {name: 'paywall-unavailable', address: {...cart, offline: '1'}},
  {
    name: 'paywall-pending',
    address: {...cart, store: 'pending'},
    steps: buyCart,
  },
  {name: 'paywall-refused', address: {...cart, store: 'fail'}, steps: buyCart},
  ...['privacy', 'terms'].map(page => ({
    name: `paywall-${page}`,
    address: cart,
    steps: app => app.tap(app.t(`legal.${page}.title`)),
  })),
];
