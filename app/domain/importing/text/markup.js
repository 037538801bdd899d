// An escaped sign waits in a private plane of Unicode while the text is read, where no rule takes it for markup.
const SHELTER = 0xf0000
const ESCAPED = /\\([^\p{L}\s\u{10000}-\u{10ffff}])/gu
const SHELTERED = /[\u{f0000}-\u{fffff}]/gu

export const shelterEscapes = text =>
  text.replace(ESCAPED, (all, sign) => String.fromCodePoint(SHELTER + sign.charCodeAt(0)))

export const restoreEscapes = text =>
  text.replace(SHELTERED, sign => String.fromCharCode(sign.codePointAt(0) - SHELTER))

/** Text that `withoutMarkup` leaves as it is. */
export const escapeMarkup = text => text.replace(/[\\*_`[\]·|]|:$/gm, '\\$&')

const PICTURE = /!\[([^[\]]{0,300})\]\([^()\s]{0,2000}\)/g
const LINK = /\[([^[\]]{1,300})\]\(((?:https?:|www\.|\.{0,2}\/)[^()\s]{0,2000})\)/g
const STRONG = /(\*\*|__|`)(?=\S)([^*_`]{1,2000})\1/g
// Only round whole words, so that "2*3*4" and "a_b_c" stay.
const EMPHASIS = /(^|[\s(])([*_])([^\s*_](?:[^*_]{0,2000}[^\s*_])?)\2(?=$|[\s.,:;!?)])/g

/** A line without Markdown's emphasis. A link keeps its address, in brackets. */
export function withoutMarkup(line) {
  if (!/[*_`[]/.test(line)) return line
  return line
    .replace(PICTURE, '$1')
    .replace(LINK, (all, words, address) => (words === address ? address : `${words} (${address})`))
    .replace(STRONG, '$2')
    .replace(EMPHASIS, '$1$3')
}

const ODD_SPACE = /[\u00a0\u2000-\u200a\u202f]/g

// A no-break space may be meant, as in "230 °C", but not after a list's mark or in place of every space.
const withPlainSpaces = line =>
  line.trim().includes(' ')
    ? line.replace(/^\s*\S{1,6}\s/, start => (/\p{L}|\d\s/u.test(start) ? start : start.replace(ODD_SPACE, ' ')))
    : line.replace(ODD_SPACE, ' ')

/** The lines of a text, whatever breaks them, without the invisible signs that copying brings along. */
export const splitLines = text =>
  text
    .replace(/[\ufeff\u200b\u00ad\u2063\ufffc]/g, '')
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)
    .map(withPlainSpaces)
