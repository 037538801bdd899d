import sanitize from 'sanitize-filename'

// File systems take 255 bytes, and some count a name after splitting its accents off.
const MAX_BYTES = 150

function shorten(name) {
  const encoder = new TextEncoder()
  let bytes = 0
  return [...name].filter(character => (bytes += encoder.encode(character).length) <= MAX_BYTES).join('')
}

/**
 * A name that every file system and share target accepts. `suffix` ("r3") stays even when the title is cut.
 * Square brackets and carets go too: expo-file-system leaves them unescaped, and Android's URI parser then throws.
 */
export function safeFileName(title, extension, suffix = '') {
  const plain = title
    .replace(/[\s/\\:|^\p{Cs}\u202a-\u202e\u2066-\u2069]+/gu, ' ')
    .replaceAll('[', '(')
    .replaceAll(']', ')')
  const name = sanitize(shorten(sanitize(plain).replace(/^[. ]+/, ''))) || 'Recipe'
  return `${[name, suffix].filter(Boolean).join(' ')}.${extension}`
}
