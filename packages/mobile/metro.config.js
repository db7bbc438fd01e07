const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// Metro resolves nothing outside this package and watchFolders, so an import of
// dev/ or of the server fails the build.
const config = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [
    path.resolve(__dirname, '../../node_modules'),
    path.resolve(__dirname, '../shared'),
  ],
});

module.exports = withSentryConfig(config, {
  includeWebReplay: false,
  includeWebFeedback: false,
});
