import { ApiError } from '@demitasse/protocol'
import { notificationAsync } from 'expo-haptics'
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library'
import { AppState, BackHandler, Linking } from 'react-native'

import { attendance, entry, getTimeAfter, liveCall, match } from './support/records'
import { getRoomFrameProps, pressControl, renderApp } from './support/render-app'

const liveEvent = { ...attendance, state: 'live', round: 1, seat: 'paired' }

const expectControls = (controls) =>
  waitFor(() => expect(getRoomFrameProps().controls).toMatchObject(controls))

async function renderLiveCall(call = liveCall) {
  const app = renderApp({ activity: { call } })
  await screen.findByText('Ben Ito')
  return app
}

/** Calls the most recently registered handler, as Android does. Returns whether it handled it. */
function pressBackButton() {
  return act(async () => BackHandler.addEventListener.mock.lastCall[1]())
}

beforeEach(() => jest.spyOn(BackHandler, 'addEventListener'))

test('the frame of the self-preview is handed the room URL at the match', async () => {
  renderApp({ match })
  await pressControl('Start Speed Coffee')
  await screen.findByText('Looking for someone to meet')
  const previewFrame = screen.getByTestId('room-frame')

  await screen.findByText('2:00')

  await expectControls({ roomUrl: match.roomUrl })
  expect(screen.getByTestId('room-frame') === previewFrame).toBe(true)
})

test('a match is marked with a haptic', async () => {
  renderApp({ match })
  await pressControl('Start Speed Coffee')
  await screen.findByText('Ben Ito')
  expect(notificationAsync.mock.calls).toEqual([['success']])
})

test('at zero the call ends with a haptic, without a server event', async () => {
  await renderLiveCall({ ...liveCall, endsAt: getTimeAfter(3) })

  await act(() => jest.advanceTimersByTimeAsync(3000))

  expect(screen.getByText('How was your call with Ben?')).toBeOnTheScreen()
  expect(notificationAsync.mock.calls).toEqual([['warning']])
})

test('a denied permission sends no join and leads to the system settings', async () => {
  const { socket } = renderApp({ isMediaGranted: false })
  await pressControl('Start Speed Coffee')

  await pressControl('Open Settings')

  expect(Linking.openSettings).toHaveBeenCalled()
  expect(socket.sentEventNames).not.toContain('queue:join')
})

test('the back button cancels a search', async () => {
  const { socket } = renderApp({ activity: { entry } })
  await screen.findByText('Looking for someone to meet')

  expect(await pressBackButton()).toBe(true)

  expect(socket.sentEventNames).toContain('queue:cancel')
})

test('the back button asks before it ends a call', async () => {
  const { socket } = await renderLiveCall()

  await pressBackButton()
  expect(socket.sentEventNames).not.toContain('call:end')

  await pressControl('End call')
  await waitFor(() => expect(socket.sentEventNames).toContain('call:end'))
})

test('the frame is told to stop capturing before it unmounts', async () => {
  const { socket } = await renderLiveCall()

  act(() => socket.receiveEvent('call:ended', { ...liveCall, state: 'ended' }))

  expect(getRoomFrameProps().controls.isCapturing).toBe(false)
})

test('capture stops in the background', async () => {
  await renderLiveCall()
  const previousState = AppState.currentState

  await act(async () => {
    AppState.currentState = 'background'
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('background')
  })
  const { controls } = getRoomFrameProps()
  AppState.currentState = previousState

  expect(controls.isCapturing).toBe(false)
})

test('the WebView loads only the room page', async () => {
  await renderLiveCall()
  const { onShouldStartLoadWithRequest } = getRoomFrameProps()

  expect(onShouldStartLoadWithRequest({ url: 'https://api.example.com/room' })).toBe(true)
  expect(onShouldStartLoadWithRequest({ url: 'https://api.example.com.other.test/room' })).toBe(
    false,
  )
})

test('a crashed WebView is replaced and rejoins the call', async () => {
  await renderLiveCall()
  const crashedFrame = screen.getByTestId('room-frame')

  act(() => getRoomFrameProps().onRenderProcessGone())

  await expectControls({ roomUrl: liveCall.roomUrl })
  expect(screen.getByTestId('room-frame') === crashedFrame).toBe(false)
})

test('reconnecting adds no socket listeners', async () => {
  const { socket } = await renderLiveCall()
  const countListeners = () => socket.eventNames().map((name) => socket.listenerCount(name))
  const initialCounts = countListeners()

  await act(async () => {
    socket.emit('disconnect', 'transport close')
    socket.connect()
  })

  expect(countListeners()).toEqual(initialCounts)
})

test('a double tap does not press the button that appears under it', async () => {
  await renderLiveCall()
  const buildTap = (timestamp) => ({ nativeEvent: { pageX: 300, pageY: 700, timestamp } })

  fireEvent.press(screen.getByRole('button', { name: 'Report' }), buildTap(1000))
  fireEvent.press(screen.getByRole('button', { name: 'Close' }), buildTap(1200))

  expect(screen.getByText('What happened?')).toBeOnTheScreen()
})

test('Feedback closes without an error when the partner is no longer available', async () => {
  const { socket } = renderApp({
    activity: { call: { ...liveCall, state: 'ended' } },
    responses: { createConnectionRequest: new ApiError('member_unavailable') },
  })
  await pressControl(/Send connection request/, 'switch')

  await pressControl('Done')

  await waitFor(() => expect(socket.sentEventNames).toContain('activity:dismiss'))
})

test('a member who muted in a round can unmute in the break', async () => {
  const { socket } = renderApp({ activity: { event: liveEvent, call: liveCall } })
  await pressControl('Mute')
  act(() => socket.receiveEvent('call:ended', { ...liveCall, state: 'ended' }))
  await screen.findByText('You are muted')

  await pressControl('Turn on')

  await expectControls({ isMicrophoneOn: true })
})

describe('with a report form open when the next event round starts', () => {
  const nextMatch = { ...match, callId: entry.id, eventId: attendance.id, round: 2 }

  beforeEach(async () => {
    const { socket } = renderApp({
      activity: { event: liveEvent, call: { ...liveCall, state: 'ended' } },
    })
    await pressControl('Report')
    act(() => socket.receiveEvent('queue:matched', nextMatch))
  })

  test('the form says that the round has started', () => {
    expect(screen.getByText(/^Round 2 has started/)).toBeOnTheScreen()
  })

  test('the room is joined only after the form closes', async () => {
    expect(getRoomFrameProps().controls.roomUrl).toBeNull()

    await pressControl('Close')

    await expectControls({ roomUrl: nextMatch.roomUrl, isPaused: false })
  })
})
