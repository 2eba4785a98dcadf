import {expect, test} from '../support/browser';
import {chooseCurrency} from '../support/steps';

test('an overdrawn hourly earner sets up in euros, and finds it all after a restart', async ({
  app,
}) => {
  await app.open();
  await app.tap('Continue');
  await app.type('Monthly income', '10,000');
  await app.type('Hours per month', '160');
  await expect(app.text('¥62.50')).toBeVisible();

  await app.choose('Hourly');
  await expect(app.field('Hourly income')).toHaveValue('');
  await chooseCurrency(app, 'Euro');
  await app.type('Payday', '31');
  await app.type('Hourly income', '18,50');
  await expect(app.text('€2,960.00 a month for 160 h')).toBeVisible();
  await app.type('Current balance', '1.250,40');
  await app.control('checkbox', 'Below zero').click();

  await app.tap('Skip');
  await app.tap('Keep editing');
  await app.tap('Continue');
  await expect(app.text('Enter a whole number from 1 to 28.')).toBeVisible();
  await expect(app.field('Payday')).toBeFocused();
  await app.type('Payday', '28');
  await app.tap('Continue');
  await expect(app.button('Open menu')).toBeVisible();

  await app.restart();
  await app.follow('settings');
  await app.tap('Profile');
  await expect(app.field('Hourly income')).toHaveValue('18.50');
  await expect(app.field('Current balance')).toHaveValue('−1,250.40');
  await expect(app.field('Monthly fixed outflows')).toHaveValue('');
  await expect(app.field('Large-purchase threshold')).toHaveValue('100');
});

test('a later change of currency is confirmed, and keeps what the user set', async ({
  app,
}) => {
  await app.open({sample: 'demo', open: 'settings'});
  await app.moveClockTo('2027-01-10T09:00');
  await app.tap('Profile');
  await chooseCurrency(app, 'US dollar');
  await expect(app.field('Large-purchase threshold')).toHaveValue('100');
  await app.type('Large-purchase threshold', '750.50');
  await chooseCurrency(app, 'Japanese yen');
  await app.tap('Save');
  await expect(app.text('JPY has no decimals.')).toBeVisible();
  await app.type('Large-purchase threshold', '750');
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Save');
  await expect(
    app.text(/relabelled, not converted: 100 CNY becomes 100 JPY/),
  ).toBeVisible();
  await app.tap('Change currency');

  await app.tap('Substitutes');
  await expect(app.button('Coffee')).toContainText('¥500');
  await app.tap('Back');
  await app.tap('Profile');
  await expect(app.field('Monthly income')).toHaveValue('12,000');
  await expect(app.field('Large-purchase threshold')).toHaveValue('750');
  await expect(app.text('Entered on 7 Jan 2027.')).toBeVisible();
});
