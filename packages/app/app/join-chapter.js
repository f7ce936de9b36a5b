export { JoinChapterScreen as default } from '@/components/chapters/JoinChapterScreen'
