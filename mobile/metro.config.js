const { getDefaultConfig } = require('expo/metro-config');

module.exports = require('./lazyModules')(getDefaultConfig(__dirname));
