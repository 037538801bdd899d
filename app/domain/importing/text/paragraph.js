import { unitInfo } from '../../amounts/index.js'
import { anyOfList, splitSentences } from '../../words/index.js'
import { takeAmount } from './amounts.js'
import { isPreparation, readCaption, readLabelled, readYieldLine } from './captions.js'
import { markLines } from './lines.js'

const MOST_LINES = 3
const SHORTEST = 80
const LEAD_IN = new RegExp(`^${anyOfList('listOpeners')}[: ] ?`, 'i')
// "For the dal you need 1 cup lentils, …"
const LATE_LEAD_IN = new RegExp(`^([^:\\d]{1,80}?),? ${anyOfList('listOpeners')} (?=[\\d¼-¾])`, 'i')
const AND_ITEM = new RegExp(
  `,? ${anyOfList('and')} (?=[\\d¼-¾]|${anyOfList('oneOrSome')} )|, ${anyOfList('and')} `,
  'g',
)
const LABEL = /(?:^| )((?:\p{L}+ ){0,2}?\p{L}+): /gu
const STEP_NUMBER = new RegExp(`(?<![^\\s.!])(?:${anyOfList('step')} (\\d\\d?)[.:]?|(\\d\\d?)[.)]) ?(?=\\p{L})`, 'giu')

/** "2 eggs, 200 g flour, milk". A comma in a number or in brackets divides nothing. */
export const inlineItems = text =>
  text
    .split(/[;、]|,(?!\d)(?![^()]{0,200}\))/)
    .map(item => item.trim())
    .filter(Boolean)

/** A sentence's ingredients, with "beaten" in "2 eggs, beaten, milk" left on its own. */
const itemsOf = sentence =>
  inlineItems(sentence.replace(/[.。]$/, '').replace(AND_ITEM, ', '))
    .map((item, at) => (at ? (isPreparation(item) ? ', ' : '\n') : '') + item)
    .join('')
    .split('\n')

const bullets = sentence => itemsOf(sentence).map(item => `- ${item}`)

/** `{ name, list }` for a sentence that lists ingredients, as "Pancakes: 200 g flour, 2 eggs and milk." does. */
function listIn(sentence) {
  const [, name = '', rest] = /^(?:([^:]{1,80}): )?([^]*)$/.exec(
    sentence.replace(LEAD_IN, '').replace(LATE_LEAD_IN, '$1: '),
  )
  const list = rest.replace(LEAD_IN, '')
  const items = itemsOf(list)
  const counted = items.filter(item => takeAmount(item))
  return counted.length >= 2 &&
    counted.length * 2 >= items.length &&
    items[0].split(' ').length < 7 &&
    takeAmount(items[0])
    ? { name, list }
    : null
}

/** A text cut before each of its numbers, where they count up from its start: "1. Mix. 2. Bake." */
export function atStepNumbers(text) {
  const cuts = []
  for (const { 1: named, 2: bare, index } of text.matchAll(STEP_NUMBER))
    if (Number(named ?? bare) === cuts.length + 1 && (cuts.length || !index)) cuts.push(index)
  return cuts.length > 1 ? cuts.map((start, at) => text.slice(start, cuts[at + 1]).trim()) : [text]
}

function sentencesOf(text) {
  const numbered = atStepNumbers(text)
  return (numbered.length > 1 ? numbered.map(step => step.replace(/^\D*\d+[.:)]?/, '')) : splitSentences(text))
    .map(sentence => sentence.trim())
    .filter(Boolean)
}

const hasMeasure = text =>
  [...text.matchAll(/(?:^| )(?=[\d¼-¾])/g)].some(({ index }) =>
    unitInfo(takeAmount(text.slice(index, index + 40).trim())?.unit ?? ''),
  )

/** A line cut before each label in it that names a part of a recipe. */
function atLabels(line) {
  const cuts = [...line.matchAll(LABEL)].flatMap(({ 0: all, 1: words, index }) => {
    const label = words.split(' ').find((_, at, each) => readCaption(each.slice(at).join(' ')))
    return label ? index + all.indexOf(label) : []
  })
  return [0, ...cuts].map((start, at) => line.slice(start, cuts[at]).trim()).filter(Boolean)
}

/** A recipe that runs on in a paragraph, laid out as lists. Any other text comes back as it is. */
export function unfolded(text) {
  if (text.length > 20000 || text.match(/\S.*/g)?.length > MOST_LINES) return text
  const lines = markLines(text)
  const runsOn = line => line.text.length > SHORTEST && !readLabelled(line.text)
  if (lines.some(line => line.mark && line.mark !== 'heading') || !lines.some(runsOn)) return text

  const pieces = lines.flatMap(line => atLabels(line.written))
  const hasList = pieces.some(piece => readCaption(piece) || sentencesOf(piece).some(listIn))
  if (!hasList && !hasMeasure(text)) return text
  const laidOut = []
  let section = 'top'
  for (const piece of pieces) {
    const label = readCaption(piece)
    if (label?.section === 'notes') {
      laidOut.push(piece)
      continue
    }
    if (label) {
      section = label.section
      laidOut.push(piece.slice(0, piece.length - label.rest.length))
    }
    const sentences = sentencesOf(label ? label.rest : piece)
    for (const sentence of sentences) {
      const listed = section === 'top' && listIn(sentence)
      if (readYieldLine(sentence)) laidOut.push(sentence)
      else if (listed || section === 'ingredients') {
        laidOut.push(...(listed ? [listed.name, '', ...bullets(listed.list)] : bullets(sentence)), '')
        section = 'steps'
      } else if (section === 'top' && (hasList || (sentences.length === 1 && !laidOut.length && !hasMeasure(piece))))
        laidOut.push(laidOut.length || sentence.length > 40 ? sentence : sentence.replace(/\.$/, ''))
      else laidOut.push(`1. ${sentence}`)
    }
  }
  return laidOut.join('\n')
}
