const TEXT_FACES = {
  serif: { regular: 'serif', italic: 'serifItalic', bold: 'serifBold' },
  sans: { regular: 'sans', italic: 'sansItalic', bold: 'sansBold' },
}

// A mark after a figure stands for inches or feet, and stays straight.
const curled = text =>
  /['"]/.test(text)
    ? text
        .replace(/(?<![^\s(])"([^"\n]*[^"\s\p{N}])"/gu, '“$1”')
        .replace(/(?<![^\s(“])'(?=\p{L})/gu, '‘')
        .replace(/(?<=[\p{L}.,!?])'/gu, '’')
    : text

/** Each turns text into a run of that kind. Titles and headings are in the serif whatever the typeface. */
export function makeVoices(typeface, { isInBook } = {}) {
  const voice = (face, ink) => text => ({ text: isInBook ? curled(text) : text, face, ink, underline: false })
  const { regular, italic, bold } = TEXT_FACES[typeface]
  return {
    title: voice('serifBold', 'ink'),
    display: voice('serif', 'ink'),
    dedication: voice('serifItalic', 'muted'),
    heading: voice('serifBold', 'accent'),
    subheading: voice('serifItalic', 'accent'),
    plain: voice(regular, 'ink'),
    strong: voice(bold, 'ink'),
    emphatic: voice(bold, 'accent'),
    quiet: voice(regular, 'muted'),
    aside: voice(italic, 'muted'),
  }
}
