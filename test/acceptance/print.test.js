import fs from 'node:fs'

import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Linking, Platform } from 'react-native'

import { device } from '../native/device'
import { printer } from '../native/print'
import { webView } from '../native/webView'
import { revisedLoaf, weeknightSoup } from '../print/samples'
import { renderApp } from '../renderApp'
import { press, select, type } from '../steps/controls'

const onIos = Platform.OS === 'ios' ? test : () => {}
const onAndroid = Platform.OS === 'android' ? test : () => {}
const inRegion = region => ({ device: { locale: 'en-GB', region, decimalMark: '.' } })

async function openPrint({ document = weeknightSoup(), revisionId = document.currentRevisionId, region = 'GB' } = {}) {
  const route = ['Print', { recipeId: document.id, revisionId }]
  const root = await renderApp({ recipes: [document], route, services: inRegion(region) })
  await screen.findByLabelText('Page preview')
  await waitFor(() => expect(webView.messages).not.toEqual([]))
  return root
}

async function savePdf() {
  const before = device.shared.length
  await press('Save PDF')
  await waitFor(() => expect(device.shared).toHaveLength(before + 1))
  return printer.files.at(-1)
}

const previewedPages = () => webView.messages.findLast(message => message.pages).pages
const leftEdgeOf = (html, word) => Number(html.match(`<text x="([\\d.]+)"[^>]*>(<tspan[^>]*>)?${word}`)[1]) / 20

async function saveSansPreset(name) {
  await press('Text', 'tab')
  await press('Sans serif', 'radio')
  await press('Presets', 'tab')
  await press('Save as preset')
  await type('Preset name', name)
  await press('Save preset')
}

test('Acceptance check 11: Letter, 2 columns and no tags reach expo-print', async () => {
  await openPrint()
  expect(previewedPages()[0]).toContain('weeknight')
  await press('Page', 'tab')
  await select('Paper', 'Letter')
  await press('Increase Columns')
  await press('Show', 'tab')
  await press('Tags', 'switch')

  const options = await savePdf()
  expect(options).toEqual({
    html: expect.stringContaining(previewedPages()[0]),
    width: 612,
    base64: true,
    height: 792,
    textZoom: 100,
  })
  expect(options.html).not.toMatch(/weeknight|vegetarian/)
  expect(leftEdgeOf(options.html, 'cream')).toBe(leftEdgeOf(options.html, 'leeks'))
  expect(leftEdgeOf(options.html, 'stock')).toBeGreaterThan(leftEdgeOf(options.html, 'leeks') + 100)
  expect(device.shared).toMatchObject([{ name: 'Leek Soup r1.pdf', mimeType: 'application/pdf', text: options.html }])
})

test.each([
  ['US', 612, 792],
  ['DE', 595, 842],
  [null, 595, 842],
])('the paper in region %s starts as %i × %i', async (region, width, height) => {
  await openPrint({ region })
  expect(await savePdf()).toMatchObject({ width, height })
})

test('Print sends the finished PDF, turned for landscape', async () => {
  await openPrint()
  await press('Page', 'tab')
  await press('Landscape', 'radio')
  await press('Print')
  await waitFor(() => expect(printer.jobs).toMatchObject([{ name: 'Leek Soup r1.pdf', orientation: 'landscape' }]))
  expect(printer.files).toMatchObject([{ width: 842, height: 595 }])
})

test('an older revision prints as it was, under its own name', async () => {
  const document = revisedLoaf()
  await openPrint({ document, revisionId: document.revisions[0].id })
  expect((await savePdf()).html).toContain('350 g')
  expect(device.shared[0].name).toBe('Country Loaf r1.pdf')
})

test('amounts follow the servings asked for and the unit setting', async () => {
  const root = await openPrint()
  await press('Batch', 'tab')
  await press('×3', 'radio')
  expect(previewedPages()[0]).toMatch(/Serves 12.*>2 cups</s)
  await press('Increase Servings')
  expect(previewedPages()[0]).toContain('Serves 13')
  await press('×1', 'radio')
  await act(() => root.settings.set({ unitDisplay: 'metric' }))
  expect(previewedPages()[0]).toMatch(/≈.*160 ml</)
})

test('a double tap makes one PDF', async () => {
  await openPrint()
  const save = screen.getByRole('button', { name: 'Save PDF' })
  await act(async () => [1, 2].forEach(() => fireEvent.press(save)))
  await waitFor(() => expect(device.shared).toHaveLength(1))
  expect(printer.files).toHaveLength(1)
})

test('cancelling the print dialog is no error', async () => {
  printer.dialog = 'cancelled'
  const root = await openPrint()
  await press('Print')
  await waitFor(() => expect(root.printing.job).toBeNull())
  expect(printer.jobs).toHaveLength(1)
  expect(root.ui.message).toBeNull()
})

onIos('a failed print job is shown', async () => {
  printer.dialog = 'jammed'
  await openPrint()
  await press('Print')
  expect(await screen.findByText(/The pages couldn’t be printed\.\s.*jam/)).toBeOnTheScreen()
})

