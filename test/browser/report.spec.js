import {expect, test} from '../support/browser';
import {giveUp} from '../support/steps';

const REPORT = {sample: 'demo', open: 'report'};

test('an empty month says so and offers no PDF', async ({app}) => {
  await app.open({...REPORT, sample: 'empty'});
  await expect(app.text('Not enough data this month.')).toBeVisible();
  await expect(app.button('Export PDF')).toBeHidden();
  await expect(app.button('Next month')).toBeDisabled();
  await app.tap('Go to wish list');
  await expect(app.control('heading', 'Wish list')).toBeVisible();
});

test('two decisions show their figures, and a third made elsewhere earns the label', async ({
  app,
}) => {
  await app.open({...REPORT, sample: '6'});
  await expect(
    app.text('1 more decision earns this month’s label.'),
  ).toBeVisible();
  await expect(
    app.button(/^Amount blocked, ¥699.00, 9.3 h of work/),
  ).toBeVisible();
  await expect(app.button('Regret rate, –, 1 pending')).toBeVisible();

  await app.follow('item/kettle');
  await giveUp(app);
  await app.follow('report');
  await expect(app.text('Calm keeper')).toBeVisible();
  await expect(app.button(/^Amount blocked, ¥1,158.00/)).toBeVisible();
});

test('a figure leads to its items, and a cut to its budget', async ({
  app,
  page,
}) => {
  await app.open(REPORT);
  await expect(
    app.text('You gave up 5 of the 8 things you decided on.'),
  ).toBeVisible();
  const rows = page.getByTestId('breakdown-list').getByRole('button');

  await app
    .button(/^By weekday, Friday\. Friday, 4 wishes; Sunday, 2 wishes/)
    .click();
  await expect(rows).toHaveCount(8);
  await app.tap('Close');

  await app.button(/^Amount blocked, ¥4,386.00, 58.5 h of work/).click();
  await expect(rows).toHaveCount(5);
  await app.tap('Wool coat');
  await expect(rows).toHaveCount(0);
  await expect(app.control('heading', 'Wool coat')).toBeVisible();
  await app.tap('Back');

  await expect(app.button(/^Hobbies, ¥52.00 left/)).toBeVisible();
  await app.button(/^Eating out, ¥160.00 over/).click();
  await expect(app.field('Name')).toHaveValue('Eating out');
});

test('a month nine years back is three taps away', async ({app}) => {
  await app.open({...REPORT, sample: '5000'});
  await app.tap('January 2027, choose a month');
  await expect(app.control('radio', /^February 2027/)).toBeDisabled();
  await app.choose('2018');
  const march = app.control('radio', /^March 2018/);
  const [, count] = /(\d+) decisions/.exec(
    await march.getAttribute('aria-label'),
  );
  await march.click();
  await expect(app.button('March 2018, choose a month')).toBeVisible();
  await expect(
    app.button(new RegExp(`^Block rate, .* of ${count} given up`)),
  ).toBeVisible();
  await app.tap('Next month');
  await expect(app.button('April 2018, choose a month')).toBeVisible();
});

test('a new month starts empty and points to the last one', async ({app}) => {
  await app.open(REPORT);
  await expect(app.text('Calm keeper')).toBeVisible();
  await app.moveClockTo('2027-02-01T00:01');
  await expect(app.text('Not enough data this month.')).toBeVisible();
  await app.tap('See January 2027');
  await expect(app.text('Calm keeper')).toBeVisible();
});
