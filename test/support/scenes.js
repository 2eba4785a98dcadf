import {readdirSync} from 'node:fs';
import {join} from 'node:path';

const folder = join(__dirname, '../scenes');

/** Every screen and state: a name, the address it starts from, and the steps that lead to it. */
export const scenes = readdirSync(folder).flatMap(
  file => require(join(folder, file)).default,
);

export async function reach(app, {address, steps}, overrides) {
  await app.open({frame: 'none', ...address, ...overrides});
  await steps?.(app);
  await app.page.evaluate(() => document.fonts.ready);
  // Figures and charts draw once more, after they have measured their room.
  await app.page.waitForTimeout(400);
}
