// Photographs the preview's widgets for the picker of Android 11 and earlier, which cannot draw a layout.
import {chromium} from '@playwright/test';
import {createServer} from 'vite';
import {launchOptions} from '../test/support/chromium.js';

const FOLDERS = {'en-GB': 'drawable-xhdpi', 'zh-CN': 'drawable-zh-xhdpi'};
const WIDGETS_ALONE = `
  html, .panel section { background: none !important; }
  .panel .widgets { zoom: 1 !important; }`;

const server = process.env.PREVIEW_URL
  ? undefined
  : await (await createServer({configFile: 'dev/vite.config.mjs'})).listen();
const baseURL = process.env.PREVIEW_URL ?? server.resolvedUrls.local[0];
const browser = await chromium.launch(launchOptions);

for (const [locale, folder] of Object.entries(FOLDERS)) {
  const page = await browser.newPage({baseURL, locale, deviceScaleFactor: 2});
  page.setDefaultTimeout(120_000);
  await page.goto('/?sample=demo&now=2027-01-07T21:40');
  await page.addStyleTag({content: WIDGETS_ALONE});
  for (const size of ['small', 'medium']) {
    await page
      .getByRole('region', {name: 'Widget'})
      .getByRole('group', {name: size})
      .screenshot({
        path: `android/app/src/main/res/${folder}/widget_${size}_preview.png`,
        omitBackground: true,
      });
  }
}

await browser.close();
await server?.close();
