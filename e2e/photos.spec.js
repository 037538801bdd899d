import { readFile } from 'node:fs/promises'
import { unzipSync } from 'fflate'

import { bread, cooked } from '../test/builders/index.js'
import { LOCATION, segment } from '../test/builders/pictures.js'
import { addPhotos, button, choose, importFile, openApp, openRecipe, press } from './support/app.js'
import { previewSheets, savePdf } from './support/pdf.js'
import { expect, test } from './support/test.js'

// Where each Exif orientation stores the upright picture's corners: top left, top right, bottom left, bottom right.
const STORED = ['RGBK', 'GRKB', 'KBGR', 'BKRG', 'RBGK', 'GKRB', 'KGBR', 'BRKG']

const exif = orientation =>
  Buffer.from(
    `457869660000 4d4d002a00000008 0001 0112000300000001000${orientation}0000 00000000`.replaceAll(' ', ''),
    'hex',
  )

/** A real JPEG, as a camera held that way would store a picture of 2400 × 600. */
async function cameraFile(page, corners, at) {
  const draw = ([colours, width, height]) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height })
    for (const [place, colour] of [...colours].entries()) {
      const fillStyle = { R: 'red', G: 'lime', B: 'blue', K: 'black' }[colour]
      const [x, y] = [((place % 2) * width) / 2, ((place >> 1) * height) / 2]
      Object.assign(canvas.getContext('2d'), { fillStyle }).fillRect(x, y, width / 2, height / 2)
    }
    return canvas.toDataURL('image/jpeg').split(',')[1]
  }
  const plain = Buffer.from(await page.evaluate(draw, at < 4 ? [corners, 2400, 600] : [corners, 600, 2400]), 'base64')
  const tags = segment(0xe1, Buffer.concat([exif(at + 1), Buffer.from(LOCATION)]))
  const buffer = Buffer.concat([plain.subarray(0, 2), tags, plain.subarray(2)])
  return { name: `${at + 1}.jpg`, mimeType: 'image/jpeg', buffer }
}

async function look(bytes) {
  const bitmap = await createImageBitmap(new Blob([Uint8Array.from(bytes)]))
  const context = new OffscreenCanvas(2, 2).getContext('2d')
  context.drawImage(bitmap, 0, 0, 2, 2)
  const { data } = context.getImageData(0, 0, 2, 2)
  const corners = [0, 4, 8, 12].map(at => 'RGBK'[data.subarray(at).findIndex(level => level > 127)])
  return `${bitmap.width}×${bitmap.height} ${corners.join('')}`
}

test('photos taken any way up reach another cook and their paper upright, and without a location', async ({
  page,
  otherCook,
}) => {
  const recipe = cooked(bread())
  await openRecipe(page, recipe, `/notes/${recipe.sessions[0].id}`)
  const files = await Promise.all(STORED.map((corners, at) => cameraFile(page, corners, at)))
  await addPhotos(page, { ...files[0], name: 'half.jpg', buffer: files[0].buffer.subarray(0, 3000) }, ...files)
  await expect(page.getByText('half.jpg: It is cut short or damaged.')).toBeVisible()

  await page.goto(`${process.env.APP_URL}?/recipe/${recipe.id}`)
  const downloading = page.waitForEvent('download')
  await press(page, 'Share', 'Whole recipe', 'Skip')
  const path = await (await downloading).path()
  const { 'Bread.json': sent, ...photos } = unzipSync(await readFile(path))
  const references = JSON.parse(Buffer.from(sent)).sessions[0].markVersions.filter(({ kind }) => kind === 'photo')
  expect(references).toHaveLength(8)
  for (const { value } of references) {
    const bytes = photos[`photos/${value.hash}.jpg`]
    expect(await page.evaluate(look, [...bytes])).toBe('2048×512 RGBK')
    expect(Buffer.from(bytes).toString('latin1')).not.toMatch(/Exif|GPS 51|ICC_PROFILE/)
  }

  await openApp(otherCook)
  await importFile(otherCook, path)
  await press(otherCook, 'More for Bread', 'Photos and cover', 'More for this photo', 'Make it the cover', 'Back')
  await expect(button(otherCook, /^Cover: Photo 1 of r1/).locator('img')).toHaveJSProperty('naturalWidth', 2048)

  await press(otherCook, 'Print/PDF')
  await choose(otherCook, 'tab', 'Cover')
  for (const choice of ['Square', 'Bottom or right']) await choose(otherCook, 'radio', choice)
  await expect(previewSheets(otherCook).locator('image')).toHaveAttribute('href', /^data:image\/jpeg/)
  await savePdf(otherCook)
  const [, printed] = /data:image\/jpeg;base64,([^"]+)/.exec(await otherCook.getAttribute('#printed-pages', 'srcdoc'))
  expect(await page.evaluate(look, [...Buffer.from(printed, 'base64')])).toBe('512×512 GGKK')
})
