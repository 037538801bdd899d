import fc from 'fast-check'

import { caseCount } from '../../../test/builders/generate.js'
import { salt } from '../../../test/builders/histories.js'
import { bread, cooked, ingredient, recipe, revise, stamp, step } from '../../../test/builders/index.js'
import { paprikaFile, paprikaRecipe } from '../../../test/builders/otherApps.js'
import { deleteCook, draftNotes, draftTasting, noteCook, saveTasting } from '../cooking/index.js'
import {
  currentRevision,
  isSummaryEdited,
  listTastings,
  pinKeeper,
  putAway,
  relabelRevision,
  revisionAuthor,
  revisionName,
  revisionSummary,
  setMark,
  startVariant,
} from '../history/index.js'
import { readRecipes, readRecipeText, writeBatchText } from '../importing/index.js'
import { LIMITS } from '../recipe/index.js'
import { acceptImport, acceptMerge } from './acceptMerge.js'
import { copyDocument } from './copyDocument.js'
import { describeFile, explainOpening, findImportProblem } from './describeFile.js'
import { mergeDocuments } from './mergeDocuments.js'
import { readDocument } from './readDocument.js'
import { describeUnsigned, sign } from './sign.js'
import { previewWithoutNotes, withoutNotes } from './withoutNotes.js'
import { writeDocument } from './writeDocument.js'

const send = document => readDocument(writeDocument(document))
const merge = (local, sent) => mergeDocuments(local, send(sent)).document
const nth = (items, number) => items[number % items.length]
const summariesOf = document => document.revisions.map(({ changeSummary }) => changeSummary)

