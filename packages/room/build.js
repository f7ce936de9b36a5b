// Bundles the room page into dist/.
import { readFile, writeFile } from 'node:fs/promises'
import { basename } from 'node:path'

import { COLORS } from '@demitasse/core'
import { build } from 'esbuild'

const { metafile } = await build({
  entryPoints: ['src/main.js'],
  entryNames: 'room-[hash]',
  outdir: 'dist/assets',
  bundle: true,
  minify: true,
  format: 'esm',
  target: ['safari15', 'chrome100'],
  metafile: true,
})

const [scriptPath] = Object.keys(metafile.outputs)
const values = { ...COLORS, scriptName: basename(scriptPath) }
const template = await readFile('src/index.html', 'utf8')
await writeFile(
  'dist/index.html',
  template.replace(/__(\w+)__/g, (match, name) => values[name]),
)
