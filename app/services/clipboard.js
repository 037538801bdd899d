import { getStringAsync, StringFormat } from 'expo-clipboard'

/** The clipboard, which is read only when the cook pastes. */
export function createClipboard() {
  /** The markup of what was just pasted, or ''. A phone gives the plain text again where there is none. */
  const readMarkup = () => getStringAsync({ preferredFormat: StringFormat.HTML }).catch(() => '')
  return {
    readMarkup,
    /** `{ text, html }`. Both are empty if iOS was told not to allow it. */
    async read() {
      const text = await getStringAsync({ preferredFormat: StringFormat.PLAIN_TEXT })
      return { text, html: text && (await readMarkup()) }
    },
  }
}
