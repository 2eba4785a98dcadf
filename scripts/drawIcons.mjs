// Draws every icon and launch image of both phone projects from assets/mark.svg.
import {chromium} from '@playwright/test';
import {XMLParser} from 'fast-xml-parser';
import {readFileSync, writeFileSync} from 'node:fs';
import {launchOptions} from '../test/support/chromium.js';

const IOS = 'ios/Afterwant/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const INDIGO = '#4F46E5';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const MARK_SIZE = 48;

const mark = readFileSync('assets/mark.svg', 'utf8');

const pictures = [
  {path: `${IOS}/AppIcon.appiconset/icon.png`, size: 1024, ground: INDIGO},
  {path: `${IOS}/AppIcon.appiconset/icon-dark.png`, size: 1024, ink: '#A5B4FC'},
  {
    path: `${IOS}/AppIcon.appiconset/icon-tinted.png`,
    size: 1024,
    ground: 'black',
  },
  ...[2, 3].map(scale => ({
    path: `${IOS}/LaunchMark.imageset/mark@${scale}x.png`,
    size: 128 * scale,
    markWidth: '100%',
  })),
  // For Android 7, which has no adaptive icons.
  ...Object.entries(DENSITIES).map(([density, scale]) => ({
    path: `${ANDROID}/mipmap-${density}/ic_launcher.png`,
    size: 48 * scale,
    ground: INDIGO,
    outline: 'circle(46%)',
    markWidth: '61%',
  })),
];

async function drawPicture(
  page,
  {
    path,
    size,
    ground = 'none',
    ink = 'white',
    outline = 'none',
    markWidth = '67%',
  },
) {
  await page.setViewportSize({width: size, height: size});
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; display: grid; place-items: center; }
      div { color: ${ink}; background: ${ground}; clip-path: ${outline}; }
      svg { width: ${markWidth}; }
    </style>
    <div>${mark}</div>`);
  await page.screenshot({
    path,
    omitBackground: ground === 'none' || outline !== 'none',
  });
}

function vectorPath({d, 'stroke-width': strokeWidth}) {
  const paint = strokeWidth
    ? `android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="${strokeWidth}"`
    : 'android:fillColor="#FFFFFF"';
  // Some Android versions misread a number that has no digit before its point.
  const data = d
    .replace(/\d*\.\d+/g, number => ` ${Number(number)}`)
    .replace(/- /g, ' -')
    .replace(/ +/g, ' ');
  return `        <path ${paint}\n            android:pathData="${data}" />`;
}

function writeVector(name, {size, viewport}) {
  const {svg} = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  }).parse(mark);
  const margin = (viewport - MARK_SIZE) / 2;
  writeFileSync(
    `${ANDROID}/drawable/${name}.xml`,
    `<!-- Drawn from assets/mark.svg by "npm run artwork". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp"
    android:height="${size}dp"
    android:viewportWidth="${viewport}"
    android:viewportHeight="${viewport}">
    <group android:translateX="${margin}" android:translateY="${margin}">
${svg.path.map(vectorPath).join('\n')}
    </group>
</vector>
`,
  );
}

writeVector('ic_launcher_foreground', {size: 108, viewport: 108});
writeVector('ic_notification', {size: 24, viewport: MARK_SIZE});

const browser = await chromium.launch(launchOptions);
const canvas = await browser.newPage();
for (const picture of pictures) {
  await drawPicture(canvas, picture);
}
await browser.close();
