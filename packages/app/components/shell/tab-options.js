import { COLORS, FONT_FAMILIES } from '@demitasse/core'

import { Icon } from '@/components/ui'
import { formatBadgeCount } from '@/lib/format'

export const TAB_BAR_HEIGHT = 60

export const TAB_SCREEN_OPTIONS = {
  headerShown: false,
  tabBarActiveTintColor: COLORS.accent,
  tabBarInactiveTintColor: COLORS.muted,
  tabBarLabelPosition: 'below-icon',
  tabBarLabelStyle: { fontSize: 11, lineHeight: 16 },
  tabBarBadgeStyle: {
    end: -9,
    color: COLORS.onAccent,
    fontFamily: FONT_FAMILIES.strong,
    fontSize: 11,
  },
}

export function describeTab({ title, unreadCount }) {
  return unreadCount ? `${title}, ${formatBadgeCount(unreadCount)} unread` : title
}

export function buildTabOptions({ title, icon, unreadCount }) {
  return {
    title,
    tabBarAccessibilityLabel: describeTab({ title, unreadCount }),
    tabBarBadge: unreadCount ? formatBadgeCount(unreadCount) : undefined,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={22} color={focused ? 'accent' : 'muted'} />
    ),
  }
}
