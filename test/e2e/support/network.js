/**
 * Lets a test cut the page off from the API and sockets while the app's own files still load,
 * as they do for an installed app. Call it before the page navigates.
 */
async function installNetworkSwitch(page) {
  const sockets = []
  let isOffline = false

  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => (isOffline ? route.abort() : route.fallback()),
  )
  await page.routeWebSocket(/socket\.io/, (socket) => {
    // An unparsable packet fails the attempt at once; a plain close would wait for the timeout.
    if (isOffline) socket.send('offline')
    else sockets.push(socket.connectToServer(), socket)
  })

  return {
    async goOffline() {
      isOffline = true
      await Promise.all(sockets.splice(0).map((socket) => socket.close()))
    },
    goOnline() {
      isOffline = false
    },
  }
}

/** Opens the app with a network switch and returns `{page, goOffline, goOnline}`. */
export async function openWithNetworkSwitch(openApp, member, options) {
  let networkSwitch
  const preparePage = async (page) => (networkSwitch = await installNetworkSwitch(page))
  const page = await openApp(member, { ...options, preparePage })
  return { page, ...networkSwitch }
}

/** Discards the page's outgoing socket messages that contain `text`. */
export function dropSocketMessages(page, text) {
  return page.routeWebSocket(/socket\.io/, (socket) => {
    const upstream = socket.connectToServer()
    socket.onMessage((message) => message.includes(text) || upstream.send(message))
  })
}
