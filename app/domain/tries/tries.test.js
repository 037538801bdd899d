import { compareRevisions, describeRow, findChanges } from '../compare/index.js'
import { columnLabel, defaultReference, ratingText } from './columns.js'
import { speakTry } from './describeTable.js'
import { findingText, whatMadeADifference } from './findings.js'
import { findRepeatedTry } from './repeatedTry.js'
import { makeTable, markCell, showCell, tableBases } from './table.js'
import Papa from 'papaparse'

import { caseCount, seeded } from '../../../test/builders/generate.js'
import { bread, cooked, ingredient, recipe, revise, setIngredient, step } from '../../../test/builders/index.js'
import { cookEveryRevision, reword, twelveTries } from '../../../test/builders/twelveTries.js'
import { writeTriesCsv } from '../index.js'

const texts = ({ columns, rows }) =>
  Object.fromEntries(rows.map(({ name, cells }) => [name, columns.map(({ at }) => showCell(cells[at]).text)]))
const history = (first, ...changes) => changes.reduce((document, change) => revise(document, change), first)
const phrases = document =>
  findChanges(compareRevisions(document.revisions[0], document.revisions.at(-1))).flatMap(({ phrase, count }) =>
    Array(count).fill(phrase),
  )
const withSteps = (...wordings) =>
  history(
    recipe({ steps: [step(wordings[0])] }),
    ...wordings.slice(1).map(text => ({ steps }) => ({ steps: [{ ...steps[0], text }] })),
  )

describe('random histories', () => {
  // A try is a plain record of settings, from which both the recipe and what is expected of its table are made.
  const CHOICES = {
    flour: [500, 520],
    salt: [9, 10, 11],
    honey: [null, 20, 30],
    'bake, °C': [220, 230, 245],
    'rest, minutes': [20, 45],
    shape: [null, 'round', 'long'],
  }
  const NAMES = Object.keys(CHOICES)

  function randomHistory(seed) {
    const below = seeded(seed)
    const rows = ['flour', 'salt', 'honey'].map(name => ingredient(1, 'g', name))
    const [rest, shape, bake] = [step(''), step(''), step('')]
    const contentOf = settings => ({
      ingredients: rows.filter(({ name }) => settings[name]).map(row => ({ ...row, quantity: settings[row.name] })),
      steps: [
        { ...rest, text: `Rest for ${settings['rest, minutes']} minutes.` },
        ...(settings.shape ? [{ ...shape, text: `Make it ${settings.shape}.` }] : []),
        { ...bake, text: `Bake at ${settings['bake, °C']} °C.` },
      ],
    })
    const vary = (settings, name) => ({ ...settings, [name]: CHOICES[name][below(CHOICES[name].length)] })
    const all = [NAMES.reduce(vary, {})]
    let document = recipe(contentOf(all[0]))
    for (let left = 2 + below(12); left > 0; left--) {
      const parent = below(all.length)
      all.push(Array.from({ length: 1 + below(2) }, () => NAMES[below(NAMES.length)]).reduce(vary, all[parent]))
      document = revise(document, () => contentOf(all.at(-1)), { from: document.revisions[parent].id })
    }
    for (const { id } of document.revisions)
      if (below(4)) document = cooked(document, { revisionId: id, rating: 1 + below(5) })
    return { document, settingsOf: ({ revision }) => all[revision.number - 1] }
  }
  const histories = Array.from({ length: caseCount(200) }, (_, seed) => randomHistory(seed * 7919 + 1))
  const spell = (name, value) => {
    if (value === null) return 'None'
    return name === 'shape' ? `Make it ${value}.` : `${value} ${name.split(', ')[1] ?? 'g'}`
  }

  test('a row is there exactly when it varies, and each cell is that try’s value', () => {
    for (const { document, settingsOf } of histories) {
      const table = makeTable(document, { order: 'rating' })
      const expected = NAMES.map(name => [name, table.columns.map(column => spell(name, settingsOf(column)[name]))])
      const found = Object.entries(texts(table)).map(([name, cells]) => [name.replace(/^Step 2.*/, 'shape'), cells])
      expect(Object.fromEntries(found)).toEqual(
        Object.fromEntries(expected.filter(([, cells]) => new Set(cells).size > 1)),
      )
    }
  })

  test('the pairs that differ in one thing are those in which Compare counts one change', () => {
    let pairs = 0
    for (const { document } of histories) {
      const { columns } = makeTable(document)
      const rated = columns.filter(({ cooks }) => cooks.average)
      const countIn = (from, to) => compareRevisions(from.revision, to.revision).changeCount
      const expected = rated.flatMap((to, at) =>
        rated.slice(0, at).flatMap(from => (countIn(from, to) === 1 ? `${from.id} ${to.id}` : [])),
      )
      const { single, several } = whatMadeADifference(document, columns)
      expect(single.map(({ id }) => id).sort()).toEqual(expected.sort())
      for (const { from, to, count } of several) expect(count).toBe(countIn(from, to))
      pairs += single.length
    }
    expect(pairs).toBeGreaterThan(histories.length)
  })

  test('giving some tries’ temperature in °F as well changes no column and no finding', () => {
    const below = seeded(3)
    const FAHRENHEIT = { 220: 425, 230: 450, 245: 475 }
    const restate = (written, degrees) =>
      [written, `${written} (${FAHRENHEIT[degrees]}°F)`, `${FAHRENHEIT[degrees]} F/${written}`][below(3)]
    function conclusionsOf(document) {
      const { columns } = makeTable(document)
      const { single, several } = whatMadeADifference(document, columns)
      return [columns.map(columnLabel), ...[single, several].map(list => list.map(({ id, count }) => [id, count]))]
    }
    for (const { document } of histories) {
      const revisions = document.revisions.map(revision => ({
        ...revision,
        steps: revision.steps.map(row => ({ ...row, text: row.text.replace(/(\d+) °C/, restate) })),
      }))
      expect(conclusionsOf({ ...document, revisions })).toEqual(conclusionsOf(document))
    }
  })
})

