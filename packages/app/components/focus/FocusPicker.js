import { FOCUS_VALUES, FOCUSES } from '@demitasse/core'
import { View } from 'react-native'

import { Button, RadioRow, Sheet, Text } from '@/components/ui'
import { formatFittingFocuses } from '@/lib/format'

export function FocusPicker({ value, onSelect, onClose }) {
  return (
    <Sheet title="What brings you here?" onClose={onClose}>
      <Text variant="detail" color="secondary">
        Your partner sees your focus, and you both get an opener to match. Change it any time.
      </Text>
      <View role="radiogroup" aria-label="Networking focus" className="gap-2">
        {FOCUS_VALUES.map((focus) => (
          <RadioRow
            key={focus}
            icon={FOCUSES[focus].icon}
            title={FOCUSES[focus].label}
            caption={`${FOCUSES[focus].meaning}\nFits ${formatFittingFocuses(focus)}`}
            isSelected={focus === value}
            onPress={() => onSelect(focus)}
          />
        ))}
      </View>
      <Button isCompact variant="plain" label="No focus for now" onPress={() => onSelect(null)} />
    </Sheet>
  )
}
