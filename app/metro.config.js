const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('expo/metro-config');

// Metro sees only the files that are there when it starts.
execFileSync(process.execPath, [require.resolve('./webFonts.mjs')]);

const config = getDefaultConfig(__dirname);

// The address is written into cached code, so a build would otherwise keep the last build's server.
config.cacheVersion += ` ${process.env.EXPO_PUBLIC_API_URL}`;
config.resolver.assetExts.push('woff2');

module.exports = config;
