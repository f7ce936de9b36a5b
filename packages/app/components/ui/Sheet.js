import { KeyboardAvoider } from '@demitasse/platform'
import { createContext, useContext, useImperativeHandle, useRef } from 'react'
import { Modal, Pressable, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { usePressHandler } from '@/lib/use-press-handler'

import { IconButton } from './IconButton'
import { Text } from './Text'

// A ref to the `onClose` of the sheet on display, for Android's back button and the Escape key.
const CloseHandlerContext = createContext(null)

/**
 * One native modal for sheets that replace each other. iOS can leave the screen blocked when two
 * modals are presented or dismissed together.
 */
export function SheetGroup({ label, children }) {
  const closeHandlerRef = useRef(null)
  if (useContext(CloseHandlerContext)) return children
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={() => closeHandlerRef.current()}
    >
      <CloseHandlerContext value={closeHandlerRef}>
        <KeyboardAvoider>{children}</KeyboardAvoider>
      </CloseHandlerContext>
    </Modal>
  )
}

function SheetPanel({ title, onClose, footer, children }) {
  const insets = useSafeAreaInsets()
  const handleBackdropPress = usePressHandler(onClose)
  useImperativeHandle(useContext(CloseHandlerContext), () => onClose)
  return (
    <View className="flex-1 justify-end md:justify-center" style={{ paddingTop: insets.top + 24 }}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={handleBackdropPress}
        className="absolute inset-0 bg-background/80"
      />
      <View
        className="w-full max-w-column shrink self-center rounded-t-card border-t border-line bg-surface md:rounded-card md:border"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center py-2 pl-gutter pr-2">
          <Text role="heading" variant="headline" numberOfLines={2} className="flex-1">
            {title}
          </Text>
          <IconButton icon="x" label="Close" color="secondary" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-gutter pb-4"
        >
          {children}
        </ScrollView>
        {footer && <View className="gap-3 px-gutter pb-4 pt-2">{footer}</View>}
      </View>
    </View>
  )
}

/** A modal bottom sheet, shown while it is mounted. */
export function Sheet(props) {
  return (
    <SheetGroup label={props.title}>
      <SheetPanel {...props} />
    </SheetGroup>
  )
}
