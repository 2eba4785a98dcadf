import {existsSync} from 'node:fs';
import {basename, dirname} from 'node:path';
import {version} from '../../package.json';
import {fonts} from '../../src/styles';
import {
  filesIn,
  found,
  IOS_FOLDERS,
  pngHeader,
  read,
  readJson,
  readPlist,
  readXml,
} from './projects';
import {follow, objects, pathsById, PBXPROJ, targetNamed} from './xcodeProject';

const SCHEME =
  'ios/Afterwant.xcodeproj/xcshareddata/xcschemes/Afterwant.xcscheme';
const app = targetNamed('Afterwant');
const widget = targetNamed('AfterwantWidget');
const files = IOS_FOLDERS.flatMap(filesIn);
const infoOf = target => readPlist(`ios/${target.name}/Info.plist`);
const codeOf = target => target.sources.map(read).join('');
const fontsOf = target =>
  target.resources
    .filter(path => path.endsWith('.ttf'))
    .map(path => basename(path));

test('the project and its scheme refer only to objects that exist', () => {
  const ids = found(/\b([0-9A-F]{24})\b/g, read(PBXPROJ) + read(SCHEME));
  expect(ids.filter(id => !objects[id])).toEqual([]);
});

test('every file that the project and its asset catalogues name exists', () => {
  const images = files
    .filter(path => path.endsWith('Contents.json'))
    .flatMap(path =>
      (readJson(path).images ?? []).map(
        ({filename}) => `${dirname(path)}/${filename}`,
      ),
    );
  expect(
    [...Object.values(pathsById), ...images].filter(path => !existsSync(path)),
  ).toEqual([]);
});

test.each([
  SCHEME,
  ...files.filter(path =>
    /\.(plist|entitlements|xcprivacy|storyboard)$/.test(path),
  ),
])('%s is well formed', path => {
  expect(() => readXml(path)).not.toThrow();
});

describe.each([
  {...app, bundleId: 'app.afterwant'},
  {...widget, bundleId: 'app.afterwant.widget'},
])('$name', target => {
  const ownFiles = [`ios/${target.name}`, 'ios/Shared'].flatMap(filesIn);

  test('builds all of its own and the shared files', () => {
    expect(new Set(target.sources)).toEqual(
      new Set(ownFiles.filter(path => /\.(swift|mm)$/.test(path))),
    );
    expect(target.resources).toEqual(
      expect.arrayContaining(
        found(
          /^(.*\.(?:xcassets|xcstrings|xcprivacy|storyboard))/gm,
          ownFiles.join('\n'),
        ),
      ),
    );
  });

  test.each(['Debug', 'Release'])(
    'has its id, the version and the app group in %s',
    configuration => {
      const settings = target.settings(configuration);
      expect(settings).toMatchObject({
        PRODUCT_BUNDLE_IDENTIFIER: target.bundleId,
        MARKETING_VERSION: version,
        CURRENT_PROJECT_VERSION:
          app.settings('Release').CURRENT_PROJECT_VERSION,
        INFOPLIST_FILE: `${target.name}/Info.plist`,
      });
      expect(readPlist(`ios/${settings.CODE_SIGN_ENTITLEMENTS}`)).toEqual({
        'com.apple.security.application-groups': found(
          /appGroup = "(.*)"/g,
          codeOf(target),
        ),
      });
    },
  );

  test('has the colours that it names', () => {
    expect(found(/(\w+)\.colorset/g, ownFiles.join())).toEqual(
      expect.arrayContaining(
        found(/Color\((?:named: )?"(\w+)"/g, codeOf(target)),
      ),
    );
  });

  test('declares that it tracks and collects nothing', () => {
    expect(readPlist(`ios/${target.name}/PrivacyInfo.xcprivacy`)).toMatchObject(
      {
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: [],
      },
    );
  });
});

test('the app builds the widget and embeds it as a plug-in', () => {
  const PLUG_INS_FOLDER = 13;
  const embed = app.phases.find(
    phase => phase.dstSubfolderSpec === PLUG_INS_FOLDER,
  );
  expect(follow(embed.files).map(({fileRef}) => fileRef)).toEqual([
    widget.productReference,
  ]);
  expect(
    follow(app.dependencies).map(({target}) => objects[target].name),
  ).toEqual([widget.name]);
  expect(widget.productType).toBe('com.apple.product-type.app-extension');
  expect(infoOf(widget).NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
});

test('the scene manifest names the scene delegate', () => {
  const [delegate] = found(/class (\w+):.*UIWindowSceneDelegate/g, codeOf(app));
  expect(
    infoOf(app).UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication,
  ).toMatchObject([
    {UISceneDelegateClassName: `$(PRODUCT_MODULE_NAME).${delegate}`},
  ]);
});

test('each target bundles and registers the fonts that it uses', () => {
  const appFonts = Object.values(fonts)
    .map(family => `${family}.ttf`)
    .sort();
  expect(fontsOf(app)).toEqual(appFonts);
  // Its own pod bundles the icon font.
  expect(infoOf(app).UIAppFonts).toEqual([...appFonts, 'Ionicons.ttf']);

  const widgetFonts = found(/\.custom\("(.*?)"/g, codeOf(widget)).map(
    family => `${family}.ttf`,
  );
  expect(fontsOf(widget)).toEqual(widgetFonts);
  expect(infoOf(widget).UIAppFonts).toEqual(widgetFonts);
});

test('the app asks only for photos, and says why in both languages', () => {
  const info = infoOf(app);
  const reasons = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  expect(reasons).toEqual(['NSPhotoLibraryUsageDescription']);
  expect(
    readJson('ios/Afterwant/InfoPlist.xcstrings').strings[reasons[0]]
      .localizations,
  ).toMatchObject({
    en: {stringUnit: {value: info[reasons[0]]}},
    'zh-Hans': {stringUnit: {value: expect.stringContaining('照片')}},
  });
});

test('the App Store icon is 1024 pixels wide, with no alpha channel', () => {
  expect(
    pngHeader('ios/Afterwant/Images.xcassets/AppIcon.appiconset/icon.png'),
  ).toEqual({width: 1024, hasAlpha: false});
});
