import { router } from 'expo-router'
import { useState } from 'react'

import { ConfirmSheet, IconButton, ListRow, Sheet, SheetGroup } from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'
import { getShortName } from '@/lib/format'
import { returnToTabs } from '@/lib/navigation'

import { ReportSheet } from './ReportSheet'

/** The header menu of a screen about one member. A report or block returns to the tabs. */
export function SafetyMenu({ member, hasProfileLink }) {
  const [openSheet, setOpenSheet] = useState(null)
  const block = useApiMutation('blockMember', { onSuccess: leaveScreen })
  const name = getShortName(member)
  const closeSheet = () => setOpenSheet(null)

  function leaveScreen() {
    setOpenSheet(null)
    returnToTabs()
  }

  function openProfile() {
    closeSheet()
    router.push(`/profile/${member.userId}`)
  }

  const sheets = {
    menu: (
      <Sheet title={member.displayName} onClose={closeSheet}>
        {hasProfileLink && (
          <ListRow surface="raised" icon="user" title="View profile" onPress={openProfile} />
        )}
        <ListRow
          surface="raised"
          icon="flag"
          title="Report"
          onPress={() => setOpenSheet('report')}
        />
        <ListRow
          surface="raised"
          icon="slash"
          title="Block"
          onPress={() => setOpenSheet('block')}
        />
      </Sheet>
    ),
    report: (
      <ReportSheet
        member={member}
        onClose={({ isSubmitted }) => (isSubmitted ? leaveScreen() : closeSheet())}
      />
    ),
    block: (
      <ConfirmSheet
        title={`Block ${name}?`}
        message="You will not be matched or able to message each other. They are not told, and you can undo it in Settings."
        confirmLabel="Block member"
        mutation={block}
        onConfirm={() => block.mutate({ params: { id: member.userId } })}
        onClose={closeSheet}
      />
    ),
  }

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label="More options"
        onPress={() => setOpenSheet('menu')}
        className="-mr-3"
      />
      {openSheet && <SheetGroup label={member.displayName}>{sheets[openSheet]}</SheetGroup>}
    </>
  )
}
