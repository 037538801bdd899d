import fc from 'fast-check'

import { combineText } from './combineText.js'

test.each([
  ['Add 2 heaped tsp salt.', 'Add 3 heaped tsp salt.', 'Add 2 heaped tbsp salt.'],
  ['Add 2 small cans of beans.', 'Add 3 small cans of beans.', 'Add 2 small jars of beans.'],
  ['Add two level cups.', 'Add three level cups.', 'Add two level tablespoons.'],
  ['Add one large heaped pinch.', 'Add two large heaped pinch.', 'Add one large heaped handful.'],
  ['Add 100 g of fine sugar.', 'Add 200 g of fine sugar.', 'Add 100 g of fine salt.'],
  ['Add 2 lg. Tbsp. salt.', 'Add 3 lg. Tbsp. salt.', 'Add 2 lg. tsp. salt.'],
  ['2 gr. gehäufte TL Salz.', '3 gr. gehäufte TL Salz.', '2 gr. gehäufte EL Salz.'],
  ['塩を大さじ山盛り2入れる。', '塩を小さじ山盛り2入れる。', '塩を大さじ山盛り3入れる。'],
  ['Añadir dos buenas tazas.', 'Añadir tres buenas tazas.', 'Añadir dos buenas cucharadas.'],
  ['Добавить две полные ложки.', 'Добавить три полные ложки.', 'Добавить две полные чашки.'],
  ['Dodaj dwie czubate łyżki.', 'Dodaj trzy czubate łyżki.', 'Dodaj dwie czubate szklanki.'],
  ['İki tepeleme kaşık ekle.', 'Üç tepeleme kaşık ekle.', 'İki tepeleme bardak ekle.'],
  ['Rör i två rågade matskedar.', 'Rör i tre rågade matskedar.', 'Rör i två rågade teskedar.'],
  ['Cuire douze bonnes minutes.', 'Cuire seize bonnes minutes.', 'Cuire douze bonnes heures.'],
  ['20 Min. Umluft backen.', '25 Min. Umluft backen.', '20 Min. Oberhitze backen.'],
  ['Dann 20 Min. Umluft 180 °C.', 'Dann 25 Min. Umluft 180 °C.', 'Dann 20 Min. Umluft 200 °C.'],
  ['Mit 2 Essl. Zucker süßen.', 'Mit 3 Essl. Zucker süßen.', 'Mit 2 Essl. Honig süßen.'],
  ['Добавить 2 ст. л. соли.', 'Добавить 3 ст. л. соли.', 'Добавить 2 ст. л. сахара.'],
  ['Add 2 dsp. golden syrup.', 'Add 3 dsp. golden syrup.', 'Add 2 dsp. golden sugar.'],
  ['Bake 20–30 minutes.', 'Bake 28–30 minutes.', 'Bake 20–25 minutes.'],
  ['Bake at 350°F (175°C).', 'Bake at 400°F (175°C).', 'Bake at 350°F (160°C).'],
  ['Bake at 230 °C for 40 minutes.', 'Bake at 250 °C for 40 minutes.', 'Bake at 230 °C for 50 minutes.'],
  ['Bei 200 °C ca. 20 Min. backen.', 'Bei 220 °C ca. 20 Min. backen.', 'Bei 200 °C ca. 30 Min. backen.'],
  ['180℃ 烤制 30 分钟。', '200℃ 烤制 30 分钟。', '180℃ 烤制 40 分钟。'],
  ['Salt it. Mix. Rest. Bake.', 'Mix. Salt it. Rest. Bake.', 'Mix. Rest. Bake. Salt it.'],
  ['Salt it. Mix. Rest. Bake.', 'Mix. Rest. Salt it. Bake.', 'Mix. Rest. Bake.'],
  ['Salt it. Mix. Rest. Bake.', 'Mix. Rest. Salt it. Bake.', 'Salt it well. Mix. Rest. Bake.'],
  ['Add the sea salt. Mix. Rest.', 'Mix. Rest. Add the fine sea salt.', 'Mix. Rest.'],
  ['Mix. Rest. Bake.', 'Salt it. Mix. Rest. Bake.', 'Mix. Rest. Salt it. Bake.'],
])('%s against %s and %s collides', (base, left, right) => {
  expect(combineText(left, base, right)).toEqual({ left, right })
})

test.each([
  ['Bake for 40 minutes.', 'Bake for 45 minutes.', 'Roast for 40 minutes.', 'Roast for 45 minutes.'],
  [
    'Rest 1 hour. Bake 40 min.',
    'Rest 2 hours. Bake 40 min.',
    'Rest 1 hour. Bake 45 min.',
    'Rest 2 hours. Bake 45 min.',
  ],
  ['Bake 9 min until pale.', 'Bake 12 min until pale.', 'Bake 9 min until set.', 'Bake 12 min until set.'],
  ['Wymieszaj. Piecz długo.', 'Zagnieć. Piecz długo.', 'Wymieszaj. Piecz krótko.', 'Zagnieć. Piecz krótko.'],
  ['Mix. Rest. Bake.', 'Mix. Bake.', 'Mix. Rest. Bake. Cool.', 'Mix. Bake. Cool.'],
])('%s against %s and %s takes both', (base, left, right, both) => {
  expect(combineText(left, base, right)).toEqual({ left: both, right: both })
})

test('with no collision, a sentence has numbers that one side wrote together, and is there no more often', () => {
  const VERBS = ['Add', 'Whisk', 'Scatter', 'Pour', 'Sift']
  const sentence = (verb, n) => [verb, `${n}`, 'heaped', 'tsp', 'of', 'it', 'over', `${n + 10}`, 'minutes']
  const place = fc.nat(4)
  const edit = fc.tuple(fc.constantFrom('word', 'word', 'word', 'move', 'delete', 'add'), place, place)
  const edits = fc.array(edit, { minLength: 1, maxLength: 3 })
  const WORDS = [
    [1, '7'],
    [3, 'tbsp'],
    [5, 'that'],
    [7, '45'],
    [8, 'seconds'],
  ]
  function edited(changes) {
    const sentences = VERBS.slice(0, 4).map((verb, at) => sentence(verb, at + 1))
    for (const [kind, from, to] of changes) {
      const at = from % sentences.length
      if (kind === 'word') sentences[at][WORDS[to][0]] = WORDS[to][1]
      else if (kind === 'add') sentences.splice(to, 0, sentence('Sift', 5))
      else sentences.splice(to, 0, ...sentences.splice(at, 1).filter(() => kind === 'move'))
    }
    return sentences.map(words => `${words.join(' ')}.`).join(' ')
  }
  const split = text => text.split(/(?<=\.) /)
  const figures = text => text.match(/\d+|tb?sp|minutes|seconds/g).join()
  const times = (text, one) => split(text).filter(other => other === one).length
  let settled = 0
  const holds = (...sides) => {
    const [left, right] = sides.map(edited)
    const combined = combineText(left, edited([]), right)
    if (combined.left !== combined.right || !combined.left) return
    settled++
    for (const one of split(combined.left)) {
      expect([...split(left), ...split(right)].map(figures)).toContain(figures(one))
      expect(times(combined.left, one)).toBeLessThanOrEqual(Math.max(1, times(left, one), times(right, one)))
    }
  }
  fc.assert(fc.property(edits, edits, holds), { seed: 13, numRuns: 1000 })
  expect(settled).toBeGreaterThan(200)
})
