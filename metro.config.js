const { getDefaultConfig } = require('expo/metro-config');
const { require: requireTypeScript } = require('tsx/cjs/api');

const { parseServerUrl } = requireTypeScript('./src/services/serverUrl.ts', __filename);

// Fails a release build here instead of at its launch. `expo export` builds no app and is exempt.
if (process.env.NODE_ENV === 'production' && !process.argv.includes('export')) {
  parseServerUrl(process.env.OVALIS_SERVER_URL);
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('bin');

module.exports = config;
