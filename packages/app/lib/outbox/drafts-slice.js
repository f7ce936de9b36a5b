// Unsent composer text by thread id, kept while the member visits other screens.
import { createSlice } from '@reduxjs/toolkit'

import { isSessionEnd } from '@/lib/session/slice'

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftChanged: (drafts, { payload: { threadId, text } }) => ({ ...drafts, [threadId]: text }),
  },
  extraReducers: (builder) => builder.addMatcher(isSessionEnd, () => ({})),
})

export const { draftChanged } = draftsSlice.actions
