import fc from 'fast-check'

import { CARD, copiedCard } from '../../../../test/builders/otherApps.js'
import { contentIssues } from '../../files/index.js'
import { pasteOver } from './paste.js'
import { readRecipeText } from './readRecipeText.js'
import { writeRecipeText } from './writeRecipeText.js'

const SEEDED = { seed: 17, numRuns: 400 }

const inGroup = (row, text) => (row.group ? `${row.group} > ${text}` : text)
function outline(text, html) {
  const { ingredients, steps, ...details } = readRecipeText(text, { html })
  return {
    ...details,
    ingredients: ingredients.map(row => inGroup(row, [row.quantity, row.unit, row.name, row.note].join('|'))),
    steps: steps.map(row => inGroup(row, row.text)),
  }
}

const SCONES = {
  title: 'Oat scones',
  ingredients: ['200|g|oat flour|', '2||eggs|beaten', '||salt|'],
  steps: ['Rub the butter into the flour.', 'Bake for 12 minutes.'],
}
const [RUB, BAKE] = SCONES.steps

describe('the same recipe, copied from', () => {
  const NOTE = `Oat scones\n\n200g oat flour\n2 eggs, beaten\nsalt\n\n${RUB}\n${BAKE}`
  test.each(
    Object.entries({
      'a note with no headings': NOTE,
      'a note with no gaps': NOTE.replaceAll('\n\n', '\n'),
      'a note with a gap after every line': NOTE.replace(/\n+/g, '\n\n'),
      Windows: `\ufeff${NOTE.replaceAll('\n', ' \r\n').replace('200g ', '200\u00a0g ')}`,
      Markdown: `# Oat scones\n## Ingredients\n* **200 g** oat flour\n* 2 eggs, _beaten_\n* [ ] salt\n## Method\n1) ${RUB}\n2) ${BAKE}`,
      'a Markdown table': `Oat scones\n===\n\n| 200 g | oat flour |\n|--|--|\n| 2 | eggs, beaten |\n| | salt |\n\n- ${RUB}\n- ${BAKE}`,
      'a file with front matter': `---\ntitle: Oat scones\n---\n- 200 g oat flour\n- 2 eggs, beaten\n- salt\n\n1. ${RUB}\n1. ${BAKE}`,
      'a page with tick boxes': `Oat scones\nINGREDIENTS\n▢\n200 g oat flour\n▢ 2 eggs (beaten)\n▢salt\nINSTRUCTIONS\nStep 1\n${RUB}\n\nStep 2\n${BAKE}`,
      'a table, a cell to a line': `Oat scones\nZutaten\n200 g\noat flour\n2\neggs, beaten\nsalt\nZubereitung\n1\n${RUB}\n2\n${BAKE}`,
      'a message': `[06/03/2025, 18:02] Mum: *Oat scones*\n🛒 Ingredients: 200g oat flour, 2 eggs (beaten), salt\n1️⃣ ${RUB}\n2️⃣ ${BAKE}`,
      'a message with a greeting': `Here’s the one you wanted\n*Oat scones*\n200g oat flour\n2 eggs, beaten\nsalt\n${RUB}\n${BAKE}`,
      'a quoted mail': `Hi Tom,\n\n${NOTE}`.replace(/^/gm, '> '),
      'a page with tabs': NOTE.replace('\n\n', '\nIngredients\nNutrition\n'),
      'a post': `Oat scones\n🔸200g oat flour\n🥚 2 eggs, beaten\n🔸salt\n\n${RUB}\n${BAKE}\n\n#Baking #oats`,
      'a spreadsheet': `Oat scones\nIngredient\tAmount\tUnit\noat flour\t200\tg\neggs\t2\t\tbeaten\nsalt\t\t\n${RUB}\n${BAKE}`,
      'a list numbered without spaces': `Oat scones\n1.200 g oat flour\n2.2 eggs, beaten\n3.salt\n\n1.${RUB}\n2.${BAKE}`,
      'a list numbered with dashes': `Oat scones\n1 - 200 g oat flour\n2 - 2 eggs, beaten\n3 - salt\n\n${RUB}\n${BAKE}`,
      'a German page': `Oat scones\n4,6 (31 Bewertungen)\nZutaten für\n4\nPortionen\n200 g\toat flour\n2\teggs, beaten\n \tsalt
Nährwerte pro Portion\nkcal\n850\nZubereitung\nArbeitszeit ca. 30 Minuten Koch-/Backzeit ca. 20 Minuten Gesamtzeit ca. 50 Minuten\n${RUB}\n\n${BAKE}`,
      'a blog’s whole page': `Skip to content\nHome About Shop\nOat scones\nBy Ann\nJump to Recipe\nUses 2 eggs\nIngredients
Flour: any oat flour will do, but a fine one is best.\nHow to Make It\nIt is all done in one bowl.\nOat scones\nPrep Time 10 mins
Ingredients\n1/2x\n▢ 200 g oat flour\n▢ 2 eggs, beaten\n▢ salt\nInstructions\n${RUB}\n${BAKE}\nLeave a Reply\nI used 3 eggs.`,
      'a list with amounts last': `Oat scones\n\noat flour: 200 g\neggs: 2 (beaten)\nsalt\n\nMethod: ${RUB}\n${BAKE}`,
    }),
  )('%s', (name, text) => expect(outline(text)).toMatchObject(SCONES))
})

