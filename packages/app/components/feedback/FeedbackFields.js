import { FEEDBACK_TAGS } from '@demitasse/core'
import { useWindowDimensions, View } from 'react-native'

import { ChipGroup, ListRow, PressableChip, SwitchRow } from '@/components/ui'
import { getShortName } from '@/lib/format'

import { RatingInput } from './RatingInput'

// On a shorter screen the tags would push the connection request out of view.
const COMPACT_HEIGHT = 740

/** `feedback` is the result of `useFeedback`. */
export function FeedbackFields({ partner, feedback: { draft, updateDraft, connectionState } }) {
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT

  function toggleTag(tag) {
    const otherTags = draft.tags.filter((other) => other !== tag)
    updateDraft({ tags: draft.tags.includes(tag) ? otherTags : [...otherTags, tag] })
  }

  return (
    <>
      <RatingInput value={draft.rating} onChange={(rating) => updateDraft({ rating })} />
      <View className={`gap-4 ${isCompact ? 'flex-col-reverse' : ''}`}>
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
      </View>
    </>
  )
}
