async function shareFile({ name, text, pieces = [text], mimeType }) {
  const parts = []
  // A browser can keep a Blob's bytes on disk.
  for await (const piece of pieces) parts.push(new Blob([piece]))
  const href = URL.createObjectURL(new Blob(parts, { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  // Safari reads the URL only once the cook has allowed the download.
  setTimeout(() => URL.revokeObjectURL(href), 300000)
}

/** In a browser, sharing is a download. */
export const createShareSheet = () => ({
  shareFile,
  // A page can't tell whether a download was kept.
  pickFolder: async () => ({ save: shareFile, isDownload: true }),
  shareText: (text, name) => shareFile({ name, text, mimeType: 'text/plain;charset=utf-8' }),
  async clearTemporaryFiles() {},
})
