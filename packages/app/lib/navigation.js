import { router } from 'expo-router'

/** Goes back, or to Home when the screen was opened by a link. */
export function goBack() {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

/** Closes every screen above the tabs. */
export function returnToTabs() {
  if (router.canDismiss()) router.dismissAll()
  else router.replace('/')
}

/** Closes every screen above the tabs and selects the tab at `path`. */
export function goToTab(path) {
  if (router.canDismiss()) router.dismissTo(path)
  else router.replace(path)
}

export function goHome() {
  goToTab('/')
}
