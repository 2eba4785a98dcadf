import {expect, test} from '../support/browser';

test.use({viewport: {width: 1100, height: 900}});

const widget = (page, name) =>
  page.getByRole('region', {name: 'Widget'}).getByRole('group', {name});

test('both widgets show 0 on a fresh install', async ({app, page}) => {
  await app.open();
  for (const size of ['Small', 'Medium']) {
    await expect(widget(page, size)).toContainText(
      'Blocked this month¥0.000 things given up',
    );
  }
});

test('the widgets open Add item and the wish list, and show 0 for a month that is over', async ({
  app,
  page,
}) => {
  await app.open({sample: 'demo', open: 'settings'});
  const title = name => app.control('heading', name);
  await expect(title('Settings')).toBeVisible();
  await widget(page, 'Medium').getByRole('button', {name: 'Add item'}).click();
  await expect(title('Add item')).toBeVisible();
  await widget(page, 'Small').getByRole('button').click();
  await expect(title('Wish list')).toBeVisible();

  const snapshot = await app.widget();
  expect(snapshot.blockedCount).toBeGreaterThan(0);
  await expect(widget(page, 'Small')).toContainText(snapshot.amountText);
  await page.evaluate(old => window.device.widget.write(old), {
    ...snapshot,
    month: '2026-12',
  });
  await expect(widget(page, 'Small')).toContainText('¥0.000 things given up');
});
