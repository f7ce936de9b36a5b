import { getInitials } from '@demitasse/core'
import { Image, StyleSheet, View } from 'react-native'

import { useRuntime } from '@/lib/runtime-context'

import { Icon } from './Icon'
import { Text } from './Text'

/** The initials stay underneath the photo, for when it is loading or unavailable. */
export function Avatar({ member, isLarge }) {
  const { apiUrl } = useRuntime()
  const hasName = Boolean(member.displayName) && !member.isDeleted
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full bg-highest ${isLarge ? 'h-20 w-20' : 'h-touch w-touch'}`}
    >
      {hasName ? (
        <Text variant={isLarge ? 'title' : 'label'} color="accent" allowFontScaling={false}>
          {getInitials(member.displayName)}
        </Text>
      ) : (
        <Icon name="user" size={isLarge ? 32 : 18} color="muted" />
      )}
      {member.photoPath && (
        <Image source={{ uri: `${apiUrl}${member.photoPath}` }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  )
}
