module.exports = require('../preview/babel.config');
