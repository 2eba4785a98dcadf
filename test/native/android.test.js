import {strFromU8, unzipSync} from 'fflate';
import {existsSync, readFileSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {fonts} from '../../src/styles';
import {
  ANDROID,
  filesIn,
  found,
  KOTLIN,
  parseXml,
  pngHeader,
  read,
  readXml,
} from './projects';

const manifestOf = variant =>
  readXml(`android/app/src/${variant}/AndroidManifest.xml`).manifest[0];
const nameOf = node => node['android:name'];
const shortNameOf = node => nameOf(node).split('.').at(-1);
const isRemoval = node => node['tools:node'] === 'remove';

const [application] = manifestOf('main').application;
const components = ['activity', 'service', 'receiver'].flatMap(
  kind => application[kind],
);
const resourceFiles = filesIn(`${ANDROID}/res`);
const xmlFiles = filesIn('android/app/src').filter(path =>
  path.endsWith('.xml'),
);
const kotlin = filesIn(KOTLIN).map(read);

function libraryManifests() {
  const [notifeeFolder] = found(
    /\$rootDir\/\.\.\/(.*@notifee[^"]*)/g,
    read('android/build.gradle'),
  );
  const notifeeCore = filesIn(notifeeFolder).find(path =>
    path.endsWith('.aar'),
  );
  return [
    strFromU8(
      unzipSync(new Uint8Array(readFileSync(notifeeCore)))[
        'AndroidManifest.xml'
      ],
    ),
    ...Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .map(read),
  ].map(text => parseXml(text).manifest[0]);
}

function permissionsOf(variant) {
  const nodes = [
    manifestOf(variant),
    manifestOf('main'),
    ...libraryManifests(),
  ].flatMap(manifest => manifest['uses-permission'] ?? []);
  const removed = nodes.filter(isRemoval).map(shortNameOf);
  return [...new Set(nodes.map(shortNameOf))]
    .filter(name => !removed.includes(name))
    .sort();
}

test.each(xmlFiles)('%s is well formed', path => {
  expect(() => readXml(path)).not.toThrow();
});

test('the resources that XML, Kotlin and the reminders name are those that exist', () => {
  const allXml = xmlFiles.map(read).join('');
  const declared = [
    ...resourceFiles
      .map(path => path.replace(/.*\/res\/([a-z]+)[^/]*\/(\w+).*/, '$1/$2'))
      .filter(name => !name.startsWith('values/')),
    ...found(/<((?:string|color|style) name="\w+)/g, allXml).map(tag =>
      tag.replace(' name="', '/'),
    ),
    ...found(/@\+(id\/\w+)/g, allXml),
  ];
  const named = [
    // abc_ resources are AppCompat's.
    ...found(/@([a-z]+\/(?!abc_)\w+)/g, allXml),
    ...found(/(?<![\w.])R\.(\w+\.\w+)/g, kotlin.join('')).map(name =>
      name.replace('.', '/'),
    ),
    `drawable/${found(/smallIcon: '(\w+)'/g, read('src/services/native/reminders.ts'))}`,
  ];
  expect(new Set(named)).toEqual(new Set(declared));
});

test('every class in the manifest is written in Kotlin', () => {
  const classes = kotlin.flatMap(source => {
    const [folder] = found(/^package app\.afterwant(.*)/gm, source);
    return found(/^class (\w+)/gm, source).map(name => `${folder}.${name}`);
  });
  const named = [application, ...components]
    .filter(node => !isRemoval(node))
    .map(nameOf);
  expect(named).toEqual(
    expect.arrayContaining(['.widget.SmallWidget', '.widget.MediumWidget']),
  );
  expect(classes).toEqual(expect.arrayContaining(named));
});

test('widget layouts use only views that a launcher can draw', () => {
  const layouts = resourceFiles
    .filter(path => path.includes('/layout/'))
    .map(read);
  expect([
    'FrameLayout',
    'LinearLayout',
    'ImageView',
    'TextView',
    'include',
  ]).toEqual(expect.arrayContaining(found(/<([\w.]+)/g, layouts.join(''))));
});

test("with the npm packages' manifests merged in, only a debug build may use the internet", () => {
  expect(permissionsOf('release')).toEqual([
    'ACCESS_NETWORK_STATE',
    'BILLING',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
  expect(permissionsOf('debug')).toContain('INTERNET');
});

test("ML Kit's reporting components are removed", () => {
  expect(components.filter(isRemoval).map(shortNameOf)).toEqual([
    'TransportBackendDiscovery',
    'JobInfoSchedulerService',
    'AlarmManagerSchedulerBroadcastReceiver',
  ]);
});

test.each(['cloud-backup', 'device-transfer'])('a %s takes nothing', way => {
  expect(application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  const [rules] = readXml(`${ANDROID}/res/xml/data_extraction_rules.xml`)[
    'data-extraction-rules'
  ];
  expect(rules[way][0].exclude.map(({domain}) => domain)).toEqual([
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
  ]);
});

test.each([
  ['mdpi', 48],
  ['hdpi', 72],
  ['xhdpi', 96],
  ['xxhdpi', 144],
  ['xxxhdpi', 192],
])('the %s icon is %i pixels wide', (density, width) => {
  expect(
    pngHeader(`${ANDROID}/res/mipmap-${density}/ic_launcher.png`).width,
  ).toBe(width);
});

test('the fonts are packed where React Native looks for them', () => {
  const [assets] = found(
    /assets\.srcDir "\$rootDir\/\.\.\/(.*)"/g,
    read('android/app/build.gradle'),
  );
  expect(filesIn(assets)).toEqual(
    expect.arrayContaining(
      Object.values(fonts).map(family => `${assets}/fonts/${family}.ttf`),
    ),
  );
});