test('reads headings, yield, source and tags, and keeps the rest in the description', () => {
  const text = `Plum buns\nSoft, and best warm.\nPrep time: 20 min\nMakes 12 buns\nTags: baking, autumn
Ingredients\nFor the dough\n500 g flour\nFILLING\n6 plums\nMethod\nDough:\n1. Knead.\n2. Rest.\nNotes\nThey freeze well.
https://example.com/buns`
  expect(outline(text)).toEqual({
    title: 'Plum buns',
    description: 'Soft, and best warm.\nPrep time: 20 min\nNotes\nThey freeze well.',
    source: 'https://example.com/buns',
    servings: 12,
    yieldUnit: 'buns',
    tags: ['baking', 'autumn'],
    ingredients: ['For the dough > 500|g|flour|', 'FILLING > 6||plums|'],
    steps: ['Dough > Knead.', 'Dough > Rest.'],
  })
})

test.each([
  ['Serves 4', { servings: 4 }],
  ['Servings\n4', { servings: 4 }],
  ['Zutaten für 2 Personen:', { servings: 2 }],
  ['Ingredients (serves 6)', { servings: 6 }],
  ['Makes 1.000 g', { servings: 1000, yieldUnit: 'g' }],
  ['Makes ¾ cup', { servings: 0.75, yieldUnit: 'cup' }],
  ['Serves 4-6', { servings: 4, description: 'Serves 4-6' }],
  ['Prep 10 min | Yield: 2 loaves', { servings: 2, yieldUnit: 'loaves', description: 'Prep 10 min | Yield: 2 loaves' }],
])('reads the yield in %j', (line, details) =>
  expect(outline(`Soup\n${line}\n1 l stock`)).toEqual({
    title: 'Soup',
    tags: [],
    ingredients: ['1|l|stock|'],
    steps: [],
    ...details,
  }),
)

test('sets a page’s buttons and times aside', () => {
  const text = 'Jump to Recipe\nFlatbread\nCook Time\n8 mins\nIngredients\n1x\n2x\n200 g flour\nCook Mode\nMethod\nFry.'
  expect(outline(text)).toMatchObject({
    title: 'Flatbread',
    description: 'Jump to Recipe\nCook Time 8 mins\n1x\n2x\nCook Mode',
    ingredients: ['200|g|flour|'],
  })
})

test('reads a recipe in parts, each with its own lists', () => {
  const text =
    'Pizza\nDough\nIngredients\n500 g flour\nMethod\n1. Knead.\nSauce\nIngredients\n4 tomatoes\nMethod\n1. Stew.'
  expect(outline(text)).toMatchObject({
    ingredients: ['Dough > 500|g|flour|', 'Sauce > 4||tomatoes|'],
    steps: ['Dough > Knead.', 'Sauce > Stew.'],
  })
})

test('takes a group from a list’s own heading', () => {
  const text = 'Pie\nIngredients for the dough:\n500 g flour\nsalt\nIngredients for the filling:\n3 apples'
  const rows = ['for the dough > 500|g|flour|', 'for the dough > ||salt|', 'for the filling > 3||apples|']
  expect(outline(text).ingredients).toEqual(rows)
})

test('reads a note with no amounts, and one with short steps', () => {
  expect(outline('Dip\navocados\nlime\nMash them with a fork.').ingredients).toEqual(['||avocados|', '||lime|'])
  expect(outline('Crêpes\n2 eggs\nmilk\n\nWhisk\nFry in butter on each side.').steps).toHaveLength(2)
})

