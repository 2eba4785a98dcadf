const deviceLibraries = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-ml-kit/*',
    'react-native-haptic-feedback',
    'react-native-html-to-pdf',
    'react-native-iap',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-share',
  ],
  message: 'Only src/services/native imports device libraries.',
};

const frameworks = {
  group: [
    'react',
    'react-*',
    '@react-*/*',
    '@reduxjs/*',
    'redux*',
    'i18next',
    'formik',
  ],
  message: 'Rules are plain TypeScript.',
};

const unsafeOnPhones = [
  {
    name: 'date-fns',
    message: 'Metro does not shake trees: import by function.',
  },
  {name: 'nanoid', message: 'Hermes has no crypto: use nanoid/non-secure.'},
  {
    name: 'react-native-iap',
    importNames: ['kitApi', 'verifyPurchase', 'verifyPurchaseWithProvider'],
    message: 'These call hosted services.',
  },
  {
    name: 'react-native',
    importNames: ['Alert'],
    message: 'Use useConfirm or useToast.',
  },
];

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', {paths: unsafeOnPhones, patterns}],
});

const message = 'Hermes lacks this.';
const missingFromHermes = [
  ...[
    'toSorted',
    'toReversed',
    'toSpliced',
    'groupBy',
    'formatToParts',
    'formatRange',
    'withResolvers',
    'fromAsync',
  ].map(property => ({property, message})),
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Locale',
    'Segmenter',
  ].map(property => ({object: 'Intl', property, message})),
];

const textOutsideText = {
  selector:
    'JSXElement[openingElement.name.name!=/^((Native|Svg)?Text|Figure)$/] > :matches(JSXText[value!=/^\\s*\\n\\s*$/], JSXExpressionContainer[expression.value=type(string)])',
  message: 'A browser draws loose text, even a space, but a phone refuses it.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: [
    'build',
    'android',
    'ios',
    '!.eslintrc.js',
    '!.prettierrc.js',
  ],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}},
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {
      files: ['dev/**', 'test/**', 'bench/**', 'scripts/**', '**/*.test.*'],
      env: {browser: true, node: true, jest: true},
    },
    {
      files: ['src/**'],
      excludedFiles: ['**/*.test.*'],
      rules: {
        ...restrictImports(deviceLibraries),
        '@typescript-eslint/no-explicit-any': 'error',
        'react-native/no-color-literals': 'error',
        'no-restricted-syntax': ['error', textOutsideText],
        'no-restricted-properties': ['error', ...missingFromHermes],
        'no-restricted-globals': [
          'error',
          ...['structuredClone', 'TextDecoder', 'crypto', 'Buffer'].map(
            name => ({name, message}),
          ),
        ],
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              {target: './src', from: ['./dev', './test', './bench']},
              {target: './src/rules', from: './src', except: ['./rules']},
              {
                target: ['./src/*', './src/!(services)/**', './src/services/*'],
                from: './src/services/native',
                message: 'Only index.js imports the production adapters.',
              },
            ],
          },
        ],
      },
    },
    {files: ['src/services/native/**'], rules: restrictImports()},
    {
      files: ['src/rules/**'],
      excludedFiles: ['**/*.test.*'],
      rules: {
        ...restrictImports(deviceLibraries, frameworks),
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name=/^(Date|performance)$/][property.name='now']",
            message: 'Rules read no clock: take the time as an argument.',
          },
        ],
      },
    },
  ],
};
