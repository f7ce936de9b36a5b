import { FOCUSES } from '@demitasse/core'
import { useState } from 'react'

import { ErrorText, ListRow, Text } from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'
import { useAccount } from '@/lib/session/account'

import { FocusPicker } from './FocusPicker'

/** Shows a focus, or an invitation to choose one, and opens the picker. */
export function FocusRow({ value, onChange, surface }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const focus = FOCUSES[value]

  function selectFocus(selectedValue) {
    setIsPickerOpen(false)
    onChange(selectedValue)
  }

  return (
    <>
      <ListRow
        surface={surface}
        icon={focus?.icon ?? 'target'}
        title={focus?.label ?? 'Choose a focus'}
        caption={
          focus
            ? `Your focus: ${focus.meaning.toLowerCase()}`
            : 'Tell partners what brings you here'
        }
        trailing={
          focus && (
            <Text variant="label" color="accent">
              Change
            </Text>
          )
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <FocusPicker value={value} onSelect={selectFocus} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  )
}

/** A FocusRow that saves each change to the member's profile. */
export function OwnFocusRow({ surface }) {
  const { profile } = useAccount()
  const update = useApiMutation('updateFocus', { invalidates: ['account'] })
  return (
    <>
      <FocusRow
        surface={surface}
        value={update.isPending ? update.variables.body.focus : profile.focus}
        onChange={(focus) => update.mutate({ body: { focus } })}
      />
      <ErrorText error={update.error} />
    </>
  )
}
