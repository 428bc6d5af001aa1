// Expo transpiles only the configuration file itself, not the TypeScript that it imports.
const { require: requireTypeScript } = require('tsx/cjs/api');

const { default: config } = requireTypeScript('../app.config.ts', __filename);

module.exports = { ...config, platforms: [...config.platforms, 'web'] };
