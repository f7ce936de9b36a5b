import sharp from 'sharp'

export function createJpeg({ width = 800, height = 600 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer()
}

/** The multipart body of a photo upload. `bytes` defaults to a small JPEG. */
export async function createPhotoForm(bytes) {
  const form = new FormData()
  form.append(
    'photo',
    new Blob([bytes ?? (await createJpeg())], { type: 'image/jpeg' }),
    'photo.jpg',
  )
  return form
}
