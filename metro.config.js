const { getDefaultConfig } = require('expo/metro-config');

const { applySharedMetroSettings } = require('./metro.shared');

module.exports = applySharedMetroSettings(getDefaultConfig(__dirname));
