import { COLORS } from '@demitasse/core'
import Feather from '@expo/vector-icons/Feather'
import { View } from 'react-native'

export function Icon({ name, size = 18, color = 'primary' }) {
  return <Feather aria-hidden name={name} size={size} color={COLORS[color]} />
}

export function IconCircle({ name, color = 'accent', isLarge }) {
  return (
    <View
      className={`items-center justify-center rounded-full bg-highest ${isLarge ? 'h-16 w-16' : 'h-10 w-10'}`}
    >
      <Icon name={name} size={isLarge ? 28 : 18} color={color} />
    </View>
  )
}
