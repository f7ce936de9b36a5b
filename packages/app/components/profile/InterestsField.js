import { LIMITS } from '@demitasse/core'
import { profileInput } from '@demitasse/protocol'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'

import { Field, IconButton, Input } from '@/components/ui'
import { getListError } from '@/lib/use-schema-form'

import { RemovableChips } from './RemovableChips'

function splitInterests(text) {
  return text.split(/[,，、]/).filter((part) => part.trim() !== '')
}

/** The form's value includes the text still in the input, so Save never drops it. */
export function InterestsField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'interests' })
  const [chips, setChips] = useState(field.value)
  const [draft, setDraft] = useState('')

  function updateValue(nextChips, nextDraft) {
    setChips(nextChips)
    setDraft(nextDraft)
    form.clearErrors('interests')
    field.onChange([...nextChips, ...splitInterests(nextDraft)])
  }

  function addDraft() {
    const { data, error } = profileInput.shape.interests.safeParse(field.value)
    if (error) form.setError('interests', { message: error.issues[0].message })
    else updateValue(data, '')
  }

  const error = getListError(fieldState)
  return (
    <Field label="Interests" note={`${chips.length}/${LIMITS.interestCount}`} error={error}>
      <RemovableChips values={chips} onChange={(nextChips) => updateValue(nextChips, draft)} />
      <View className="flex-row items-center gap-2">
        <Input
          label="Interests"
          placeholder="Climate, hardware…"
          value={draft}
          hasError={Boolean(error)}
          onChangeText={(text) => updateValue(chips, text)}
          onSubmitEditing={addDraft}
          submitBehavior="submit"
          blurOnSubmit={false}
          className="min-w-0 flex-1"
        />
        <IconButton icon="plus" label="Add interest" onPress={addDraft} className="bg-raised" />
      </View>
    </Field>
  )
}
