import { FEEDBACK_TAGS } from '@demitasse/core'

import { ChipGroup, ListRow, PressableChip, SwitchRow } from '@/components/ui'
import { getShortName } from '@/lib/format'

import { RatingInput } from './RatingInput'

/** `feedback` is the result of `useFeedback`. */
export function FeedbackFields({ partner, feedback: { draft, updateDraft, connectionState } }) {
  function toggleTag(tag) {
    const otherTags = draft.tags.filter((other) => other !== tag)
    updateDraft({ tags: draft.tags.includes(tag) ? otherTags : [...otherTags, tag] })
  }

  return (
    <>
      <RatingInput value={draft.rating} onChange={(rating) => updateDraft({ rating })} />
      <ChipGroup isCentered>
        {Object.entries(FEEDBACK_TAGS).map(([tag, label]) => (
          <PressableChip
            key={tag}
            label={label}
            isSelected={draft.tags.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </ChipGroup>
      {connectionState === 'none' && (
        <SwitchRow
          icon="user-plus"
          title="Send connection request"
          caption={`You can message once ${getShortName(partner)} accepts`}
          isOn={draft.shouldConnect}
          onChange={(shouldConnect) => updateDraft({ shouldConnect })}
        />
      )}
      {connectionState === 'requested' && (
        <ListRow icon="user-check" title="Connection request sent" />
      )}
      {connectionState === 'connected' && <ListRow icon="user-check" title="You are connected" />}
    </>
  )
}
