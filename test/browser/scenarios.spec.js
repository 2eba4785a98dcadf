import {expect, test} from '../support/browser';

const start = (app, open) => app.open({sample: 'demo', owns: 'yearly', open});
const headline = app => app.page.getByTestId('scenario-headline');

async function fill(app, fields) {
  for (const [name, text] of Object.entries(fields)) {
    await app.type(name, text);
  }
}

test('a bonus is split, corrected, applied once and still applied after a restart', async ({
  app,
  page,
}) => {
  await start(app, 'scenarios/bonus');
  await app.type('Bonus', '1万');
  await expect(app.field('Savings')).toHaveValue('3,000');
  await expect(app.field('Travel fund')).toHaveValue('3,614.46');
  await fill(app, {
    'Travel fund': '12000',
    'New computer': '',
    Savings: '10000',
    Bonus: '20000',
    'Save as': 'Spring',
  });
  await app.control('checkbox', 'Headphones').click();
  await app.tap('See result');
  await expect(headline(app)).toContainText('More than the bonus by¥5,299.00');
  await expect(app.button('Apply to goals')).toBeDisabled();

  await app.tap('Edit');
  await app.type('Bonus', '34920');
  await app.tap('See result');
  await expect(headline(app)).toContainText('What remains¥9,621.00');
  await expect(app.text('240 days sooner')).toBeVisible();
  await app.tap('Apply to goals');

  await app.restart();
  await app.follow('scenarios');
  await app.tap('Spring, 7 Jan 2027');
  await expect(
    app.text('¥12,000.00 was added to your goals on 7 Jan 2027.'),
  ).toBeVisible();
  await expect(app.button('Apply to goals')).toBeHidden();
  await app.tap('Back');
  await page.getByTestId('run-bonus-run').click();
  await expect(app.button('Apply to goals')).toBeDisabled();
});

test('a cart takes typed lines and wishes, and compares everything with the top 3', async ({
  app,
}) => {
  await start(app, 'scenarios/cart');
  await app.tap('Add a line');
  for (const [Name, Price, stars] of [
    ['Vacuum', '2,499', 5],
    ['Earbuds', '599', 4],
    ['Fryer', '399', 2],
    ['Socks', '99.50', 2],
  ]) {
    await fill(app, {Name, Price});
    await app.choose(`${stars} stars`);
    await app.tap('Add another');
    await expect(app.field('Name')).toHaveValue('');
  }
  await app.tap('Done');
  await app.tap('From wish list');
  await app.control('checkbox', 'Headphones').click();
  await app.type('Search', ' TRAIL');
  await expect(app.control('checkbox', 'Headphones')).toBeHidden();
  await app.control('checkbox', 'Trail shoes').click();
  await app.tap('Done · 2 ticked');
  await app.tap('Headphones, ¥3,299.00');
  await app.tap('Remove');
  await app.tap('Socks, ¥99.50');
  await app.type('Quantity', '2');
  await app.tap('Save');

  const fold = 'Discounts and shipping (optional)';
  await app.tap(fold);
  await app.type('For every', '300');
  await app.tap(fold);
  await app.tap('See result');
  await expect(app.text(/An offer needs both amounts/)).toBeVisible();
  await app.type('The shop takes off', '50');
  await app.tap('See result');
  await expect(
    app.text(
      'The 3 you want most come to ¥3,347.00. Everything comes to ¥3,845.00.',
    ),
  ).toBeVisible();
  await expect(app.text('51.3 h')).toBeVisible();
  await expect(app.text('44.6 h')).toBeVisible();
});

test('the phone, move and car scenarios answer, and a run is deleted and brought back', async ({
  app,
}) => {
  await start(app, 'scenarios');
  await app.tap('Changing phones');
  await fill(app, {
    'New phone’s price': '1500',
    'Years you expect to use it': '0',
    'What you paid for it': '5999',
    'Years you have had it': '2,5',
    'Trade-in value': '1800',
  });
  await app.tap('See result');
  await expect(app.text('Enter a number from 0.1 to 20.')).toBeVisible();
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.type('Years you expect to use it', '3');
  await app.tap('See result');
  await expect(
    app.text('The trade-in pays for the new phone, with ¥300.00 to spare.'),
  ).toBeVisible();
  await app.tap('Back');

  await app.tap('Moving');
  await expect(app.field('Monthly income')).toHaveValue('12,000');
  await fill(app, {
    Rent: '4500',
    Commute: '200',
    'Living costs': '3000',
    'New rent': '9500',
    'New commute': '0',
  });
  await app.tap('See result');
  await expect(
    app.text('Moving leaves you ¥4,800.00 less each month.'),
  ).toBeVisible();
  await expect(headline(app)).toContainText('−\u2060¥500.00');
  await app.tap('Back');

  await app.tap('Owning a car');
  await fill(app, {
    'Purchase price': '15万',
    Insurance: '7200',
    'Fuel or charging': '560',
    Parking: '600',
  });
  await app.tap('See result');
  await expect(headline(app)).toContainText('¥3,150.74');
  await app.tap('Delete');
  await expect(app.button('Moving, 7 Jan 2027')).toBeVisible();
  await expect(app.button('Owning a car, 7 Jan 2027')).toBeHidden();
  await app.tap('Undo');
  await expect(app.button('Owning a car, 7 Jan 2027')).toBeVisible();
});
