import {expect, test} from '../support/browser';
import {exportPdf} from '../support/pdf';
import {
  addItem,
  card,
  chooseCurrency,
  confirmBuy,
  fill,
  giveUp,
  row,
  tapReminder,
} from '../support/steps';

test.describe.configure({timeout: 300_000});

/** After a restart, the header, the widget, the report and its PDF must all show this total. */
async function expectBlocked(app, shown) {
  await app.restart();
  await expect(app.page.getByTestId('blocked-total')).toHaveText(shown);
  await expect
    .poll(async () => (await app.widget()).amountText.replace(/\s/g, ' '))
    .toBe(shown);
  await app.goTo('Report');
  await expect(row(app, 'Amount blocked')).toContainText(shown);
  expect((await exportPdf(app)).text).toContain(`Amount blocked ${shown}`);
  await app.goTo('WishList');
}

async function giveUpWhenReminded(app, name, hours) {
  await app.restart();
  await app.waitHours(hours);
  await tapReminder(app, name);
  await giveUp(app);
}

test('a salary in CNY, through a shopping festival and a bonus', async ({
  app,
  page,
}) => {
  await app.open({now: '2026-11-09T20:00', owns: 'yearly'});
  await app.tap('Continue');
  await fill(app, {
    'Monthly income': '1.2万',
    'Hours per month': '160',
    'Current balance': '8,000',
    'Monthly fixed outflows': '6000',
    Payday: '15',
  });
  await app.tap('Continue');
  await addItem(app, 'Headphones', '¥3,299.90', 'Livestream');
  await app.tap('Add a goal');
  await app.tap('Add goal');
  await fill(app, {
    Name: 'Travel fund',
    Target: '30000',
    'Monthly contribution': '1500',
  });
  await app.tap('Save');

  await app.follow('scenarios/cart');
  await app.tap('From wish list');
  await page.getByRole('checkbox').click();
  await row(app, 'Done').click();
  await row(app, 'Discounts and shipping').click();
  await fill(app, {'For every': '300', 'The shop takes off': '50'});
  await app.tap('See result');
  await expect(app.text(/It comes to ¥2,799.90/)).toBeVisible();
  await giveUpWhenReminded(app, 'Headphones', 48);
  await addItem(app, 'Socks', '19。9');
  await giveUp(app);
  await addItem(app, 'Kettle', '459');
  await app.tap('Buy');
  await confirmBuy(app);
  await expectBlocked(app, '¥3,319.80');

  await app.moveClockTo('2026-12-12T21:00');
  await tapReminder(app, 'Kettle');
  await app.tap('Yes');
  await addItem(app, 'Coat', '1190.05');
  await giveUpWhenReminded(app, 'Coat', 24);
  await expectBlocked(app, '¥1,190.05');

  await app.moveClockTo('2026-12-31T22:00');
  await addItem(app, 'Watch', '2380');
  await giveUpWhenReminded(app, 'Watch', 24);
  await app.follow('scenarios/bonus');
  await app.type('Bonus', '24,000');
  await app.tap('See result');
  await expect(app.text('240 days sooner')).toBeVisible();
  await row(app, 'Apply to goals').click();
  await expectBlocked(app, '¥2,380.00');

  await app.goTo('Report');
  await app.tap('Previous month');
  await app.tap('Previous month');
  await expect(row(app, 'Amount blocked')).toContainText('¥3,319.80');
  await expect(row(app, 'Regret rate')).toContainText('100%');
  await expect(app.text('Calm keeper')).toBeVisible();
});

test.describe('in Germany', () => {
  test.use({locale: 'de-DE', timezoneId: 'Europe/Berlin'});

  test('hourly pay in EUR, with decimal commas', async ({app}) => {
    await app.open({now: '2027-02-10T18:00'});
    await app.tap('Continue');
    await chooseCurrency(app, 'Euro');
    await app.choose('Hourly');
    await app.type('Hourly income', '18,50');
    await app.tap('Continue');
    await addItem(app, 'Bike', '1.299,99 €');
    await expect(card(app, 'Hours of work')).toContainText('70,3 h');
    await expect(card(app, 'The same money buys')).toContainText('371coffees');
    await giveUpWhenReminded(app, 'Bike', 48);
    await addItem(app, 'Bell', '12,5');
    await giveUp(app);
    await expectBlocked(app, '1.312,49 €');

    await app.moveClockTo('2027-03-27T18:00');
    await addItem(app, 'Jacket', '149,95');
    await giveUpWhenReminded(app, 'Jacket', 24);
    await expectBlocked(app, '149,95 €');

    await app.moveClockTo('2027-04-01T00:10');
    await addItem(app, 'Sticker', '0,10');
    await giveUp(app);
    await addItem(app, 'Pin', ',2');
    await giveUp(app);
    await expectBlocked(app, '0,30 €');
  });
});

test.describe('in Japan', () => {
  test.use({locale: 'ja-JP', timezoneId: 'Asia/Tokyo'});

  test('JPY, with onboarding skipped', async ({app}) => {
    await app.open({now: '2027-05-20T12:00'});
    await app.tap('Skip');
    await app.goTo('Settings');
    await app.tap('Profile');
    await chooseCurrency(app, 'Japanese yen');
    await app.tap('Save');
    await app.tap('Change currency');
    await app.goTo('WishList');

    await addItem(app, 'カメラ', '6.98万円');
    await expect(card(app, 'Hours of work')).toContainText('Set up profile');
    await giveUpWhenReminded(app, 'カメラ', 48);
    await expectBlocked(app, '¥69,800');

    await app.moveClockTo('2027-06-15T12:00');
    await addItem(app, 'Umbrella', '１，９８０');
    await expect(app.button('Buy')).toBeEnabled();
    await giveUp(app);
    await expectBlocked(app, '¥1,980');

    await app.moveClockTo('2027-07-15T12:00');
    await addItem(app, 'Fan', '20000');
    await giveUpWhenReminded(app, 'Fan', 24);
    await expectBlocked(app, '¥20,000');
  });
});
