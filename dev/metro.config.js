const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const SOURCE_DIRECTORIES = ['app', 'assets', 'components', 'core', 'domain', 'hooks', 'services'];

const config = getDefaultConfig(__dirname);
config.watchFolders.push(...SOURCE_DIRECTORIES.map((directory) => path.join(__dirname, '..', directory)));

module.exports = config;
