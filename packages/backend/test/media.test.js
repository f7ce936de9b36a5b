import assert from 'node:assert/strict'
import { test } from 'node:test'

import sharp from 'sharp'

import { createPhotoForm } from '../../../test/helpers/photo-form.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'

function createImage(background = 'red', { width = 1200, height = 1200 } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
}

async function setUpMember(context) {
  const server = await setUpServer(context)
  const member = await server.signUp()
  const uploadPhoto = async (bytes) =>
    member.api.uploadPhoto({ body: await createPhotoForm(bytes) })
  const fetchPhoto = ({ photoPath }) => fetch(`${server.url}${photoPath}`)
  const readPhoto = async (upload) => sharp(await (await fetchPhoto(upload)).arrayBuffer())
  return { member, uploadPhoto, fetchPhoto, readPhoto }
}

test('a 12-megapixel JPEG is stored at 512 px without metadata', async (context) => {
  const { uploadPhoto, readPhoto } = await setUpMember(context)
  const image = createImage('red', { width: 4032, height: 3024 }).withExif({
    IFD0: { Make: 'Phone' },
  })

  const photo = await readPhoto(await uploadPhoto(await image.jpeg().toBuffer()))

  const { width, height, exif } = await photo.metadata()
  assert.deepEqual({ width, height, exif }, { width: 512, height: 512, exif: undefined })
})

test('EXIF orientation is applied to the pixels', async (context) => {
  const { uploadPhoto, readPhoto } = await setUpMember(context)
  const blueHalf = await createImage('blue', { width: 600 }).png().toBuffer()
  // Orientation 6 rotates clockwise, which moves the left half to the top.
  const image = createImage('red')
    .composite([{ input: blueHalf, gravity: 'west' }])
    .withMetadata({ orientation: 6 })

  const photo = await readPhoto(await uploadPhoto(await image.jpeg().toBuffer()))

  const [red, , blue] = await photo
    .extract({ left: 500, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer()
  assert.ok(blue > 200 && red < 50, `Expected a blue top-right pixel, got red ${red}, blue ${blue}`)
})

test('a PNG is accepted whatever type it declares', async (context) => {
  const { member, uploadPhoto } = await setUpMember(context)
  const { photoPath } = await uploadPhoto(await createImage().png().toBuffer())
  assert.equal((await member.api.getAccount()).profile.photoPath, photoPath)
})

test('other content is refused and the old photo stays', async (context) => {
  const { member, uploadPhoto } = await setUpMember(context)
  const jpeg = await createImage().jpeg().toBuffer()
  const { photoPath } = await uploadPhoto(jpeg)
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'

  for (const bytes of [svg, '', await createImage().webp().toBuffer(), jpeg.subarray(0, 900)]) {
    await assert.rejects(uploadPhoto(bytes), { status: 400, code: 'invalid_photo' })
  }

  assert.equal((await member.api.getAccount()).profile.photoPath, photoPath)
})

test('a file over 5 MB is refused with 413', async (context) => {
  const { uploadPhoto } = await setUpMember(context)
  await assert.rejects(uploadPhoto(Buffer.alloc(5 * 1024 * 1024 + 1)), {
    status: 413,
    message: /5 MB/,
  })
})

test('a replaced photo is no longer served', async (context) => {
  const { uploadPhoto, fetchPhoto } = await setUpMember(context)
  const jpeg = await createImage().jpeg().toBuffer()
  const firstUpload = await uploadPhoto(jpeg)
  await uploadPhoto(jpeg)
  assert.equal((await fetchPhoto(firstUpload)).status, 404)
})
