import { ChipGroup, PressableChip } from '@/components/ui'

export function RemovableChips({ values, getLabel = String, onChange }) {
  if (values.length === 0) return null
  return (
    <ChipGroup>
      {values.map((value) => (
        <PressableChip
          key={value}
          icon="x"
          label={getLabel(value)}
          aria-label={`Remove ${getLabel(value)}`}
          onPress={() => onChange(values.filter((other) => other !== value))}
        />
      ))}
    </ChipGroup>
  )
}
