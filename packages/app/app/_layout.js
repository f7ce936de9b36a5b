export { ErrorBoundary } from '@/components/shell/ErrorBoundary'
export { RootNavigator as default } from '@/components/shell/RootNavigator'
