// Exports the three production bundles and checks their source lists and code.
import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { test } from 'node:test'

import { runExpo } from './helpers/expo-cli.js'

const OUTPUT_DIRECTORY = '.expo/bundle-check'
const STAND_IN_SOURCE_PATTERN =
  /^\/(dev|test|bench|packages\/\w+\/test)\/|expo-notifications|expo-dev-/
const STAND_IN_CODE_PATTERN = /demo\.test|local-push|localhost:3000/

// The Hermes compiler has no Linux Arm build, and plain JavaScript can be searched.
runExpo([
  'export',
  '--platform',
  'all',
  '--no-bytecode',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
])

function readBundleFiles(platform, extension) {
  const directory = `packages/app/${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`
  const names = readdirSync(directory).filter((name) => name.endsWith(extension))
  return names.map((name) => readFileSync(`${directory}/${name}`, 'utf8'))
}

for (const [platform, suffix] of Object.entries({ ios: 'native', android: 'native', web: 'web' })) {
  const sources = readBundleFiles(platform, '.map').flatMap((text) => JSON.parse(text).sources)

  test(`the ${platform} bundle has its own room frame`, () => {
    assert.deepEqual(
      sources.filter((source) => source.includes('RoomFrame')),
      [`/packages/platform/src/RoomFrame.${suffix}.js`],
    )
  })

  test(`the ${platform} bundle holds no stand-in or demo login`, () => {
    assert.deepEqual(
      sources.filter((source) => STAND_IN_SOURCE_PATTERN.test(source)),
      [],
    )
    assert.equal(
      readBundleFiles(platform, '.js').join('').match(STAND_IN_CODE_PATTERN)?.[0],
      undefined,
    )
  })
}
