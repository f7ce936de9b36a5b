import { useDispatch, useSelector } from 'react-redux'

import { ConfirmButton } from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'
import { formatCount } from '@/lib/format'
import { selectOutbox } from '@/lib/outbox/slice'
import { signedOut } from '@/lib/session/slice'

/** Signing out needs the server, because it revokes the token. */
export function SignOutButton({ variant = 'secondary' }) {
  const dispatch = useDispatch()
  const unsentCount = useSelector(selectOutbox).length
  const signOut = useApiMutation('signOut', { onSuccess: () => dispatch(signedOut()) })
  const confirmation = {
    title: 'Sign out?',
    message:
      unsentCount > 0
        ? `You have ${formatCount(unsentCount, 'unsent message')}. Signing out deletes anything unsent.`
        : 'What is saved on this device is cleared. Your account stays as it is.',
    confirmLabel: 'Yes, sign out',
  }
  return (
    <ConfirmButton
      variant={variant}
      icon="log-out"
      label="Sign out"
      confirmation={confirmation}
      mutation={signOut}
    />
  )
}
