module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // It has to see the source before any other plugin changes it.
    'babel-plugin-react-compiler',
    // zod re-exports namespaces, which the preset leaves untransformed.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
