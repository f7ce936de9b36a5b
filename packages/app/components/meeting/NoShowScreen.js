import { formatCount, getShortName } from '@/lib/format'
import { useAccount } from '@/lib/session/account'

import { OutcomeScreen } from './OutcomeScreen'
import { StartButton } from './StartButton'

export function describeFailedCall({ isPartnerAbsent, partner }) {
  return isPartnerAbsent ? `${getShortName(partner)} could not make it` : 'The call did not connect'
}

export function NoShowScreen({ call }) {
  const { user } = useAccount()
  return (
    <OutcomeScreen
      icon="phone-missed"
      title={describeFailedCall(call)}
      message={`Nothing was charged. You have ${formatCount(user.credits, 'credit')}.`}
      actions={<StartButton chapterId={call.chapterId} icon="refresh-cw" label="Requeue" />}
    />
  )
}
