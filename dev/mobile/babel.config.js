module.exports = require('@meercart/mobile/babel.config');
