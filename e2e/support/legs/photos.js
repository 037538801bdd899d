import { addPhotos, openApp, press } from '../app.js'

export const name = 'photos'

export async function walk(page, document, stop) {
  const [{ id, revisionId }] = document.sessions
  await openApp(page, { recipes: [document], route: `/recipe/${document.id}/photos?sessionId=${id}` })
  await stop('no photos', 'No photos')
  await addPhotos(page, 'public/icons/192.png', 'public/icons/apple.png')
  await page.getByText('Added 2 photos.').waitFor()
  await stop('a photo', 'Photos')
  await press(page, 'More for this photo')
  await stop('photo menu', 'This photo')
  await press(page, 'Add a caption')
  await stop('caption', 'What does it show?')
  await page.goto(`${process.env.APP_URL}?/recipe/${document.id}/compare?rightId=${revisionId}`)
  await press(page, /^Photos side by side/)
  await stop('two tries’ photos', 'Side by side')
}
