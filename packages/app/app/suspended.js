export { SuspendedScreen as default } from '@/components/safety/SuspendedScreen'
