module.exports = require('@demitasse/app/tailwind.config')
