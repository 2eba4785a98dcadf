// Makes both release bundles as the phone builds do, checks what is in them and prints their size.
// Arguments are passed on to `react-native bundle`.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {relative, sep} from 'node:path';

const FOLDER = 'build/bundles';
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];
const NOT_FOR_RELEASE =
  /^(dev|test|bench|scripts)\/|^src\/.*\.test\.|^node_modules\/(react-dom|react-native-web|tesseract\.js|idb-keyval)\//;

const run = (program, ...options) =>
  execFileSync(program, options.flat(), {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

function checkSources(platform, sourceMap) {
  const sources = JSON.parse(readFileSync(sourceMap, 'utf8')).sources.map(
    source => relative('.', source).replaceAll(sep, '/'),
  );
  if (!sources.includes('src/services/native/index.ts')) {
    throw new Error(`The ${platform} bundle lacks the production adapters.`);
  }
  const strays = sources.filter(source => NOT_FOR_RELEASE.test(source));
  if (strays.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code:\n${strays.join('\n')}`,
    );
  }
  return sources.length;
}

mkdirSync(FOLDER, {recursive: true});
for (const platform of ['android', 'ios']) {
  const [script, sourceMap, bytecode] = ['js', 'map', 'hbc'].map(
    ending => `${FOLDER}/${platform}.${ending}`,
  );
  run(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle'],
    ['--platform', platform, '--entry-file', 'index.js'],
    ['--dev', 'false', '--minify', 'false'],
    ['--bundle-output', script, '--sourcemap-output', sourceMap],
    process.argv.slice(2),
  );
  const modules = checkSources(platform, sourceMap);
  run(
    `node_modules/hermes-compiler/hermesc/${HERMESC}`,
    ['-emit-binary', '-O', '-w', '-output-source-map'],
    ['-out', bytecode, script],
  );
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of bytecode from ${modules} modules, none from dev/`,
  );
}
