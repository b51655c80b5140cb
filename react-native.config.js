module.exports = {
  dependencies: {
    // An iPhone backs up to iCloud, so none of Google's code goes into it.
    '@react-native-google-signin/google-signin': { platforms: { ios: null } },
  },
};