describe('a file without notes', () => {
  const last = document => document.revisions.at(-1)
  const quote = (document, pick) => nth(document.sessions.flatMap(listTastings), pick)?.notes.slice(-120) ?? ''
  const EDITS = {
    cook: (document, { said }) => cooked(document, said),
    note: (document, { cook, said }) => noteCook(document, cook.id, { ...draftNotes(cook), ...said }, stamp()),
    taste: (document, { cook, said }) =>
      saveTasting(document, cook.id, { ...draftTasting(cook, null, stamp()), ...said, name: 'Secret taster' }, stamp()),
    noteTwice: (document, { cook, said }) =>
      merge(EDITS.note(document, { cook, said }), EDITS.note(document, { cook, said: { notes: 'Secret, again.' } })),
    quoteAndDelete: (document, { cook, said }) =>
      deleteCook(cooked(revise(document, salt(9), { changeSummary: said.notes })), cook.id, stamp()),
    delete: (document, { cook }) => deleteCook(cooked(document), cook.id, stamp()),
    foreignCook: (document, { said }) => cooked(document, { verdict: said, scale: said.notes }),
    foreignRecipe: (document, { said }) => ({ ...document, review: said }),
    foreignRevision: (document, { said, pick }) =>
      revise(document, () => ({ ...said, source: said, steps: [{ ...step(`Rest ${pick}.`), ...said }] })),
    importedRating: document => revise(document, () => ({ description: 'Sunday.\n\nRating in Paprika: 4 of 5' })),
    pin: (document, { pick }) => pinKeeper(document, nth(document.revisions, pick).id, stamp()),
  }
  const QUOTES = {
    summary: (document, text) => revise(document, salt(7), { changeSummary: `Since: ${text}` }),
    correction: (document, text) => relabelRevision(document, last(document).id, { summary: text }, stamp()),
    name: (document, text) => relabelRevision(document, last(document).id, { name: text }, stamp()),
  }
  const turns = (from, maxLength) =>
    fc.array(fc.record({ does: fc.constantFrom(...Object.keys(from)), pick: fc.nat(40) }), { maxLength, size: 'max' })

  function live(edits, quotes) {
    const edited = edits.reduce((document, { does, pick }, turn) => {
      const said = { notes: `Secret crumb number ${turn}.`, rating: 1 + (pick % 5) }
      return EDITS[does](document, { cook: nth(document.sessions, pick), said, pick })
    }, cooked(bread()))
    return send(quotes.reduce((document, { does, pick }) => QUOTES[does](document, quote(document, pick)), edited))
  }
  const holds = check =>
    fc.assert(
      fc.property(turns(EDITS, 16), turns(QUOTES, 4), (edits, quotes) => check(live(edits, quotes))),
      { seed: 15, numRuns: caseCount(200) },
    )

  test('holds no note or rating in any field', () =>
    holds(whole => {
      expect(writeDocument(withoutNotes(whole))).not.toMatch(/secret|crumb|"rating": \d|of 5/i)
    }))

  test('changes nothing when merged into the original, nor when it has been passed on', () =>
    holds(whole => {
      expect(merge(whole, withoutNotes(whole))).toBe(whole)
      expect(merge(whole, withoutNotes(send(withoutNotes(whole))))).toBe(whole)
    }))

  test('is filled in by the whole file', () =>
    holds(whole => {
      const filled = merge(send(withoutNotes(whole)), whole)
      expect(filled.revisions).toEqual(whole.revisions)
      expect(filled.sessions.flatMap(listTastings)).toEqual(whole.sessions.flatMap(listTastings))
    }))

  describe('of a recipe whose own words give opinions away', () => {
    const told = revise(revise(bread(), salt(8), { changeSummary: 'Last one was 9/10' }), salt(7))
    const named = relabelRevision(told, told.currentRevisionId, { name: 'Meh', summary: 'Gran hated it' }, stamp())
    const started = startVariant(named, named.currentRevisionId, 'too salty 2/5', stamp())
    const whole = putAway(started, last(started).variantId, stamp())
    const wordsOf = file =>
      file.revisions.map(each => [revisionName(file, each), revisionSummary(file, each)].join('|'))

    test('has summaries made from the changes, and no names of revisions', () => {
      const file = send(withoutNotes(whole))
      expect(writeDocument(file)).not.toMatch(/9\/10|Meh|Gran/)
      expect(wordsOf(file)).toEqual(['|', '|salt 10→8 g', '|', '|No change to the recipe'])
      expect(isSummaryEdited(file, file.revisions[1])).toBe(false)
    })

    test('has them all if the cook chooses', () => {
      expect(wordsOf(send(withoutNotes(whole, { withOwnWords: true })))).toEqual(wordsOf(whole))
    })

    test('says which variants’ names go, those put away too', () => {
      expect(previewWithoutNotes(whole)).toEqual({ variantNames: ['too salty 2/5'], hasOwnWords: true })
      expect(previewWithoutNotes(bread())).toEqual({ variantNames: [], hasOwnWords: false })
    })

    test('merges with one from version 1.1, which left the summary blank', () => {
      const file = send(withoutNotes(whole))
      const older = { ...file, revisions: file.revisions.map(({ madeSummary, ...revision }) => revision) }
      expect(merge(file, older)).toBe(file)
      expect(wordsOf(merge(older, file))).toEqual(wordsOf(file))
    })
  })

  test('of an imported recipe has no rating from the other app, and merges with a later import', async () => {
    const importAt = async now => {
      const file = new Blob([paprikaFile([paprikaRecipe({ rating: 4, created: '' })])])
      for await (const { document } of readRecipes(file, { now })) return document
    }
    const [first, second] = await Promise.all([1, 2].map(() => importAt(stamp().now)))
    expect([first, withoutNotes(first)].map(each => /4 of 5/.test(writeDocument(each)))).toEqual([true, false])
    expect(merge(send(withoutNotes(second)), withoutNotes(first)).revisions[0].createdAt).toBe(first.createdAt)
  })

  test('comes back with a friend’s revision, which withholds nothing', () => {
    const whole = revise(cooked(bread(), { notes: 'Too salty', rating: 2 }), salt(8), { changeSummary: 'Too salty' })
    const back = merge(whole, revise(send(withoutNotes(whole)), salt(6), { changeSummary: 'Even less' }))
    expect(summariesOf(back)).toEqual(['', 'Too salty', 'Even less'])
    expect(writeDocument(back)).not.toContain('withheld')
    expect(back.sessions).toEqual(whole.sessions)
  })
})

