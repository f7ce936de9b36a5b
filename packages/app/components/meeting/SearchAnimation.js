import { COLORS } from '@demitasse/core'
import { lazy, Suspense } from 'react'
import { View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { useSecondsUntil } from '@/lib/realtime/hooks'

const RING_WIDTH = 4

// Loading on demand keeps Reanimated out of the web client's first download. The pulses are
// decorative, so a failed download leaves them out.
const SearchPulses = lazy(() => import('./SearchPulses').catch(() => ({ default: () => null })))

function ProgressRing({ entry, size }) {
  const remainingSeconds = useSecondsUntil(entry?.expiresAt)
  const remainingFraction = entry
    ? (1000 * remainingSeconds) / (Date.parse(entry.expiresAt) - Date.parse(entry.enqueuedAt))
    : 1
  const radius = size * 0.365
  const circumference = 2 * Math.PI * radius
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth: RING_WIDTH,
  }
  return (
    <View className="-rotate-90">
      <Svg width={size} height={size}>
        <Circle {...circleProps} r={radius + 2 * RING_WIDTH} fill={COLORS.background} />
        <Circle {...circleProps} stroke={COLORS.line} />
        <Circle
          {...circleProps}
          stroke={COLORS.accent}
          strokeLinecap="round"
          strokeDasharray={circumference}
          strokeDashoffset={circumference * Math.min(1, Math.max(0, remainingFraction))}
        />
      </Svg>
    </View>
  )
}

/** Pulses around the self-preview, and a ring that fills as the search runs out. */
export function SearchAnimation({ entry, size }) {
  return (
    <View aria-hidden className="absolute" style={{ width: size, height: size }}>
      <Suspense>{entry?.state === 'waiting' && <SearchPulses size={size} />}</Suspense>
      <ProgressRing entry={entry} size={size} />
    </View>
  )
}
