import { COLORS } from '@demitasse/core'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'

import { useSecondsUntil } from '@/lib/realtime/hooks'

const PULSE_DURATION_MS = 3200
const PULSE_OFFSETS = [0, 1 / 3, 2 / 3]
const RING_WIDTH = 4

function Pulse({ cycle, offset, size }) {
  const animatedStyle = useAnimatedStyle(() => {
    const progress = (cycle.get() + offset) % 1
    return { opacity: 0.22 * (1 - progress), transform: [{ scale: 0.7 + 0.3 * progress }] }
  })
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { borderRadius: size / 2, backgroundColor: COLORS.accent },
        animatedStyle,
      ]}
    />
  )
}

function ProgressRing({ entry, size }) {
  const remainingSeconds = useSecondsUntil(entry?.expiresAt)
  const remainingFraction = entry
    ? (1000 * remainingSeconds) / (Date.parse(entry.expiresAt) - Date.parse(entry.enqueuedAt))
    : 1
  const radius = size * 0.38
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
  const cycle = useSharedValue(0)

  // Reanimated skips the animation when the system asks for reduced motion.
  useEffect(() => {
    cycle.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS, easing: Easing.linear }), -1))
  }, [cycle])

  return (
    <View aria-hidden className="absolute" style={{ width: size, height: size }}>
      {PULSE_OFFSETS.map((offset) => (
        <Pulse key={offset} cycle={cycle} offset={offset} size={size} />
      ))}
      <ProgressRing entry={entry} size={size} />
    </View>
  )
}