test('takes no-break spaces for spaces, unless one is meant', () => {
  expect(outline('#\u00a0Bread\nMethod\n1.\u00a0Bake at 230\u00a0°C.')).toMatchObject({
    title: 'Bread',
    steps: ['Bake at 230\u00a0°C.'],
  })
})

test('tells a title that starts with a number from a first ingredient', () => {
  expect(outline('3 Bean Chili\n\n400 g beans\n1 onion').title).toBe('3 Bean Chili')
  expect(outline('2 eggs\n400 g beans')).toMatchObject({ title: '', ingredients: ['2||eggs|', '400|g|beans|'] })
})

test.each([
  ['1.2 kg flour\n2.5 g yeast\n3.5 g malt', [1.2, 2.5, 3.5]],
  ['1 - 2 eggs\n2 - 3 leeks\n3 - 4 pears', [1, 2, 3]],
  ['200 g\nflour\n2 cloves\ngarlic\n1 pinch\nsalt', [200, 2, 1]],
  ['4 cloves\nsalt\n2 eggs', [4, null, 2]],
])('keeps the amounts of %j', (list, amounts) => {
  expect(readRecipeText(`Ingredients\n${list}`).ingredients.map(row => row.quantity)).toEqual(amounts)
})

test('takes quotes off front matter, and hashtags for tags', () => {
  const read = { title: 'Dal', tags: ['vegan', 'quick'] }
  expect(outline('---\ntitle: "Dal"\ntags: ["vegan", "quick"]\n---\n200 g lentils')).toMatchObject(read)
  expect(outline('Dal\n200 g lentils\n#vegan #quick')).toMatchObject(read)
})

test('joins the lines that mail has broken', () => {
  const text =
    'Soup\nMethod\nSweat the onions in the butter over a low heat until they are\nsoft and golden.\nAdd the stock.'
  expect(outline(text).steps).toEqual([
    'Sweat the onions in the butter over a low heat until they are soft and golden.',
    'Add the stock.',
  ])
})

test('keeps a number that a broken line starts with, and drops those of a long list', () => {
  const first = 'Put a shelf in the middle of the oven and then heat it to'
  expect(outline(`Method\n${first}\n180. Bake.`).steps).toEqual([`${first} 180. Bake.`])
  const steps = Array.from({ length: 30 }, (_, at) => ({ text: 'Fold.', group: at < 20 ? 'Early' : 'Late' }))
  const text = writeRecipeText({ title: 'Bread', ingredients: [], steps })
  expect(text).toContain('\nLate:\n21. Fold.\n')
  expect(readRecipeText(text).steps).toMatchObject(steps)
})

test('splits a step over the limit after a sentence, and moves a long name into its note', () => {
  const sentence = 'Fold the dough over itself, and let it rest for ca. 20 minutes.'
  const name = 'very '.repeat(40) + 'ripe pears'
  const content = readRecipeText(`Bread\nIngredients\n2 ${name}\nMethod\n${`${sentence} `.repeat(40)}`)
  expect(content.steps.map(step => step.text)).toEqual([31, 9].map(count => Array(count).fill(sentence).join(' ')))
  expect(`${content.ingredients[0].name} ${content.ingredients[0].note}`).toBe(name)
  expect(contentIssues(content)).toEqual([])
})

test('drops no word, whatever the layout', () => {
  const shapes =
    `W|W W W|W W W W W W W W W W.|W:|# W W|## W|**W W**|- W|- 2 W, W|2 tbsp W (W) W|W: 200 g|200 g|1. W W.|Step 2|3|  W W|  - W|> W
Ingredients|Method|Notes|Tip: W|Ingredients (W W)|Method: W|Ingredients: W, 2 W|Serves 4|Makes 3 W W|Makes 2 W (W)|Serves 4 W W W W W W|Source: W
Tags: W, W|Title: W|[W](https://W.example)|![W](x.png)|For the W|[W]|---|||2 g (W)|2 g|W - 3|Prep time: W|计算|(W) 1 (W) can W|W · W · W|2 W · W|[1/2/25, 10:00] W: W`.split(
      /[|\n]/,
    )
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...shapes), { maxLength: 25, size: 'max' }), lines => {
      const words = []
      const text = lines
        .join('\n')
        .replace(
          /W/g,
          () => words[words.push(`Qu${[...String(words.length)].map(d => 'bcdfghjklm'[d]).join('')}z`) - 1],
        )
      const content = readRecipeText(text)
      const kept = JSON.stringify(content)
      expect(words.filter(word => !kept.includes(word))).toEqual([])
      expect(contentIssues({ ...content, title: 'Title' })).toEqual([])
    }),
    SEEDED,
  )
})

