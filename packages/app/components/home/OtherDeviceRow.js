import { requestMediaAccess } from '@demitasse/platform'
import { useMutation } from '@tanstack/react-query'
import { useDispatch, useSelector } from 'react-redux'

import { PROBLEMS } from '@/components/meeting/problems'
import { Button, Card, ErrorText, ListRow } from '@/components/ui'
import { selectMeeting } from '@/lib/meeting/selectors'
import { resyncRequested } from '@/lib/realtime/slice'
import { useRuntime } from '@/lib/runtime-context'

export function OtherDeviceRow() {
  const dispatch = useDispatch()
  const { socketLink } = useRuntime()
  const { isOnOtherDevice } = useSelector(selectMeeting)
  const claim = useMutation({
    async mutationFn() {
      const access = await requestMediaAccess()
      if (access !== 'granted') throw new Error(PROBLEMS[access].message)
      await socketLink.sendEvent('activity:claim')
      dispatch(resyncRequested())
    },
  })

  if (!isOnOtherDevice) return null
  return (
    <Card>
      <ListRow
        surface="none"
        icon="smartphone"
        title="You are active on another device"
        caption="A search, call or event is open there"
      />
      <ErrorText error={claim.error} />
      <Button
        isCompact
        variant="secondary"
        label="Continue here"
        isLoading={claim.isPending}
        onPress={claim.mutate}
      />
    </Card>
  )
}
