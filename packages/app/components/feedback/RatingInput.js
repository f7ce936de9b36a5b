import { COLORS } from '@demitasse/core'
import { View } from 'react-native'
import Svg, { Polygon } from 'react-native-svg'

import { Touchable } from '@/components/ui'

const RATINGS = [1, 2, 3, 4, 5]
const STAR_POINTS = '12,2 15,8.4 22,9.3 16.9,14.1 18.2,21 12,17.6 5.8,21 7.1,14.1 2,9.3 9,8.4'

export function RatingInput({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Rating" className="flex-row justify-center gap-1">
      {RATINGS.map((rating) => (
        <Touchable
          key={rating}
          role="radio"
          aria-checked={rating === value}
          aria-label={`${rating} of ${RATINGS.length} stars`}
          onPress={() => onChange(rating)}
          className="h-12 w-12 items-center justify-center"
        >
          <Svg width={36} height={36} viewBox="0 0 24 24">
            <Polygon
              points={STAR_POINTS}
              fill={rating <= value ? COLORS.accent : 'none'}
              stroke={rating <= value ? COLORS.accent : COLORS.muted}
              strokeWidth={1.6}
              strokeLinejoin="round"
            />
          </Svg>
        </Touchable>
      ))}
    </View>
  )
}
