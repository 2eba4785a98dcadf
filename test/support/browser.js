import {expect, test as base} from '@playwright/test';
import {i18nFor, pickLanguage} from '../../src/i18n';
import {NOW} from './now';

/** Drives the preview as a person would, finding controls by role and name. */
export function drive(page, locale) {
  const {t} = i18nFor(pickLanguage('system', [locale]));
  const control = (role, name) =>
    page
      .getByRole(role, {name, exact: true})
      .and(page.locator(':not(.panel *)'));
  const app = {
    page,
    t,
    control,
    button: name => control('button', name),
    field: name => control('textbox', name),
    /** Text on the screen in front. A string must match whole. */
    text: text =>
      page
        .getByText(text, {exact: true})
        .and(page.locator(':visible:not([aria-hidden="true"] *, .panel *)')),
    tap: name => app.button(name).click(),
    choose: name => control('radio', name).click(),
    type: (name, text) => app.field(name).fill(text),
    /** Takes the options of the preview's address. */
    async open(options = {}) {
      await page.goto(`/?${new URLSearchParams({now: NOW, ...options})}`);
      await page
        .locator('.phone [role=button]')
        .first()
        .waitFor({state: 'attached'});
    },
    async restart() {
      await page.evaluate(async () => {
        window.device.lifecycle.background();
        await new Promise(resolve => setTimeout(resolve, 100));
        await window.device.storage.getAllKeys();
      });
      await page.reload();
      await page
        .locator('.phone [role=button]')
        .first()
        .waitFor({state: 'attached'});
    },
    /** Opens the menu, and gives that section's button. */
    async inMenu(section) {
      await app.tap(t('common.openMenu'));
      return page
        .getByTestId('menu')
        .getByRole('button', {name: t(`common.sections.${section}`)});
    },
    goTo: async section => (await app.inMenu(section)).click(),
    follow: path =>
      page.evaluate(
        link => window.device.links.open(link),
        `afterwant://${path}`,
      ),
    waitHours: hours =>
      page.evaluate(ms => window.device.clock.advance(ms), hours * 3_600_000),
    moveClockTo: time =>
      page.evaluate(to => window.device.clock.moveTo(to), time),
    widget: () => page.evaluate(() => window.device.widget.snapshot.get()),
    reminders: () => page.evaluate(() => window.device.reminders.all.get()),
  };
  return app;
}

/** Every test also fails on a console error, or on a request that leaves the page's origin. */
export const test = base.extend({
  app: async ({page, locale, baseURL}, provide) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.stack));
    page.on(
      'console',
      message => message.type() === 'error' && faults.push(message.text()),
    );
    page.on('request', request => {
      const {protocol, origin} = new URL(request.url());
      if (protocol !== 'data:' && origin !== new URL(baseURL).origin) {
        faults.push(`Request to ${request.url()}`);
      }
    });
    await provide({...drive(page, locale), faults});
    expect(faults).toEqual([]);
  },
});

export {expect};
