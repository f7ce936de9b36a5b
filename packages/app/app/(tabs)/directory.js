export { DirectoryScreen as default } from '@/components/directory/DirectoryScreen'
