/** Stands in for expo-clipboard. It holds `device.clipboard`, which is `{ text, html }`. */
import { device } from './device'

export const StringFormat = { PLAIN_TEXT: 'plainText', HTML: 'html' }

export async function getStringAsync({ preferredFormat } = {}) {
  const { text = '', html } = device.clipboard ?? {}
  if (preferredFormat !== StringFormat.HTML) return text
  // With no markup, iOS gives the text itself, and Android wraps it.
  return html ?? (process.env.EXPO_OS === 'ios' ? text : text.replaceAll('<', '&lt;').replaceAll('\n', '&#10;'))
}
