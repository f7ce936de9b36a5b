import sharp from 'sharp'

import { createJpeg, createPhotoForm } from '../helpers/photo-form.js'
import {
  expectHeading,
  expectText,
  fillTextbox,
  getButton,
  getTextbox,
  pressButton,
} from './support/actions.js'
import { expect, test } from './support/fixtures.js'

const EDIT_PROFILE = { path: '/edit-profile' }

const getProfile = async (member) => (await member.api.getAccount()).profile

async function choosePhoto(page, buttonName, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ])
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer })
}

test('every profile field is saved', async ({ openNewMember }) => {
  const member = await openNewMember({}, EDIT_PROFILE)
  const { page } = member

  await fillTextbox(page, 'Name', ' Zoë  Müller ')
  await fillTextbox(page, 'Role', 'Founder')
  await fillTextbox(page, 'Company', 'Heliotrope')
  await pressButton(page, /Choose a focus/)
  await page.getByRole('radio', { name: /^Hiring/ }).click()
  await fillTextbox(page, 'Introduction', '👩‍💻'.repeat(280))
  await fillTextbox(page, 'Interests', 'Climate, climate, Hardware')
  await pressButton(page, 'Add interest')
  await fillTextbox(page, 'Interests', 'Still typing')
  await fillTextbox(page, 'Languages', 'espanol')
  await pressButton(page, 'Add Spanish')
  await fillTextbox(page, 'Link 1', 'linkedin.com/in/x')
  await pressButton(page, 'Save')

  await expectHeading(page, 'Hi, Zoë')
  expect(await getProfile(member)).toMatchObject({
    displayName: 'Zoë Müller',
    role: 'Founder',
    company: 'Heliotrope',
    focus: 'hiring',
    intro: '👩‍💻'.repeat(280),
    interests: ['Climate', 'Hardware', 'Still typing'],
    languages: ['es'],
    links: ['https://linkedin.com/in/x'],
  })
})

test('a link with another scheme is refused beside its field', async ({ openNewMember }) => {
  const { page } = await openNewMember({ links: ['example.com', 'example.org'] }, EDIT_PROFILE)
  await fillTextbox(page, 'Link 2', 'javascript:alert(1)')
  await fillTextbox(page, 'Link 1', '')

  await pressButton(page, 'Save')

  await expectText(page, 'Enter a web address')
  await expect(getTextbox(page, 'Link 2')).toHaveAttribute('aria-invalid', 'true')
})

test('a language that was typed but not added is saved', async ({ openNewMember }) => {
  const member = await openNewMember({}, EDIT_PROFILE)
  await fillTextbox(member.page, 'Languages', ' english')

  await pressButton(member.page, 'Save')

  await expect.poll(() => getProfile(member)).toMatchObject({ languages: ['en'] })
})

test('an ambiguous language is refused beside its field', async ({ openNewMember }) => {
  const { page } = await openNewMember({}, EDIT_PROFILE)
  await fillTextbox(page, 'Languages', 'Slov')

  await pressButton(page, 'Save')

  await expectText(page, 'Pick a language from the list.')
})

test('reloading a changed form asks first', async ({ openNewMember }) => {
  const { page } = await openNewMember({}, EDIT_PROFILE)
  await getTextbox(page, 'Role').pressSequentially('Unsaved')
  const dialogTypes = []
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type())
    return dialog.accept()
  })

  await page.reload()

  expect(dialogTypes).toEqual(['beforeunload'])
})

test('leaving a changed form asks first', async ({ openNewMember }) => {
  const { page } = await openNewMember({}, { path: '/settings' })
  await pressButton(page, /Edit profile/)
  await fillTextbox(page, 'Role', 'Unsaved role')

  await pressButton(page, 'Back')
  await pressButton(page, 'Keep editing')
  await expect(getTextbox(page, 'Role')).toHaveValue('Unsaved role')

  await pressButton(page, 'Back')
  await pressButton(page, 'Discard')
  await expectHeading(page, 'Settings')
})

test('a camera picture above the upload limit becomes the photo', async ({ openNewMember }) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 }
  const picture = await sharp({ create: { width: 3000, height: 2000, channels: 3, noise } })
    .jpeg({ quality: 98 })
    .toBuffer()
  expect(picture.length).toBeGreaterThan(5 * 1024 * 1024)
  const { page } = await openNewMember({}, EDIT_PROFILE)

  await choosePhoto(page, 'Add a photo', picture)

  await expect(page.locator('img[src*="/media/photos/"]')).toHaveJSProperty('naturalWidth', 512)
})

test('a file that is not a picture is refused', async ({ openNewMember }) => {
  const { page } = await openNewMember({}, EDIT_PROFILE)
  await choosePhoto(page, 'Add a photo', Buffer.from('plain text'))
  await expectText(page, 'Choose a JPEG or PNG picture')
})

test('a failed upload keeps the old photo until a retry succeeds', async ({ server, openApp }) => {
  const member = await server.signUp()
  const { photoPath } = await member.api.uploadPhoto({ body: await createPhotoForm() })
  const page = await openApp(member, EDIT_PROFILE)
  await page.route('**/media/photo', (route) => route.abort(), { times: 1 })

  await choosePhoto(page, 'Change photo', await createJpeg())
  await expect(getButton(page, 'Retry upload')).toBeVisible()
  expect((await getProfile(member)).photoPath).toBe(photoPath)

  await pressButton(page, 'Retry upload')
  await expect.poll(async () => (await getProfile(member)).photoPath).not.toBe(photoPath)
})
