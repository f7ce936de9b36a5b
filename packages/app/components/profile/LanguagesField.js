import { foldText, getLanguageName, LIMITS, searchLanguages } from '@demitasse/core'
import { useState } from 'react'
import { useController } from 'react-hook-form'

import { ChipGroup, Field, Input, PressableChip } from '@/components/ui'
import { getListError } from '@/lib/use-schema-form'

import { RemovableChips } from './RemovableChips'

const SUGGESTION_COUNT = 4

/** The code that `query` names unambiguously, or else an empty code, which fails validation. */
function resolveLanguage(query) {
  const codes = searchLanguages(query)
  if (codes.length === 1) return codes[0]
  return codes.find((code) => foldText(getLanguageName(code)) === foldText(query)) ?? ''
}

/** The form's value includes the text still in the input, so Save never drops it. */
export function LanguagesField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'languages' })
  const [languages, setLanguages] = useState(field.value)
  const [query, setQuery] = useState('')
  const hasQuery = query.trim() !== ''
  const suggestions = hasQuery
    ? searchLanguages(query)
        .filter((code) => !languages.includes(code))
        .slice(0, SUGGESTION_COUNT)
    : []
  const error =
    hasQuery && suggestions.length === 0
      ? { message: 'No other language has that name.' }
      : getListError(fieldState)

  function updateValue(nextLanguages, nextQuery) {
    setLanguages(nextLanguages)
    setQuery(nextQuery)
    field.onChange(
      nextQuery.trim() ? [...nextLanguages, resolveLanguage(nextQuery)] : nextLanguages,
    )
  }

  const addLanguage = (code) => updateValue([...languages, code], '')

  return (
    <Field label="Languages" note={`${languages.length}/${LIMITS.languageCount}`} error={error}>
      <RemovableChips
        values={languages}
        getLabel={getLanguageName}
        onChange={(nextLanguages) => updateValue(nextLanguages, query)}
      />
      {/* Suggestions sit above the input, where the keyboard cannot cover them. */}
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map((code) => (
            <PressableChip
              key={code}
              icon="plus"
              label={getLanguageName(code)}
              aria-label={`Add ${getLanguageName(code)}`}
              onPress={() => addLanguage(code)}
            />
          ))}
        </ChipGroup>
      )}
      {languages.length < LIMITS.languageCount && (
        <Input
          label="Languages"
          placeholder="Search by name"
          autoCorrect={false}
          value={query}
          onChangeText={(text) => updateValue(languages, text)}
          onSubmitEditing={() => suggestions[0] && addLanguage(suggestions[0])}
        />
      )}
    </Field>
  )
}
