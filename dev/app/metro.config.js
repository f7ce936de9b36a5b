module.exports = require('@demitasse/app/create-metro.config')(__dirname)
