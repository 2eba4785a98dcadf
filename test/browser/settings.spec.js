import {expect, test} from '../support/browser';

test('each setting takes effect at once and outlasts a restart', async ({
  app,
}) => {
  await app.open({sample: 'demo', open: 'settings'});
  await expect.poll(app.reminders).not.toEqual([]);
  const scheduled = await app.reminders();
  await app.control('switch', 'Notifications').click();
  await expect.poll(app.reminders).toEqual([]);
  await app.control('switch', 'Notifications').click();
  await expect.poll(app.reminders).toEqual(scheduled);

  const widgetAmount = async () => (await app.widget()).amountText;
  expect(await widgetAmount()).toMatch(/\d/);
  await app.control('switch', 'Hide widget amount').click();
  await expect.poll(widgetAmount).not.toMatch(/\d/);

  await app.tap('Appearance');
  await app.choose('Dark');
  await app.tap('Language');
  await app.choose('简体中文');
  await expect(app.button('外观')).toContainText('深色');

  await app.restart();
  await app.follow('settings');
  await expect(app.text('外观')).toHaveCSS('color', 'rgb(243, 244, 246)');
  await expect(app.control('switch', '隐藏小组件金额')).toBeChecked();
});

test('substitutes are added, repriced, deleted and added back', async ({
  app,
}) => {
  await app.open({sample: 'empty', open: 'settings'});
  await app.tap('Substitutes');
  await app.tap('Add substitute');
  await app.type('Name', 'Cinema tickets');
  await app.type('Unit price', '0');
  await app.tap('Save');
  await expect(app.text('Enter more than 0.')).toBeVisible();
  await app.type('Unit price', '45');
  await app.tap('Save');
  await expect(app.button('Cinema tickets')).toContainText('¥1,000.00 buys 22');

  await app.tap('Hotpot');
  await app.tap('Delete');
  await expect(app.text('Delete “Hotpot”?')).toBeVisible();
  await app.tap('Delete');
  await expect(app.text('Add back a default')).toBeVisible();
  await app.tap('Hotpot');
  await expect(app.button('Hotpot')).toContainText('¥150.00');

  await app.tap('Coffee');
  await app.type('Unit price', '25');
  await app.tap('Save');
  await app.tap('Back');
  await app.tap('Language');
  await app.choose('简体中文');
  await app.tap('替代消费');
  await expect(app.button('咖啡')).toContainText('¥25.00');
});

test('Delete all data says when it fails, and otherwise leaves only the purchases', async ({
  app,
  page,
}) => {
  await app.open({
    sample: 'demo',
    open: 'settings',
    owns: 'lifetime',
    notifications: 'denied',
  });
  await app.tap('Open Settings');
  expect(
    await page.evaluate(() => window.device.links.settingsOpened.get()),
  ).toBe(1);

  await page.evaluate(() => window.device.storage.full.set(true));
  await app.tap('Delete all data');
  await expect(app.text(/purchases .* are kept/)).toBeVisible();
  await app.tap('Delete everything');
  await expect(app.text(/^Nothing was deleted/)).toBeVisible();
  expect((await app.widget()).blockedCount).toBeGreaterThan(0);

  await page.evaluate(() => window.device.storage.full.set(false));
  await app.follow('settings');
  await app.tap('Delete all data');
  await app.tap('Delete everything');
  await app.tap('Skip');
  await expect(app.text('Nothing yet. Add something you want.')).toBeVisible();
  await expect.poll(app.widget).toMatchObject({blockedCount: 0});
  await app.follow('settings');
  await expect(app.button('Afterwant Pro')).toContainText('Active');
});
