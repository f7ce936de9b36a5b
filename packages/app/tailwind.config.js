const path = require('node:path')

const { COLORS, FONT_FAMILIES, LAYOUT, TYPE_SCALE } = require('@demitasse/core/tokens')

const fontSize = Object.fromEntries(
  Object.entries(TYPE_SCALE).map(([name, [size, lineHeight]]) => [
    name,
    [`${size}px`, `${lineHeight}px`],
  ]),
)

module.exports = {
  content: ['app', 'components', '../platform/src'].map((directory) =>
    path.join(__dirname, directory, '**/*.js'),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...COLORS, transparent: 'transparent' },
    fontSize,
    // Each weight of a bundled font is its own family.
    fontFamily: FONT_FAMILIES,
    fontWeight: {},
    extend: {
      spacing: { gutter: `${LAYOUT.gutter}px`, touch: `${LAYOUT.touchTarget}px` },
      maxWidth: { column: `${LAYOUT.columnWidth}px` },
      borderRadius: { card: `${LAYOUT.cardRadius}px`, button: `${LAYOUT.buttonRadius}px` },
    },
  },
}
