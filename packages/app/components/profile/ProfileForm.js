import { LIMITS } from '@demitasse/core'
import { profileInput } from '@demitasse/protocol'
import { Controller } from 'react-hook-form'

import { FocusRow } from '@/components/focus/FocusRow'
import { Field, FormScreen, FormTextField } from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'
import { useAccount } from '@/lib/session/account'
import { useSchemaForm } from '@/lib/use-schema-form'

import { InterestsField } from './InterestsField'
import { LanguagesField } from './LanguagesField'
import { LinksField } from './LinksField'
import { PhotoField } from './PhotoField'

const EMPTY_PROFILE = {
  displayName: '',
  role: '',
  company: '',
  intro: '',
  focus: null,
  interests: [],
  languages: [],
  links: [],
}

function buildFormValues(profile) {
  const links = Array.from(
    { length: LIMITS.linkCount },
    (value, index) => profile.links[index] ?? '',
  )
  return { ...profile, links }
}

export function ProfileForm({ children, ...screenProps }) {
  const { profile } = useAccount()
  const form = useSchemaForm(profileInput, buildFormValues(profile ?? EMPTY_PROFILE))
  const update = useApiMutation('updateProfile', { invalidates: ['account'] })

  return (
    <FormScreen form={form} mutation={update} submitLabel="Save" {...screenProps}>
      <PhotoField />
      <FormTextField
        form={form}
        name="displayName"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="role"
        label="Role"
        placeholder="Founder, designer, student…"
      />
      <FormTextField form={form} name="company" label="Company" autoCapitalize="words" />
      <Field label="Networking focus">
        <Controller
          control={form.control}
          name="focus"
          render={({ field }) => (
            <FocusRow surface="raised" value={field.value} onChange={field.onChange} />
          )}
        />
      </Field>
      <FormTextField
        form={form}
        name="intro"
        label="Introduction"
        placeholder="What are you working on?"
        multiline
        characterLimit={LIMITS.introLength}
      />
      <InterestsField form={form} />
      <LanguagesField form={form} />
      <LinksField form={form} />
      {children}
    </FormScreen>
  )
}
