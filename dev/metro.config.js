const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Terser's compression pass would take a third of a first build, to save 5% of the bundle.
config.transformer.minifierConfig.compress = false;

module.exports = config;
