import { TIMINGS } from '@demitasse/core'

import { ErrorText, SwitchRow } from '@/components/ui'
import { formatTime } from '@/lib/format'

import { useWatch } from './use-watch'

export function WatchSwitch({ chapterId }) {
  const { watch, change } = useWatch()
  const isWatching = watch?.chapterId === chapterId
  const period = isWatching
    ? `Until ${formatTime(watch.expiresAt)}`
    : `For ${TIMINGS.watchDurationMs / 60_000} minutes`
  return (
    <>
      <SwitchRow
        icon="bell"
        title="Tell me when someone is here"
        caption={`${period}, while the app is open`}
        isOn={change.isPending ? change.variables !== null : isWatching}
        onChange={(isOn) => change.mutate(isOn ? { chapterId } : null)}
      />
      <ErrorText error={change.error} />
    </>
  )
}
