import { act, screen, waitFor } from '@testing-library/react-native'

import { builtInPresets } from '../../app/domain/print'
import { generateRecipe } from '../builders/generate'
import { device } from '../native/device'
import { printer } from '../native/print'
import { webView } from '../native/webView'
import { revisedLoaf, weeknightSoup } from '../print/samples'
import { renderApp } from '../renderApp'
import { press, select, type } from '../steps/controls'

async function startBook(name) {
  await press('Books')
  await press('New book')
  await type('Book name', name)
  await press('Choose recipes')
}

async function savePdf() {
  const before = device.shared.length
  await screen.findByText(/^\d+ pages?$/)
  await press('Save PDF')
  await waitFor(() => expect(device.shared).toHaveLength(before + 1))
  return printer.files.at(-1).html
}

test('a book keeps its order, revisions and layout, and notes stay out until it says so', async () => {
  const [soup, loaf] = [weeknightSoup(), revisedLoaf()]
  const root = await renderApp({ recipes: [soup, loaf] })
  await startBook('For Gran')
  await press('Leek Soup', 'checkbox')
  await press('Country Loaf', 'checkbox')
  await press('Done')
  await press('Move Country Loaf up')
  await press('Print/PDF')
  await press('Presets', 'tab')
  await press('Test sheet', 'radio')
  const html = await savePdf()
  expect(html.indexOf('bread flour')).toBeLessThan(html.indexOf('leeks'))
  expect(html).not.toContain('Open crumb')
  expect(device.shared[0].name).toBe('For Gran.pdf')
  await press('Book', 'tab')
  await press('Tasting notes', 'switch')
  expect(await savePdf()).toContain('Open crumb')
  expect(root.printing.preset.id).toBe(builtInPresets('A4')[0].id)

  await renderApp({ route: ['Books'] })
  await press('For Gran, 2 recipes')
  await press('More for Country Loaf')
  await press('Choose revision or variation')
  await screen.findByLabelText('What to print')
  expect(screen.getByRole('button', { name: 'Add it as well' })).toBeDisabled()
  await select('What to print', loaf.revisions[0].id)
  await press('Use this one')
  await press('Choose recipes')
  await press('Country Loaf', 'checkbox')
  await screen.findByText('Took “Country Loaf” out of the book.')
  await press('Country Loaf', 'checkbox')
  await press('Done')
  await press('Print/PDF')
  const again = await savePdf()
  expect(screen.getByText(/· Test sheet$/)).toBeOnTheScreen()
  expect(again).toContain('350 g')
  expect(again).not.toContain('375 g')
})

test('the author’s words, a chapter, a struck-out entry and a size of one’s own all reach the PDF', async () => {
  await renderApp({ recipes: [weeknightSoup(), revisedLoaf()] })
  await startBook('Ours')
  await press('Country Loaf', 'checkbox')
  await press('Done')
  await press('Opening pages')
  await type('Dedication', 'For Gran')
  await press('Done')
  await press('Add a chapter')
  await type('Chapter title', 'Winter')
  await press('Choose its recipes')
  await press('Leek Soup', 'checkbox')
  await press('Done')
  await press('More for Country Loaf')
  await press('Move to “Winter”')
  await press('More for the chapter Winter')
  await press('Title and opening text')
  await type('Opening text (optional)', 'Light the stove.')
  await press('Done')
  await press('Print/PDF')
  const html = await savePdf()
  expect(html).toMatch(/For Gran.*>Winter<.*Light the stove.*leeks.*bread flour.*>Potatoes</s)
  expect(html).not.toContain('More recipes')

  await press('Edit the index')
  await press('Potatoes', 'switch')
  await press('Close')
  await press('Page', 'tab')
  await select('Paper', 'Own')
  await press('Size: 170×240 mm')
  await press('Inches', 'radio')
  await type('Width', '5,5')
  await press('Use this size')
  await screen.findByText('Give a number from 4 to 14.')
  await type('Height', '8.5')
  await press('Use this size')
  expect(await savePdf()).not.toContain('>Potatoes<')
  expect(printer.files.at(-1)).toMatchObject({ width: 396, height: 612 })
})

test('a deleted recipe is left out and named, and is back in its place after Undo', async () => {
  const [soup, loaf] = [weeknightSoup(), revisedLoaf()]
  const root = await renderApp({ recipes: [soup, loaf] })
  await startBook('Ours')
  await press('Add all 2')
  await press('Done')
  const undo = await act(() => root.documents.remove(soup.id))
  expect(await screen.findByText('No longer in the Library, so left out')).toBeOnTheScreen()
  await press('Print/PDF')
  expect(await savePdf()).not.toContain('Leek Soup')
  expect(screen.getByText('Left out, since no longer in the Library: “Leek Soup”.')).toBeOnTheScreen()
  await act(undo)
  expect(await savePdf()).toContain('Leek Soup')
})

test('the Library’s search chooses recipes, and the preview is handed only the pages near its view', async () => {
  const recipes = Array.from({ length: 30 }, (_, seed) => generateRecipe({ seed, revisions: 1 }))
  const root = await renderApp({ recipes: [...recipes, weeknightSoup()] })
  await act(async () => root.library.search('loaf'))
  await startBook('Loaves')
  await press('Add the 30 found')
  await press('Done')
  await press('Print/PDF')
  const pageCount = (await savePdf()).match(/<svg/g).length
  await act(async () => webView.say('22'))
  expect(webView.messages.at(-1)).toMatchObject({ count: pageCount, first: 15 })
  expect(webView.messages.at(-1).pages[22 - 15]).toContain('>23</text>')
  expect(Math.max(...webView.messages.map(({ pages = [] }) => pages.length))).toBe(15)
})
