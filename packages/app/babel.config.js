module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  overrides: [
    {
      // Dependencies do not use the alias, and the plugin is slow.
      exclude: (filename) => Boolean(filename?.includes('node_modules')),
      plugins: [['module-resolver', { alias: { '@': __dirname } }]],
    },
  ],
}
