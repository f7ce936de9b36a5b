import which from 'which'

import { SetupError } from './setup-error.js'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

// Each new window would render browser UI in extra processes or contact Google's services.
const DISABLED_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  'AutofillServerCommunication',
  'MediaRouter',
  'OptimizationHints',
  'Translate',
]

/** Playwright launch options for the system's Chromium with a synthetic camera and microphone. */
export function getChromiumOptions({ frameRate = 30 } = {}) {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!executablePath) {
    throw new SetupError('Chromium is not on the PATH. Set CHROMIUM_PATH to its executable.')
  }
  return {
    executablePath,
    args: [
      `--use-fake-device-for-media-stream=fps=${frameRate}`,
      '--allow-loopback-in-peer-connection',
      '--disable-quic',
      '--disable-gpu',
      `--disable-features=${DISABLED_FEATURES}`,
    ],
  }
}
