// Rebuilds the fonts that printed pages embed, with the metrics that the layout measures by.
import { readFile, writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'

import { create as parseFont } from 'fontkit'
import subsetFont from 'subset-font'

const OUTPUT = new URL('../app/domain/print/type/faces.generated.js', import.meta.url)

const range = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, offset) => first + offset))

const COMMON = `${range(0x20, 0x7e)}${range(0xa0, 0xff)}ŒœŠšŽž–—‘’‚“”„•…‹›€−⅓⅔⅛⅜⅝⅞`
const LATIN = `${range(0x100, 0x17f)}ƠơƯưȘșȚț${range(0x1ea0, 0x1ef9)}`
const GREEK_AND_CYRILLIC = `${range(0x384, 0x3ce)}${range(0x400, 0x45f)}ҐґҒғҚқҢңҮүҰұҺһӘәӨө`
const SIGNS = `†‡‰′″⁄℃℉ℓ№™←→≈≠≤≥${range(0x2150, 0x215e)}`
const EVERYTHING = COMMON + LATIN + GREEK_AND_CYRILLIC + SIGNS

const garamond = style => `eb-garamond/${style}/EBGaramond_${style}`
const atkinson = style => `atkinson-hyperlegible/${style}/AtkinsonHyperlegible_${style}`
const noto = style => `noto-sans/${style}/NotoSans_${style}`

// A face comes in parts, and most pages embed only the first. Noto Sans supplies what Atkinson lacks, but has no arrows.
const serif = style => [
  [garamond(style), COMMON],
  [garamond(style), EVERYTHING],
]
const sans = style => [
  [atkinson(style), COMMON + LATIN],
  [noto(style), EVERYTHING],
  [garamond(style), SIGNS],
]
const SOURCES = {
  serif: serif('400Regular'),
  serifItalic: serif('400Regular_Italic'),
  serifBold: serif('600SemiBold'),
  sans: sans('400Regular'),
  sansItalic: sans('400Regular_Italic'),
  sansBold: sans('700Bold'),
}

const thousandths = (units, font) => Math.ceil((units * 1000) / font.unitsPerEm)

/** How far kerning pushes pairs apart, by left and then right character. Pairs that it pulls closer always fit. */
function wideningPairs(font, characters) {
  const widenings = {}
  for (const left of characters) {
    const { glyphs, positions } = font.layout(characters.map(right => left + right).join(''), ['kern'], 'latn')
    characters.forEach((right, index) => {
      const extra = thousandths(positions[index * 2].xAdvance - glyphs[index * 2].advanceWidth, font)
      if (extra > 0) widenings[left] = { ...widenings[left], [right]: extra }
    })
  }
  return widenings
}

async function buildPart(source, wanted) {
  const original = await readFile(createRequire(import.meta.url).resolve(`@expo-google-fonts/${source}.ttf`))
  const whole = parseFont(original)
  const characters = wanted.filter(character => whole.hasGlyphForCodePoint(character.codePointAt(0)))
  // Kerning is the one feature kept: WebKit leaves substituted glyphs, such as ligatures, out of a PDF's text.
  const subset = targetFormat =>
    subsetFont(original, characters.join(''), {
      targetFormat,
      keepFeatures: ['kern'],
      noHinting: true,
      preserveNameIds: [13, 14],
    })
  const font = parseFont(await subset('truetype'))
  return {
    characters: characters.join(''),
    advances: characters.map(character =>
      thousandths(font.glyphForCodePoint(character.codePointAt(0)).advanceWidth, font),
    ),
    widenings: wideningPairs(font, characters),
    woff2: (await subset('woff2')).toString('base64'),
  }
}

const faces = {}
for (const [name, sources] of Object.entries(SOURCES)) {
  faces[name] = []
  for (const [source, text] of sources) {
    const covered = `\u00ad${faces[name].map(part => part.characters).join('')}`
    const wanted = [...new Set(text)].filter(character => !covered.includes(character))
    faces[name].push(await buildPart(source, wanted))
  }
}

await writeFile(
  OUTPUT,
  `// Made by scripts/buildPrintFonts.js from EB Garamond, Atkinson Hyperlegible and Noto Sans (SIL Open Font License 1.1).
export const FACES = ${JSON.stringify(faces)}
`,
)
