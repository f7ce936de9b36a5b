import axios from 'axios'
import { Camera } from 'expo-camera'
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import * as SecureStore from 'expo-secure-store'
import { io } from 'socket.io-client'

import { AppProviders } from '@/components/shell/AppProviders'

import { createDelayedMatchSocket } from '../../../../test/stand-ins/delayed-match-socket'
import { createInMemoryServer } from '../../../../test/stand-ins/in-memory-server'
import { DEFAULT_RESPONSES, entry, NOW, user } from './records'

const IDLE_ACTIVITY = {
  serverTime: NOW,
  isOnOtherDevice: false,
  entry: null,
  call: null,
  event: null,
}
const MEMBER_SESSION = { token: 'token', userId: user.id }

/** Renders the whole app at `url` on the two stand-ins. `activity` is the first snapshot. */
export function renderApp({
  url = '/',
  session = MEMBER_SESSION,
  activity,
  match,
  responses,
  pushChannel,
  isMediaGranted = true,
} = {}) {
  const server = createInMemoryServer({ ...DEFAULT_RESPONSES, ...responses })
  const socketResponses = {
    'activity:sync': { ...IDLE_ACTIVITY, ...activity },
    'queue:join': entry,
    'availability:subscribe': { isSomeoneSearching: false },
  }
  const socket = createDelayedMatchSocket({ responses: socketResponses, match })

  jest.clearAllMocks()
  axios.defaults.adapter = server.handleRequest
  io.mockReturnValue(socket)
  SecureStore.getItem.mockReturnValue(JSON.stringify(session))
  for (const requestPermission of Object.values(Camera)) {
    requestPermission.mockResolvedValue({ granted: isMediaGranted })
  }

  function Wrapper({ children }) {
    return (
      <AppProviders apiUrl="https://api.example.com" pushChannel={pushChannel}>
        {children}
      </AppProviders>
    )
  }
  renderRouter('./app', { initialUrl: url, wrapper: Wrapper })
  return { server, socket }
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }), { nativeEvent: {} })
}

export const getRoomFrameProps = () =>
  screen.getByTestId('room-frame', { includeHiddenElements: true }).props
