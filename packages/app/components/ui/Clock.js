import { formatClock } from '@/lib/format'

import { Text } from './Text'

export function Clock({ seconds, variant = 'display', ...props }) {
  return (
    <Text role="timer" variant={variant} style={{ fontVariant: ['tabular-nums'] }} {...props}>
      {formatClock(seconds)}
    </Text>
  )
}
