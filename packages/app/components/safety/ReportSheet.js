import { LIMITS, REPORT_REASONS } from '@demitasse/core'
import { reportInput } from '@demitasse/protocol'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'

import {
  Button,
  ConfirmSheet,
  ErrorText,
  Field,
  FormTextField,
  RadioRow,
  Sheet,
  SheetGroup,
  StateMessage,
  Text,
} from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'
import { getShortName } from '@/lib/format'
import { useSchemaForm } from '@/lib/use-schema-form'

function ReasonField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'reason' })
  return (
    <Field label="What happened?" error={fieldState.error}>
      <View role="radiogroup" aria-label="Reason" className="gap-2">
        {Object.entries(REPORT_REASONS).map(([reason, label]) => (
          <RadioRow
            key={reason}
            title={label}
            isSelected={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </View>
    </Field>
  )
}

function ReportSteps({ member, callId = null, notice, onSubmitted, onClose }) {
  const form = useSchemaForm(reportInput, {
    reportedId: member.userId,
    callId,
    reason: null,
    text: '',
  })
  const report = useApiMutation('createReport', { onSuccess: onSubmitted })
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const name = getShortName(member)
  const closeSheet = () => onClose({ isSubmitted: report.isSuccess })
  const requestClose = () => (form.getValues('text') ? setIsConfirmingDiscard(true) : closeSheet())

  if (report.isSuccess) {
    return (
      <Sheet
        title="Report sent"
        onClose={closeSheet}
        footer={
          <>
            {notice}
            <Button label="Done" onPress={closeSheet} />
          </>
        }
      >
        <StateMessage
          icon="shield"
          title="Thank you for telling us"
          message={`We will review it. You and ${name} will not be matched or able to message again.`}
        />
      </Sheet>
    )
  }

  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        title="Discard this report?"
        message="It has not been sent."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={closeSheet}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    )
  }

  const footer = (
    <>
      {notice}
      <ErrorText error={report.error} />
      <Button
        variant="danger"
        label="Submit report"
        isLoading={report.isPending}
        onPress={form.handleSubmit((body) => report.mutate({ body }))}
      />
    </>
  )
  return (
    <Sheet title={`Report ${name}`} onClose={requestClose} footer={footer}>
      <Text variant="detail" color="secondary">
        They cannot see or hear you here, and they are not told. A report ends any call and keeps
        you two apart.
      </Text>
      <ReasonField form={form} />
      <FormTextField
        form={form}
        name="text"
        label="Details (optional)"
        multiline
        characterLimit={LIMITS.reportLength}
      />
    </Sheet>
  )
}

/**
 * Takes `member`, `callId`, a `notice` element to pin above the button, `onSubmitted`, and `onClose`,
 * which receives `{isSubmitted}`.
 */
export function ReportSheet(props) {
  return (
    <SheetGroup label="Report">
      <ReportSteps {...props} />
    </SheetGroup>
  )
}
