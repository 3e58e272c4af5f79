const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const repository = path.resolve(__dirname, '../..');
const config = getDefaultConfig(__dirname);

// The routes and packages live above this project.
config.watchFolders = [repository];

module.exports = config;
