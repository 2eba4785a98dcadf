import {expect} from './browser';

export const row = (app, name) => app.button(new RegExp(`^${name}`));
export const card = (app, name) => app.control('group', name);
export const blockedHeader = app =>
  app.text('Blocked this month').locator('xpath=../..');

export async function fill(app, fields) {
  for (const [name, text] of Object.entries(fields)) {
    await app.type(name, text);
  }
}

/** From the wish list to the new item's screen. */
export async function addItem(app, name, price, ...choices) {
  await app.tap('Add item');
  await fill(app, {Price: price, Name: name});
  for (const choice of choices) {
    await app.choose(choice);
  }
  await app.tap('Save');
  await expect(card(app, 'Hours of work')).toBeVisible();
}

export async function giveUp(app) {
  await app.tap('Give up');
  await app.tap('Done');
}

export const sheetButton = (app, name) =>
  app.page.getByRole('dialog').getByRole('button', {name, exact: true});

export const confirmBuy = app => sheetButton(app, 'Buy').click();

export async function tapReminder(app, name) {
  await app.page.evaluate(wanted => {
    const {reminders, clock} = window.device;
    reminders.tap(
      reminders.all
        .get()
        .find(({body, at}) => body.includes(wanted) && at <= clock.now()),
    );
  }, name);
}

export async function chooseCurrency(app, name) {
  await app.tap('Currency');
  await app.choose(name);
}
