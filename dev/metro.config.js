const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// Re-exporting the root configuration would serve the production entry instead of this one.
const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('bin');

module.exports = config;
