export { ThreadList as default } from '@/components/inbox/ThreadList'
