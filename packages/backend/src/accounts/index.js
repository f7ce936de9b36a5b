// The member's own account.
import { selectUser } from '../auth/index.js'
import { selectProfile } from '../profiles/index.js'
import { createAccountService } from './service.js'
import * as store from './store.js'

export function registerAccounts(context, features) {
  const { database, router, sweep } = context
  const service = createAccountService(context, features)

  sweep.addDeadlineJob({
    name: 'suspensions',
    deadlineSql: store.STATUS_CHANGE_DEADLINE_SQL,
    run: service.enforceStatusChanges,
  })
  router.addRoutes({
    signUp: ({ session, body }) =>
      service.createAccount({ email: session.signUpEmail, birthDate: body.birthDate }),
    async getAccount({ userId }) {
      const [user, profile] = await Promise.all([
        selectUser(database, userId),
        selectProfile(database, userId),
      ])
      return { user, profile }
    },
    getCredits: ({ userId }) => store.selectCredits(database, userId),
    updatePreferences: ({ userId, body }) => store.updatePreferences(database, userId, body),
    deleteAccount: ({ userId }) => service.deleteAccount(userId),
  })
}
