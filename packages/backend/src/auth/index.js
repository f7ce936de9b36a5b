// Sign-in and sign-out.
import { createSignInService } from './sign-in.js'
import { deleteSession } from './store.js'

export { createAuthenticator, createSession } from './sessions.js'
export { deleteSignUpSessions, selectUser, selectUserByEmail } from './store.js'

export function registerAuth(context) {
  const { database, realtime, router } = context
  const signIn = createSignInService(context)

  router.addRoutes({
    requestCode: ({ body, request }) =>
      signIn.sendCode({ email: body.email, ipAddress: request.ip }),
    verifyCode: ({ body }) => signIn.verifyCode(body),
    async signOut({ session }) {
      await deleteSession(database, session.id)
      await realtime.disconnectSession(session)
    },
  })
}
