const {existsSync} = require('node:fs');
const {delimiter, join} = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)))
    .find(existsSync);

if (!executablePath) {
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
}

exports.launchOptions = {
  executablePath,
  args: ['--disable-gpu', '--disable-quic'],
};
