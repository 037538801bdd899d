/** A browser hands the markup over with a paste, where reading the clipboard would have to ask for permission. */
export function createClipboard() {
  let pasted = ''
  document.addEventListener('paste', event => (pasted = event.clipboardData.getData('text/html')), true)
  return {
    readMarkup: async () => pasted,
    async read() {
      // One read for both, since Safari and Firefox ask at each.
      const [item] = await navigator.clipboard.read()
      const textOf = async type => (item?.types.includes(type) ? (await item.getType(type)).text() : '')
      const [text, html] = await Promise.all([textOf('text/plain'), textOf('text/html')])
      return { text, html }
    },
  }
}