describe('as text to share', () => {
  test('a plain recipe is plain text', () => {
    const text = `Plum buns\n\nMakes 12 buns\nSource: Oma\nTags: baking, autumn\n\nSoft, and best warm.\n\nIngredients\n- 1½ cups milk, warm
- salt\n\nFilling:\n- 5–6 plums\n\nMethod\n1. Knead.\n2. Bake.\n`
    expect(writeRecipeText(readRecipeText(text))).toBe(text)
  })

  test('any recipe reads back the same', () => {
    const pieces =
      `flour|Salz|砂糖|g|cups|of|2|1/2|00|1.|,|(|)|:|-|*|**|_|#|>|·|\\|[|]|.|Method|Ingredients|Notes|Serves 4|Makes|Source:|Tags:|Title:|to taste|🍋|---|•|Step 1|https://a.example|servings`.split(
        '|',
      )
    const joined = (gaps, minLength) =>
      fc
        .array(fc.tuple(fc.constantFrom(...pieces, '|'), fc.constantFrom(...gaps)), { minLength, maxLength: 4 })
        .map(parts => parts.flat().join('').trim())
    const [line, prose] = [
      [' ', ' ', ''],
      [' ', '', '\n', '\n\n'],
    ].map(gaps => minLength => joined(gaps, minLength))
    const group = fc.oneof(fc.constant(''), line(1))
    const amount = fc.constantFrom(
      [null],
      [0],
      [2],
      [1 / 3],
      [1.125],
      [1500],
      [1 / 7],
      [1 + 1 / 16],
      [0.5, 0.75],
      [2, 3],
    )
    const contents = fc
      .record({
        title: line(1),
        description: prose(0),
        source: line(0),
        servings: fc.constantFrom(null, 1, 2.5, 24, 1000),
        yieldUnit: line(0),
        tags: fc.uniqueArray(line(1), { maxLength: 3 }),
        ingredients: fc.array(
          fc
            .record({ amount, unit: line(0), name: line(1), note: prose(0), group })
            .map(({ amount: [quantity, quantityMax], ...row }) => ({ quantity, quantityMax, ...row })),
          { maxLength: 4 },
        ),
        steps: fc.array(fc.record({ text: prose(1), group }), { maxLength: 4 }),
      })
      .filter(content => content.ingredients.length + content.steps.length > 0)
    const essence = content =>
      JSON.parse(JSON.stringify(content, (key, value) => (key === 'id' || value === '' ? undefined : value)))
    fc.assert(
      fc.property(contents, content => {
        expect(essence(readRecipeText(writeRecipeText(content)))).toEqual(essence(content))
      }),
      SEEDED,
    )
  })
})

test.each([
  ['Dry\n200 g flour\nsalt\nWet\n2 eggs', ['Dry > 200|g|flour|', 'Dry > ||salt|', 'Wet > 2||eggs|']],
  ['Sponge\n200 g flour\n\nCustard\n2 eggs', ['Sponge > 200|g|flour|', 'Custard > 2||eggs|']],
  ['Salt\n200 g flour\nSoy sauce\n2 eggs', ['||Salt|', '200|g|flour|', '||Soy sauce|', '2||eggs|']],
])('a bare heading is told from an ingredient in %j', (list, rows) => {
  expect(outline(`Cake\n\n${list}\n\nMix it all and bake it for an hour.`).ingredients).toEqual(rows)
})

describe('a recipe in one paragraph', () => {
  const STEPS = `${RUB} ${BAKE}`
  test.each([
    `Oat scones: 200 g oat flour, 2 eggs, beaten, salt. ${STEPS}`,
    `Oat scones. You need 200 g oat flour, 2 eggs, beaten, and salt. ${STEPS}`,
    `Oat scones\n200 g oat flour, 2 eggs, beaten, salt. ${STEPS}`,
    `Oat scones Ingredients: 200 g oat flour, 2 eggs, beaten, salt Method: 1. ${RUB} 2. ${BAKE}`,
  ])('%s', text => expect(outline(text)).toMatchObject(SCONES))

  test('with its amounts in the sentences becomes steps, and no partial list', () => {
    const steps = ['Rub 50 g butter into 200 g flour, then stir in an egg.', 'Leave it somewhere cold.', BAKE]
    expect(outline(`Oat scones\n${steps.join(' ')}`)).toMatchObject({ title: 'Oat scones', ingredients: [], steps })
  })
})

