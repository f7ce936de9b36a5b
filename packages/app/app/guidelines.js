export { GuidelinesScreen as default } from '@/components/settings/GuidelinesScreen'
