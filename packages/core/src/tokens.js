// Design tokens for the app's Tailwind theme, its native config and the room page.
export const COLORS = {
  background: '#14100e',
  surface: '#1f1916',
  raised: '#2a221d',
  highest: '#352b24',
  line: '#3a2f28',
  track: '#6b5a4e',
  primary: '#f6efe8',
  secondary: '#c4b7ab',
  muted: '#a39587',
  accent: '#f2a93b',
  accentTint: '#3a2913',
  onAccent: '#1a1207',
  success: '#5fcf8f',
  error: '#ff8a80',
  danger: '#cf3a32',
  onDanger: '#ffffff',
}

// [font size, line height] in pixels.
export const TYPE_SCALE = {
  display: [32, 40],
  title: [24, 32],
  headline: [20, 28],
  body: [16, 24],
  label: [14, 20],
  caption: [12, 16],
}

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  strong: 'Inter_600SemiBold',
}

export const LAYOUT = {
  gutter: 20,
  cardRadius: 16,
  buttonRadius: 12,
  touchTarget: 44,
  columnWidth: 640,
  sidebarWidth: 240,
  sidebarBreakpoint: 900,
}