describe('twelve tries at a loaf', () => {
  const document = twelveTries()
  const table = makeTable(document)
  const { columns, rows } = table

  test('repeats share a column, and variants and one-offs say what they are', () => {
    expect(columns.map(columnLabel).join(', ')).toBe('r1, r2 = r4, r3, r5, r6, r7, r8, r9, r10, r11, r12, r13')
    expect(columns.flatMap(({ line }) => line || [])).toEqual(['Seeded', 'One-off try'])
  })

  test('cells are marked against the keeper, or else the best', () => {
    const reference = defaultReference(document, columns)
    const marks = name => {
      const { cells } = rows.find(row => row.name === name)
      return cells.map(cell => markCell(cell, cells[reference.at])).join(' ')
    }
    expect(columnLabel(reference)).toBe('r7')
    expect(marks('water')).toBe('less less more less less same same same same same more more')
    expect(marks('proof, time')).toBe('same same same same same same same same more more more more')
    expect(columnLabel(defaultReference(document, columns.slice(0, 4)))).toBe('r2 = r4')
  })

  test('a double batch changes no ingredient, at one batch or in percentages', () => {
    expect(texts(makeTable(document, { revisions: document.revisions.slice(10, 12), atOneBatch: true }))).toEqual({
      'Recipe’s own batch': ['×½', '×1'],
      Yield: ['Serves 8', 'Serves 16'],
    })
    expect(texts(makeTable(document, { revisions: document.revisions.slice(10, 12), basis: 'percent' }))).toEqual({
      Yield: ['Serves 8', 'Serves 16'],
      '100% is': ['500 g', '1000 g'],
    })
  })

  test('the findings give the change, the ratings and the cooks behind them', () => {
    const { single, several } = whatMadeADifference(document, columns)
    expect(single.map(finding => findingText(finding))).toEqual([
      'water 350→400 g: 4.5 to 2 stars, 2 and 1 sessions',
      'whole wheat flour→rye flour: 5 to 3 stars, 2 and 1 sessions',
      'salt 9→11 g: 3 to 4.5 stars, 1 and 2 sessions',
      'water 350→370 g: 4 to 5 stars, 1 and 2 sessions',
      '60 g sunflower seeds added: 5 to 4 stars, 2 and 1 sessions',
      'bulk ferment 4→5 hours: 4.5 to 4 stars, 2 and 1 sessions',
      'step “Cool on a rack before slicing.” added: 4.5 to 4 stars, 2 and 1 sessions',
      'batch ×2: 4 stars both times, 1 session each',
    ])
    expect(several.map(({ changes }) => changes.map(({ phrase }) => phrase))).toEqual([
      ['proof 1½→12 hours', 'step 4 reworded'],
      ['bake 230→245 °C, 45→40 minutes'],
    ])
  })

  test('a screen reader hears a whole try', () => {
    expect(speakTry(columns[6], rows, columns[5], {})).toMatch(
      /^r8, Seeded, .*, 4 stars from 1 session\. Against r7\. sunflower seeds: 60 g, added\. Notes: Nutty\./,
    )
  })

  test('a draft that repeats an earlier try is told how that was rated, unless it is its parent', () => {
    const [, second, third, restored] = document.revisions
    const repeat = findRepeatedTry(document, { ...restored, title: 'Other' }, third)
    expect([repeat.revision, ratingText(repeat.cooks)]).toEqual([second, '4.5 stars from 2 sessions'])
    expect(findRepeatedTry(document, restored, restored)).toBeNull()
    expect(findRepeatedTry(document, { ...third, steps: [] }, third)).toBeNull()
  })
})

