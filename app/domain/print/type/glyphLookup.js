import { FACES } from './faces.generated.js'
import { fallbackAdvance } from './fallbackAdvance.js'

const lookups = new Map()

function makeLookup(face) {
  const glyphs = new Map()
  FACES[face].forEach(({ characters, advances, widenings }, part) => {
    const font = `${face}-${part}`
    advances.forEach((advance, index) => {
      const character = characters[index]
      glyphs.set(character.charCodeAt(0), { font, advance: advance / 1000, widenings: widenings[character] })
    })
  })
  return codePoint => {
    let glyph = glyphs.get(codePoint)
    if (!glyph)
      glyphs.set(codePoint, (glyph = { font: null, advance: fallbackAdvance(String.fromCodePoint(codePoint)) }))
    return glyph
  }
}

/** A function from a code point to `{ font, advance, widenings }` in that face. `font` is null where it has no glyph. */
export function glyphLookup(face) {
  if (!lookups.has(face)) lookups.set(face, makeLookup(face))
  return lookups.get(face)
}
