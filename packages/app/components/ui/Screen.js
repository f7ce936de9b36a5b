import { KeyboardAvoider } from '@demitasse/platform'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { goBack } from '@/lib/navigation'
import { selectIsOffline } from '@/lib/realtime/slice'

import { IconButton } from './IconButton'
import { LiveText } from './LiveText'
import { Text } from './Text'

export const COLUMN_CLASSES = 'w-full max-w-column self-center px-gutter'

function OfflineBar() {
  if (!useSelector(selectIsOffline)) return null
  return (
    <View className="bg-highest px-gutter py-1.5">
      <LiveText variant="caption" color="secondary" isCentered>
        You are offline. Showing what was saved.
      </LiveText>
    </View>
  )
}

function Header({ title, titleLineLimit = 1, caption, action, hasBackButton }) {
  return (
    <View className="border-b border-line">
      <View
        className={`${COLUMN_CLASSES} flex-row items-center gap-1 ${hasBackButton ? 'py-2' : 'py-4'}`}
      >
        {hasBackButton && (
          <IconButton icon="arrow-left" label="Back" onPress={goBack} className="-ml-3" />
        )}
        <View className="flex-1 pr-1">
          <Text
            role="heading"
            variant={hasBackButton ? 'headline' : 'title'}
            numberOfLines={titleLineLimit}
          >
            {title}
          </Text>
          {Boolean(caption) && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {caption}
            </Text>
          )}
        </View>
        {action}
      </View>
      <OfflineBar />
    </View>
  )
}

/**
 * The frame of every screen: safe areas, keyboard avoidance, a header when `title` is given and a
 * pinned `footer`. With `isTab` there is no back button and the tab bar covers the bottom inset.
 */
export function Screen({ isTab, hasBackButton = !isTab, footer, children, ...headerProps }) {
  const insets = useSafeAreaInsets()
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }}
    >
      <KeyboardAvoider>
        {Boolean(headerProps.title) && <Header hasBackButton={hasBackButton} {...headerProps} />}
        <View className="flex-1">{children}</View>
        {footer && <View className={`${COLUMN_CLASSES} gap-3 pb-4 pt-3`}>{footer}</View>}
      </KeyboardAvoider>
    </View>
  )
}

export function ScrollContent({ isCentered, children, ...props }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      {...props}
    >
      <View
        className={`${COLUMN_CLASSES} grow gap-4 py-gutter ${isCentered ? 'justify-center' : ''}`}
      >
        {children}
      </View>
    </ScrollView>
  )
}
