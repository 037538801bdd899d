const TEXT_FACES = {
  serif: { regular: 'serif', italic: 'serifItalic', bold: 'serifBold' },
  sans: { regular: 'sans', italic: 'sansItalic', bold: 'sansBold' },
}

const voice =
  (face, ink, underline = false) =>
  text => ({ text, face, ink, underline })

/** Each turns text into a run of that kind. Titles and headings are in the serif whatever the typeface. */
export function makeVoices(typeface) {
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
