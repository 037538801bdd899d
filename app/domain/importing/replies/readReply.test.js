import { bread, ingredient, newId, revise, setIngredient, stamp, step } from '../../../../test/builders/index.js'
import { filledIn, mailed, quoted } from '../../../../test/builders/replies.js'
import { applyChanges, listTestSheets, sendOut } from '../../cooking/index.js'
import { findRevision } from '../../history/index.js'
import { summarizeDocument } from '../../library/index.js'
import { findReplied, readReply, readTheirChanges, writeTestSheet } from '../index.js'

const NOW = { now: new Date(2025, 5, 12, 18), locale: 'en-GB' }
const MIX = 'Cream 100 g of the sugar with the butter until it is pale and fluffy, then beat in all the rest.'
const BAKE = 'Bake at 180 °C for 12 minutes.'
const cookies = () =>
  bread({
    title: 'Cookies',
    description: 'Chewy in the middle.\n\nNotes:\nThey keep for a week.',
    ingredients: [
      ingredient(2, 'cups', 'flour', { note: '240 g' }),
      ingredient(200, 'g', 'sugar'),
      ingredient(100, 'g', 'butter'),
      ingredient(2, '', 'eggs'),
      ingredient(50, 'g', 'walnuts'),
    ],
    steps: [step(MIX), step(BAKE)],
  })

function send(document, fields) {
  const sheet = { revisionId: document.currentRevisionId, scale: 1, units: 'asWritten', questions: 'Too sweet?' }
  const sent = sendOut(document, { ...sheet, region: 'US', ...fields }, stamp())
  return [sent, writeTestSheet(sent, listTestSheets(sent).at(-1))]
}

const spelt = row => row.text ?? [row.quantity, row.unit, row.name, row.note].filter(Boolean).join(' ')

/** What was read, with the rows that `came` and those that `went`. */
function read(document, text) {
  const reply = readReply(document, text, NOW)
  const { changes, ...rest } = readTheirChanges(document, text, reply.sheet, newId)
  const revision = findRevision(document, reply.sheet.revisionId)
  const [before, rows] = [revision, applyChanges(revision, changes)].map(one =>
    [...one.ingredients, ...one.steps].map(spelt),
  )
  return {
    ...reply,
    ...rest,
    rows,
    came: rows.filter(row => !before.includes(row)),
    went: before.filter(row => !rows.includes(row)),
  }
}

const [sent, sheet] = send(cookies())
const UNCHANGED = { came: [], went: [], doubts: [] }

test('the sheet filled in', () => {
  const answers = {
    'Your name:': 'Ana',
    'Date cooked:': '8th June',
    '(1 to 5):': '4',
    'What you changed:': '\n- 150 g sugar\n- no walnuts',
    'How it went:': 'Gone in a day.',
    'Too sweet?': '\nNot now.',
  }
  expect(read(sent, filledIn(sheet, answers))).toMatchObject({
    tester: 'Ana',
    day: '2025-06-08',
    rating: 4,
    notes: 'Changed: - 150 g sugar\n- no walnuts\nGone in a day.\nToo sweet? Not now.',
    came: ['150 g sugar'],
    went: ['200 g sugar', '50 g walnuts'],
    doubts: [],
  })
})

test('the recipe edited in a mail, with quote marks and a signature', () => {
  const edited = sheet
    .replace('walnuts', 'raisins')
    .replace('2. Bake', '2. Chill overnight.\n3. Bake')
    .replace('12 min', '14 min')
  expect(read(sent, mailed('Very good, 4/5. My changes are below.', edited))).toMatchObject({
    tester: 'Ben Okafor',
    rating: 4,
    notes: 'Very good, 4/5. My changes are below.',
    rows: [
      '2 cups flour 240 g',
      '200 g sugar',
      '100 g butter',
      '2 eggs',
      '50 g raisins',
      MIX,
      'Chill overnight.',
      'Bake at 180 °C for 14 minutes.',
    ],
    doubts: [],
  })
})

test('an edited copy counts, and not the one quoted under it', () => {
  const copy = sheet.split('\nYour test')[0].replace('2 eggs', '3 eggs')
  expect(read(sent, mailed(copy, sheet))).toMatchObject({ came: ['3 eggs'], notes: '', tester: 'Ben Okafor' })
})

test('a mail with no quote marks keeps your own words out of theirs', () => {
  const head = 'From: Sam Baker\nSent: 1 June 2025 10:02\nTo: Ben\nSubject: Cookies'
  const text = `Good, 3 stars.\n\nBen\n\n${head}\n\nI used 90 g butter once and gave it 5 stars.\n\n${sheet}`
  expect(read(sent, text)).toMatchObject({ ...UNCHANGED, tester: 'Ben', rating: 3, notes: 'Good, 3 stars.' })
})

