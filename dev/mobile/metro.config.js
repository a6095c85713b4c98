const { createMetroConfig } = require('@meercart/mobile/create-metro-config');

module.exports = createMetroConfig(__dirname);