describe('what stands round a recipe', () => {
  const LIST = '200 g oat flour\n2 eggs, beaten\nsalt'
  const FORMS = [
    (between, end) => `Oat scones\n\n${LIST}\n\n${RUB}\n${between}${BAKE}\n${end}`,
    (between, end) => `Oat scones\nIngredients\n${LIST}\nMethod\n1. ${RUB}\n${between}2. ${BAKE}\n${end}`,
    (between, end) => `Oat scones\nIngredients\n${LIST}\nMethod\n${RUB}\n\n${between}\n${BAKE}\n\n${end}`,
  ]

  test.each([
    'Photo: Ada Baker',
    '(Photograph by Ada Baker, food styling by Bo Cook.)',
    'Image credit: Ada Baker',
    '© 2024 Daily Loaf. All rights reserved.',
    'Foto: Ada Baker / Getty Images',
    '图片来源：网络',
  ])('the credit “%s” goes to the description', description => {
    for (const form of FORMS) expect(outline(form(`${description}\n`, ''))).toMatchObject({ ...SCONES, description })
  })

  test.each([
    'Sent from my iPhone',
    'Love,\nMum',
    'Love, Mum xx',
    'Kind regards\nAda Baker\n12 Mill Lane\nThis message is meant only for the person to whom it was sent.',
    '--\nAda Baker\nHead of pastry',
    'Liebe Grüße\nOma\n\nVon meinem iPad gesendet',
    '发自我的iPhone',
  ])('the signature %j goes to the description', description => {
    for (const form of FORMS) expect(outline(form('', description))).toMatchObject({ ...SCONES, description })
  })

  test('a farewell before the steps takes none of them', () => {
    expect(outline(FORMS[0]('', '').replace(RUB, `Thanks!\n${RUB}`)).steps).toEqual(
      expect.arrayContaining(SCONES.steps),
    )
  })

  test.each([
    'Best served warm.',
    'Thanks to the oats, they keep.',
    'Love, and a little jam.',
    'Picture a golf ball, and shape them so.',
  ])('“%s” is still a step', last => expect(outline(FORMS[2]('', last)).steps).toEqual([RUB, BAKE, last]))

  test('two names with a slash are a credit among the steps, and a choice among the ingredients', () => {
    const text = FORMS[1]('Daily Loaf / Ada Baker\n', '').replace('salt', 'Sea Salt / Table Salt')
    expect(outline(text)).toMatchObject({ steps: SCONES.steps, ingredients: { length: 3 } })
  })
})