describe('signing', () => {
  const authorsOf = document => [
    ...document.revisions.map(revision => revisionAuthor(document, revision)),
    ...document.sessions.map(({ authorLabel }) => authorLabel),
  ]
  const nameless = cooked(revise(bread(), salt(8)))

  test('names what was made without a name, also for a friend who has the earlier file', () => {
    const signed = sign(nameless, stamp({ authorLabel: 'Home' }))
    expect(authorsOf(signed)).toEqual(['Home', 'Home', 'Home'])
    expect(authorsOf(merge(send(nameless), signed))).toEqual(['Home', 'Home', 'Home'])
    expect(merge(signed, nameless)).toBe(signed)
    expect(signed.revisions).toBe(nameless.revisions)
    for (const passed of [send(withoutNotes(signed)), copyDocument(signed, stamp(), { withSessions: true })]) {
      expect(authorsOf(passed)).toEqual(['Home', 'Home', 'Home'])
    }
  })

  test('leaves alone what came by Import, Merge or a copy', () => {
    const theirs = acceptImport(send(nameless))
    const signed = sign(revise(theirs, salt(7)), stamp({ authorLabel: 'Friend' }))
    expect(authorsOf(signed)).toEqual(['', '', 'Friend', undefined])
    expect(describeUnsigned(copyDocument(theirs, stamp(), { withSessions: false }))).toBe('')
    const back = acceptMerge(mergeDocuments(nameless, send(revise(theirs, salt(7)))))
    expect(describeUnsigned(back)).toBe('r1–r2 and 1 session')
  })

  test('by two people ends with the first name on both devices', () => {
    const [first, second] = ['Zed', 'Abe'].map(authorLabel => sign(nameless, stamp({ authorLabel })))
    for (const end of [merge(first, second), merge(second, first)])
      expect(authorsOf(end).slice(0, 2)).toEqual(['Zed', 'Zed'])
  })

  test('can’t replace the name that a revision was saved with', () => {
    const own = recipe({ steps: [step('Mix.')] }, { authorLabel: 'Home' })
    const claimed = setMark(own, { kind: 'author', on: own.currentRevisionId, value: 'Other' }, stamp())
    expect(authorsOf(merge(own, claimed))).toEqual(['Home'])
  })
})

test('says what a file holds, and where it opens', () => {
  const two = revise(bread(), salt(8))
  expect(describeFile(bread())).toBe('1 revision')
  expect(describeFile(cooked(cooked(two), { state: 'abandoned' }))).toBe('2 revisions, 1 session')
  expect(describeFile(cooked(cooked(two), { rating: 4 }))).toBe('2 revisions, 2 sessions with their notes')
  expect(explainOpening(two, two.revisions[1])).toBeNull()
  expect(explainOpening(two, two.revisions[0])).toBe(
    'The file opens on r2, the current revision. r1 is in its history.',
  )
  const varied = startVariant(two, two.currentRevisionId, 'Rye', stamp())
  expect(explainOpening(varied, varied.revisions.at(-1))).toBe(
    'The file opens on the main recipe, r2. “Rye” is in it as a variation.',
  )
})

test('finds what was stored before a limit', () => {
  expect(findImportProblem(writeDocument(bread()))).toBeNull()
  expect(findImportProblem(writeDocument(bread({ tags: ['x'.repeat(LIMITS.tag + 1)] })))).toMatch(/tag 1 .*100/i)
})

describe('plain text', () => {
  const ingredients = [
    ingredient(300, 'g', 'flour'),
    ingredient(0.25, 'cup', 'sugar', { note: 'fine' }),
    ingredient(100, 'g', 'butter'),
    ingredient(null, '', 'salt'),
  ]
  const revision = currentRevision(bread({ servings: 12, ingredients }))

  test('has the batch in measures that a kitchen has', () => {
    const text = writeBatchText(revision, { scale: 1 / 3 })
    expect(text).toContain('Serves 4')
    expect(text).toContain('Amounts are ×⅓.')
    expect(text).toMatch(/- 100 g flour\n- 4 tsp sugar, fine\n- ≈ 33 g butter \(100 g ×⅓\)\n- salt\n/)
  })

  test('reads back the same at the recipe’s own batch', () => {
    const read = readRecipeText(writeBatchText(revision))
    expect(read.ingredients).toMatchObject(ingredients.map(({ id, ...row }) => row))
  })
})
