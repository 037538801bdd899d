// node scripts/generate.js icons|schema|sound
import { readFileSync, writeFileSync } from 'node:fs'
import subsetFont from 'subset-font'
import wavefile from 'wavefile'

import { ringSamples, SAMPLE_RATE } from '../app/services/ringSamples.js'
import { ICON_SOURCE, iconsInUse, recipeJsonSchema } from './support/generated.js'

const writeJson = (path, value) => writeFileSync(path, `${JSON.stringify(value, null, 2)}\n`)

const JOBS = {
  // Cuts the 1.3 MB icon font down to the icons in use.
  async icons() {
    const glyphs = iconsInUse()
    const whole = readFileSync(`${ICON_SOURCE}/Fonts/MaterialCommunityIcons.ttf`)
    const characters = String.fromCodePoint(...Object.values(glyphs))
    // iOS finds a font by its PostScript name, which is name 6.
    const subset = await subsetFont(whole, characters, { targetFormat: 'truetype', preserveNameIds: [6] })
    writeFileSync('app/style/icons.generated.ttf', subset)
    writeJson('app/style/icons.generated.json', glyphs)
  },

  // The JSON Schema of a recipe file, from the schema that the app itself checks with.
  schema: () => writeJson('docs/recipe.schema.generated.json', recipeJsonSchema()),

  // A notification plays its sound once, so the file holds twelve seconds of ringing.
  sound() {
    const round = Array.from(ringSamples(), sample => Math.round(sample * 32767))
    const file = new wavefile.WaveFile()
    file.fromScratch(1, SAMPLE_RATE, '16', Array(8).fill(round).flat())
    writeFileSync('assets/timer.wav', file.toBuffer())
  },
}

await JOBS[process.argv[2]]()
