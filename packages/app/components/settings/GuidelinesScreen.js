import { ListRow, Screen, ScrollContent, Section } from '@/components/ui'

export function GuidelinesScreen() {
  return (
    <Screen title="Guidelines and data">
      <ScrollContent>
        <Section title="Community guidelines">
          <ListRow
            icon="user-check"
            title="Be yourself"
            caption="Use your real name and role. You must be 18 or over."
          />
          <ListRow
            icon="heart"
            title="Be respectful"
            caption="No harassment, hate or sexual content. Do not record a call."
          />
          <ListRow
            icon="message-circle"
            title="Share the two minutes"
            caption="Listen as much as you talk. No spam or hard selling."
          />
          <ListRow
            icon="flag"
            title="Tell us when something is wrong"
            caption="Report or block at any time. Breaking these rules can suspend an account."
          />
        </Section>
        <Section title="What we keep">
          <ListRow
            icon="lock"
            title="Your account"
            caption="Your e-mail address and date of birth. Other members never see them."
          />
          <ListRow
            icon="user"
            title="Your profile"
            caption="Shown to your matches, your connections and chapters you join or ask to join."
          />
          <ListRow
            icon="video"
            title="Your calls"
            caption="Who you met, when, and your private rating. We never record picture or sound. Searches are kept for 90 days."
          />
          <ListRow
            icon="inbox"
            title="What you write"
            caption="Messages, reports and support requests are stored on our server and encrypted in transit."
          />
        </Section>
      </ScrollContent>
    </Screen>
  )
}
