import {expect, test} from '../support/browser';
import {entry, scrollTo, swipeOpen} from '../support/wishList';

const blockedTotal = app => app.page.getByTestId('blocked-total');

/** The list reuses its rows, so their order on screen is not their order in the page. */
const idsFromTop = app =>
  app.page
    .getByTestId(/^entry-/)
    .evaluateAll(lines =>
      lines
        .sort(
          (a, b) =>
            a.getBoundingClientRect().top - b.getBoundingClientRect().top,
        )
        .map(line => line.dataset.testid.replace('entry-', '')),
    );

test('groups show their count and total, and follow the sort and the clock', async ({
  app,
}) => {
  await app.open({sample: 'demo'});
  await expect(blockedTotal(app)).toHaveText('¥4,386.00');
  for (const text of [
    '5 things given up',
    '58.5 h of work',
    'All time',
    '¥13,152.00',
  ]) {
    await expect(app.text(text)).toBeVisible();
  }
  await expect(entry(app, 'group:cooling')).toHaveText('Cooling¥4,579.002');
  await expect(entry(app, 'camera')).toContainText('6 h left');

  await app.waitHours(6);
  await expect(entry(app, 'camera')).toContainText('Ready');
  await expect(entry(app, 'group:considering')).toHaveText(
    'Considering¥2,638.003',
  );

  await app.tap('Search');
  await app.type('Search', 'me');
  await expect
    .poll(async () => (await idsFromTop(app)).slice(-3))
    .toEqual(['group:blocked', 'keyboard', 'console']);
  await app.tap('Sort');
  await app.choose('Highest price');
  await expect
    .poll(async () => (await idsFromTop(app)).slice(-3))
    .toEqual(['group:blocked', 'console', 'keyboard']);
});

test('earlier months stay folded until opened, and search reaches into them', async ({
  app,
}) => {
  await app.open({sample: 'demo'});
  await scrollTo(app, 'month:2026-11');
  await expect(entry(app, 'drone')).toBeHidden();
  await app.tap('November 2026');
  await scrollTo(app, 'drone');
  await app.tap('November 2026');
  await expect(entry(app, 'drone')).toBeHidden();

  await app.tap('Search');
  await app.type('Search', 'zeppelin');
  await expect(app.text('Nothing matches')).toBeVisible();
  await app.type('Search', 'ＤＲÓＮＥ');
  await expect.poll(() => idsFromTop(app)).toEqual(['group:blocked', 'drone']);
  await app.tap(/^Pocket drone/);
  await expect(app.control('heading', 'Pocket drone')).toBeVisible();
  await app.tap('Back');
  await app.tap('Close search');
  await expect(blockedTotal(app)).toBeInViewport();
});

test('a swipe gives up, undoes and deletes, with one row open at a time', async ({
  app,
}) => {
  await app.open({sample: 'demo'});
  await swipeOpen(entry(app, 'shoes'));
  await expect(app.button('Give up')).toBeVisible();
  await swipeOpen(entry(app, 'headphones'));
  await expect(entry(app, 'shoes').getByRole('button')).toHaveCount(1);
  await app.tap('Give up');
  await app.tap('Done');
  await expect(blockedTotal(app)).toHaveText('¥7,685.00');
  await expect(app.button('Delete')).toBeHidden();

  await swipeOpen(entry(app, 'kettle'));
  await app.tap('Delete');
  await expect(entry(app, 'kettle')).toBeHidden();
  await app.tap('Undo');
  await expect(app.text('Pour-over kettle')).toBeInViewport({ratio: 1});

  await swipeOpen(await scrollTo(app, 'headphones'));
  await app.tap('Undo');
  await expect(blockedTotal(app)).toHaveText('¥4,386.00');
});

test('a tap or Enter opens a row, and a drag across it does not', async ({
  app,
  page,
}) => {
  await app.open({sample: 'demo'});
  const row = entry(app, 'shoes').getByRole('button').first();
  const heading = app.control('heading', 'Trail shoes');
  await row.dragTo(row, {
    sourcePosition: {x: 150, y: 20},
    targetPosition: {x: 250, y: 20},
  });
  await expect(heading).toBeHidden();

  await row.press('Enter');
  await expect(heading).toBeVisible();
  await app.tap('Back');
  await row.click();
  await expect(heading).toBeVisible();
});

for (const [reducedMotion, counts] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`the total ${counts ? 'counts up' : 'changes at once with Reduce Motion'} after Give up`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({reducedMotion});
    await app.open({sample: 'demo'});
    await swipeOpen(entry(app, 'shoes'));
    await blockedTotal(app).evaluate(figure => {
      window.totalsShown = [];
      new MutationObserver(() =>
        window.totalsShown.push(figure.textContent),
      ).observe(figure, {subtree: true, childList: true, characterData: true});
    });
    await app.tap('Give up');
    await expect(blockedTotal(app)).toHaveText('¥5,285.00');
    expect(await page.evaluate(() => window.totalsShown.length > 1)).toBe(
      counts,
    );
  });
}

test('one strip leads to each thing that needs the user, however many wait', async ({
  app,
}) => {
  await app.open({sample: '5000'});
  const strip = app.page.getByTestId('needs');
  await app.moveClockTo('2027-02-01T09:00');
  await expect(app.button('Show 3 more')).toBeVisible();
  await expect(strip.getByRole('button')).toHaveCount(2);

  await app.tap(/^Still want “Headphones”\? \d{3} wishes have cooled off/);
  await expect(app.text('Still want it?')).toBeVisible();
  await app.follow('wishes');

  await app.tap('Show 3 more');
  await app.tap(/^Look back on \d{3} purchases/);
  await expect(app.text('Do you regret it?')).toBeVisible();
  await app.follow('wishes');

  await app.tap('Your balance is from 7 Jan. Update it?');
  await app.type('Current balance', '9000');
  await app.tap('Save');
  await expect(strip).not.toContainText('Your balance');

  await app.tap(/^A new month/);
  await expect(app.field('Gadgets')).toBeVisible();
  await app.tap('Close');
  await app.tap('Dismiss for this month');
  await app.restart();
  await expect(app.button('Show 1 more')).toBeVisible();
});

test('with notifications denied, the strip says so and does the reminding', async ({
  app,
}) => {
  await app.open({sample: 'demo', notifications: 'denied'});
  const note = app.button(/^Notifications are off.*Open Settings$/);
  await expect(note).toBeVisible();
  await app.waitHours(31);
  await expect(app.button(/^Still want “Headphones”\?/)).toBeVisible();
  await expect(note).toBeHidden();
});
