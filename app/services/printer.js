import { printAsync, printToFileAsync } from 'expo-print'

import { writeTemporaryFile } from './shareSheet'

// iOS, when the dialog is closed without printing.
const CANCELLED = 'ERR_PRINT_INCOMPLETE'
// Android, when the device has no print service to open. No call tells this beforehand.
const NO_PRINT_SERVICE = 'ERR_UNEXPECTED_PRINT'

// The size is already turned for landscape, which Android wouldn't do. Without `textZoom` it scales by the system's font size.
async function makePdf({ html, widthPt, heightPt }, name) {
  // In Expo Go on Android, expo-print's own file lies where expo-file-system may not read.
  const file = await printToFileAsync({ html, width: widthPt, height: heightPt, textZoom: 100, base64: true })
  // iOS resolves with an exception in place of the file when it has no data.
  if (!file?.base64) throw new Error('The device made no file.')
  return { name, base64: file.base64, mimeType: 'application/pdf' }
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
      await printAsync({ uri, orientation: pages.widthPt > pages.heightPt ? 'landscape' : 'portrait' })
    } catch (error) {
      if (error.code === NO_PRINT_SERVICE) return false
      if (error.code !== CANCELLED) throw error
    }
    return true
  },

  savePdf: async (pages, name) => shareSheet.shareFile(await makePdf(pages, name)),
})