describe('a message', () => {
  const BODY = '2 eggs\n1 cup milk\n\nWhisk everything together\nRest 30 min\nFry in butter'
  const READ = {
    ingredients: ['2||eggs|', '1|cup|milk|'],
    steps: ['Whisk everything together', 'Rest 30 min', 'Fry in butter'],
  }

  test.each([
    '',
    'I changed a few things:',
    'Made a few changes:',
    "Sure! Here's a recipe:",
    'Try this one!',
    'Tom,',
    'Hallo Anna,\nhier das Rezept:',
    '[06/01/2027, 18:02] Mum: Here you go love\n[06/01/2027, 18:03] Mum: <Media omitted>',
    'Today 10:42',
    'Mum, [6 Mar 2025 at 18:02]',
    'Mum — Today at 6:02 PM',
  ])('that opens with %j has its own title or none, and its terse steps', opening => {
    expect(outline(`${opening}\nPancakes\n\n${BODY}`)).toMatchObject({ title: 'Pancakes', ...READ })
    expect(outline(`${opening}\nPancakes\n${BODY}`)).toMatchObject({ title: 'Pancakes', ...READ })
    expect(outline(`${opening}\n${BODY}`)).toMatchObject({ title: '', ...READ })
  })

  test.each([
    '---------- Forwarded message ---------\nFrom: Ann <ann@example.com>\nDate: 5 Jan 2027\nSubject: Fwd: Re: Crêpes\nTo: <tom@example.com>',
    'Von: Ann\nGesendet: 05.01.2027 09:14\nAn: Tom\nBetreff: AW: Crêpes',
  ])('under the mail’s head %j has its own title or the subject, and its wrapped steps whole', head => {
    const wrapped = 'Whisk the eggs with the milk until there are no lumps left, and\nfry in butter.'
    const body = `2 eggs\n1 cup milk\n\n${wrapped}\n\nLet me know how it goes!\n\nAnn x`
    const read = { ...READ, steps: [wrapped.replace('\n', ' ')] }
    expect(outline(`${head}\n\nHi Tom,\n\nLovely to see you.\n\n${body}`)).toMatchObject({ title: 'Crêpes', ...read })
    expect(outline(`${head}\n\nPancakes\n${body}`)).toMatchObject({ title: 'Pancakes', ...read })
  })

  test.each(['thanks!!', 'Follow @adabakes for more!', 'Hope you like it xx'])('ends before %j', description =>
    expect(outline(`Pancakes\n${BODY}\n\n${description}`)).toMatchObject({ ...READ, description }),
  )

  test('may come to its list in mid-sentence', () =>
    expect(
      outline('ok so for the pancakes you need 2 eggs and 1 cup milk. Whisk everything together and fry in butter.'),
    ).toMatchObject({ ...READ, steps: ['Whisk everything together and fry in butter.'] }))

  test('a number and a dash count a step, but not a time', () =>
    expect(outline('Eggs\nMethod\n1- Boil.\n2 - Peel.\n\n3-4 hours later, eat.').steps).toEqual([
      'Boil.',
      'Peel.',
      '3-4 hours later, eat.',
    ]))

  test('needs no known word, or no gap, to have steps', () => {
    expect(outline('Pannukakku\n\n2 munaa\n5 dl maitoa\n\nSekoita kaikki kulhossa\nPaista').steps).toHaveLength(2)
    expect(outline(`Pancakes\n${BODY.replace('\n\n', '\n')}`)).toMatchObject(READ)
  })

  test('may go on about an ingredient on the next line', () =>
    expect(outline('Soup\n2 onions\nfinely chopped\n1 l stock').ingredients).toEqual([
      '2||onions|finely chopped',
      '1|l|stock|',
    ]))

  test('a baker’s times are steps, and a title may start like a greeting', () => {
    expect(outline('Bread\nMethod\n9:00\nMix.\nShape at 14:30').steps).toEqual(['9:00', 'Mix.', 'Shape at 14:30'])
    expect(outline(`Hello Dolly Bars\n${BODY}`).title).toBe('Hello Dolly Bars')
  })
})

test.each(['', '- '])('a line in a labelled list stays in it (%j)', bullet => {
  const ingredients = ['1 l stock', 'MSG', '2 leeks', 'EVOO', '1 egg', 'PARMESAN', '1 lime']
  const steps = [
    'whisk together the following:',
    'the egg and the stock, in a bowl, until they are frothy and pale',
    'then simmer',
  ]
  const list = lines => lines.map(line => bullet + line).join('\n')
  const read = outline(
    `Soup\nIngredients\n${list(ingredients)}\nKosher salt and freshly ground black pepper, to taste.\nMethod\n${list(steps)}`,
  )
  expect(read).toEqual({
    title: 'Soup',
    tags: [],
    servings: null,
    steps,
    ingredients: expect.objectContaining({ length: 8 }),
  })
  expect(read.ingredients.join()).not.toContain('>')
})