onAndroid('without a print service, only Save PDF is offered', async () => {
  printer.dialog = 'missing'
  await openPrint()
  await press('Print')
  expect(await screen.findByText('This device can’t print. Save a PDF instead.')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Print' })).toBeNull()
  await savePdf()
})

test.each(['fails', 'empty'])('when the renderer %s, that is shown and a second try works', async renderer => {
  printer.renderer = renderer
  await openPrint()
  await press('Save PDF')
  expect(await screen.findByText(/The PDF couldn’t be saved\./)).toBeOnTheScreen()
  expect(device.shared).toEqual([])
  printer.renderer = 'works'
  await savePdf()
})

test('says when the PDF can’t be shared', async () => {
  device.canShare = false
  await openPrint()
  await press('Save PDF')
  expect(await screen.findByText(/Sharing isn’t available on this device\./)).toBeOnTheScreen()
})

test('PDFs last until the next launch and no longer', async () => {
  const pdfs = () => fs.readdirSync(device.path('cache'), { recursive: true }).filter(name => name.endsWith('.pdf'))
  await openPrint()
  await savePdf()
  await press('Print')
  await waitFor(() => expect(pdfs()).toHaveLength(4))
  await renderApp()
  await waitFor(() => expect(pdfs()).toEqual([]))
})

describe('the preview', () => {
  test('follows a change without reloading, and is sent each font once', async () => {
    await openPrint()
    const { loads } = webView
    await press('Text', 'tab')
    await press('Increase Font size')
    expect(webView.loads).toBe(loads)
    expect(webView.messages).toHaveLength(2)
    expect(webView.messages[0].styles.join()).toContain('@font-face')
    expect(webView.messages[1]).toMatchObject({
      styles: [],
      pages: [expect.stringContaining(`font-size="${13 * 20}"`)],
    })
  })

  test('comes back whole after the system ends its process', async () => {
    await openPrint()
    const { loads, messages } = webView
    await act(async () => webView.endProcess())
    await waitFor(() => expect(webView.loads).toBe(loads + 1))
    await waitFor(() => expect(webView.messages).toEqual(messages))
  })

  test.each(['https://example.com/', 'tel:1', 'file:///recipe.json', 'data:text/html,x'])(
    'won’t go to %s',
    async url => {
      await openPrint()
      expect(webView.navigate(url)).toBe(false)
      expect(Linking.canOpenURL).not.toHaveBeenCalled()
    },
  )
})

describe('presets', () => {
  test('a saved preset comes back at the next launch', async () => {
    await openPrint()
    await saveSansPreset('Fridge')
    expect(await screen.findByText('A4 · Fridge')).toBeOnTheScreen()
    await openPrint()
    expect(screen.getByRole('radio', { name: 'Fridge' })).toBeChecked()
    expect(previewedPages()[0]).toContain('class="sans ink"')
  })

  test('a change is marked until it is undone, reset or saved to the preset', async () => {
    await openPrint()
    await saveSansPreset('Fridge')
    const expectMark = isMarked =>
      expect(screen.queryAllByText('A4 · Edited from Fridge')).toHaveLength(Number(isMarked))
    for (const ending of [['Decrease Font size'], ['Reset', 'Presets'], ['Update Fridge', 'Presets']]) {
      await press('Text', 'tab')
      await press('Increase Font size')
      expectMark(true)
      if (ending[1]) await press(ending[1], 'tab')
      await press(ending[0])
      await waitFor(() => expectMark(false))
    }
    expect((await renderApp()).presets.own).toMatchObject([{ name: 'Fridge', fontPt: 13, typeface: 'sans' }])
  })

  test.each([
    [' ', 'Give the preset a name.'],
    ['card', 'Another preset has this name.'],
  ])('the name “%s” is refused', async (name, refusal) => {
    const root = await openPrint()
    await saveSansPreset(name)
    expect(screen.getByText(refusal)).toBeOnTheScreen()
    expect(root.presets.own).toEqual([])
    await type('Preset name', 'Fridge')
    expect(screen.queryByText(refusal)).toBeNull()
  })

  test('a failed save is shown, and keeps the name and the settings', async () => {
    const root = await openPrint()
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'))
    await saveSansPreset('Fridge')
    expect(await screen.findByText(/The preset couldn’t be saved\./)).toBeOnTheScreen()
    expect(root.presets.own).toEqual([])
    await press('Save preset')
    await waitFor(() => expect(root.presets.own).toMatchObject([{ name: 'Fridge', typeface: 'sans' }]))
  })

  test('duplicate, rename, delete and undo', async () => {
    await renderApp({ route: ['Presets'] })
    await press('More for Card')
    await press('Duplicate')
    await press('More for Card copy')
    await press('Rename')
    await type('Preset name', 'Recipe box')
    await press('Save preset')
    await press('More for Recipe box')
    await press('Delete')
    expect(screen.queryByText('Recipe box')).toBeNull()
    await press('Undo')
    await screen.findByText('Recipe box')

    const root = await renderApp({ route: ['Presets'] })
    expect(root.presets.own).toMatchObject([{ name: 'Recipe box', paper: 'Card4x6' }])
    await press('More for Recipe box')
    await press('Delete')
    expect((await renderApp()).presets.own).toEqual([])
  })

  test('a damaged preset costs only itself, and unknown fields survive', async () => {
    const root = await renderApp()
    const { layout } = root.printing
    const add = name => act(() => root.presets.add(name, { ...layout, binding: 'ring' }))
    const [good, bad, torn] = [await add('Good'), await add('Bad'), await add('Torn')]
    await root.services.keyValue.set(`preset:${bad.id}`, { ...bad, fontPt: 'huge' })
    await AsyncStorage.setItem(`proofbook:preset:${torn.id}`, '{"id":')
    await act(() => root.settings.set({ lastPresetId: bad.id }))

    const { presets, printing } = await renderApp()
    expect(presets.own).toEqual([good])
    expect(printing.preset.name).toBe('Everyday')
  })
})
