import { router } from 'expo-router'

import { MemberRow } from '@/components/profile/MemberRow'
import { ListRow, Screen, ScrollContent, Section } from '@/components/ui'
import { useApiQuery } from '@/lib/api/hooks'
import { formatCount, joinDetails } from '@/lib/format'
import { useAccount } from '@/lib/session/account'

import { NotificationToggles } from './NotificationToggles'
import { SignOutButton } from './SignOutButton'

export function SettingsScreen() {
  const { user, profile } = useAccount()
  const usedCredits = useApiQuery('getCredits').data?.usedCredits
  return (
    <Screen isTab title="Settings" caption={user.email}>
      <ScrollContent>
        <MemberRow
          member={profile}
          caption="Edit profile"
          onPress={() => router.push('/edit-profile')}
        />
        <ListRow
          icon="zap"
          title={joinDetails(
            `${formatCount(user.credits, 'credit')} left`,
            usedCredits && `${usedCredits} used`,
          )}
          caption="Credits are free in early access. A call uses one when it begins, and events use none."
        />
        <Section title="Alerts on this device">
          <NotificationToggles />
        </Section>
        <Section title="Safety and help">
          <ListRow icon="slash" title="Blocked members" onPress={() => router.push('/blocked')} />
          <ListRow
            icon="life-buoy"
            title="Contact support"
            onPress={() => router.push('/support')}
          />
          <ListRow
            icon="shield"
            title="Guidelines and your data"
            onPress={() => router.push('/guidelines')}
          />
        </Section>
        <Section title="Account">
          <ListRow
            icon="trash-2"
            iconColor="error"
            title="Delete account"
            onPress={() => router.push('/delete-account')}
          />
          <SignOutButton />
        </Section>
      </ScrollContent>
    </Screen>
  )
}
