const { mergeConfig } = require('@react-native/metro-config');
const baseConfig = require('../../metro.config');

// A debug build always requests /index.bundle. This server answers with the
// entry point in this directory; every import resolves as it does in a release.
module.exports = mergeConfig(baseConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(/^(\w+:\/\/[^/]+)?\/index\./, '$1/dev/phone/index.'),
  },
});
