const { resolve } = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The app's source is outside this directory, so Metro would not reload it on a change.
config.watchFolders.push(resolve(__dirname, "../src"));

module.exports = config;
