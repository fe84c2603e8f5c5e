const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Metro writes this value into the files it caches, and would otherwise reuse an old address.
config.cacheVersion = process.env.EXPO_PUBLIC_SERVER_URL ?? "";

module.exports = config;
