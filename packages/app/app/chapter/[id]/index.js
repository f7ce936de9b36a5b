export { ChapterScreen as default } from '@/components/chapters/ChapterScreen'
