import { Icon } from './Icon'
import { Touchable } from './Touchable'

export function IconButton({
  icon,
  label,
  color = 'primary',
  isDisabled,
  onPress,
  className = '',
  children,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-touch w-touch items-center justify-center rounded-full ${isDisabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      <Icon name={icon} size={20} color={color} />
      {children}
    </Touchable>
  )
}
