const path = require("node:path");
const { withStorybook } = require("@storybook/react-native/metro/withStorybook");

/** Starts Storybook in place of the app. Nothing else refers to this folder, so no release build holds a story. */
module.exports = (appConfig) => {
  const config = withStorybook(appConfig, { configPath: __dirname, docTools: false });
  const resolve = config.resolver.resolveRequest;
  config.resolver.resolveRequest = (context, name, platform) =>
    name === "@/start"
      ? { type: "sourceFile", filePath: path.join(__dirname, "index.tsx") }
      : resolve(context, name, platform);
  return config;
};
