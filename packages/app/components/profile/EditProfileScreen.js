import { goHome } from '@/lib/navigation'

import { ProfileForm } from './ProfileForm'

export function EditProfileScreen() {
  return <ProfileForm title="Edit profile" onSaved={goHome} />
}
