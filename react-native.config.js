module.exports = {
  dependencies: {
    // Its Android module does not implement its own spec, so it cannot compile.
    // The app's TurboModule sends the snapshot to Wear OS.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
