/**
 * The native half of expo-print, following its Swift and Kotlin source. The library's own JavaScript runs on top.
 *
 *   printer.files     the options given to `printToFileAsync`. Each "PDF" holds its HTML.
 *   printer.jobs      the options given to `printAsync`
 *   printer.dialog    'prints', 'cancelled', 'jammed' (iOS reports it) or 'missing' (Android has no print service)
 *   printer.renderer  'works', 'fails' or 'empty' (iOS then resolves with an exception)
 */
import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { fileURLToPath } from 'node:url'

import { device } from './device'

const onAndroid = () => process.env.EXPO_OS === 'android'
const coded = (code, message) => Object.assign(new Error(message), { code })

export const printer = {
  reset() {
    Object.assign(this, { files: [], jobs: [], dialog: 'prints', renderer: 'works' })
  },
}
printer.reset()

async function printToFileAsync(options) {
  printer.files.push(options)
  const { html = '', width = 612, height = 792, format } = options
  if (onAndroid() && ![width, height].every(Number.isInteger)) throw new Error('Android takes whole points')
  if (!onAndroid() && format === 'pdf') throw coded('ERR_UNSUPPORTED_FORMAT', "Given format 'pdf' is not supported")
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
  printer.jobs.push(options)
  // Android resolves as its dialog opens, whatever happens there.
  if (onAndroid()) return
  if (options.uri && !fs.existsSync(fileURLToPath(options.uri))) {
    throw coded('ERR_INVALID_URL', 'The specified url is not valid for printing')
  }
  if (printer.dialog === 'cancelled') throw coded('ERR_PRINT_INCOMPLETE', 'Printing did not complete')
  if (printer.dialog === 'jammed') throw coded('ERR_PRINTING_JOB_FAILED', "Printing job encountered an error: 'jam'")
}

export default { Orientation: { portrait: 'portrait', landscape: 'landscape' }, print, printToFileAsync }
