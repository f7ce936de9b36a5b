import { View } from 'react-native'

import { COLUMN_CLASSES, ScrollContent } from '@/components/ui'

/** The scrolling content and pinned `footer` under the self-preview. */
export function StageBody({ footer, children }) {
  return (
    <>
      <ScrollContent>{children}</ScrollContent>
      <View className={`${COLUMN_CLASSES} gap-3 pb-4 pt-2`}>{footer}</View>
    </>
  )
}
