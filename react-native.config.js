module.exports = {
  dependencies: {
    // ML Kit's usage reports cannot be stopped on iOS, so Vision reads photos there.
    '@react-native-ml-kit/text-recognition': {platforms: {ios: null}},
  },
};
