import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {codegenConfig} from '../../package.json';
import {filesIn, found, KOTLIN, read} from './projects';

const node = (...options) =>
  execFileSync(process.execPath, options, {encoding: 'utf8'});

test('both platforms link the same libraries, but for ML Kit', () => {
  const {dependencies} = JSON.parse(
    node('node_modules/react-native/cli.js', 'config'),
  );
  const linkedOn = platform =>
    new Set(
      Object.keys(dependencies).filter(
        name => dependencies[name].platforms[platform],
      ),
    );
  const onBoth = [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@react-native-vector-icons/ionicons',
    'react-native-gesture-handler',
    'react-native-haptic-feedback',
    'react-native-html-to-pdf',
    'react-native-iap',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-nitro-modules',
    'react-native-reanimated',
    'react-native-safe-area-context',
    'react-native-screens',
    'react-native-share',
    'react-native-svg',
    'react-native-worklets',
  ];
  expect(linkedOn('ios')).toEqual(new Set(onBoth));
  expect(linkedOn('android')).toEqual(
    new Set([...onBoth, '@react-native-ml-kit/text-recognition']),
  );
});

describe('the native module matches what codegen makes of its spec', () => {
  let folder;
  const generated = ending =>
    read(filesIn(folder).find(path => path.endsWith(ending)));
  const shim = read('ios/Afterwant/RCTNativeAfterwant.mm');

  beforeAll(() => {
    folder = mkdtempSync(join(tmpdir(), 'afterwant-codegen-'));
    node(
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      '--targetPlatform=all',
      `--outputPath=${folder}`,
    );
  });
  afterAll(() => rmSync(folder, {recursive: true}));

  test('in Kotlin', () => {
    const module = read(`${KOTLIN}/AfterwantModule.kt`);
    const expected = found(
      /abstract void (.*);/g,
      generated('/NativeAfterwantSpec.java'),
    ).map(method => method.replace(/(\w+) (\w+)/g, '$2: $1'));
    expect(expected).toContain(
      'writeWidgetSnapshot(json: String, promise: Promise)',
    );
    expect(found(/override fun (.*) \{/g, module)).toEqual(expected);
    expect(module).toContain(
      `import ${codegenConfig.android.javaPackageName}.NativeAfterwantSpec`,
    );
    expect(read(`${KOTLIN}/MainApplication.kt`)).toContain(
      'AfterwantPackage()',
    );
  });

  test('in Objective-C++', () => {
    const methodsIn = code =>
      found(/- \(void\)(.*?) ?[;{]/g, code.replace(/\s+/g, ' '));
    const header = generated('/AfterwantSpec/AfterwantSpec.h');
    const expected = methodsIn(found(/@protocol(.*?)@end/gs, header).join());
    expect(expected).not.toEqual([]);
    expect(methodsIn(shim)).toEqual(expected);
    expect(found(/(\w+SpecJSI)/g, shim)).toEqual(
      found(/(\w+SpecJSI)/g, header),
    );
    expect(generated('/RCTModuleProviders.mm')).toContain(
      `${found(/return (@"\w+")/g, shim)}: @"${found(/@implementation (\w+)/g, shim)}"`,
    );
  });

  test('in Swift, which offers each selector that Objective-C++ calls', () => {
    const methods = found(/- \(void\)(\w+):/g, shim);
    expect(found(/\[AfterwantModule (\w+):\w+ error:/g, shim)).toEqual(methods);
    expect(
      found(
        /@objc\((\w+):error:\)/g,
        read('ios/Afterwant/AfterwantModule.swift'),
      ),
    ).toEqual(methods);
  });
});
