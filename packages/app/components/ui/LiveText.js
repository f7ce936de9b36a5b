import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

import { Text } from './Text'

/** Text that screen readers announce when it appears or changes. `children` must be a string. */
export function LiveText({ children, role = 'status', ...props }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children)
  }, [children])

  return (
    <Text role={role} {...props}>
      {children}
    </Text>
  )
}
