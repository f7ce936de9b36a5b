export { BlockedMembersScreen as default } from '@/components/safety/BlockedMembersScreen'
