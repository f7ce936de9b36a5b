import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from './IconButton'
import { Text } from './Text'

/** A modal bottom sheet, shown while it is mounted. */
export function Sheet({ title, onClose, footer, children }) {
  const insets = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1 justify-end md:justify-center"
          style={{ paddingTop: insets.top + 24 }}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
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
      </KeyboardAvoidingView>
    </Modal>
  )
}
