import { View } from 'react-native'

import { Icon, IconCircle } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const SURFACE_CLASSES = {
  card: 'rounded-card bg-surface px-4 py-3.5',
  raised: 'rounded-button bg-raised p-3',
  none: '',
}

/** A title and caption between a leading icon or element and a trailing one. */
export function ListRow({
  icon,
  iconColor,
  leading,
  title,
  caption,
  lineLimit,
  trailing,
  surface = 'card',
  onPress,
  ...props
}) {
  const className = `min-h-touch flex-row items-center gap-3 ${SURFACE_CLASSES[surface]}`
  const content = (
    <>
      {icon ? <IconCircle name={icon} color={iconColor} /> : leading}
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={lineLimit}>
          {title}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color="muted" numberOfLines={lineLimit}>
            {caption}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </>
  )
  if (!onPress) return <View className={className}>{content}</View>
  return (
    <Touchable onPress={onPress} className={className} {...props}>
      {content}
    </Touchable>
  )
}

export function RadioRow({ isSelected, ...props }) {
  const indicator = (
    <Icon
      name={isSelected ? 'check-circle' : 'circle'}
      size={20}
      color={isSelected ? 'accent' : 'muted'}
    />
  )
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      surface="raised"
      trailing={indicator}
      {...props}
    />
  )
}