describe('a card that was copied from a page', () => {
  const { text, html } = copiedCard()

  test('is read from its text alone', () => expect(outline(text)).toMatchObject({ ...CARD, servings: 12 }))
  test('is read from its markup, with or without the names of its parts', () => {
    expect(outline(text, html)).toMatchObject(CARD)
    expect(outline(text, html.replace(/ class="[^"]*"/g, ''))).toMatchObject(CARD)
  })

  test('has headings and a title that only its markup shows, in a language that has no words here', () => {
    const text =
      'Etusivu\nPulla\nTaikina\n500 g jauhoja\nsuola\nTäyte\nkaneli\n50 g voita\nVaivaa taikina.\nPaista\nLue myös\nKorvapuustit'
    const html = `<p><a href="/">Etusivu</a></p><h1>Pulla</h1><div class="ingredients"><h3>Taikina</h3><ul><li>500 g jauhoja<li>suola</ul>
      <h3>Täyte</h3><ul><li>kaneli<li><div>50 g</div><div>voita</div></ul></div><ol><li>Vaivaa taikina.<li>Paista</ol>
      <h2>Lue myös</h2><ul><li><a href="/k">Korvapuustit</a></ul>`
    expect(outline(text, html)).toMatchObject({
      title: 'Pulla',
      ingredients: ['Taikina > 500|g|jauhoja|', 'Taikina > ||suola|', 'Täyte > ||kaneli|', 'Täyte > 50|g|voita|'],
      steps: ['Vaivaa taikina.', 'Paista'],
    })
  })

  test('may be titled like a caption, and have two parts of the same things', () => {
    const list = '<ul><li>100 g flour<li>100 g water<li>2 g yeast<li>2 g salt</ul>'
    const html = `<h2>How to make bread</h2><div class="ingredients"><h3>Ingredients</h3><h4>Sponge</h4>${list}<h4>Dough</h4>${list}</div>
      <h3>Method</h3><ol><li>Knead.</ol>`
    expect(outline(html.replace(/<[^>]*>/g, '\n'), html)).toMatchObject({
      title: 'How to make bread',
      ingredients: { length: 8 },
    })
  })

  test('loses no word, and gains none that was hidden', () => {
    const hidden = html.replace('</ul>', '<li hidden>17 oz spelt</li></ul>')
    const kept = JSON.stringify(readRecipeText(`${text}\nOnly in the text`, { html: hidden }))
    const lost = `${text} Only`.match(/\p{L}{3,}/gu).filter(word => !kept.includes(word))
    expect([lost, kept.includes('spelt')]).toEqual([['Servings', 'Ingredients', 'Instructions'], false])
  })

  test.each([
    ['is the text itself', text],
    ['only wraps the text', `<p dir="ltr">${text.replaceAll('\n', '<br>')}</p>`],
    ['is of something else', '<h1>Soup</h1><ul><li>1 l stock</li></ul>'],
    ['has too many tags', html + '<i>'.repeat(200000)],
  ])('is read from its text if the markup %s', (name, html) => expect(outline(text, html)).toEqual(outline(text)))

  test('a note with a list in its markup is still a note', () => {
    const html = '<p>pancakes</p><ul><li>2 eggs</li><li>MSG</li></ul><p>all in a bowl</p><p>into the pan</p>'
    expect(outline('pancakes\n• 2 eggs\n• MSG\nall in a bowl\ninto the pan', html)).toEqual({
      title: 'pancakes',
      tags: [],
      servings: null,
      ingredients: ['2||eggs|', '||MSG|'],
      steps: ['all in a bowl', 'into the pan'],
    })
  })
})

describe('pasted over a recipe', () => {
  const row = (id, quantity, unit, name) => ({ id, quantity, unit, name, note: '' })
  const parent = {
    title: 'Soup',
    tags: ['winter'],
    servings: 4,
    description: 'From the blue notebook.',
    ingredients: [
      row('a', 2, '', 'onions (large)'),
      row('b', null, '', '3-4 garlic cloves'),
      row('c', 1 / 3, 'cup', 'rice'),
    ],
    steps: [{ id: 'd', text: 'Simmer for 20 minutes, until soft.', timer: 20 }],
  }
  const shared = writeRecipeText(parent)
  const visible = shared.replaceAll('\u2060', '')
  const over = text => pasteOver(parent, readRecipeText(text))

  test('shared lines are plain, however a name is worded', () => {
    expect(visible).toContain('- 2 onions (large)\n- 3-4 garlic cloves\n- ⅓ cup rice')
  })

  test.each([shared, visible])('its own text changes nothing', text => expect(over(text)).toEqual(parent))

  test.each([shared, visible])('an edit changes only what was edited', text => {
    const [onions, ...others] = parent.ingredients
    expect(over(text.replace('- 2 ', '- 3 ').replace('20', '25'))).toEqual({
      ...parent,
      ingredients: [{ ...onions, quantity: 3 }, ...others],
      steps: [{ id: 'd', text: 'Simmer for 25 minutes, until soft.', timer: 20 }],
    })
  })

  test('a greeting is no title, and what the text leaves out stays', () => {
    expect(over('Hi love\nSoup\n\nMethod\nSimmer for 20 minutes, until soft.')).toEqual({
      ...parent,
      description: 'From the blue notebook.\n\nHi love',
    })
  })
})
