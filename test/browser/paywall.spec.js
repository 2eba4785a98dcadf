import {expect, test} from '../support/browser';

const BUY_CART = 'Buy Festival cart for ¥18.00';
const UNAVAILABLE = 'Store unavailable, try later';

const offer = (app, product) => app.page.getByTestId(`offer-${product}`);
const toast = app => app.page.getByRole('alert');
const expectScreen = (app, title) =>
  expect(
    app.page.getByRole('heading').and(app.page.getByTestId('bar-title')),
  ).toHaveText([title]);
const setStore = (app, mode) =>
  app.page.evaluate(to => window.device.billing.mode.set(to), mode);
const setOwned = (app, owned) =>
  app.page.evaluate(to => window.device.billing.owned.set(to), owned);
const setOffline = (app, offline) =>
  app.page.evaluate(to => window.device.network.offline.set(to), offline);
const resume = app => app.page.evaluate(() => window.device.lifecycle.resume());

test('a free user meets the paywall at the cart, and buying the pack opens it for good', async ({
  app,
}) => {
  await app.open({sample: 'empty'});
  await app.goTo('Scenarios');
  await app.tap('Festival cart');
  await expectScreen(app, 'Afterwant Pro');
  await expect(app.page.getByRole('radio')).toHaveCount(7);
  await expect(
    app.control('radio', 'Yearly, ¥88.00 a year, Save 38%'),
  ).toBeVisible();
  await app.tap(BUY_CART);
  await expectScreen(app, 'Festival cart');
  await app.tap('Close');
  await expectScreen(app, 'Scenarios');

  await app.restart();
  await app.follow('scenarios/cart');
  await expectScreen(app, 'Festival cart');
  await app.follow('scenarios/phone');
  await expect(app.text('This one needs Pro')).toBeVisible();
  await expect(offer(app, 'cart')).toContainText('Owned');
  await app.tap('Subscribe for ¥88.00 a year');
  await expectScreen(app, 'Changing phones');
});

test('yearly Pro opens the move scenario without its pack', async ({app}) => {
  await app.open({sample: 'empty', owns: 'yearly', open: 'scenarios'});
  await app.tap('Moving');
  await expectScreen(app, 'Moving');
});

test('offline, the store is unavailable and what was unlocked stays unlocked', async ({
  app,
}) => {
  await app.open({
    sample: 'empty',
    owns: 'cart',
    offline: '1',
    open: 'scenarios',
  });
  await app.tap('Moving');
  await expect(app.text(UNAVAILABLE)).toBeVisible();
  await app.tap('Try again');
  await expect(toast(app)).toContainText(UNAVAILABLE);
  await app.follow('scenarios/cart');
  await expectScreen(app, 'Festival cart');
  await app.tap('Close');
  await setOffline(app, false);
  await app.tap('Try again');
  await expect(app.button('Buy Moving for ¥18.00')).toBeVisible();
});

test('a slow store becomes unavailable, and is asked again on resume', async ({
  app,
}) => {
  await app.open({sample: 'empty', store: 'delay', open: 'scenarios/cart'});
  await expect(app.text('Getting prices from the store')).toBeVisible();
  await expect(app.text(UNAVAILABLE)).toBeVisible({timeout: 30_000});
  await setStore(app, 'succeed');
  await resume(app);
  await expect(app.button(BUY_CART)).toBeVisible();
});

test('cancelled, refused and pending purchases open nothing until one is approved', async ({
  app,
}) => {
  await app.open({sample: 'empty', store: 'cancel', open: 'scenarios/cart'});
  await app.tap(BUY_CART);
  await expect(app.button(BUY_CART)).toBeEnabled();
  await expect(toast(app)).toHaveCount(0);
  await setStore(app, 'fail');
  await app.tap(BUY_CART);
  await expect(toast(app)).toContainText('The purchase did not go through');
  await setStore(app, 'pending');
  await app.tap(BUY_CART);
  await expect(app.text(/unlocks by itself/)).toBeVisible();
  await expectScreen(app, 'Afterwant Pro');

  await app.tap('Terms of use');
  await app.page.evaluate(() => window.device.billing.approvePending());
  await expect(app.text('Estimates, not advice')).toBeVisible();
  await app.tap('Back');
  await expectScreen(app, 'Festival cart');
});

test('Restore brings purchases back on a fresh install', async ({app}) => {
  await app.open({open: 'scenarios/car'});
  await app.tap('Skip');
  await app.tap('Restore');
  await expect(toast(app)).toContainText('no purchases to restore');
  await setOwned(app, ['lifetime']);
  await app.tap('Restore');
  await expect(toast(app)).toContainText('Your purchases are restored.');
  await expectScreen(app, 'Owning a car');
});

test('a lapse is seen online and not offline, and a saved run outlives it', async ({
  app,
}) => {
  const openRun = () => app.page.getByTestId('run-move-run').click();
  await app.open({
    sample: 'demo',
    owns: 'monthly',
    offline: '1',
    open: 'scenarios',
  });
  await setOwned(app, []);
  await resume(app);
  await openRun();
  await expect(app.button('Edit')).toBeVisible();

  await setOffline(app, false);
  await resume(app);
  await expect(app.text(/Your Pro subscription has ended/)).toBeVisible();
  await app.tap('Buy Moving for ¥18.00');
  await expect(app.button('Edit')).toBeVisible();
});

test('a subscriber changes plan, then buys lifetime and is told to cancel', async ({
  app,
}) => {
  await app.open({sample: 'empty', owns: 'monthly', open: 'settings'});
  await app.tap('Afterwant Pro');
  await expect(offer(app, 'monthly')).toContainText('Your plan');
  await expect(offer(app, 'car')).toContainText('Included');
  await offer(app, 'yearly').click();
  await expect(app.text(/Replaces your current plan/)).toBeVisible();
  await app.tap('Subscribe for ¥88.00 a year');
  await expect(offer(app, 'yearly')).toContainText('Your plan');
  await expect(offer(app, 'monthly')).toContainText('¥12.00');

  await offer(app, 'lifetime').click();
  await app.tap('Buy Lifetime for ¥198.00');
  await app
    .control('alertdialog', 'Cancel your subscription')
    .getByRole('button', {name: 'Manage subscription'})
    .click();
  await expect
    .poll(() =>
      app.page.evaluate(() => window.device.billing.timesManaged.get()),
    )
    .toBe(1);
  const warning = app.text(/does not end your subscription/);
  await expect(warning).toBeVisible();
  await setOwned(app, ['lifetime']);
  await resume(app);
  await expect(warning).toBeHidden();
});
