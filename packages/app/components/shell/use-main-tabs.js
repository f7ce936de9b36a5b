import { useApiQuery } from '@/lib/api/hooks'

/** The items of the tab bar and the sidebar. `name` is the route's name under `app/(tabs)`. */
export function useMainTabs() {
  const unreadCount = useApiQuery('getUnreadCounts').data?.total
  return [
    { name: 'index', path: '/', title: 'Home', icon: 'coffee' },
    { name: 'inbox', path: '/inbox', title: 'Inbox', icon: 'inbox', unreadCount },
    { name: 'directory', path: '/directory', title: 'Directory', icon: 'book-open' },
    { name: 'chapters', path: '/chapters', title: 'Chapters', icon: 'users' },
    { name: 'settings', path: '/settings', title: 'Settings', icon: 'settings' },
  ]
}
