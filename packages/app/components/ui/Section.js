import { View } from 'react-native'

import { Text } from './Text'

export function Section({ title, action, children }) {
  return (
    <View className="mt-2 gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" aria-level={2} variant="label" color="secondary" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  )
}
