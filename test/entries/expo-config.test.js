import assert from 'node:assert/strict'
import { test } from 'node:test'

import { runExpo } from '../helpers/expo-cli.js'

const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))

test('both platforms have an identifier', () => {
  assert.deepEqual(
    [config.ios.bundleIdentifier, config.android.package],
    ['com.demitasse.app', 'com.demitasse.app'],
  )
})

test('the link scheme is registered', () => {
  assert.equal(config.scheme, 'demitasse')
  assert.ok(config.ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('demitasse'))
})

test('iOS has a purpose text for the camera, microphone and photos', () => {
  for (const resource of ['Camera', 'Microphone', 'PhotoLibrary']) {
    assert.match(config.ios.infoPlist[`NS${resource}UsageDescription`], /^Demitasse uses/)
  }
})

test('Android has the permissions that a WebView call needs', () => {
  for (const name of ['CAMERA', 'RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS']) {
    assert.ok(config.android.permissions.includes(`android.permission.${name}`), name)
  }
})

test('API_URL reaches the app through the config', () => {
  assert.equal(config.extra.apiUrl, 'https://api.example.com')
})

test('an http API_URL that is not loopback stops the build', () => {
  assert.throws(
    () => runExpo(['config'], { apiUrl: 'http://api.example.com' }),
    /API_URL must be an https URL/,
  )
})
