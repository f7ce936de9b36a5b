import { FOCUSES } from '@demitasse/core'

import { Chip } from '@/components/ui'
import { joinDetails } from '@/lib/format'

export function FocusChip({ focus, isGoodFit }) {
  if (!focus) return null
  const { icon, label } = FOCUSES[focus]
  return (
    <Chip
      icon={icon}
      label={joinDetails(label, isGoodFit && 'good fit')}
      isHighlighted={isGoodFit}
    />
  )
}
