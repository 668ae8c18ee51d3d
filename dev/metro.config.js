const { getDefaultConfig } = require('expo/metro-config');

module.exports = require('@midwatch/mobile/lazyModules')(getDefaultConfig(__dirname));
