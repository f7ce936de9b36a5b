import { View } from 'react-native'

import { Button } from './Button'
import { IconButton } from './IconButton'
import { LiveText } from './LiveText'

export function Banner({ text, actionLabel, onAction, onDismiss }) {
  return (
    <View className="flex-row items-center gap-1 rounded-card border border-track bg-highest py-2 pl-4 pr-1">
      <LiveText role="alert" variant="label" numberOfLines={3} className="flex-1 pr-2">
        {text}
      </LiveText>
      <Button isCompact label={actionLabel} onPress={onAction} />
      <IconButton icon="x" label="Dismiss" color="secondary" onPress={onDismiss} />
    </View>
  )
}
