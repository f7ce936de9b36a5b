import { getLanguageName, isGoodFit } from '@demitasse/core'
import { Linking, View } from 'react-native'

import { FocusChip } from '@/components/focus/FocusChip'
import { Avatar, Card, Chip, ChipGroup, Icon, ListRow, Section, Text } from '@/components/ui'
import { joinDetails } from '@/lib/format'
import { useAccount } from '@/lib/session/account'

function ChipSection({ title, labels }) {
  if (labels.length === 0) return null
  return (
    <Section title={title}>
      <ChipGroup>
        {labels.map((label) => (
          <Chip key={label} label={label} />
        ))}
      </ChipGroup>
    </Section>
  )
}

function LinkRow({ url }) {
  return (
    <ListRow
      role="link"
      icon="link"
      title={url.replace(/^https:\/\/|\/$/g, '')}
      trailing={<Icon name="external-link" color="muted" />}
      onPress={() => Linking.openURL(url)}
    />
  )
}

/** `profile` can be a member card, which has no `intro` or `links`. */
export function ProfileDetails({ profile }) {
  const { profile: ownProfile } = useAccount()
  const { intro, links = [] } = profile
  const isOwnProfile = profile.userId === ownProfile.userId
  return (
    <>
      <View className="items-center gap-2">
        <Avatar isLarge member={profile} />
        <Text role="heading" aria-level={2} variant="title" isCentered>
          {profile.displayName}
        </Text>
        <Text color="secondary" isCentered>
          {joinDetails(profile.role, profile.company)}
        </Text>
        <FocusChip
          focus={profile.focus}
          isGoodFit={!isOwnProfile && isGoodFit(ownProfile, profile)}
        />
      </View>
      {Boolean(intro) && (
        <Card>
          <Text selectable>{intro}</Text>
        </Card>
      )}
      <ChipSection title="Interests" labels={profile.interests} />
      <ChipSection title="Languages" labels={profile.languages.map(getLanguageName)} />
      {links.length > 0 && (
        <Section title="Links">
          {links.map((url) => (
            <LinkRow key={url} url={url} />
          ))}
        </Section>
      )}
    </>
  )
}
