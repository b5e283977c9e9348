const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const appRoot = path.resolve(__dirname, "..");
const config = getDefaultConfig(__dirname);
config.watchFolders = [appRoot];

module.exports = withNativeWind(config, {
  input: path.join(appRoot, "global.css"),
  configPath: path.join(appRoot, "tailwind.config.ts"),
  inlineRem: 16,
});
