module.exports = require('@meercart/mobile/app.config');
