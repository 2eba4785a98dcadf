import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import {defineConfig, normalizePath} from 'vite';

const here = path => fileURLToPath(new URL(path, import.meta.url));

// `.web.js` picks the libraries' own browser code. The app has no such files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Runs one of the Babel plugins that Metro runs for the phones. */
const babelPlugin = (name, filter) => ({
  name,
  transform: {
    filter,
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        plugins: [name],
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
      });
      return {code: result.code, map: null};
    },
  },
});

const compiler = {
  ...babelPlugin('babel-plugin-react-compiler', {
    id: normalizePath(here('../src/**')),
  }),
  enforce: 'pre',
};

const worklets = babelPlugin('react-native-worklets/plugin', {
  id: {include: /\.[jt]sx?$/, exclude: /\/\.cache\/vite\//},
  code: /['"]worklet['"]|react-native-reanimated|react-native-gesture-handler/,
});

export default defineConfig(({mode}) => {
  const define = {__DEV__: String(mode !== 'production'), global: 'globalThis'};
  return {
    root: here('.'),
    cacheDir: here('../.cache/vite'),
    define,
    plugins: [compiler, worklets],
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions,
    },
    optimizeDeps: {
      // Only compiled code imports it, so the first scan would miss it and reload the page.
      include: ['react/compiler-runtime'],
      rolldownOptions: {
        resolve: {extensions},
        plugins: [worklets],
        transform: {define},
      },
    },
    build: {
      outDir: here('../build/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      // The text recogniser finds its data by file name.
      rolldownOptions: {output: {assetFileNames: 'assets/[name][extname]'}},
    },
  };
});
