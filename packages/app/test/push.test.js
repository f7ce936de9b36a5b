import * as Notifications from 'expo-notifications'
import { act, screen, waitFor } from 'expo-router/testing-library'
import { Platform } from 'react-native'

import { localPushChannel } from '../../../dev/app/local-push-channel'
import { notification } from './support/records'
import { renderApp } from './support/render-app'

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}))

const data = { type: notification.type, refId: notification.refId }

async function receiveNotification({ granted = true, responses } = {}) {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted })
  Notifications.getPermissionsAsync.mockResolvedValue({ granted })
  const app = renderApp({ url: '/inbox/notifications', pushChannel: localPushChannel, responses })
  await screen.findByText('Ben Ito sent you a message')
  await act(async () => app.socket.receiveEvent('notification:new', notification))
  return app
}

test('a socket event raises an on-device notification', async () => {
  await receiveNotification()
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content.data).toEqual(data)
})

test('a disabled toggle raises none', async () => {
  const notificationPrefs = { match: true, message: false, event: true }
  await receiveNotification({ responses: { getNotificationPrefs: { notificationPrefs } } })
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled()
})

test('with permission denied the device has no token and the Notifications tab still works', async () => {
  const { server } = await receiveNotification({ granted: false })

  await waitFor(() =>
    expect(server.requests).toContainEqual({
      name: 'updateDevice',
      body: { platform: Platform.OS, pushToken: null },
    }),
  )
  expect(screen.getByText('New')).toBeOnTheScreen()
})

test('tapping a notification opens what it refers to', async () => {
  await receiveNotification()
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall

  await act(async () => handleResponse({ notification: { request: { content: { data } } } }))

  expect(await screen.findByText('Good to meet you')).toBeOnTheScreen()
})