test('remarks between quoted lines, or beside them, are about those rows, and an excerpt leaves nothing out', () => {
  const text = `${quoted('- 200 g sugar')}\nI only used 150\n\n${quoted(`2. ${BAKE}`)}\n\nWhich shelf?`
  expect(read(sent, text)).toMatchObject({
    went: ['200 g sugar'],
    came: ['150 g sugar'],
    notes: `“200 g sugar”: I only used 150\n“${BAKE}”: Which shelf?`,
  })
  expect(read(sent, sheet.replace('2 eggs', '2 eggs (I used 3)')).came).toEqual(['3 eggs'])
})

test.each([
  ['200 g sugar', '200 g sugar -- I only had 150 g', { came: ['150 g sugar'], went: ['200 g sugar'] }],
  ['2 eggs', '2 eggs, used 3', { came: ['3 eggs'], went: ['2 eggs'] }],
  ['50 g walnuts', '50 g walnuts (skipped)', { went: ['50 g walnuts'] }],
  ['100 g butter', '100 g butter - I softened it', { doubts: ['I softened it'] }],
  [BAKE, `${BAKE} Mine took 15 minutes.`, { doubts: ['Mine took 15 minutes.'] }],
])('what is written after “%s” is a remark, and no part of the row', (row, written, expected) => {
  expect(read(sent, mailed('Good.', sheet.replace(row, written)))).toMatchObject({ ...UNCHANGED, ...expected })
})

test('a recipe’s own “I” is no remark, even where they edit its sentence', () => {
  const own = 'Shape it. I like to chill it for 20 minutes.'
  const [document, text] = send(bread({ steps: [step(own), step(BAKE)] }))
  expect(read(document, text)).toMatchObject({ ...UNCHANGED, notes: '' })
  expect(read(document, text.replace('for 20', 'for 30')).came).toEqual([own.replace('20', '30')])
})

test('a small word in a row’s name is no food', () => {
  const [document] = send(bread({ ingredients: [ingredient(null, '', 'juice from a lemon')] }))
  expect(read(document, 'Full marks from us. Bottled juice is fine.').doubts).toEqual(['Bottled juice is fine.'])
})

test('stars are read past an aside, and a name under a long last line', () => {
  const stars = ['4 (the kids say 5!)', '4 (out of 10)', 'not quite 5']
  expect(stars.map(text => read(sent, `Stars: ${text}`).rating)).toEqual([4, null, null])
  const text = 'Made these with my daughter after school, and we both loved them!\nBest,\nMaria Gonzalez\nAcme Corp'
  expect(read(sent, text)).toMatchObject({ tester: 'Maria Gonzalez', notes: text.split('\n')[0] })
})

test('two chatty lines are a session with notes', () => {
  const text =
    '[11/06/2025, 19:02] Cleo: Made them last night, the kids loved them!\n[11/06/2025, 19:03] Cleo: five stars'
  expect(read(sent, text)).toMatchObject({
    ...UNCHANGED,
    tester: 'Cleo',
    rating: 5,
    notes: 'Made them last night, the kids loved them!\nfive stars',
  })
})

test.each([
  [2, 'asWritten', '400 g sugar', '300 g sugar', '150 g sugar'],
  [2, 'asWritten', 'pale and fluffy', 'white', MIX.replace('pale and fluffy', 'white')],
  [1, 'metric', '240 g flour', '300 g flour', '2.5 cups flour 300 g'],
  [0.5, 'us', '12 min', '10 min', 'Bake at 180 °C for 10 minutes.'],
])('sent at ×%s in %s units, only “%s” made “%s” is a change', (scale, units, from, to, came) => {
  const [document, text] = send(cookies(), { scale, units })
  expect(read(document, mailed('Good.', text))).toMatchObject({ ...UNCHANGED, scale })
  expect(read(document, mailed('Good.', text.replace(from, to)))).toMatchObject({ came: [came], scale })
})

test('a tester’s own batch and units are no change', () => {
  const doubled = sheet.replace(/\d+(?= (g|cups|eggs))/g, number => number * 2).replace('200 g butter', '7 oz butter')
  expect(read(sent, doubled)).toMatchObject({ ...UNCHANGED, scale: 2 })
  expect(read(sent, 'I halved the recipe.')).toMatchObject({ ...UNCHANGED, scale: 0.5 })
})

test.each([
  ['I used 150 g sugar instead of 200.', ['150 g sugar']],
  ['I cut the sugar from 200 g to 150 g because we like it plain.', ['150 g sugar']],
  ['Used 50g less sugar', ['150 g sugar']],
  ['I doubled the walnuts!', ['100 g walnuts']],
  ['I used pecans instead of walnuts.', ['50 g pecans']],
  ['Swapped the walnuts for pecans', ['50 g pecans']],
  ['We substituted pecans for the walnuts.', ['50 g pecans']],
  ['I added 1 tsp vanilla.', ['1 tsp vanilla']],
  ['Baked for 15 minutes.', ['Bake at 180 °C for 15 minutes.']],
  ['I baked them 3 minutes longer.', ['Bake at 180 °C for 15 minutes.']],
  ['I baked them for 12 minutes and used 2 eggs.', []],
  ['Next time I’d use 150 g sugar, and no walnuts.', []],
  ['Swapped the 50 g of walnuts for pecans, 5 stars', ['50 g pecans']],
  ['What I changed: nothing\nNotes: The walnuts are lovely.', []],
  ['I changed nothing.', []],
  ['I only had 1 egg.', ['1 egg']],
  ['We baked these last night.', []],
])('“%s” is read', (text, came) => {
  const reply = read(sent, text)
  expect(reply).toMatchObject({ came, doubts: [] })
  if (!came.length) expect(reply.went).toEqual([])
})

