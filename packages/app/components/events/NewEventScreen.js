import { LIMITS, TIMINGS } from '@demitasse/core'
import { DateTimeInput } from '@demitasse/platform'
import { eventInput } from '@demitasse/protocol'
import { router, useLocalSearchParams } from 'expo-router'
import moment from 'moment'
import { useController } from 'react-hook-form'
import { View } from 'react-native'

import {
  Field,
  FormScreen,
  FormTextField,
  IconButton,
  INPUT_CLASSES,
  LiveText,
  Text,
} from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'
import { formatCount } from '@/lib/format'
import { useSchemaForm } from '@/lib/use-schema-form'

function StartTimeField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'startsAt' })
  return (
    <Field label="Starts" note="Your local time" error={fieldState.error}>
      <DateTimeInput
        label="Starts"
        value={new Date(field.value)}
        onChange={(date) => field.onChange(date.toJSON() ?? '')}
        className={`${INPUT_CLASSES} border-line`}
      />
    </Field>
  )
}

function RoundsField({ form }) {
  const {
    field: { value: rounds, onChange },
  } = useController({ control: form.control, name: 'rounds' })
  const durationMs = rounds * TIMINGS.callDurationMs + (rounds - 1) * TIMINGS.eventBreakMs
  return (
    <Field label="Rounds" note={`About ${Math.ceil(durationMs / 60_000)} minutes in all`}>
      <View className="flex-row items-center justify-between rounded-button border border-line bg-raised p-1">
        <IconButton
          icon="minus"
          label="Fewer rounds"
          isDisabled={rounds === 1}
          onPress={() => onChange(rounds - 1)}
        />
        <LiveText>{formatCount(rounds, 'round')}</LiveText>
        <IconButton
          icon="plus"
          label="More rounds"
          isDisabled={rounds === LIMITS.eventRounds}
          onPress={() => onChange(rounds + 1)}
        />
      </View>
    </Field>
  )
}

export function NewEventScreen() {
  const { id } = useLocalSearchParams()
  const nextHour = moment().add(1, 'hour').startOf('hour').toISOString()
  const form = useSchemaForm(eventInput, { title: '', startsAt: nextHour, rounds: 6 })
  const creation = useApiMutation('createEvent', {
    invalidates: ['events'],
    onError: ({ code, message }) =>
      code === 'invalid_start_time' && form.setError('startsAt', { message }),
  })

  return (
    <FormScreen
      title="New event"
      form={form}
      mutation={creation}
      params={{ id }}
      submitLabel="Create event"
      onSaved={(event) => router.replace(`/event/${event.id}`)}
    >
      <FormTextField form={form} name="title" label="Title" placeholder="Thursday founders hour" />
      <StartTimeField form={form} />
      <RoundsField form={form} />
      <Text
        variant="detail"
        color="muted"
      >{`Each round lasts two minutes and uses no credits. An event holds up to ${LIMITS.eventAttendees} people.`}</Text>
    </FormScreen>
  )
}
