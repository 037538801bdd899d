import { LIMITS } from '../../recipe/index.js'
import { isAppeal, opensWith, readSubject } from './captions.js'
import { isItem } from './lines.js'
import { endsSentence, isChat, isInTitleCase, wordCount } from './looks.js'

const isByline = opensWith('bylines')
const wordsOf = text =>
  new Set(
    text
      .slice(0, 300)
      .toLowerCase()
      .match(/[a-zà-ԯ\u3040-\u9fff]{4,}/g),
  )

/** In a note or a message the title comes first, after any greeting. A mail that has none has its `subject`. */
function titleOfNote(top, subject) {
  const heading = top.slice(0, 12).find(line => line.mark === 'heading' && !/[:：]$/.test(line.text))
  const first = top.slice(0, 4).find(line => !isChat(line.text))
  const isName = first && wordCount(first.text) < (endsSentence(first.text) ? (heading || subject ? 0 : 8) : 16)
  if (isName) return first
  return heading ?? (subject && Object.assign(subject, { text: readSubject(subject.text), isLabelled: true }))
}

/** On a page it is the line that looks most like a name, and whose words come up again. */
function titleOfPage(top, lines) {
  const counts = new Map()
  for (const line of lines) for (const word of wordsOf(line.text)) counts.set(word, (counts.get(word) ?? 0) + 1)
  function score(line, place) {
    const { text, rank } = line
    const words = [...wordsOf(text)]
    const echoed = words.filter(word => counts.get(word) > 1).length
    const [above, next] = [top[place - 1], lines[line.at + 1]]
    const isName = isInTitleCase(text)
    // A picture's description comes first, and says much the same less formally.
    const followsPicture =
      place === 1 && !line.shape && !isInTitleCase(above.text) && words.some(word => wordsOf(above.text).has(word))
    const signs = [
      [rank, [7, 4, 3, 2, 2, 2][rank - 1]],
      [isName, 2],
      [followsPicture, 1.5],
      [echoed, Math.min(echoed, 3) * 0.7 + 1.5],
      [next && (next.isAside || isByline(next.text)), 0.7],
      [/^\p{Ll}|^\d+\p{L}/u.test(text), -2],
      [wordCount(text) === 1, -1],
      [wordCount(text) > 12, endsSentence(text) ? -6 : -2],
      [/[.?:…]$/.test(text), -3],
      // Trails, lists of categories, and a page's name with its site's.
      [/ [|»›>/-] |,.*,|: /.test(text), -1.2],
      [isAppeal(text) || isByline(text), -5],
      [isChat(text), -2],
      [line.isLinked || isItem(line) || line.zone === 'other', -2],
    ]
    return signs.reduce((sum, [isSo, points]) => sum + (isSo ? points : 0), -Math.min(place, 10) * 0.05)
  }
  const scores = top.map(score)
  return top[scores.indexOf(scores.reduce((a, b) => Math.max(a, b), -0.5))]
}

/** The line that is the title, among those above the lists. */
export function findTitle(lines, isOfPage) {
  const first = lines.findIndex(line => line.section)
  const labelled = lines.find(
    line => line.details?.title && (!isOfPage || (line.at < first && (line.rank || !line.shape))),
  )
  if (labelled) return Object.assign(labelled, { text: labelled.details.title, isLabelled: true })
  const end = isOfPage ? first : lines.findIndex(line => line.section || line.caption)
  const top = lines
    .slice(0, end < 0 ? undefined : end)
    .filter(line => !line.isAside && !line.caption && line.text.length <= LIMITS.title)
  const subject = lines.find(({ isEnvelope, text }) => isEnvelope && text.length <= LIMITS.title && readSubject(text))
  return (
    (isOfPage && titleOfPage(top, lines)) ||
    titleOfNote(
      top.filter(line => !isItem(line)),
      subject,
    )
  )
}
