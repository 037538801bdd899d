import { bread, ingredient, revise, setIngredient, stamp, step } from '../../../test/builders/index.js'
import { mergeDocuments } from '../files/index.js'
import { addRevision, currentRevision } from '../history/index.js'
import { LIMITS } from '../recipe/index.js'
import { combineRevisions } from './combineRevisions.js'
import { describeCollision } from './describeCollision.js'
import { openBranches } from './openBranches.js'

const all =
  (...changes) =>
  revision =>
    changes.reduce((result, change) => ({ ...result, ...change(result) }), revision)
const without = name => revision => ({ ingredients: revision.ingredients.filter(row => row.name !== name) })
const inOrder =
  (...places) =>
  ({ steps }) => ({ steps: places.map(at => steps[at]) })
const firstStep =
  text =>
  ({ steps }) => ({ steps: [{ ...steps[0], text }, ...steps.slice(1)] })
const salt = quantity => setIngredient('salt', { quantity })
const names = ({ ingredients }) => ingredients.map(({ name }) => name)
const texts = ({ steps }) => steps.map(({ text }) => text)

function fork(mine, theirs, start = bread()) {
  const left = revise(start, mine)
  const document = revise(left, theirs, { from: start.currentRevisionId })
  const ids = [left.currentRevisionId, document.currentRevisionId]
  const { collisions, content } = combineRevisions(document, ...ids)
  const taking = side =>
    combineRevisions(document, ...ids, Object.fromEntries(collisions.map(({ key }) => [key, side]))).content
  return { document, ids, collisions, content, taking }
}

const forkStep = (base, mine, theirs) => fork(firstStep(mine), firstStep(theirs), bread({ steps: [step(base)] }))

test('changes that don’t collide are taken from both sides', () => {
  const { content, collisions } = fork(
    all(salt(8), without('water'), () => ({ title: 'Loaf', tags: ['baking', 'weekday'] })),
    all(setIngredient('salt', { note: 'fine', brand: 'x' }), ({ ingredients }) => ({
      ingredients: [...ingredients, ingredient(7, 'g', 'yeast')],
      servings: 10,
      tags: ['rye'],
    })),
  )
  expect(collisions).toEqual([])
  expect(content).toMatchObject({ title: 'Loaf', servings: 10, tags: ['weekday', 'rye'] })
  expect(names(content)).toEqual(['flour', 'salt', 'yeast'])
  expect(content.ingredients[1]).toMatchObject({ quantity: 8, note: 'fine', brand: 'x' })
})

test('the same change on both sides is no collision', () => {
  expect(fork(salt(8), salt(8)).content.ingredients[2].quantity).toBe(8)
})

test('a field changed on both sides waits for a choice', () => {
  const { collisions, content, taking } = fork(salt(8), all(salt(6), setIngredient('salt', { note: 'fine' })))
  expect(content).toBeNull()
  expect(collisions).toMatchObject([
    { field: 'amount', base: { quantity: 10 }, left: { quantity: 8 }, right: { quantity: 6 } },
  ])
  expect(taking('left').ingredients[2]).toMatchObject({ quantity: 8, note: 'fine' })
  expect(taking('right').ingredients[2].quantity).toBe(6)
})

test('one side’s quantity is never put with the other’s unit', () => {
  const { taking } = fork(setIngredient('flour', { quantity: 520 }), setIngredient('flour', { unit: 'ml' }))
  expect(taking('left').ingredients[0]).toMatchObject({ quantity: 520, unit: 'g' })
  expect(taking('right').ingredients[0]).toMatchObject({ quantity: 500, unit: 'ml' })
})

test('blank servings can be chosen', () => {
  const { taking } = fork(
    () => ({ servings: null }),
    () => ({ servings: 4 }),
  )
  expect([taking('left').servings, taking('right').servings]).toEqual([null, 4])
})

