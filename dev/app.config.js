const { existsSync } = require('node:fs');
const path = require('node:path');
const { require: requireTypeScript } = require('tsx/cjs/api');

// Expo looks for .env in dev/ only. Without the map keys, a development build would hide its map.
const envPath = path.join(__dirname, '../.env');
if (existsSync(envPath)) process.loadEnvFile(envPath);

// Expo transpiles only the configuration file itself, not the TypeScript that it imports.
const { default: config } = requireTypeScript('../app.config.ts', __filename);

module.exports = { ...config, platforms: [...config.platforms, 'web'] };
