const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// This folder is a project root of its own, and the app lies above it.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
