import { View } from 'react-native'

export function Card({ className = '', ...props }) {
  return <View className={`gap-3 rounded-card bg-surface p-4 ${className}`} {...props} />
}
