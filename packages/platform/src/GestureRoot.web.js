// The browser provides the navigation gestures.
export { Fragment as GestureRoot } from 'react'
