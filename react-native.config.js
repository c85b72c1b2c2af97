const { existsSync } = require("node:fs");
const { join } = require("node:path");

// Crashlytics adds an Xcode build phase that reads this file, and fails the build without it.
const hasFirebaseFile = existsSync(join(__dirname, "ios", "GoogleService-Info.plist"));

module.exports = {
  dependencies: hasFirebaseFile
    ? {}
    : { "@react-native-firebase/crashlytics": { platforms: { ios: { scriptPhases: [] } } } },
};