test('a row changed on one side and removed on the other waits for a choice, and keeps its place', () => {
  const { collisions, taking } = fork(without('water'), setIngredient('water', { quantity: 375 }))
  expect(collisions).toMatchObject([{ field: 'row', left: undefined, right: { quantity: 375 } }])
  expect(names(taking('left'))).toEqual(['flour', 'salt'])
  expect(names(taking('right'))).toEqual(['flour', 'water', 'salt'])
})

describe('inside one step', () => {
  test('separate edits are both taken', () => {
    const english = forkStep(
      'Bake at 230 °C for 40 minutes.',
      'Bake at 240 °C for 40 minutes.',
      'Roast at 230 °C for 40 minutes. Cool.',
    )
    expect(texts(english.content)).toEqual(['Roast at 240 °C for 40 minutes. Cool.'])
    expect(texts(forkStep('小火煮后加盐。', '大火煮后加盐。', '小火煮后加糖。').content)).toEqual(['大火煮后加糖。'])
  })

  test('a collision in one sentence leaves the edits of the others in both options', () => {
    const { taking } = forkStep(
      'Shape it. Bake for 40 minutes. Wait. Cool on a rack.',
      'Shape it well. Bake for 45 minutes. Wait. Cool on a rack.',
      'Shape it. Bake for 35 minutes. Wait. Cool on a wire rack.',
    )
    expect(texts(taking('left'))).toEqual(['Shape it well. Bake for 45 minutes. Wait. Cool on a wire rack.'])
    expect(texts(taking('right'))).toEqual(['Shape it well. Bake for 35 minutes. Wait. Cool on a wire rack.'])
  })

  test('one side’s number is never put with the other’s unit', () => {
    expect(forkStep('Bake at 230 °C.', 'Bake at 240 °C.', 'Bake at 230 °F.').collisions).toHaveLength(1)
    expect(forkStep('Rest for 2 hours.', 'Rest for 3 hours.', 'Rest for 2 days.').collisions).toHaveLength(1)
  })

  test('a rewrite against a small edit offers each as it was written', () => {
    const [mine, theirs] = ['Leave the dough in the fridge overnight.', 'Mix the rye and the water by hand.']
    const { taking } = forkStep('Mix the flour and the water by hand.', mine, theirs)
    expect([...texts(taking('left')), ...texts(taking('right'))]).toEqual([mine, theirs])
  })

  test('edits that together pass the limit, or leave nothing, are a collision', () => {
    const padding = 'x'.repeat(LIMITS.step - 20)
    expect(forkStep('Mix it well.', `${padding} Mix it well.`, `Mix it well. ${padding}`).collisions).toHaveLength(1)
    expect(forkStep('Mix. Rest.', 'Mix.', 'Rest.').collisions).toHaveLength(1)
  })
})

describe('order', () => {
  const start = bread({ steps: [...'abcdefg'].map(step) })
  const spelled = content => texts(content).join('')

  test('a move and an addition are both taken', () => {
    const added = ({ steps }) => ({ steps: [steps[0], step('X'), ...steps.slice(1)] })
    expect(spelled(fork(inOrder(1, 2, 3, 4, 5, 6, 0), added, start).content)).toBe('bcdefgaX')
  })

  test('moves in different places are both taken', () => {
    expect(spelled(fork(inOrder(1, 0, 2, 3, 4, 5, 6), inOrder(0, 1, 2, 3, 4, 6, 5), start).content)).toBe('bacdegf')
  })

  test('two orders of the same rows wait for a choice', () => {
    const { collisions, taking } = fork(inOrder(1, 2, 3, 0, 4, 5, 6), inOrder(1, 2, 3, 4, 5, 6, 0), start)
    expect(collisions).toMatchObject([{ field: 'order', list: 'steps' }])
    expect([spelled(taking('left')), spelled(taking('right'))]).toEqual(['bcdaefg', 'bcdefga'])
  })

  test('rows added in one place stay under their own headings', () => {
    const under = (group, name) => ingredient(1, 'g', name, { group })
    const between =
      row =>
      ({ ingredients: [first, last] }) => ({ ingredients: [first, row, last] })
    const grouped = bread({ ingredients: [under('Levain', 'starter'), under('Dough', 'flour')] })
    const { content } = fork(between(under('Dough', 'malt')), between(under('Levain', 'rye')), grouped)
    expect(names(content)).toEqual(['starter', 'rye', 'malt', 'flour'])
  })
})