test.each([
  'I used a bit less sugar.',
  'I used 200 g brown sugar.',
  'I added 50 g sugar.',
  'I reduced the sugar by 50 g.',
  'I nearly forgot the eggs.',
  'I used a smaller tray.',
  'It needs 150 g sugar.',
  'Mine took 20 minutes.',
  'I made them with pecans.',
  'I baked them at 200 because my oven runs cold.',
  'Chilled the dough overnight.',
  'Cooked them in the air fryer.',
  'I melted the butter first.',
  'Only had salted butter.',
  'No walnuts were left on the plate.',
  'Gluten free flour worked fine!',
  'Replaced half the flour with rye.',
  'Swapped 1/2 cup of the flour for cocoa.',
  'I left out some of the sugar.',
  'If I’m honest I used 3 cups flour.',
  'Was it ok that I used honey?',
  'I used 100 g butter instead of the walnuts.',
  'Ich habe Honig statt Zucker genommen.',
])('“%s” is asked about', text => {
  expect(read(sent, text)).toMatchObject({ came: [], went: [], doubts: [text] })
})

test.each([
  ['A solid 4 out of 5', 4],
  ['⭐⭐⭐', 3],
  ['★★★★☆', 4],
  ['4.5 stars', null],
  ['3 or 4 stars', null],
  ['3 stars from me, 5 stars from Tom', null],
  ['Made it on 4/5 with 3/5 cup of milk', null],
  ['4 stars out of 10', null],
  ['Lovely, 4*', 4],
  ['I’d give it a 4.', 4],
  ['I gave them 5 more minutes', null],
  ['I’d give it a 4.5', null],
  ['Not quite 5 stars', null],
  ['It would be 5 stars with nuts. 3/5', 3],
])('“%s” gives %s stars', (text, rating) => expect(read(sent, text)).toMatchObject({ rating, notes: text }))

test.each([
  ['2025-06-03', '2025-06-03'],
  ['June 3, 2025', '2025-06-03'],
  ['3/6', '2025-06-03'],
  ['Saturday', '2025-06-07'],
  ['yesterday', '2025-06-11'],
  ['a while ago', null],
])('the date “%s” is %s', (text, day) => expect(read(sent, `Date cooked: ${text}`).day).toBe(day))

test('the head of a recipe whose title needs a label is no remark', () => {
  const [document, text] = send(bread({ title: 'Ingredients: three' }))
  expect(text).toMatch(/^Title: /)
  expect(read(document, text).notes).toBe('')
})

test('a last word is no name, and is kept', () => {
  expect(read(sent, 'Made them today.\nDelicious')).toMatchObject({ tester: '', notes: 'Made them today.\nDelicious' })
})

test('more than one reply can hold is refused', () => {
  for (const text of [`Ingredients\n${'- 1 g salt\n'.repeat(2000)}`, 'I added 1 g dill.\n'.repeat(60)])
    expect(() => read(sent, text)).toThrow('Paste one reply at a time.')
})

describe('the revision that they had', () => {
  const [twice, second] = send(revise(sent, setIngredient('sugar', { quantity: 180 })))
  const numberOf = (text, document = twice) =>
    findRevision(document, readReply(document, text, NOW).sheet?.revisionId)?.number
  const bare = text => text.split('\nYour test')[0]

  test('goes by the sheet’s code, or else by the recipe that is quoted', () => {
    expect([sheet.replace('200 g', '180 g'), second].map(text => numberOf(text))).toEqual([1, 2])
    expect([sheet, second].map(text => numberOf(bare(text).replace('2 eggs', '3 eggs')))).toEqual([1, 2])
  })

  test('is asked for when two fit as well', () => {
    expect(numberOf(bare(sheet).replace('200 g', '190 g'))).toBeUndefined()
    expect(numberOf('Lovely!')).toBeUndefined()
    expect(numberOf('Lovely!', revise(sent, setIngredient('eggs', { quantity: 3 })))).toBeUndefined()
  })
})

test('a paste is noticed as a reply, and a new recipe isn’t', () => {
  const summaries = [bread(), sent].map(summarizeDocument)
  expect(findReplied(summaries, mailed('Good', sheet), { hasRows: true })).toEqual({
    recipes: [summaries[1]],
    isSure: true,
  })
  expect(findReplied(summaries, 'Lovely!', { hasRows: false })).toEqual({ recipes: [summaries[1]], isSure: false })
  expect(findReplied(summaries, 'Soup\n1 leek\n1 l stock\n2 slices bread', { hasRows: true }).recipes).toEqual([])
})