describe('what counts as a change', () => {
  test.each([
    ['Rise for 90 minutes.', 'Rise for 1½ hours.'],
    ['Bake at 375°F.', 'Bake at 375°F (190°C).'],
    ['Preheat oven to 400F', 'Preheat oven to 200°C/400F'],
  ])('“%s” is “%s”', (...wordings) => expect(makeTable(withSteps(...wordings)).rows).toEqual([]))

  test.each([
    [['375°F', '375°F (190°C)', '190°C'], 'r1 = r2…'],
    [['190°C', '375°F', '200°C', '375°F (190°C)'], 'r1 = r2…, r3'],
    [['350°F', '350°F (175°C)', '350°F (180°C)', '175°C', '180°C'], 'r1 = r2…, r3 = r5'],
    [['350°F', '180°C'], 'r1, r2'],
    [['400°F', '400°F (180°C)', '180°C'], 'r1, r2, r3'],
    [['50 minutes', '50 minutes (1 hour)', '1 hour'], 'r1, r2, r3'],
  ])('a restated number joins only tries that say the same: %j', (numbers, labels) => {
    const { columns } = makeTable(withSteps(...numbers.map(number => `Bake: ${number}.`)))
    expect(columns.map(columnLabel).join(', ')).toBe(labels)
  })

  test.each([
    ['Add 1 heaped tbsp cocoa.', 'Add 1 tbsp cocoa.', 'cocoa 1 heaped tbsp→1 tbsp'],
    ['1 TL Salz zugeben.', '1 gehäufter TL Salz zugeben.', 'Salz 1 TL→1 gehäufter TL'],
    ['Rest 20 minutes.', 'Rest 20+ minutes.', 'rest 20 minutes→20+ minutes'],
    ['Bake at 350°F (180°C).', 'Bake at 375°F (180°C).', 'bake 350→375°F'],
  ])('“%s” and “%s” are two tries, though their figures agree', (before, after, phrase) => {
    const document = withSteps(before, after)
    const { columns, rows } = makeTable(document)
    expect([columns.length, rows.map(({ cells }) => markCell(...cells))]).toEqual([2, ['changed']])
    expect(phrases(document)).toEqual([phrase])
    expect(writeTriesCsv(document)).toContain(rows[0].cells.map(cell => showCell(cell).text).join())
  })

  test.each([
    [['炖 60 分钟，收汁', '炖一个小时，收汁', '炖40分钟，收汁'], '炖 60→40分钟'],
    [['Dann 60 Min. backen.', 'Dann 1 Stunde backen.', 'Dann 40 Minuten backen.'], 'backen 60→40 Minuten'],
  ])('the spaces and the full stop of a number are no rewording: %j', (wordings, phrase) => {
    const document = withSteps(...wordings)
    expect(makeTable(document).columns.map(columnLabel)).toEqual(['r1 = r2', 'r3'])
    expect(phrases(document)).toEqual([phrase])
  })

  test.each([
    ['Bake at 375°F (190°C) for 1½ hours.', ['Same numbers, written another way']],
    ['Bake at 400°F (200°C) for 90 minutes.', []],
    ['Bake, covered, at 375°F (190°C) for 90 minutes.', []],
  ])('Compare says so of the change that the table passes over: %s', (text, remarks) => {
    const document = withSteps('Bake at 375°F for 90 minutes.', text)
    const [row] = compareRevisions(...document.revisions).steps
    expect(describeRow('steps', row, {}).remarks).toEqual(remarks)
    expect(phrases(document)).toHaveLength(1 - remarks.length)
  })

  test('a heaped spoon is neither more nor less than some level ones', () => {
    const [{ cells }] = makeTable(
      withSteps('Add 1 heaped tsp salt.', 'Add 1½ tsp salt.', 'Add 2 heaped tsp salt.'),
    ).rows
    expect(cells.map(cell => markCell(cell, cells[0]))).toEqual(['same', 'changed', 'more'])
  })

  test('cooks that were tallied apart count together once a revision says that their numbers are one', () => {
    const apart = cookEveryRevision(withSteps('Bake at 375°F.', 'Bake at 190°C.'))
    const counts = document => makeTable(document).columns.map(({ cooks }) => cooks.sessions.length)
    const [first, second] = counts(apart)
    expect(counts(revise(apart, reword('190°C', '190°C (375°F)')))).toEqual([first + second])
  })

  test('a number that can’t be followed shows the step’s words', () => {
    const wordings = ['Bake for 40 minutes.', 'Bake for 20 minutes, turn, and bake for 25 minutes.']
    expect(texts(makeTable(withSteps(...wordings)))).toEqual({ 'Step 1': wordings })
  })

  test('an amount that became another kind is one row, marked neither more nor less', () => {
    const document = withSteps('Add 1 cup flour.', 'Add 120 g flour.')
    const table = makeTable(document)
    expect(texts(table)).toEqual({ 'flour, amount': ['1 cup', '120 g'] })
    expect([markCell(...table.rows[0].cells), ...phrases(document)]).toEqual(['changed', 'flour 1 cup→120 g'])
    expect(writeTriesCsv(document)).toContain(',1 cup,120 g')
  })

  test('a kilogram is a thousand grams, but a note or another flour is a change', () => {
    expect(phrases(history(bread(), setIngredient('flour', { quantity: 0.5, unit: 'kg' })))).toEqual([])
    expect(phrases(history(bread(), setIngredient('water', { note: 'iced' })))).toEqual(['water now “iced”'])
    expect(phrases(history(bread(), setIngredient('salt', { name: 'honey' })))).toEqual(['salt→honey'])
  })

  test('another kind and another amount of one ingredient are two things, but a plural is none', () => {
    const changed = (name, fields, first = bread()) => phrases(history(first, setIngredient(name, fields)))
    expect(changed('flour', { name: 'rye flour', quantity: 400 })).toEqual(['flour→rye flour', 'rye flour 500→400 g'])
    expect(changed('salt', { note: 'coarse', quantity: 12 })).toEqual(['salt 10→12 g', 'salt now “coarse”'])
    const omelette = recipe({ ingredients: [ingredient(1, '', 'egg')] })
    expect(changed('egg', { name: 'eggs', quantity: 2 }, omelette)).toHaveLength(1)
  })

  test('numbers that can’t be followed don’t hide in a rewording', () => {
    expect(phrases(withSteps('Bake for 40 minutes.', 'Bake for 20 minutes, turn, and bake for 35 minutes.'))).toEqual([
      'step 1 reworded',
      'step 1 reworded',
    ])
    expect(phrases(withSteps('Knead.', 'Knead for 10 minutes.'))).toEqual(['step 1 reworded'])
  })

  test('a draft repeats an earlier try in other units too', () => {
    const document = history(bread({ steps: [step('Rise for 90 minutes.')] }), reword('90', '120'))
    const [first, second] = document.revisions
    const drafted = (...changes) =>
      findRepeatedTry(document, history(document, ...changes).revisions.at(-1), second)?.revision
    const kilos = quantity => setIngredient('flour', { quantity, unit: 'kg' })
    expect(drafted(reword('120 minutes', '1½ hours'), kilos(0.5))).toBe(first)
    expect(drafted(reword('120 minutes', '1½ hours'), kilos(0.6))).toBeUndefined()
    expect(drafted(reword('120 minutes', '1½ hours, covered'))).toBeUndefined()
    expect(drafted(reword('120 minutes', '2 hours'))).toBeUndefined()
  })

  test('an amount that a step repeats, and an oven that is preheated, count once', () => {
    const first = bread({ steps: ['Add 10 g salt.', 'Preheat the oven to 230 °C.', 'Bake at 230 °C.'].map(step) })
    expect(phrases(history(first, setIngredient('salt', { quantity: 12 }), reword('10 g', '12 g')))).toEqual([
      'salt 10→12 g',
    ])
    expect(phrases(history(first, reword('230', '245')))).toEqual(['oven 230→245 °C'])
    const twoWays = bread({ steps: ['Preheat the oven to 375°F (190°C).', 'Bake at 375°F.'].map(step) })
    expect(phrases(history(twoWays, reword('375', '400'), reword('190', '200')))).toEqual(['oven 375→400°F'])
  })

  test('a moved step, a new heading, and salt that didn’t follow the batch each count', () => {
    const double = ({ ingredients }) => ({
      ingredients: ingredients.map(row => ({ ...row, quantity: row.quantity * 2 })),
    })
    expect(phrases(history(bread(), ({ steps }) => ({ steps: [...steps].reverse() })))).toEqual(['1 step moved'])
    expect(phrases(history(bread(), setIngredient('salt', { group: 'Topping' })))).toEqual(['salt now under Topping'])
    expect(phrases(history(bread(), double, setIngredient('salt', { quantity: 22 })))).toEqual(['×2', 'salt +10%'])
  })

  test('amounts for one are offered only where the tries make the same thing', () => {
    const cookies = bread({ servings: 24, yieldUnit: 'cookies' })
    const basesWith = change => {
      const document = revise(cookies, () => change)
      return tableBases(document, document.revisions)
    }
    expect(basesWith({ servings: 30 })).toMatchObject({ bases: ['amount', 'serving', 'percent'], portion: 'cookie' })
    expect(basesWith({ servings: 1, yieldUnit: 'tray' }).bases).toEqual(['amount', 'percent'])
  })

  test('a try with no servings has no amounts for one, and isn’t marked', () => {
    const document = history(bread(), () => ({ servings: null }), setIngredient('salt', { quantity: 12 }))
    const [salt] = makeTable(document, { basis: 'serving' }).rows
    expect([salt.name, markCell(...salt.cells)]).toEqual(['salt', 'unknown'])
    expect(showCell(salt.cells[1])).toEqual({ text: '12 g', detail: 'unscaled' })
  })
})

