import {expect, test} from '../support/browser';
import {card, fill} from '../support/steps';

async function dragAcrossCurve(page, from, to) {
  const chart = page.getByTestId('balance-chart');
  await chart.evaluate(element => element.scrollIntoView({block: 'start'}));
  const {x, y, width} = await chart.boundingBox();
  const place = day => [x + 48 + ((width - 58) * day) / 30, y + 60];
  await page.mouse.move(...place(from));
  await page.mouse.down();
  await page.mouse.move(...place(to), {steps: 4});
  await page.mouse.up();
}

test.beforeEach(({app}) => app.open({sample: 'demo', open: 'item/headphones'}));

test('the six views show their figures, their working and the safe date', async ({
  app,
  page,
}) => {
  await expect(
    app.text(
      'Buying today puts you below zero for 3 days. Wait until 15 Jan and you stay above it.',
    ),
  ).toBeVisible();
  const figures = {
    'Hours of work': '44.0 h',
    'The same money buys': '109coffees',
    'If you invested it': '¥4,451.52',
    'Budget squeeze': '¥2,199.00 over',
    'Goal delay': '66 days later',
    'Next 30 days': 'Lowest −\u2060¥499.00',
  };
  for (const [name, figure] of Object.entries(figures)) {
    await expect(card(app, name)).toContainText(figure);
  }
  await dragAcrossCurve(page, 20, 8);
  await expect(card(app, 'Next 30 days')).toContainText(
    '15 JanIf you buy¥11,301.00If you don’t¥14,600.00',
  );
  await app.tap('Previous day');
  await expect(card(app, 'Next 30 days')).toContainText(
    '14 JanIf you buy−\u2060¥499.00',
  );
  await app.tap('How this is worked out: Hours of work');
  await expect(app.text('¥3,299.00 × 160 ÷ ¥12,000.00 = 44.0 h')).toBeVisible();
  await app.tap('Edit income');
  await app.type('Monthly income', '16000');
  await app.tap('Save');
  await expect(card(app, 'Hours of work')).toContainText('33.0 h');
});

test('every card follows a what-if, and only a kept price is saved', async ({
  app,
  page,
}) => {
  await dragAcrossCurve(page, 0, 8);
  await expect(card(app, 'What if…')).toContainText('15 Jan');
  await expect(card(app, 'Next 30 days')).toContainText('Lowest ¥2,800.00');
  await app.tap('Buy a day earlier');
  await expect(
    app.text(/^Buying on 14\u00a0Jan puts you below zero for 1\u00a0day\./),
  ).toBeVisible();

  await app.choose('Instalments');
  await fill(app, {'Each month': '299', Months: '24'});
  await expect(
    app.text('¥7,176.00 in all, ¥3,877.00 more than the cash price.'),
  ).toBeVisible();
  await expect(card(app, 'Hours of work')).toContainText('95.7 h');
  await expect(card(app, 'Budget squeeze')).toContainText('¥801.00 left');
  await app.choose('Per use');
  await app.type('Times you would use it', '400');
  await expect(app.text('Each use costs ¥17.94.')).toBeVisible();
  await app.tap('Close what-if');
  await expect(card(app, 'Hours of work')).toContainText('44.0 h');

  await app.tap('What if…');
  await app.type('Another price', '2.400');
  await expect(card(app, 'Goal delay')).toContainText('48 days later');
  await app.tap('Keep this price');
  await app.restart();
  await app.follow('item/headphones');
  await expect(card(app, 'Hours of work')).toContainText(
    'Cooling · 31 h left32.0 h¥2,400.00',
  );
});

test('a stale balance claims nothing until its estimate is confirmed', async ({
  app,
}) => {
  await app.waitHours(7 * 24);
  await expect(card(app, 'Next 30 days')).toContainText(
    'Balance on 7 Jan¥4,200.00Estimated for today¥2,800.00',
  );
  await expect(app.text(/puts you below zero/)).toHaveCount(0);
  await expect(app.page.getByTestId('balance-chart')).toHaveCount(0);
  await app.button(/^Your balance is out of date/).click();
  await expect(app.field('Current balance')).toHaveValue('2,800');
  await app.tap('Save');
  await expect(
    app.text(/puts you below zero for 1\u00a0day\. Wait until 15\u00a0Jan/),
  ).toBeVisible();
});
