export { InviteScreen as default } from '@/components/chapters/InviteScreen'
