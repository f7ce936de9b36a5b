import { Button, ErrorText, ListRow } from '@/components/ui'
import { formatTime } from '@/lib/format'

import { useWatch } from './use-watch'

export function ActiveWatchRow() {
  const { watch, change } = useWatch()
  if (!watch) return null
  return (
    <>
      <ListRow
        icon="bell"
        title={`We will tell you when someone ${watch.chapterId ? 'from your chapter ' : ''}is here`}
        caption={`Until ${formatTime(watch.expiresAt)}, while the app is open`}
        trailing={
          <Button
            isCompact
            variant="link"
            label="Cancel"
            aria-label="Cancel alert"
            isLoading={change.isPending}
            onPress={() => change.mutate(null)}
          />
        }
      />
      <ErrorText error={change.error} />
    </>
  )
}
