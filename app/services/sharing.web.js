function download(name, href) {
  Object.assign(document.createElement('a'), { href, download: name }).click()
  return true
}

/** In a browser, sharing is a download. */
export function createSharing() {
  async function shareFile({ name, text, mimeType }) {
    const url = URL.createObjectURL(new Blob([text], { type: mimeType }))
    // Safari reads the URL only once the cook has allowed the download.
    setTimeout(() => URL.revokeObjectURL(url), 300000)
    return download(name, url)
  }
  return {
    shareFile,
    shareExistingFile: async ({ uri, name }) => download(name, uri),
    shareText: (text, name = 'Proofbook.txt') => shareFile({ name, text, mimeType: 'text/plain;charset=utf-8' }),
    async clearTemporaryFiles() {},
  }
}
