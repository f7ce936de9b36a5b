// Member profiles.
import { createProfileService } from './service.js'

export { requireActiveUser, requireProfile } from './service.js'
export { selectProfile, selectRelationship } from './store.js'

export function registerProfiles(context) {
  const service = createProfileService(context)

  context.router.addRoutes({
    updateProfile: ({ userId, body }) => service.updateProfile(userId, body),
    updateFocus: ({ userId, body }) => service.updateFocus(userId, body.focus),
    getProfile: ({ userId, params }) => service.getVisibleProfile(userId, params.id),
  })
}
