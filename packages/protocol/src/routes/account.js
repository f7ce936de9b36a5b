import * as z from 'zod'

import { focusSchema, idSchema, pairIdSchema } from '../fields.js'
import {
  accountDeletionInput,
  codeRequestInput,
  codeVerificationInput,
  profileInput,
  signUpInput,
} from '../inputs.js'
import { notificationPrefsRecord, profileRecord, userRecord } from '../records.js'
import { defineRoute, idParams } from './define-route.js'

const sessionRecord = z.object({ token: z.string(), user: userRecord.nullable() })
const platformSchema = z.enum(['ios', 'android', 'web'])

export const ACCOUNT_ROUTES = {
  getHealth: defineRoute('GET /health', 'Check that the database answers', {
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  requestCode: defineRoute('POST /auth/code', 'E-mail a one-time code', {
    access: 'public',
    body: codeRequestInput,
  }),
  verifyCode: defineRoute('POST /auth/verify', 'Exchange a code for a session or sign-up token', {
    access: 'public',
    body: codeVerificationInput,
    response: sessionRecord,
  }),
  signUp: defineRoute('POST /auth/signup', 'Create an account for an adult', {
    access: 'signup',
    body: signUpInput,
    response: sessionRecord,
  }),
  signOut: defineRoute('POST /auth/signout', 'Revoke this session', { access: 'account' }),

  getAccount: defineRoute('GET /me', 'Read the account and its profile', {
    access: 'account',
    topic: 'account',
    response: z.object({ user: userRecord, profile: profileRecord.nullable() }),
  }),
  deleteAccount: defineRoute('DELETE /me', 'Delete the account', {
    access: 'account',
    body: accountDeletionInput,
  }),
  getCredits: defineRoute('GET /me/credits', 'Read remaining and used credits', {
    topic: 'account',
    response: z.object({ credits: z.int(), usedCredits: z.int() }),
  }),
  updatePreferences: defineRoute('PUT /me/preferences', 'Store the good-fit preference', {
    body: z.object({ preferFit: z.boolean() }),
  }),

  updateProfile: defineRoute('PUT /me/profile', 'Create or replace the profile', {
    body: profileInput,
    response: profileRecord,
  }),
  updateFocus: defineRoute('PUT /me/focus', 'Change only the networking focus', {
    body: z.object({ focus: focusSchema }),
    response: profileRecord,
  }),
  getProfile: defineRoute('GET /profiles/:id', 'Read the profile of a related member', {
    topic: 'connections',
    params: idParams,
    response: profileRecord.extend({ threadId: pairIdSchema.nullable() }),
  }),

  uploadPhoto: defineRoute('POST /media/photo', 'Replace the profile photo', {
    fileField: 'photo',
    response: z.object({ photoPath: z.string() }),
  }),
  deletePhoto: defineRoute('DELETE /media/photo', 'Remove the profile photo'),
  getPhoto: defineRoute('GET /media/photos/:id', 'Download a photo as JPEG', {
    access: 'public',
    params: idParams,
    response: undefined,
  }),

  getNotificationPrefs: defineRoute('GET /devices/current', 'Read the toggles of this device', {
    topic: 'device',
    response: z.object({ notificationPrefs: notificationPrefsRecord }),
  }),
  updateDevice: defineRoute(
    'PUT /devices/current',
    'Register this device; omitted fields persist',
    {
      body: z.object({
        platform: platformSchema,
        pushToken: z
          .string()
          .regex(/^[!-~]{1,512}$/)
          .nullish(),
        notificationPrefs: notificationPrefsRecord.partial().optional(),
      }),
      response: z.object({
        userId: idSchema,
        platform: platformSchema,
        pushToken: z.string().nullable(),
        notificationPrefs: notificationPrefsRecord,
      }),
    },
  ),
}
