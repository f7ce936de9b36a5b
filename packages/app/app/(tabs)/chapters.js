export { ChaptersScreen as default } from '@/components/chapters/ChaptersScreen'
