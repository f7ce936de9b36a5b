import { useMutation } from '@tanstack/react-query'
import { useDispatch, useSelector } from 'react-redux'

import { ConfirmButton } from '@/components/ui'
import { formatCount } from '@/lib/format'
import { selectOutbox } from '@/lib/outbox/slice'
import { useRuntime } from '@/lib/runtime-context'
import { signedOut } from '@/lib/session/slice'

export function SignOutButton({ variant = 'secondary' }) {
  const dispatch = useDispatch()
  const unsentCount = useSelector(selectOutbox).length
  const { api } = useRuntime()
  // Offline, the token cannot be revoked, but the device still erases its only copy.
  const signOut = useMutation({
    mutationFn: () => api.signOut(),
    onSettled: () => dispatch(signedOut()),
  })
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
