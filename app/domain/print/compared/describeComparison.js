import { besideAmount, countChanges, isChange, listChanges, makeCards, makeOutline } from '../../compare/index.js'
import {
  findLine,
  isKeeper,
  lineName,
  revisionAuthor,
  revisionLabel,
  revisionName,
  revisionSummary,
  tallyForTry,
} from '../../history/index.js'
import { photosOfCooks } from '../../photos/index.js'
import { ratingText } from '../../tries/index.js'
import { formatDate } from '../../words/index.js'
import { describePhotos } from '../content/describePhotos.js'
import { readsRightToLeft } from '../content/describeRecipe.js'
import { describeTastings, dotted, SEPARATOR } from '../content/describeTastings.js'
import { isRewritten, marked, markedRuns } from '../content/markedRuns.js'
import { makeVoices } from '../content/voices.js'
import { measureParagraph } from '../type/measureParagraph.js'

const SIDES = ['left', 'right']

function describeSide(document, revision, options) {
  const { voices, locale, decimalMark, hasNotes } = options
  const cooks = tallyForTry(document, revision.id)
  const line = findLine(document, revision.id)
  const name = revisionName(document, revision)
  const standing = [line.kind !== 'main' && lineName(line), isKeeper(document, revision.id) && 'favourite']
  const origin = dotted([formatDate(revision.createdAt, locale), revisionAuthor(document, revision), ...standing])
  return {
    label: measureParagraph([voices.strong(revisionLabel(revision))]),
    title: measureParagraph([voices.title(dotted([`Revision ${revision.number}`, name]))]),
    summary: measureParagraph([voices.plain(revisionSummary(document, revision))]),
    remarks: [origin, cooks.sessions.length ? ratingText(cooks, decimalMark) : ''].map(text =>
      measureParagraph([voices.quiet(text)]),
    ),
    photos: describePhotos(document, photosOfCooks(cooks.sessions), options),
    tastings: hasNotes ? describeTastings(document, revision, cooks.sessions, options) : [],
  }
}

function describeCard({ line, side, credit }, section, voices) {
  const { mark, numbers, amount, remarks } = line
  const number = numbers && (numbers[side] ?? numbers.right ?? numbers.left)
  const isOld = side === 'left'
  const beside = besideAmount(amount, side)
  const runs = markedRuns(line, side, voices, section === 'heading' ? voices.subheading : voices.plain)
  return {
    mark,
    number: number && measureParagraph([voices.heading(String(number))]),
    text: measureParagraph([...runs, beside && voices.quiet(` (${beside})`)]),
    remark: measureParagraph([
      voices.aside(dotted([credit, ...(isOld ? [] : [side && isRewritten(line) && 'Rewritten', ...remarks])])),
    ]),
  }
}

/** Of the recipe's own fields, those that changed, and the servings, which the amounts are for and which need no name. */
function isPrinted({ type, section }, comparison) {
  if (!comparison[section]?.status) return true
  return section === 'servings' ? type === 'row' : isChange(comparison[section])
}

/** The outline as sections of `{ heading, items }`. The recipe's own fields share the first, each under its name. */
function describeSections(view, { voices, changesOnly, decimalMark }) {
  const wording = { decimalMark, ...view.wording }
  const sections = [{ heading: null, items: [] }]
  for (const item of makeOutline(view.comparison, { changesOnly }).filter(item => isPrinted(item, view.comparison))) {
    const { type, key, text } = item
    const { items } = sections.at(-1)
    if (item.isList) sections.push({ heading: text, items: [] })
    else if (type === 'row') {
      const cards = makeCards(item, { editsOf: view.editsOf, wording, display: wording }, true)
      const inColumn = side => cards.filter(({ column }) => column === side)
      const cells = SIDES.map(side => inColumn(side).map(card => describeCard(card, item.section, voices)))
      items.push({ type, key, cells })
    } else items.push({ type, text: measureParagraph([voices[type === 'fold' ? 'aside' : 'subheading'](text)]) })
  }
  return sections
}

/** Everything that a comparison's pages will say, measured but not yet sized, wrapped or placed. */
export function describeComparison(view, layout, given) {
  const { document, pair, comparison, notes } = view
  const voices = makeVoices(layout.typeface)
  const options = { ...given, voices }
  const [left, right] = SIDES.map(side => revisionLabel(pair[side]))
  const title = pair.right.title ?? document.title
  const count = countChanges(document, pair, listChanges(comparison).length)
  const sections = describeSections(view, options)
  const cards = sections.flatMap(({ items }) => items.flatMap(({ cells = [] }) => cells.flat()))
  const wordKey = [
    voices.quiet('Old words are '),
    marked(voices.quiet('struck out'), 'removed'),
    voices.quiet(', and new ones '),
    marked(voices.quiet('underlined'), 'added'),
    voices.quiet('.'),
  ]
  const marks = new Set(cards.map(({ mark }) => mark))
  const remarks = [...notes.map(note => [voices.quiet(note)]), ...(marks.has('changed') ? [wordKey] : [])]
  return {
    voices,
    rtl: readsRightToLeft({ ...pair.right, title }),
    title,
    label: `${left}–${right}`,
    masthead: {
      title: measureParagraph([voices.title(title)]),
      facts: measureParagraph([
        voices.emphatic(`${left} beside ${right}`),
        voices.aside(SEPARATOR + (count || 'no changes')),
      ]),
      remarks: remarks.map(measureParagraph),
    },
    signs: ['added', 'removed', 'changed', 'moved'].filter(mark => marks.has(mark)),
    sides: SIDES.map(side => describeSide(document, pair[side], options)),
    sections,
  }
}
