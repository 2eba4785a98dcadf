const {defineConfig} = require('@playwright/test');
const {launchOptions} = require('./test/support/chromium');

const PORT = 4317;
// Set PREVIEW_URL to run against a preview that is already being served.
const served = process.env.PREVIEW_URL;

module.exports = defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'dot',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: served ?? `http://localhost:${PORT}`,
    launchOptions,
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Asia/Shanghai',
    contextOptions: {reducedMotion: 'reduce'},
  },
  projects: [
    {name: 'browser', testDir: 'test/browser'},
    {name: 'screenshots', testDir: 'test/screenshots'},
    {name: 'bench', testDir: 'bench'},
  ],
  webServer: served
    ? undefined
    : {
        command: `npm run preview -- --port ${PORT} --strictPort`,
        port: PORT,
        timeout: 300_000,
      },
});