describe('which pairs are found', () => {
  function pairsIn(...made) {
    const document = cookEveryRevision(history(...made))
    const { single, isAbridged } = whatMadeADifference(document, makeTable(document).columns)
    return { pairs: single.map(({ from, to }) => `${columnLabel(from)} ${columnLabel(to)}`).sort(), isAbridged }
  }
  const salt = quantity => setIngredient('salt', { quantity })

  test('all those of a series, until it is so long that it says what is left out', () => {
    const series = length => pairsIn(bread(), ...Array.from({ length: length - 1 }, (_, at) => salt(11 + at)))
    expect(series(12)).toMatchObject({ pairs: { length: 66 }, isAbridged: false })
    expect(series(13)).toMatchObject({ pairs: { length: 67 }, isAbridged: true })
  })

  test.each([
    ['0.5 kg for 500 g', setIngredient('flour', { quantity: 0.5, unit: 'kg' })],
    ['“grams” for “g”', setIngredient('flour', { unit: 'grams' })],
    ['“Flour” for “flour”', setIngredient('flour', { name: 'Flour' })],
    ['the ingredients in another order', ({ ingredients }) => ({ ingredients: [...ingredients].reverse() })],
    ['1½ hours for 90 minutes', reword('90 minutes', '1½ hours')],
    ['°C beside °F', reword('375°F', '375°F (190°C)')],
    ['°C before °F', reword('375°F', '190 °C/375 °F')],
  ])('one, with all its cooks, where a try only says %s', (_, respell) => {
    const first = cooked(bread({ steps: [step('Rise for 90 minutes. Bake at 375°F.')] }), { rating: 2 })
    const respelt = cooked(revise(first, respell), { rating: 4 })
    const document = cooked(revise(respelt, salt(12)), { rating: 5 })
    const { columns } = makeTable(document)
    expect(columns.map(columnLabel)).toEqual(['r1 = r2', 'r3'])
    expect(whatMadeADifference(document, columns).single.map(finding => findingText(finding))).toEqual([
      'salt 10→12 g: 3 to 5 stars, 2 and 1 sessions',
    ])
  })

  test('as much in another kind of unit, or a range, is another try', () => {
    const waters = [{ unit: 'ml' }, { unit: 'g', quantityMax: 400 }].map(fields => setIngredient('water', fields))
    expect(pairsIn(bread(), ...waters).pairs).toEqual(['r1 r2', 'r1 r3', 'r2 r3'])
  })

  test('two sugars that swapped their amounts are another try', () => {
    const sugars = recipe({ ingredients: [ingredient(50, 'g', 'sugar'), ingredient(100, 'g', 'sugar')] })
    const swap = ({ ingredients }) => ({
      ingredients: ingredients.map(row => ({ ...row, quantity: 150 - row.quantity })),
    })
    expect(makeTable(revise(sugars, swap)).columns.map(columnLabel)).toEqual(['r1', 'r2'])
  })

  test('batches of any two sizes', () => {
    const double = ({ ingredients }) => ({
      ingredients: ingredients.map(row => ({ ...row, quantity: row.quantity * 2 })),
    })
    expect(pairsIn(bread(), double, double).pairs).toEqual(['r1 r2', 'r1 r3', 'r2 r3'])
  })

  test('a rounded batch, with the other sizes of the try that it came from', () => {
    const scaled =
      factor =>
      ({ ingredients }) => ({
        ingredients: ingredients.map(row => ({ ...row, quantity: Math.round(row.quantity * factor * 10) / 10 })),
      })
    expect(pairsIn(bread(), scaled(2), scaled(1 / 3)).pairs).toEqual(['r1 r2', 'r1 r3', 'r2 r3'])
  })

  test('those in which as much of something else stands in an ingredient’s place', () => {
    const last =
      (...row) =>
      ({ ingredients }) => ({ ingredients: [...ingredients.slice(0, -1), ingredient(...row)] })
    const first = recipe({ ingredients: [ingredient(400, 'g', 'flour'), ingredient(50, 'g', 'rye')] })
    const swaps = [last(50, 'g', 'spelt'), last(50, 'g', 'oats'), last(5, 'g', 'caraway')]
    expect(pairsIn(first, ...swaps).pairs).toEqual(['r1 r2', 'r1 r3', 'r2 r3'])
    expect(phrases(history(first, swaps[0]))).toEqual(['rye→spelt'])
  })

  test('those in which a step repeats the amount, though another try forgot to', () => {
    const both = (from, to) => revision => ({ ...salt(to)(revision), ...reword(`${from} g`, `${to} g`)(revision) })
    const first = bread({ steps: [step('Add 10 g salt.')] })
    expect(pairsIn(first, salt(11), both(10, 12)).pairs).toContain('r1 r3')
  })
})

