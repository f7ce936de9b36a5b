import { Text as NativeText } from 'react-native'

const VARIANT_CLASSES = {
  display: 'font-strong text-display',
  title: 'font-strong text-title',
  headline: 'font-strong text-headline',
  body: 'font-regular text-body',
  bodyStrong: 'font-strong text-body',
  label: 'font-medium text-label',
  detail: 'font-regular text-label',
  caption: 'font-regular text-caption',
  captionStrong: 'font-strong text-caption',
}

const COLOR_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  onDanger: 'text-onDanger',
  success: 'text-success',
  error: 'text-error',
}

export function Text({
  variant = 'body',
  color = 'primary',
  isCentered,
  className = '',
  ...props
}) {
  const alignment = isCentered ? 'text-center' : 'text-left'
  return (
    <NativeText
      className={`min-w-0 max-w-full ${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${alignment} ${className}`}
      {...props}
    />
  )
}
