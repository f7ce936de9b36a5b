export { InboxTabs as default } from '@/components/inbox/InboxTabs'
