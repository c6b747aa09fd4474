const { getDefaultConfig } = require('expo/metro-config');
const production = require('@wayhuddle/app/metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = production.transformer.getTransformOptions;

module.exports = config;
