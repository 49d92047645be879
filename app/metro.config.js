const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The address is written into cached code, so a build would otherwise keep the last build's server.
config.cacheVersion += ` ${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
