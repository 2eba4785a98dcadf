import {expect} from '@playwright/test';

/** A line of the wish list: an item's id, `group:<status>` or `month:<YYYY-MM>`. */
export const entry = (app, id) => app.page.getByTestId(`entry-${id}`);

/** The list draws only what is near the screen, so a line far down has to be scrolled to. */
export async function scrollTo(app, id) {
  await app.page.getByTestId('wish-list').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 400);
    await expect(entry(app, id)).toBeInViewport({timeout: 300});
  }).toPass({intervals: [0]});
  return entry(app, id);
}

export async function swipeOpen(row) {
  await row.hover();
  const {x, y, width, height} = await row.boundingBox();
  const {mouse} = row.page();
  await mouse.move(x + width - 40, y + height / 4);
  await mouse.down();
  await mouse.move(x + width - 260, y + height / 4, {steps: 8});
  await mouse.up();
}
