import AxeBuilder from '@axe-core/playwright'
import { expect } from '@playwright/test'

import { expectText } from '../e2e/support/actions.js'

const VIEWPORTS = [
  { width: 1280, height: 800 },
  { width: 320, height: 568 },
  { width: 390, height: 844 },
]

/** Runs in the browser. Returns the text of visible elements that extend past the window's sides. */
function findOverflowingText() {
  return [...document.querySelectorAll('[dir=auto], button, input, textarea')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect()
      return left < 0 || right > window.innerWidth + 1
    })
    .map((element) => element.textContent || element.ariaLabel)
}

/**
 * Checks the current screen for overflow at three widths and for serious accessibility findings,
 * and saves screenshots under test-results/screens.
 */
export async function auditScreen(page, name) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport)
    await expect.poll(() => page.evaluate(findOverflowingText), `${name} overflows`).toEqual([])
    await page.screenshot({
      path: `test-results/screens/${name}-${viewport.width}.png`,
      animations: 'disabled',
    })
  }
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze()
  const seriousFindings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`)
  expect.soft(seriousFindings, `${name} has accessibility findings`).toEqual([])
}

export async function auditWhenShown(page, name, text) {
  await expectText(page, text)
  await auditScreen(page, name)
}
