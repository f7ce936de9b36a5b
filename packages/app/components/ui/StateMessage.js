import { View } from 'react-native'

import { IconCircle } from './Icon'
import { LiveText } from './LiveText'
import { Text } from './Text'

/** An icon or `leading` element, a headline and one line, for empty, error and outcome states. */
export function StateMessage({ icon, leading, title, message, isProminent, children }) {
  return (
    <View className="items-center gap-2 py-2">
      {leading ?? <IconCircle name={icon} isLarge />}
      <LiveText
        role="heading"
        aria-live="polite"
        variant={isProminent ? 'title' : 'headline'}
        isCentered
        className="mt-2"
      >
        {title}
      </LiveText>
      <Text variant="detail" color="secondary" isCentered>
        {message}
      </Text>
      {children}
    </View>
  )
}
