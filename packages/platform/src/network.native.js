import NetInfo from '@react-native-community/netinfo'

// NetInfo's reachability check would otherwise poll a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false })

export function subscribeToNetwork(onChange) {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false))
}
