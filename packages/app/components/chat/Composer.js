import { useUnloadConfirmation } from '@demitasse/platform'
import { messageInput } from '@demitasse/protocol'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { ErrorText, IconButton, Input } from '@/components/ui'
import { draftChanged } from '@/lib/outbox/drafts-slice'
import { messageQueued } from '@/lib/outbox/slice'
import { useAccount } from '@/lib/session/account'

export function Composer({ threadId }) {
  const dispatch = useDispatch()
  const { user } = useAccount()
  const draft = useSelector((state) => state.drafts[threadId] ?? '')
  const { data: body, error } = messageInput.shape.body.safeParse(draft)
  const issue = draft.trim() === '' ? null : error?.issues[0]
  const setDraft = (text) => dispatch(draftChanged({ threadId, text }))
  useUnloadConfirmation(draft !== '')

  function sendMessage() {
    dispatch(messageQueued({ threadId, senderId: user.id, body }))
    setDraft('')
  }

  // Only a browser reports `shiftKey`, so Enter on a phone's keyboard still adds a line.
  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent
    if (key !== 'Enter' || shiftKey !== false || isComposing) return
    event.preventDefault()
    if (body) sendMessage()
  }

  return (
    <>
      <ErrorText error={issue} />
      <View className="flex-row items-end gap-2">
        <Input
          label="Message"
          placeholder="Write a message"
          multiline
          hasError={Boolean(issue)}
          value={draft}
          onChangeText={setDraft}
          onKeyPress={sendOnEnter}
          className="max-h-32 min-w-0 flex-1 web:[field-sizing:content]"
        />
        <IconButton
          icon="send"
          label="Send"
          color="onAccent"
          isDisabled={!body}
          onPress={sendMessage}
          className="mb-0.5 bg-accent"
        />
      </View>
    </>
  )
}
