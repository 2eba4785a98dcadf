import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {i18nFor} from '../../src/i18n';
import {actionForLink} from '../../src/navigation/links';
import {LINK_PREFIX} from '../../src/services/links';
import {themes} from '../../src/styles';
import {startStore} from '../support/store';
import {
  ANDROID,
  androidValues,
  filesIn,
  found,
  IOS_FOLDERS,
  KOTLIN,
  read,
  readJson,
  readPlist,
} from './projects';

const kotlin = filesIn(KOTLIN).map(read).join('');
const swift = IOS_FOLDERS.flatMap(filesIn)
  .filter(path => path.endsWith('.swift'))
  .map(read)
  .join('');

test('both widgets read the month and every text that the app writes', async () => {
  const snapshot = (await startStore()).device.widget.snapshot.get();
  const fields = Object.keys(snapshot)
    .filter(field => /^month$|Text$/.test(field))
    .sort();
  expect(
    found(/let (\w+): String/g, read('ios/AfterwantWidget/Snapshot.swift')),
  ).toEqual(fields);
  expect(
    found(/"(\w+)"/g, found(/snapshot\.getString(.*)/g, kotlin).join()),
  ).toEqual(fields);
  expect(fields.filter(field => typeof snapshot[field] !== 'string')).toEqual(
    [],
  );
});

test('each platform names the storage key once, for writer and reader alike', () => {
  expect(swift.match(/"widgetSnapshot"/g)).toHaveLength(1);
  expect(kotlin.match(/"widgetSnapshot"/g)).toHaveLength(1);
});

test.each([
  ['Swift', swift],
  ['Kotlin', kotlin],
])('the links in %s lead to Add item and the wish list', (_, code) => {
  expect(found(/"(\w+:\/\/.*?)"/g, code).map(actionForLink)).toMatchObject([
    {payload: {name: 'ItemForm'}},
    {payload: {params: {screen: 'WishList'}}},
  ]);
});

test('both apps claim the link scheme and start the registered component', () => {
  const schemes = [
    ...readPlist('ios/Afterwant/Info.plist').CFBundleURLTypes[0]
      .CFBundleURLSchemes,
    ...found(/android:scheme="(.*?)"/g, read(`${ANDROID}/AndroidManifest.xml`)),
  ];
  expect(schemes.map(scheme => `${scheme}://`)).toEqual([
    LINK_PREFIX,
    LINK_PREFIX,
  ]);
  expect(found(/withModuleName: "(.*)"/g, swift)).toEqual([appName]);
  expect(found(/getMainComponentName.*"(.*)"/g, kotlin)).toEqual([appName]);
});

test("Android carries the package's version", () => {
  expect(
    found(/versionName "(.*)"/g, read('android/app/build.gradle')),
  ).toEqual([version]);
});

test.each([
  ['en', 'values', 'en'],
  ['zh', 'values-zh', 'zh-Hans'],
])(
  'before the first launch, the widgets say in %s what the app will',
  (language, folder, locale) => {
    const {t} = i18nFor(language);
    const {strings} = readJson('ios/AfterwantWidget/Localizable.xcstrings');
    const onIos = Object.fromEntries(
      found(/"(widget_\w+)"/g, swift).map(key => [
        key,
        strings[key].localizations[locale].stringUnit.value,
      ]),
    );
    expect(onIos).toMatchObject({
      widget_title: t('widget.title'),
      widget_zero_count: t('widget.givenUp', {count: 0}),
      widget_add: t('common.addItem'),
    });
    expect(androidValues(`${folder}/strings.xml`, 'string')).toMatchObject(
      onIos,
    );
  },
);

test.each([
  ['light', 'values', 0],
  ['dark', 'values-night', 1],
])(
  "the %s launch screens are the colour of the app's band",
  (scheme, folder, variant) => {
    const {band} = themes[scheme].colors;
    const {red, green, blue} = readJson(
      'ios/Shared/Colors.xcassets/Band.colorset/Contents.json',
    ).colors[variant].color.components;
    expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(band);
    expect(androidValues(`${folder}/colors.xml`, 'color').band).toBe(band);
  },
);

test('the icons are drawn from the mark that the app shows', () => {
  const outlinesIn = path => found(/\bd="(.*?)"/g, read(path));
  expect(outlinesIn('assets/mark.svg')).toEqual(
    expect.arrayContaining(outlinesIn('src/components/base/Mark.tsx')),
  );
});
