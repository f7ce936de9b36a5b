export { NewEventScreen as default } from '@/components/events/NewEventScreen'
