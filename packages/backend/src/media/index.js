// Profile photo upload and download.
import { randomUUID } from 'node:crypto'

import { ApiError, buildRoutePath, ROUTES } from '@demitasse/protocol'

import { requireFound } from '../errors.js'
import { convertPhoto } from './convert-photo.js'
import * as store from './store.js'

async function readPhotoPart(request) {
  const part = await request.file({ throwFileSizeLimit: false })
  return {
    fieldName: part.fieldname,
    bytes: await part.toBuffer(),
    isTruncated: part.file.truncated,
  }
}

async function readUploadedFile(request) {
  const part = await readPhotoPart(request).catch(() => null)
  if (part?.fieldName !== ROUTES.uploadPhoto.fileField) throw new ApiError('invalid_photo')
  if (part.isTruncated) throw new ApiError('payload_too_large', 'Choose a picture of 5 MB or less.')
  return part.bytes
}

export function registerMedia({ database, router }) {
  router.addRoutes({
    async uploadPhoto({ userId, request }) {
      const jpeg = await convertPhoto(await readUploadedFile(request))
      const photoId = randomUUID()
      const photoPath = buildRoutePath(ROUTES.getPhoto, { id: photoId })
      requireFound(await store.upsertPhoto(database, { userId, photoId, photoPath, jpeg }))
      return { photoPath }
    },
    deletePhoto: ({ userId }) => store.deletePhoto(database, userId),
    async getPhoto({ params, reply }) {
      const { jpeg } = requireFound(await store.selectPhoto(database, params.id))
      reply.type('image/jpeg').header('cache-control', 'private, max-age=86400, immutable')
      return jpeg
    },
  })
}
