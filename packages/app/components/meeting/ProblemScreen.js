import { openPermissionSettings } from '@demitasse/platform'

import { Button } from '@/components/ui'
import { useMeetingActions } from '@/lib/meeting/use-meeting-actions'

import { OutcomeScreen } from './OutcomeScreen'
import { PROBLEMS } from './problems'

export function ProblemScreen({ problem, target }) {
  const { startMeeting } = useMeetingActions()
  const { icon, title, message = problem.message } = PROBLEMS[problem.kind]
  const canOpenSettings = problem.kind === 'denied' && openPermissionSettings !== null

  const actions = (
    <>
      {canOpenSettings && (
        <Button icon="settings" label="Open Settings" onPress={openPermissionSettings} />
      )}
      <Button
        variant={canOpenSettings ? 'secondary' : 'primary'}
        label="Try again"
        onPress={() => startMeeting(target)}
      />
    </>
  )
  return (
    <OutcomeScreen
      icon={icon}
      title={title}
      message={message}
      actions={actions}
      exitLabel="Not now"
    />
  )
}