describe('when both cooks combine the same branches and swap again', () => {
  function bothCombine(mine, theirs, sides) {
    const { document, ids, taking } = fork(mine, theirs)
    const origin = { parentRevisionId: ids[0], mergedRevisionId: ids[1] }
    const [a, b] = sides.map(side => addRevision(document, taking(side), origin, stamp()))
    const swapped = mergeDocuments(a, b).document
    return { swapped, ...combineRevisions(swapped, a.currentRevisionId, b.currentRevisionId) }
  }

  test('different choices come up as a collision, and nothing else does', () => {
    const { ancestors, collisions } = bothCombine(all(salt(8), without('water')), salt(6), ['left', 'right'])
    expect(ancestors).toHaveLength(2)
    expect(collisions).toMatchObject([{ field: 'amount', left: { quantity: 8 }, right: { quantity: 6 } }])
  })

  test('so does a row that one kept and the other removed', () => {
    const { collisions } = bothCombine(salt(8), without('salt'), ['left', 'right'])
    expect(collisions).toMatchObject([{ field: 'row', left: { quantity: 8 }, right: undefined }])
  })

  test('the same choices leave no open branch, also after the next edit', () => {
    const { swapped } = bothCombine(salt(8), salt(6), ['left', 'left'])
    expect(openBranches(swapped)).toEqual([])
    expect(openBranches(revise(swapped, salt(7)))).toEqual([])
  })
})

describe('a collision in words', () => {
  const inWords = ({ document, collisions }) =>
    collisions.map(collision =>
      Object.values(describeCollision(collision, document.revisions.slice(1), { decimalMark: ',' })),
    )

  test('has its subject, what it was and both options', () => {
    const mine = all(without('water'), setIngredient('salt', { quantity: null, unit: '' }), () => ({ servings: null }))
    const theirs = all(setIngredient('water', { note: 'warm' }), salt(7.5), () => ({ servings: 4 }))
    expect(inWords(fork(mine, theirs))).toEqual([
      ['Servings', '8', 'not set', '4'],
      ['salt: amount', '10 g', 'No amount', '7,5 g'],
      ['water', '350 g water', 'Removed', '350 g water, warm'],
    ])
  })

  test('never shows two different amounts alike', () => {
    const [[, , left, right]] = inWords(fork(salt(1 / 3), salt(0.3334)))
    expect(left).not.toBe(right)
  })

  test('lists only the rows that two orders have differently', () => {
    const start = bread({ steps: [...'abcde'].map(step) })
    expect(inWords(fork(inOrder(0, 2, 1, 3, 4), inOrder(0, 1, 3, 2, 4), start))).toEqual([
      ['Order of the steps', null, '• c\n• b\n• d', '• b\n• d\n• c'],
    ])
  })
})

test('histories with no common ancestor keep the rows of both, each once', () => {
  const mine = bread({ steps: [] })
  const document = addRevision(mine, currentRevision(bread({ title: 'Loaf' })), {}, stamp())
  const ids = [mine.currentRevisionId, document.currentRevisionId]
  expect(combineRevisions(document, ...ids).collisions).toMatchObject([{ field: 'title' }])
  expect(combineRevisions(document, ...ids, { title: 'left' }).content).toMatchObject({
    ingredients: { length: 3 },
    steps: { length: 2 },
  })
})

test('open branches are the other heads that differ, newest first', () => {
  const start = bread()
  const document = [8, 6, 8, 7, 7].reduce(
    (result, grams) => revise(result, salt(grams), { from: start.currentRevisionId }),
    start,
  )
  expect(openBranches(document).map(({ number }) => number)).toEqual([4, 3])
})
