export { NotificationList as default } from '@/components/inbox/NotificationList'
