import { printAsync, printToFileAsync } from 'expo-print'
import { Platform } from 'react-native'

import { writeTemporaryFile } from './shareSheet'

// iOS, when the dialog is closed without printing.
const CANCELLED = 'ERR_PRINT_INCOMPLETE'
// Android, when the device has no print service to open. No call tells this beforehand.
const NO_PRINT_SERVICE = 'ERR_UNEXPECTED_PRINT'
// iOS before 17, for an address that isn't escaped.
const BAD_ADDRESS = 'ERR_INVALID_URL'

const PATIENCE_MS = { atLeast: 30_000, perPage: 1000 }

// Android never answers if its WebView dies or drops the work.
function inTime(making, pageCount) {
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new Error('The device didn’t finish making it. Try again.'))
    const timer = setTimeout(giveUp, PATIENCE_MS.atLeast + pageCount * PATIENCE_MS.perPage)
    making.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}

// The size is already turned for landscape, which Android wouldn't do. Without `textZoom` it scales by the system's font size.
async function makePdf({ html, widthPt, heightPt, pageCount }, name) {
  // In Expo Go on Android, expo-print's own file lies where expo-file-system may not read.
  const making = printToFileAsync({ html, width: widthPt, height: heightPt, textZoom: 100, base64: true })
  const file = await inTime(making, pageCount)
  // iOS resolves with an exception in place of the file when it has no data.
  if (!file?.base64) throw new Error('The device made no file.')
  return { name, base64: file.base64, mimeType: 'application/pdf' }
}

// iOS names the job after the address as it is written ("Weekend%20loaf.pdf"), so it gets the plain path.
function openDialog(uri, orientation) {
  const open = address => printAsync({ uri: address, orientation })
  if (Platform.OS !== 'ios') return open(uri)
  const path = decodeURIComponent(uri.replace('file://', ''))
  return open(path).catch(error => (error.code === BAD_ADDRESS ? open(uri) : Promise.reject(error)))
}

/**
 * Both calls take what `renderPrint` returns and a file name. `print` resolves to false where the device can't, and
 * cancelling counts as done. The PDFs stay in the cache until the next launch, since a print service or a share target
 * reads them late.
 */
export const createPrinter = shareSheet => ({
  mayPrint: true,

  // Given HTML, Android would lay it out again for whatever paper its dialog starts on.
  async print(pages, name) {
    const uri = writeTemporaryFile(await makePdf(pages, name))
    try {
      await openDialog(uri, pages.widthPt > pages.heightPt ? 'landscape' : 'portrait')
    } catch (error) {
      if (error.code === NO_PRINT_SERVICE) return false
      if (error.code !== CANCELLED) throw error
    }
    return true
  },

  savePdf: async (pages, name) => shareSheet.shareFile(await makePdf(pages, name)),
})
