// Cuts the 1.3 MB icon font down to the icons in use.
import { readFileSync, writeFileSync } from 'node:fs'
import subsetFont from 'subset-font'

import { ICON_SOURCE, iconsInUse } from './support/iconsInUse.js'

const glyphs = iconsInUse()
const whole = readFileSync(`${ICON_SOURCE}/Fonts/MaterialCommunityIcons.ttf`)
const characters = String.fromCodePoint(...Object.values(glyphs))
// iOS finds a font by its PostScript name, which is name 6.
const subset = await subsetFont(whole, characters, { targetFormat: 'truetype', preserveNameIds: [6] })
writeFileSync('app/style/icons.generated.ttf', subset)
writeFileSync('app/style/icons.generated.json', `${JSON.stringify(glyphs, null, 2)}\n`)
