import {expect, test} from '../support/browser';

test('the cost and the wait show while the price is typed', async ({
  app,
  page,
}) => {
  await app.open({sample: 'demo', open: 'add'});
  await expect(app.field('Price')).toBeFocused();
  await page.keyboard.type('3');
  await expect(app.text('Less than one coffee')).toBeVisible();
  await page.keyboard.type('299');
  for (const text of [
    '44.0 h of work',
    '109 coffees',
    'Over budget',
    /^This one will cool for 48\u00a0h, until Saturday 21:4\d\.$/,
  ]) {
    await expect(app.text(text)).toBeInViewport();
  }
  await page.keyboard.press('Enter');
  await expect(app.field('Name')).toBeFocused();
  await expect(app.field('Price')).toHaveValue('3,299');

  await app.type('Price', '600');
  await expect(app.text(/will cool/)).toBeHidden();
  await app.choose('4 stars');
  await expect(app.text(/will cool for 24\u00a0h, until Friday/)).toBeVisible();

  await app.choose('Clothes');
  await expect(app.text('Over budget')).toBeVisible();
  await app.choose('Clothes');
  await expect(app.control('radio', 'Clothes')).not.toBeChecked();
  await expect(app.text('Over budget')).toBeHidden();
});

test('a bad value gets its reason, and nothing typed is lost', async ({
  app,
}) => {
  await app.open({sample: 'empty', open: 'add'});
  await app.type('Note', 'For the commute');
  await app.tap('Save');
  await expect(app.text('Enter an amount.')).toBeVisible();
  await expect(app.text('Enter a name.')).toBeVisible();
  await expect(app.field('Price')).toBeFocused();
  for (const [typed, reason] of [
    ['0', 'Enter more than 0.'],
    ['10000000', 'Enter at most 9,999,999.99.'],
    ['12.3456', 'Use at most two decimals.'],
    ['12 or 13', /not a clear amount/],
  ]) {
    await app.type('Price', typed);
    await app.tap('Save');
    await expect(app.text(reason)).toBeVisible();
    await expect(app.field('Price')).toBeFocused();
  }

  await app.tap('Close');
  await app.tap('Keep editing');
  await expect(app.field('Price')).toHaveValue('12 or 13');
  await expect(app.field('Note')).toHaveValue('For the commute');
  await app.tap('Close');
  await app.tap('Discard');
  await expect(app.control('heading', 'Wish list')).toBeVisible();
});

test('a double tap on Save makes one item, in a category made on the way', async ({
  app,
}) => {
  await app.open({sample: 'empty', open: 'add'});
  await app.type('Price', '1.2万');
  await app.type('Name', '  Road bike ');
  await app.tap('+ New');
  await app.type('Monthly limit', '500');
  await app.type('Name', 'Cycling');
  await app.tap('Save');
  await expect(app.control('radio', 'Cycling')).toBeChecked();

  await app.button('Save').evaluate(save => {
    save.click();
    save.click();
  });
  await app.tap('Edit');
  await expect(app.field('Price')).toHaveValue('12,000');
  await expect(app.control('radio', 'Cycling')).toBeChecked();
  await app.tap('Close');
  await app.tap('Back');
  await expect(app.control('heading', 'Wish list')).toBeVisible();
  await expect(app.text('Road bike')).toHaveCount(1);
});

test('an edit says what becomes of the wait, and can clear the note and category', async ({
  app,
}) => {
  await app.open({sample: 'demo', open: 'item/headphones'});
  await app.tap('Edit');
  await app.type('Price', '3500');
  await expect(
    app.text(/48\u00a0h from now, until Saturday 21:4/),
  ).toBeVisible();
  await app.type('Price', '99');
  await expect(app.text(/keeps cooling until Saturday 04:4/)).toBeVisible();
  await app.type('Note', ' ');
  await app.choose('Gadgets');
  await app.tap('Save');

  await app.tap('Edit');
  await expect(app.field('Price')).toHaveValue('99');
  await expect(app.field('Note')).toHaveValue('');
  await expect(app.control('radio', 'Gadgets')).not.toBeChecked();
  await expect(app.text(/keeps cooling until Saturday 04:4/)).toBeVisible();
});

test('a decided item can be renamed, but keeps its price, desire and source', async ({
  app,
}) => {
  await app.open({sample: 'demo', open: 'item/projector'});
  await app.tap('Edit');
  await expect(app.text('¥1,899.00')).toBeVisible();
  await expect(app.field('Price')).toHaveCount(0);
  await expect(app.control('radio', '1 star')).toBeDisabled();
  await expect(app.control('radio', 'Friend')).toBeDisabled();
  await app.type('Name', 'Pocket projector');
  await app.tap('Save');
  await expect(app.control('heading', 'Pocket projector')).toBeVisible();
});
