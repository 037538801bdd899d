async function shareFile({ name, text, mimeType }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  // Safari reads the URL only once the cook has allowed the download.
  setTimeout(() => URL.revokeObjectURL(href), 300000)
  return true
}

/** In a browser, sharing is a download. */
export const createSharing = () => ({
  shareFile,
  shareText: (text, name) => shareFile({ name, text, mimeType: 'text/plain;charset=utf-8' }),
  async clearTemporaryFiles() {},
})
