const {existsSync} = require('node:fs');
const {join} = require('node:path');

const hasFirebase = existsSync(join(__dirname, 'ios/GoogleService-Info.plist'));

// Crashlytics' build phase fails the iOS build without Firebase's config file.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : {
        '@react-native-firebase/crashlytics': {
          platforms: {ios: {scriptPhases: []}},
        },
      },
};
