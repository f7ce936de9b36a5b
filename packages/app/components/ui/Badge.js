import { View } from 'react-native'

import { formatBadgeCount } from '@/lib/format'

import { Text } from './Text'

export function Badge({ count, className = '' }) {
  if (!count) return null
  return (
    <View
      className={`min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5 ${className}`}
    >
      <Text variant="captionStrong" color="onAccent">
        {formatBadgeCount(count)}
      </Text>
    </View>
  )
}
