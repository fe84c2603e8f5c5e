const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Metro writes this value into the files it caches, and would otherwise reuse an old address.
config.cacheVersion = process.env.EXPO_PUBLIC_SERVER_URL ?? "";

// Storybook replaces the app only when asked for, so it is never part of a release.
module.exports = process.env.STORYBOOK ? require("./.rnstorybook/metro.cjs")(config) : config;
