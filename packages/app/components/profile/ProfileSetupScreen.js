import { SignOutButton } from '@/components/settings/SignOutButton'

import { ProfileForm } from './ProfileForm'

export function ProfileSetupScreen() {
  return (
    <ProfileForm title="Your profile" caption="Only your name is required" hasBackButton={false}>
      <SignOutButton variant="plain" />
    </ProfileForm>
  )
}
