import { bread, cooked, revise, setIngredient, stamp } from '../../../test/builders/index.js'
import { textOf } from '../../../test/print/pageFaults.js'
import { describeUnsigned, mergeDocuments, readDocument, withoutNotes, writeDocument } from '../files/index.js'
import { cookName, currentRevision } from '../history/index.js'
import { writeTestSheet } from '../importing/index.js'
import { summarizeDocument } from '../library/index.js'
import { builtInPresets, gatherLog, layOutLog, layOutPrint, TEST_PRESET_ID } from '../print/index.js'
import {
  correctCook,
  decideChanges,
  deleteCook,
  listTestSheets,
  logCook,
  offerChanges,
  recallLastTime,
  sendOut,
  takeReply,
  undoDeleteCook,
} from './index.js'

const bySam = () => stamp({ authorLabel: 'Sam' })
const travelled = document => readDocument(writeDocument(document))
const preset = builtInPresets('A4').find(({ id }) => id === TEST_PRESET_ID)
const printed = ({ pages }) => pages.flat().map(textOf).join('\n')
const send = document =>
  sendOut(
    document,
    { revisionId: document.currentRevisionId, scale: 1, units: 'asWritten', questions: 'Too dark?' },
    bySam(),
  )

function replied(document) {
  const { id: revisionId, ingredients } = currentRevision(document)
  const changes = [{ list: 'ingredients', row: { ...ingredients[2], quantity: 8 } }]
  return takeReply(
    document,
    { revisionId, changes, tester: 'Anaïs', rating: 5, notes: 'Superb', date: stamp().now },
    bySam(),
  )
}

test('someone else’s session raises no badge and isn’t your last time, until you say that it was yours', () => {
  const plain = bread()
  const logged = logCook(plain, { revisionId: plain.currentRevisionId, date: stamp().now, tester: 'Ana' }, bySam())
  expect(summarizeDocument(logged)).toMatchObject({ awaitingNotes: [], lastCookedAt: null })
  expect(recallLastTime(logged, currentRevision(logged))).toBeNull()
  const own = correctCook(logged, logged.sessions[0].id, { tester: '' }, bySam())
  expect(cookName(recallLastTime(own, currentRevision(own)).session)).toBe('Sam')
})

test('a reply leaves the recipe alone until its change is kept', () => {
  const document = replied(bread())
  expect(currentRevision(document).number).toBe(1)
  expect(describeUnsigned(document)).toBe('r1')
  const offer = offerChanges(document, document.sessions[0])
  expect(offer.changes.map(({ sentence }) => sentence)).toEqual(['Anaïs used 8 g of salt, not 10.'])
  expect(currentRevision(decideChanges(document, offer, offer.changes, bySam())).ingredients[2].quantity).toBe(8)
})

test('sheets and testers merge, outlive an undone deletion, and are in the log', () => {
  const plain = bread()
  const { document } = mergeDocuments(plain, travelled(replied(send(plain))))
  const [session] = document.sessions
  expect([cookName(session), listTestSheets(document).length]).toEqual(['Anaïs', 1])
  expect(undoDeleteCook(deleteCook(document, session.id, stamp()), session, stamp()).sessions.map(cookName)).toEqual([
    'Anaïs',
  ])
  expect(printed(layOutLog(gatherLog(document), preset))).toMatch(/sent out for testing[^]*Cooked .*Anaïs/)
})

test('a log narrowed to a person has only their sessions, and says so', () => {
  const document = replied(cooked(bread(), { rating: 2, notes: 'Dense' }))
  const logOf = person => printed(layOutLog(gatherLog(document, { person }), preset))
  expect(logOf('Anaïs')).toMatch(/sessions only: \W?Anaïs[^]*Superb/)
  expect(logOf('Anaïs')).not.toContain('Dense')
  expect(logOf('You')).not.toContain('Superb')
  expect(logOf('Nobody')).toBe(logOf())
})

test('a file without notes names neither the tester nor you as the cook, and merges both ways', () => {
  const whole = replied(send(bread()))
  const bare = travelled(withoutNotes(whole, { withOwnWords: true }))
  expect(writeDocument(bare)).not.toMatch(/Anaïs|Superb|Too dark/)
  expect(bare.sessions.map(cookName)).toEqual([''])
  expect(mergeDocuments(whole, bare).document).toBe(whole)
  expect(mergeDocuments(bare, travelled(whole)).document.sessions.map(cookName)).toEqual(['Anaïs'])
})

test('a test sheet names its revision, asks your questions, and has no verdict unless that is turned on', () => {
  const revised = revise(bread(), setIngredient('salt', { quantity: 9 }), { changeSummary: 'Superb, says Ana' })
  const document = send(cooked(revised, { rating: 5, notes: 'Superb' }))
  const asText = withVerdicts => writeTestSheet(document, listTestSheets(document)[0], { withVerdicts })
  const asPdf = cookNotes =>
    printed(
      layOutPrint(
        document,
        document.currentRevisionId,
        cookNotes ? { ...preset, show: { ...preset.show, cookNotes } } : preset,
      ),
    )
  for (const write of [asText, asPdf]) {
    expect(write(false)).toMatch(/revision 2[^]*Your name[^]*Date cooked[^]*Stars[^]*What you changed[^]*Too dark\?/i)
    expect(write(false)).not.toContain('Superb')
    expect(write(true)).toContain('Superb')
  }
  expect(listTestSheets(send(document))).toHaveLength(1)
})