describe('the CSV', () => {
  const read = (text, delimiter = ',') => Papa.parse(text, { delimiter }).data

  test('holds numbers that a spreadsheet can chart, with its own decimal mark', () => {
    const text = writeTriesCsv(twelveTries())
    const lines = Object.fromEntries(read(text).map(([name, ...cells]) => [name, cells.slice(0, 3)]))
    expect(text[0]).toBe('\ufeff')
    expect(lines).toMatchObject({
      Try: ['r1', 'r2 = r4', 'r3'],
      'salt, g': ['9', '11', '11'],
      'proof, hours (Step 4)': ['1.5', '1.5', '1.5'],
      Score: ['3', '4.5', '2'],
      Sessions: ['1', '2', '1'],
    })
    const german = read(writeTriesCsv(twelveTries(), { decimalMark: ',', basis: 'percent' }), ';')
    expect(german.find(([name]) => name === 'salt, %').slice(1, 3)).toEqual(['1,8', '2,2'])
  })

  test('says when its amounts are for one', () => {
    const document = revise(bread({ servings: 20, yieldUnit: 'rolls' }), setIngredient('salt', { quantity: 12 }))
    expect(read(writeTriesCsv(document, { basis: 'serving' })).slice(2, 4)).toEqual([
      ['Amounts', 'for one roll', 'for one roll'],
      ['salt, g', '0.5', '0.6'],
    ])
  })

  test.each(['1/2', '1 1/2', '3-4', '1:2', '1e5', '007'])('%j is not left to become a date or a number', text => {
    const lines = read(writeTriesCsv(withSteps('Rest.', text)))
    expect(lines.find(([name]) => name === 'Step 1')).toEqual(['Step 1', 'Rest.', `'${text}`])
  })

  test.each(['=1+1', '+A1', '-2+3', '@SUM(A1)', '=1+1\n"Crème", brûlée', ' =1', '＝1'])('%j stays text', text => {
    const added = ({ ingredients, steps }) => ({
      ingredients: [...ingredients, ingredient(1, '', text)],
      steps: [...steps, step(text)],
    })
    const document = cooked(revise(cooked(bread()), added), { notes: text })
    const cells = read(writeTriesCsv(document)).flat()
    expect(cells.filter(cell => cell.includes(text.trim()))).toEqual([
      `'${text}`,
      `'${text}`,
      expect.stringMatching(/^\d{4}-\d\d-\d\d: /),
    ])
  })
})
