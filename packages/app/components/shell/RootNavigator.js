import { ThemeProvider } from '@react-navigation/native'
import { useIsRestoring } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import { Stack } from 'expo-router'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useMemo } from 'react'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { QueryContent } from '@/components/ui'
import { selectPhase } from '@/lib/meeting/selectors'
import { AccountContext, useAccountLoader } from '@/lib/session/account'

import { MemberLayer } from './MemberLayer'
import { Sidebar, useHasSidebar } from './Sidebar'
import { FONT_ASSETS, NAVIGATION_THEME } from './theme'

// When the stage changes, the navigator opens the first route that the new stage allows.
const ROUTE_GROUPS = [
  { stages: ['signed_out'], routes: ['sign-in'] },
  { stages: ['age_gate'], routes: ['age'] },
  { stages: ['profile_setup'], routes: ['setup'] },
  { stages: ['suspended'], routes: ['suspended'] },
  {
    stages: ['member'],
    routes: [
      '(tabs)',
      'profile/[id]',
      'chat/[id]',
      'chapter/[id]/index',
      'chapter/[id]/new-event',
      'event/[id]',
      'new-chapter',
      'join-chapter',
      'edit-profile',
      'blocked',
    ],
  },
  { stages: ['member', 'suspended'], routes: ['support', 'delete-account'] },
]

function RouteStack({ stage }) {
  const isCovered = useSelector((state) => selectPhase(state) !== 'idle')
  const hasSidebar = useHasSidebar()
  return (
    <View collapsable={false} aria-hidden={isCovered} inert={isCovered} className="flex-1 flex-row">
      {hasSidebar && stage === 'member' && <Sidebar />}
      <View role="main" className="flex-1">
        <Stack screenOptions={{ headerShown: false }}>
          {ROUTE_GROUPS.map(({ stages, routes }) => (
            <Stack.Protected key={routes[0]} guard={stages.includes(stage)}>
              {routes.map((name) => (
                <Stack.Screen key={name} name={name} />
              ))}
            </Stack.Protected>
          ))}
        </Stack>
      </View>
    </View>
  )
}

export function RootNavigator() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  const isRestoringCache = useIsRestoring()
  const { query, stage } = useAccountLoader()
  const account = useMemo(() => ({ ...query.data, stage }), [query.data, stage])
  const isReady = (areFontsLoaded || Boolean(fontError)) && !isRestoringCache

  useEffect(() => {
    if (isReady) hideSplashScreen()
  }, [isReady])

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <AccountContext value={account}>
        <StatusBar style="light" />
        <View className="flex-1 bg-background">
          {isReady &&
            (stage === 'loading' ? <QueryContent query={query} /> : <RouteStack stage={stage} />)}
          {isReady && stage === 'member' && <MemberLayer />}
        </View>
      </AccountContext>
    </ThemeProvider>
  )
}
