import { TIMINGS } from '@demitasse/core'

import { ErrorText, SwitchRow } from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'
import { getQueryKey } from '@/lib/api/query-client'
import { formatFittingFocuses } from '@/lib/format'
import { useRuntime } from '@/lib/runtime-context'
import { useAccount } from '@/lib/session/account'

function describePreference(focus) {
  if (!focus) return 'Available once you choose a focus'
  return `Only ${formatFittingFocuses(focus)} for ${TIMINGS.fitPreferenceMs / 1000} s, then anyone`
}

export function FitPreferenceSwitch() {
  const { queryClient } = useRuntime()
  const { user, profile } = useAccount()
  const update = useApiMutation('updatePreferences', { invalidates: ['account'] })

  function cachePreference(preferFit) {
    queryClient.setQueryData(getQueryKey('getAccount'), (account) => ({
      ...account,
      user: { ...account.user, preferFit },
    }))
  }

  function savePreference(preferFit) {
    // Cached first, so that a search started before the response uses the new value.
    cachePreference(preferFit)
    update.mutate({ body: { preferFit } }, { onError: () => cachePreference(!preferFit) })
  }

  return (
    <>
      <SwitchRow
        surface="none"
        title="Look for a good fit first"
        caption={describePreference(profile.focus)}
        isOn={profile.focus !== null && user.preferFit}
        isDisabled={profile.focus === null}
        onChange={savePreference}
      />
      <ErrorText error={update.error} />
    </>
  )
}
