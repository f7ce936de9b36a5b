import { normalizeIdentifier } from '@demitasse/core'
import { signUpInput } from '@demitasse/protocol'
import { useState } from 'react'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { Button, ErrorText, Screen, ScrollContent, StateMessage, TextField } from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'
import { sessionExpired } from '@/lib/session/slice'
import { startSession } from '@/lib/session/start-session'

const DATE_PARTS = [
  { name: 'day', label: 'Day', placeholder: 'DD' },
  { name: 'month', label: 'Month', placeholder: 'MM' },
  { name: 'year', label: 'Year', placeholder: 'YYYY' },
]

function formatBirthDate({ year, month, day }) {
  return [year, month, day].map((part) => normalizeIdentifier(part).padStart(2, '0')).join('-')
}

export function AgeGateScreen() {
  const dispatch = useDispatch()
  const [dateParts, setDateParts] = useState({ day: '', month: '', year: '' })
  const [validationIssue, setValidationIssue] = useState(null)
  const signUp = useApiMutation('signUp', {
    onSuccess: (session) => dispatch(startSession(session)),
  })
  const backButton = (
    <Button variant="plain" label="Back to sign-in" onPress={() => dispatch(sessionExpired())} />
  )

  function submitBirthDate() {
    const { data, error } = signUpInput.safeParse({ birthDate: formatBirthDate(dateParts) })
    setValidationIssue(error?.issues[0])
    if (data) signUp.mutate({ body: data })
  }

  if (signUp.error?.code === 'underage') {
    return (
      <Screen footer={backButton}>
        <ScrollContent isCentered>
          <StateMessage
            isProminent
            icon="slash"
            title="You cannot join yet"
            message={`${signUp.error.message} We made no account and kept none of your details.`}
          />
        </ScrollContent>
      </Screen>
    )
  }

  return (
    <Screen>
      <ScrollContent isCentered>
        <StateMessage
          isProminent
          icon="calendar"
          title="When were you born?"
          message="Demitasse is for adults. Other members never see this."
        />
        <View className="flex-row gap-3">
          {DATE_PARTS.map(({ name, label, placeholder }) => (
            <TextField
              key={name}
              label={label}
              placeholder={placeholder}
              inputMode="numeric"
              value={dateParts[name]}
              onChangeText={(text) => setDateParts({ ...dateParts, [name]: text })}
              onSubmitEditing={submitBirthDate}
              className="flex-1"
            />
          ))}
        </View>
        <ErrorText error={validationIssue ?? signUp.error} />
        <Button label="Continue" isLoading={signUp.isPending} onPress={submitBirthDate} />
        {backButton}
      </ScrollContent>
    </Screen>
  )
}
