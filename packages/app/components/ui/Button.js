import { COLORS } from '@demitasse/core'
import { ActivityIndicator } from 'react-native'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const VARIANTS = {
  primary: { background: 'bg-accent', color: 'onAccent' },
  secondary: { background: 'bg-raised', color: 'primary' },
  danger: { background: 'bg-danger', color: 'onDanger' },
  plain: { background: 'bg-transparent', color: 'secondary' },
  link: { background: 'bg-transparent', color: 'accent' },
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  onPress,
  className = '',
  ...props
}) {
  const { background, color } = VARIANTS[variant]
  const size = isCompact ? 'min-h-touch px-3' : 'min-h-[52px] px-4'
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={Boolean(isDisabled || isLoading)}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-button py-2 ${size} ${background} ${isDisabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={COLORS[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} size={isCompact ? 16 : 18} />}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={color}
        isCentered
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  )
}
