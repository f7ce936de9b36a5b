import { ConfirmButton } from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'
import { goToTab } from '@/lib/navigation'

function describeConsequence({ membership, memberIds }) {
  if (membership !== 'owner') return 'You will need an invite and approval to come back.'
  if (memberIds.length === 1) {
    return 'You are its only member, so the chapter and its events are deleted.'
  }
  return 'The longest-standing member becomes its owner.'
}

export function LeaveChapterButton({ chapter }) {
  const departure = useApiMutation('leaveChapter', {
    invalidates: ['chapters', 'events'],
    onSuccess: () => goToTab('/chapters'),
  })
  const confirmation = {
    title: 'Leave this chapter?',
    message: describeConsequence(chapter),
    confirmLabel: 'Leave chapter',
  }
  return (
    <ConfirmButton
      label="Leave"
      className="-mr-3"
      confirmation={confirmation}
      mutation={departure}
      input={{ params: { id: chapter.id } }}
    />
  )
}
