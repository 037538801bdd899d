import { cooked, ingredient, recipe, revise, step } from '../builders/index.js'

const SENTENCE = 'Fold the flour into the butter, fluff it briefly and leave it to rest. '
const prose = length => SENTENCE.repeat(Math.ceil(length / SENTENCE.length)).slice(0, length - 1) + '.'
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index))
const pantry = count =>
  times(count, index => ingredient(index + 1, ['g', 'cup', 'tsp', ''][index % 4], `spice ${index}`))

/** Only the fields that every preset must have. */
export const plainPreset = fields => ({
  id: '00000000-0000-4000-8000-00000000aaaa',
  name: 'Plain',
  paper: 'A4',
  landscape: false,
  marginMm: 15,
  fontPt: 12,
  ingredientColumns: 1,
  ingredientPlacement: 'side',
  ...fields,
  show: { stepNumbers: true, tags: true, notes: true, revisionLabel: true, headerFooter: true, ...fields?.show },
})

export const weeknightSoup = () =>
  recipe({
    title: 'Leek Soup',
    tags: ['weeknight', 'vegetarian'],
    servings: 4,
    ingredients: [
      ingredient(3, '', 'leeks', { note: 'sliced' }),
      ingredient(2 / 3, 'cup', 'cream'),
      ingredient(2, '', 'potatoes', { quantityMax: 3.5 }),
      ingredient(30, 'g', 'butter'),
      ingredient(1, 'l', 'stock'),
      ingredient(null, '', 'nutmeg'),
    ],
    steps: ['Soften the vegetables.', 'Simmer for 20 minutes.', 'Blend until smooth.', 'Season and serve.'].map(step),
  })

/** Two revisions with every kind of change between them, the second cooked and rated. */
export function revisedLoaf() {
  const first = recipe({
    title: 'Country Loaf',
    tags: ['bread'],
    servings: 8,
    ingredients: [
      ingredient(50, 'g', 'ripe starter', { group: 'Levain' }),
      ingredient(50, 'g', 'rye flour', { group: 'Levain' }),
      ingredient(450, 'g', 'bread flour', { group: 'Dough' }),
      ingredient(350, 'g', 'water', { group: 'Dough', note: 'lukewarm' }),
      ingredient(1, 'tbsp', 'honey', { group: 'Dough' }),
    ],
    steps: ['Mix and rest for an hour.', 'Fold four times.', 'Chill overnight.', 'Bake in a lidded pot.'].map(step),
  })
  const change = ({ ingredients: [starter, rye, flour, water], steps: [mix, fold, chill, bake] }) => ({
    ingredients: [
      starter,
      rye,
      flour,
      { ...water, quantity: 375 },
      ingredient(2, 'tbsp', 'sesame', { group: 'Dough' }),
    ],
    steps: [{ ...mix, text: 'Mix and rest for two hours.' }, chill, bake, fold],
  })
  const second = revise(first, change, { changeSummary: 'Wetter dough', authorLabel: 'Cook A' })
  return cooked(second, { rating: 4, notes: 'Open crumb, but hard to shape.' })
}

/** Recipes that break print layouts, by name. */
export const hardRecipes = () => ({
  'a short recipe': weeknightSoup(),
  'a revised, rated recipe with groups': revisedLoaf(),
  'a 140-character title': recipe({ title: prose(140), ingredients: pantry(5), steps: [step(prose(90))] }),
  '60 steps': recipe({ ingredients: pantry(45), steps: times(60, index => step(prose(30 + ((index * 37) % 260)))) }),
  'no steps': recipe({ ingredients: pantry(7) }),
  'no ingredients': recipe({ steps: [step(prose(200))] }),
  'long German words': recipe({
    title: 'Rindergeschnetzeltes mit Champignonrahmsauce',
    ingredients: [
      ingredient(2, 'Esslöffel', 'Tomatenmark'),
      ingredient(1, 'Messerspitze', 'Worcestershiresauce', { note: 'geschmacksverstärkerfrei' }),
      ingredient(1, '', 'Knoblauchzehe', { group: 'Champignonrahmsaucengrundlage' }),
    ],
    steps: [step('Im Schnellkochtopfdämpfeinsatz garen.')],
  }),
  'a 120-letter word': recipe({
    title: 'W'.repeat(120),
    ingredients: [ingredient(1, 'm'.repeat(60), 'W'.repeat(120), { group: 'G'.repeat(60) })],
    steps: [step(`Stir ${'fi'.repeat(60)} well.`)],
  }),
  'a 2,000-character step': recipe({
    ingredients: [...pantry(3), ingredient(1, 'g', 'yeast', { note: prose(2000) })],
    steps: [step(prose(60)), step(prose(2000)), step(prose(80))],
  }),
  emoji: recipe({
    title: 'Party 🎂 cake 🇵🇹',
    ingredients: [ingredient(2, '', '🥚 eggs'), ingredient(1, 'cup', 'love ❤️')],
    steps: [step(`Feed the 👨‍👩‍👧‍👦 ${'🍰'.repeat(70)} and say 👍🏽.`)],
  }),
  Arabic: recipe({
    title: 'شوربة العدس',
    ingredients: [ingredient(2, 'كوب', 'عدس أحمر', { note: 'مغسول' }), ingredient(1, '', 'بصلة كبيرة')],
    steps: [
      step(
        'يغسل العدس جيدا ثم يوضع في قدر مع 6 أكواب من الماء والبصل المفروم، ويترك على نار هادئة حتى ينضج. '.repeat(4),
      ),
      step('מערבבים היטב ומגישים חם עם לימון (לפי הטעם).'),
      step('ب ت ث ف ك '.repeat(30)),
      step('Serve hot.'),
    ],
  }),
  'other scripts': recipe({
    title: 'Борщ, Phở và 麻婆豆腐',
    ingredients: [ingredient(1 / 3, 'cup', 'ελαιόλαδο'), ingredient(2, '片', '生姜'), ingredient(1, '', 'żółtko')],
    steps: [
      'Нарежьте свёклу соломкой и тушите с уксусом около пятнадцати минут. ',
      '豆腐切块，放入加了盐的开水中焯一分钟，捞出沥干。',
      'ใส่กะทิลงในหม้อแล้วต้มจนเดือด',
      'ณญฒณญฒณญฒณญฒ வெங்காயத்தை நறுக்கி ხახვი დაჭერით ',
      'दाल को धोकर बीस मिनट तक पकाएं। ',
    ].map(text => step(text.repeat(4))),
  }),
  markup: recipe({
    title: '</title></style><b>Bold</b> & "quoted"',
    description: '</text><img src=x>\n\n<b>bold</b>',
    source: '<a href="about:blank">there</a>',
    yieldUnit: '<i>',
    tags: ['<script>alert(1)</script>'],
    ingredients: [ingredient(1, '<u>', '</style><b>', { note: '</text></svg><img src=x>', group: '<h1>' })],
    steps: [step('</style><b> &amp; <a href="about:blank">link</a>\n\n\nthen <!-- wait')],
  }),
})
