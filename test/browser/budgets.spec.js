import {expect, test} from '../support/browser';

test('budgets and goals are made, kept up from month to month, and deleted', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('Skip');
  await app.goTo('Budgets');

  await app.tap('Add category');
  await app.tap('Gadgets');
  await expect(app.field('Monthly limit')).toBeFocused();
  await app.type('Monthly limit', '1,000');
  await app.type('Spent this month', '950');
  await app.tap('Save');
  await expect(app.button('Gadgets')).toContainText('¥50.00 left');

  await app.tap('Add category');
  await app.type('Name', ' gadgets ');
  await app.tap('Save');
  await expect(
    app.text('You already have a category with this name.'),
  ).toBeVisible();
  await expect(app.text('Enter an amount.')).toBeVisible();
  await app.type('Name', 'Plants');
  await app.type('Monthly limit', '200');
  await app.tap('Save');

  await test.step('figures typed before midnight stay in their month', async () => {
    await app.tap('Update spending');
    await app.type('Plants', '60');
    await app.moveClockTo('2027-02-01T00:01');
    await app.tap('Save');
    await expect(app.text(/^Nothing is entered for this month/)).toBeVisible();
    await expect(app.button('Gadgets')).toContainText('¥1,000.00 left');
  });

  await test.step('the return key walks through the new month', async () => {
    await app.tap('Update spending');
    await app.type('Gadgets', '120');
    await page.keyboard.press('Enter');
    await expect(app.field('Plants')).toBeFocused();
    await page.keyboard.type('260');
    await page.keyboard.press('Enter');
    await expect(app.button('Plants')).toContainText('¥60.00 over');
    await expect(app.text('¥820.00')).toBeVisible();
  });

  await app.tap('Plants');
  await app.tap('Delete');
  await expect(app.text(/uncategorised/)).toBeVisible();
  await app.tap('Delete');
  await expect(app.text('¥880.00')).toBeVisible();

  await app.control('tab', 'Goals').click();
  await app.tap('Add goal');
  await app.type('Name', 'Piano');
  await app.type('Target', '1.8万');
  await app.type('Monthly contribution', '1500');
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.tap('Save');
  await expect(app.button('Piano')).toContainText(
    '12 more months of ¥1,500.00',
  );
  await app.tap('Piano');
  await app.type('Saved amount', '18000');
  await app.tap('Save');
  await expect(app.button('Piano')).toContainText('Reached');
  await app.tap('Piano');
  await app.tap('Delete');
  await expect(app.text('Delete “Piano”?')).toBeVisible();
  await app.tap('Delete');
  await expect(app.text('No goals yet')).toBeVisible();
});

test('a cut in the report opens its category, ready to edit', async ({app}) => {
  await app.open({sample: 'demo', open: 'report'});
  await app.tap(/Eating out/);
  await expect(app.field('Spent this month')).toHaveValue('1,360');
  await app.type('Monthly limit', '1400');
  await app.tap('Save');
  await expect(app.button('Eating out')).toContainText('¥40.00 left');
});
