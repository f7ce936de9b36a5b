import { COLORS } from '@demitasse/core'
import { View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

/** A gradient that fills its parent, darkest at `edge`, to keep text readable over video. */
export function Scrim({ edge }) {
  const gradientId = `scrim-${edge}`
  const [startY, endY] = edge === 'top' ? [0, 1] : [1, 0]
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={startY} y2={endY}>
            <Stop offset={0} stopColor={COLORS.background} stopOpacity={0.95} />
            <Stop offset={0.55} stopColor={COLORS.background} stopOpacity={0.65} />
            <Stop offset={1} stopColor={COLORS.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}
