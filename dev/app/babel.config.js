module.exports = require('@demitasse/app/babel.config')
