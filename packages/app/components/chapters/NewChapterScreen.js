import { LIMITS } from '@demitasse/core'
import { chapterInput } from '@demitasse/protocol'
import { router } from 'expo-router'

import { FormScreen, FormTextField, Text } from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'
import { useSchemaForm } from '@/lib/use-schema-form'

export function NewChapterScreen() {
  const form = useSchemaForm(chapterInput, { name: '', description: '' })
  const creation = useApiMutation('createChapter', { invalidates: ['chapters'] })
  return (
    <FormScreen
      title="New chapter"
      form={form}
      mutation={creation}
      submitLabel="Create chapter"
      onSaved={(chapter) => router.replace(`/chapter/${chapter.id}`)}
    >
      <FormTextField
        form={form}
        name="name"
        label="Name"
        placeholder="Lisbon Founders"
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="description"
        label="Description"
        placeholder="Who is it for?"
        multiline
        characterLimit={LIMITS.chapterDescriptionLength}
      />
      <Text variant="detail" color="muted">
        A chapter is private. People ask to join with your invite link, and you approve each one.
      </Text>
    </FormScreen>
  )
}
