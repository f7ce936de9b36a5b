export { RequestList as default } from '@/components/inbox/RequestList'
