import { COLORS } from '@demitasse/core'
import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

const PULSE_DURATION_MS = 3200
const PULSE_OFFSETS = [0, 1 / 3, 2 / 3]

function Pulse({ cycle, offset, size }) {
  const animatedStyle = useAnimatedStyle(() => {
    const progress = (cycle.get() + offset) % 1
    return { opacity: 0.22 * (1 - progress), transform: [{ scale: 0.8 + 0.25 * progress }] }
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

export default function SearchPulses({ size }) {
  const cycle = useSharedValue(0)

  // Reanimated skips the animation when the system asks for reduced motion.
  useEffect(() => {
    cycle.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS, easing: Easing.linear }), -1))
  }, [cycle])

  return PULSE_OFFSETS.map((offset) => (
    <Pulse key={offset} cycle={cycle} offset={offset} size={size} />
  ))
}
