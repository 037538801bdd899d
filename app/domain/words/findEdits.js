import { matchTokens } from './matchTokens.js'
import { sharedEnd, sharedPassage, sharedStart } from './sharedText.js'
import { splitAtTokens } from './tokenize.js'

const blankEdit = kept => ({ kept, removed: '', added: '', equivalent: false })

/** Gives the last edit its change, and starts the next. */
function addChange(edits, removed, added, keptAfter) {
  const edit = edits[edits.length - 1]
  edit.removed = removed
  edit.added = added
  edits.push(blankEdit(keptAfter))
  return edit
}

/** Adds two stretches that share no token. They start and end with white space, which they may share. */
function addUnmatched(edits, left, leftAt, leftEnd, right, rightAt, rightEnd) {
  const endsAlike = left[leftEnd - 1] === right[rightEnd - 1]
  if (left[leftAt] === right[rightAt] && (left[leftAt] || !endsAlike)) {
    edits[edits.length - 1].kept += left[leftAt++]
    rightAt++
  }
  let keptAfter = ''
  if (endsAlike && leftAt < leftEnd && rightAt < rightEnd) {
    keptAfter = left[--leftEnd]
    rightEnd--
  }
  let removed = ''
  let added = ''
  while (leftAt < leftEnd) removed += left[leftAt++]
  while (rightAt < rightEnd) added += right[rightAt++]
  if (removed || added) addChange(edits, removed, added, keptAfter)
}

// Text in nothing but precomposed Latin, Chinese and their punctuation is normal,
// and this test is quicker than normalizing.
const MAY_HAVE_FORMS = /[^\0-\u02ff\u2010-\u2027\u3001\u3002\u4e00-\u9fff\uff01-\uff5e]/
const isNormalText = text => !MAY_HAVE_FORMS.test(text) || text === text.normalize()
const normalized = pieces => pieces.map(piece => piece.normalize())

function addByTokens(edits, leftText, rightText) {
  const left = splitAtTokens(leftText)
  const right = splitAtTokens(rightText)
  const isNormal = isNormalText(leftText) && isNormalText(rightText)
  const matches = isNormal ? matchTokens(left, right) : matchTokens(normalized(left), normalized(right))
  let leftAt = 0
  let rightAt = 0
  for (let index = 0; index < matches.length; index += 2) {
    const leftPlace = matches[index]
    const rightPlace = matches[index + 1]
    let space = left[leftAt]
    if (leftPlace !== leftAt + 1 || rightPlace !== rightAt + 1 || space !== right[rightAt]) {
      addUnmatched(edits, left, leftAt, leftPlace, right, rightAt, rightPlace)
      space = ''
    }
    const isSpelledAlike = isNormal || left[leftPlace] === right[rightPlace]
    edits[edits.length - 1].kept += isSpelledAlike ? space + left[leftPlace] : space
    if (!isSpelledAlike) addChange(edits, left[leftPlace], right[rightPlace], '').equivalent = true
    leftAt = leftPlace + 1
    rightAt = rightPlace + 1
  }
  addUnmatched(edits, left, leftAt, left.length, right, rightAt, right.length)
}

const ONE_WORD = /^[a-zA-Z0-9]+$/
const areUnlikeWords = (left, right) => left !== right && ONE_WORD.test(left) && ONE_WORD.test(right)

// Most edits are small, so most of a text is passed over without being split into tokens.
function addTexts(edits, leftText, rightText) {
  const start = sharedStart(leftText, rightText)
  const end = sharedEnd(leftText, rightText, start)
  const left = leftText.slice(start, leftText.length - end)
  const right = rightText.slice(start, rightText.length - end)
  edits[edits.length - 1].kept += leftText.slice(0, start)
  const cut = left && right && sharedPassage(left, right)
  if (cut) {
    addTexts(edits, left.slice(0, cut[0]), right.slice(0, cut[1]))
    addTexts(edits, left.slice(cut[0]), right.slice(cut[1]))
  } else if (left && right && !areUnlikeWords(left, right)) addByTokens(edits, left, right)
  else if (left || right) addChange(edits, left, right, '')
  edits[edits.length - 1].kept += leftText.slice(leftText.length - end)
}

/**
 * The differences between two texts, as `{ kept, removed, added }`: shared text, then a change. The last has no change.
 * White space takes no part in the matching, so neighbouring changed words come out as one phrase.
 */
export function findEdits(left, right) {
  const edits = [blankEdit('')]
  addTexts(edits, left, right)
  return edits
}
