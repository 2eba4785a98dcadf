import {expect, test} from '../support/browser';

const candidate = (app, name) =>
  app.control('checkbox', new RegExp(`^${name},`));
const FULL = 'You can compare up to 3 items. Take one out first.';

async function expectRow(app, title, cells) {
  const labels = () =>
    app
      .control('group', title)
      .getByRole('group')
      .evaluateAll(all =>
        all.map(cell => cell.ariaLabel.replaceAll('\u00a0', ' ')),
      );
  await expect.poll(labels).toEqual(cells);
}

test('with three items selected, a fourth is refused with a toast', async ({
  app,
  page,
}) => {
  await app.open({sample: 'demo'});
  await app.goTo('Sandbox');
  await app.tap('New comparison');
  await candidate(app, 'Pour-over kettle').click();
  await expect(app.button('Compare')).toBeDisabled();
  for (const name of ['Trail shoes', 'Instant camera', 'Headphones']) {
    await candidate(app, name).click();
  }
  await expect(page.getByRole('alert')).toContainText(FULL);
  await expect(candidate(app, 'Headphones')).not.toBeChecked();
  await expect(page.getByRole('checkbox', {checked: true})).toHaveCount(3);

  await app.tap('Take out Instant camera');
  await app.tap('Compare');
  await expectRow(app, 'Price', [
    'Pour-over kettle: ¥459.00, Best of these',
    'Trail shoes: ¥899.00',
  ]);
});

test('every metric stands side by side, with the best of each row marked', async ({
  app,
  page,
}) => {
  await app.open({sample: 'demo', open: 'sandbox'});
  const row = (title, ...cells) =>
    expectRow(
      app,
      title,
      ['Headphones', 'Instant camera', 'Trail shoes'].map(
        (name, index) => `${name}: ${cells[index]}`,
      ),
    );
  const best = value => `${value}, Best of these`;
  await row('Hours of work', '44.0 h', '17.1 h', best('12.0 h'));
  await row(
    /^Same as: Coffee/,
    '109 · 21 · 2',
    '42 · 8 · <1',
    best('29 · 5 · <1'),
  );
  await row('Invested for', '¥4,451.52', '¥1,727.17', best('¥1,213.07'));
  await app.choose('1 year');
  await row('Invested for', '¥3,399.34', '¥1,318.93', best('¥926.34'));
  await row(
    'Over budget',
    '¥2,199.00, Gadgets',
    best('¥180.00, Gadgets'),
    '¥349.00, Clothes',
  );
  await row('Delay to “Travel fund”', '66 days', '26 days', best('18 days'));
  await row(
    'Lowest balance in 30 days',
    '−\u2060¥499.00',
    '¥1,520.00',
    best('¥1,901.00'),
  );
  await row('Affordable from', '15 Jan', best('Today'), best('Today'));
  await expect(page.getByTestId('balance-chart').locator('path')).toHaveCount(
    4,
  );
});

test('the others are given up in one step, and Undo brings both back', async ({
  app,
}) => {
  await app.open({sample: 'demo', open: 'sandbox'});
  await app.control('checkbox', 'Choose Instant camera').click();
  await expect(app.control('checkbox', 'Choose Trail shoes')).not.toBeChecked();
  await app.tap('Give up the other two · ¥4,198.00');
  await expect
    .poll(app.widget)
    .toMatchObject({blockedTotal: '8584.00', blockedCount: 7});
  await app.tap('Undo');
  await expect
    .poll(app.widget)
    .toMatchObject({blockedTotal: '4386.00', blockedCount: 5});

  await app.tap('Give up the other two · ¥4,198.00');
  await app.tap('Done');
  await expect(app.text('Blocked')).toHaveCount(2);
  await app.tap('Open Instant camera');
  await expect(app.button('Buy')).toBeDisabled();
});

test('a comparison made from the item screen is kept, reopened, deleted and shrunk', async ({
  app,
}) => {
  await app.open({sample: 'demo', open: 'item/kettle'});
  await app.tap('Add to sandbox');
  await expect(
    app.text('In the sandbox. Add another to compare.'),
  ).toBeVisible();
  await app.tap('Back');
  await app.tap(/^Trail shoes/);
  await app.tap('Add to sandbox');
  // The toast outlives the screen that raised it.
  await app.tap('Back');
  await app.tap('Compare');
  await expectRow(app, 'Over budget', [
    'Pour-over kettle: Fits, Home, Best of these',
    'Trail shoes: ¥349.00, Clothes',
  ]);

  await app.restart();
  await app.follow('sandbox');
  await app.tap('Headphones vs Instant camera vs Trail shoes');
  await expect(app.control('checkbox', 'Choose Trail shoes')).toBeInViewport();
  const pair = app.button('Pour-over kettle vs Trail shoes');
  await app.tap('Delete comparison');
  await expect(pair).toBeHidden();
  await app.tap('Undo');
  await expect(pair).toBeAttached();

  await app.tap(/^Trail shoes,/);
  await app.tap('Delete');
  await expectRow(app, 'Price', [
    'Headphones: ¥3,299.00',
    'Instant camera: ¥1,280.00, Best of these',
  ]);
  await expect(app.text(/^Choose the one you would keep/)).toBeVisible();
  await expect(app.text('Other comparisons')).toBeHidden();
});
