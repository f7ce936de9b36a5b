import { canShareLanguage, findSharedValues, getLanguageName, getOpener } from '@demitasse/core'
import { View } from 'react-native'

import { IconCircle, Text } from '@/components/ui'
import { joinDetails } from '@/lib/format'
import { useAccount } from '@/lib/session/account'

// Languages come first, because the line is truncated when many interests are shared.
function describeCommonGround(profile, partner) {
  const languages = findSharedValues(profile.languages, partner.languages).map(getLanguageName)
  const interests = findSharedValues(profile.interests, partner.interests)
  const sharedText = joinDetails(languages.join(', '), interests.join(', '))
  return (
    joinDetails(
      !canShareLanguage(profile, partner) && 'No shared language',
      sharedText && `In common: ${sharedText}`,
    ) || 'No shared interests or languages listed'
  )
}

export function OpenerCard({ partner }) {
  const { profile } = useAccount()
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-background/90 p-3">
      <View className="hidden min-[360px]:flex">
        <IconCircle name="message-circle" />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label">{getOpener(profile.focus, partner.focus)}</Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {describeCommonGround(profile, partner)}
        </Text>
      </View>
    </View>
  )
}
