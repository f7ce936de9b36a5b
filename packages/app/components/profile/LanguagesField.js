import { getLanguageName, LIMITS, searchLanguages } from '@demitasse/core'
import { useState } from 'react'
import { useController } from 'react-hook-form'

import { ChipGroup, Field, Input, PressableChip } from '@/components/ui'

import { RemovableChips } from './RemovableChips'

const SUGGESTION_COUNT = 4

export function LanguagesField({ form }) {
  const {
    field: { value: languages, onChange },
  } = useController({ control: form.control, name: 'languages' })
  const [query, setQuery] = useState('')
  const hasQuery = query.trim() !== ''
  const suggestions = hasQuery
    ? searchLanguages(query)
        .filter((code) => !languages.includes(code))
        .slice(0, SUGGESTION_COUNT)
    : []
  const error =
    hasQuery && suggestions.length === 0 ? { message: 'No other language has that name.' } : null

  function addLanguage(code) {
    onChange([...languages, code])
    setQuery('')
  }

  return (
    <Field label="Languages" note={`${languages.length}/${LIMITS.languageCount}`} error={error}>
      <RemovableChips values={languages} getLabel={getLanguageName} onChange={onChange} />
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
          onChangeText={setQuery}
          onSubmitEditing={() => suggestions[0] && addLanguage(suggestions[0])}
        />
      )}
    </Field>
  )
}
