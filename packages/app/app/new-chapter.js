export { NewChapterScreen as default } from '@/components/chapters/NewChapterScreen'
