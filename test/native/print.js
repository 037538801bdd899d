/**
 * The native half of expo-print, following its Swift and Kotlin source. The library's own JavaScript runs on top.
 *
 *   printer.files     the options given to `printToFileAsync`. Each "PDF" holds its HTML.
 *   printer.jobs      the options given to `printAsync`, with the `name` that the system shows
 *   printer.dialog    'prints', 'cancelled', 'jammed' (iOS reports it) or 'missing' (Android has no print service)
 *   printer.renderer  'works', 'fails', 'empty' (iOS then resolves with an exception) or 'stuck' (it never answers)
 *   printer.ios       the system's version. Before 17, an address with a character that needs escaping is refused.
 */
import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { fileURLToPath, pathToFileURL } from 'node:url'

import { device } from './device'

const onAndroid = () => process.env.EXPO_OS === 'android'
const coded = (code, message) => Object.assign(new Error(message), { code })

export const printer = {
  reset() {
    Object.assign(this, { files: [], jobs: [], dialog: 'prints', renderer: 'works', ios: 17 })
  },
}
printer.reset()

async function printToFileAsync(options) {
  printer.files.push(options)
  const { html = '', width = 612, height = 792, format } = options
  if (onAndroid() && ![width, height].every(Number.isInteger)) throw new Error('Android takes whole points')
  if (!onAndroid() && format === 'pdf') throw coded('ERR_UNSUPPORTED_FORMAT', "Given format 'pdf' is not supported")
  if (printer.renderer === 'stuck') return new Promise(() => {})
  if (printer.renderer === 'empty' && !onAndroid()) return undefined
  if (printer.renderer !== 'works') {
    throw onAndroid()
      ? coded('ERR_PDF_WRITE', 'An error occured while writing the PDF data')
      : coded('ERR_PDF_NOT_RENDERED', "Error occurred while printing to PDF: 'unknown error'")
  }
  // Android writes to the host app's cache, which in Expo Go is not the project's.
  const cache = onAndroid() && device.inExpoGo ? 'expo-go-cache' : 'cache'
  const uri = device.put([cache, 'Print', `${randomUUID()}.pdf`], html)
  return { uri, numberOfPages: 1, base64: options.base64 ? Buffer.from(html).toString('base64') : null }
}

async function print(options) {
  if (onAndroid() && printer.dialog === 'missing') {
    throw coded('ERR_UNEXPECTED_PRINT', 'There was an error while trying to print file ')
  }
  const { uri } = options
  const name = uri.split('/').at(-1)
  // Android resolves as its dialog opens, whatever happens there.
  if (onAndroid()) return void printer.jobs.push({ ...options, name: decodeURIComponent(name) })
  const isRefused = printer.ios < 17 && /[^!-~]/.test(uri)
  const file = uri.startsWith('file:') ? fileURLToPath(uri) : uri
  if (isRefused || !fs.existsSync(file)) {
    throw coded('ERR_INVALID_URL', 'The specified url is not valid for printing')
  }
  printer.jobs.push({ ...options, uri: pathToFileURL(file).href, name })
  if (printer.dialog === 'cancelled') throw coded('ERR_PRINT_INCOMPLETE', 'Printing did not complete')
  if (printer.dialog === 'jammed') throw coded('ERR_PRINTING_JOB_FAILED', "Printing job encountered an error: 'jam'")
}

export default { Orientation: { portrait: 'portrait', landscape: 'landscape' }, print, printToFileAsync }
