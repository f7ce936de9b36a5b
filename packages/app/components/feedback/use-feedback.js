import { feedbackInput, parseInput } from '@demitasse/protocol'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import { useApiQuery } from '@/lib/api/hooks'
import { invalidateTopics } from '@/lib/api/query-client'
import { useRuntime } from '@/lib/runtime-context'

// Refusals that are not shown: nothing is left to do, or the reason could reveal a report.
const IGNORED_CODES = ['already_requested', 'already_connected', 'member_unavailable']

/** The feedback draft for a call. Submitting an untouched draft sends nothing. */
export function useFeedback(callId, { onSubmitted }) {
  const { api, queryClient } = useRuntime()
  const [draft, setDraft] = useState({ rating: null, tags: [], shouldConnect: false })
  const connectionState =
    useApiQuery('getCall', { params: { id: callId } }).data?.connectionState ?? 'none'

  async function sendRequest() {
    try {
      await api.createConnectionRequest({ body: { callId } })
    } catch (error) {
      if (!IGNORED_CODES.includes(error.code)) throw error
    } finally {
      invalidateTopics(queryClient, ['connections'])
    }
  }

  const submission = useMutation({
    async mutationFn() {
      if (draft.shouldConnect && connectionState === 'none') await sendRequest()
      if (draft.rating === null && draft.tags.length === 0) return
      await api.submitFeedback({ params: { id: callId }, body: parseInput(feedbackInput, draft) })
    },
    onSuccess: () => onSubmitted(),
  })

  const updateDraft = (changes) => setDraft({ ...draft, ...changes })
  return { draft, updateDraft, connectionState, submission }
}
