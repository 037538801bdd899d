import { anyOfList, listWords } from '../../words/index.js'
import { cellsOf } from './tables.js'

// What a line says of itself, in any language.

const pattern = source => new RegExp(source, 'i')

/** A test of whether a text opens with a whole word of these lists. */
export function opensWith(...lists) {
  const opening = pattern(`^${anyOfList(...lists)}`)
  return text => opening.test(text)
}

/** Without the emoji and signs that people put round a label. */
export const undecorated = text =>
  text.replace(/^[^\p{L}\p{N}【[\u{f0000}-\u{fffff}]+/u, '').replace(/[\s\p{So}\ufe0f=*_-]{1,40}$/u, '')

const FILLER = anyOfList('captionFillers')
// A caption may go on, as in "Ingredients (serves 4)", "Ingredients for 4" and "Method: mix it all".
const GOES_ON = `$| ?[:：] ?(.*)| ?[(（](.*)[)）]:?$| (${anyOfList('for')}(?: \\d.*?| [^,.: ]{1,30})?|${anyOfList('groupOpeners')} [^,.:]{1,30}):?$`
const CAPTIONS = Object.entries({
  ingredients: 'ingredientCaptions',
  amounts: 'amountCaptions',
  steps: 'stepCaptions',
  notes: 'noteCaptions',
}).map(([section, list]) => [
  section,
  pattern(
    `^[【[]?(?:(?:${FILLER}|\\d+)[ -]){0,2}${anyOfList(list)}(?:[ &+,]{1,3}${FILLER}){0,3}[】\\]]?(?:${GOES_ON})`,
  ),
])

const OPENINGS = Object.entries({
  ingredients: 'ingredientCaptions',
  steps: 'stepCaptions',
  notes: 'noteCaptions',
}).map(([section, list]) => [section, pattern(`^${anyOfList(list)},? ()(.{1,80})$`)])

/**
 * The part of a recipe that this line is the caption of, as `{ section, rest, aside }`, or null. For the `loose`
 * sections it need only open with the word.
 */
export function readCaption(text, loose = []) {
  const label = undecorated(text)
  for (const [section, caption] of [...CAPTIONS, ...OPENINGS.filter(([name]) => loose.includes(name))]) {
    const match = caption.exec(label)
    if (match) return { section, rest: match[1] ?? '', aside: match[2] ?? match[3] ?? '' }
  }
  return null
}

const FIELD_LABELS = Object.entries({ title: 'titleLabels', source: 'sourceLabels', tags: 'tagLabels' }).map(
  ([field, list]) => [field, pattern(`^${anyOfList(list)} ?[:：] ?(.+)`)],
)

export const HASHTAGS = /^#\p{L}[^\s#]*(?: +#[^\s#]+)+$/u
const isLink = text => /^(?:https?:\/\/|www\.)\S+$/.test(text)

/** `{ field, value }` for a line such as "Source: Grandma". */
export function readLabelled(text) {
  const bare = text.replace(/^[\p{So}\ufe0f ]+/u, '')
  for (const [field, label] of FIELD_LABELS) {
    const value = label.exec(bare)?.[1]
    // Markdown's front matter has its labels in lower case, and may quote its texts.
    if (value) return { field, value: /^[a-z]+: /.test(text) ? value.replace(/(^|[[,] ?)"([^"]+)"/g, '$1$2') : value }
  }
  if (HASHTAGS.test(text)) return { field: 'tags', value: text }
  return isLink(text) ? { field: 'source', value: text } : null
}

const FACT = pattern(
  `^${anyOfList('timeLabels', 'factLabels')} ?(?:[:：] ?(?:${anyOfList('about')} )?\\d|\\d|${anyOfList('about')} \\d)|^${anyOfList('factLabels')} ?[:：] ?\\S.{0,50}[^.]$|^${anyOfList('timeLabels')} ?:`,
)
const COLUMN = pattern(`^${anyOfList('columns')}(?: ?\\(.{1,9}\\))?$`)

/** Whether a line states a time or the like, or is a table's head. */
export function isFact(text) {
  const cells = cellsOf(text)
  return (
    text.length < 200 && (FACT.test(undecorated(text)) || (cells.length > 1 && cells.every(cell => COLUMN.test(cell))))
  )
}

const [BUTTONS, BUTTON_FILLERS] = [listWords('buttons'), listWords('buttonFillers')].map(words => new Set(words))
const opensAsPage = opensWith('pageOpeners')

/** Whether a line is a button, a rating or the like that was copied with a page: "Print", "1x 2x", "5 from 1 vote". */
export function isButton(text) {
  if (text.length > 120) return false
  if (/^(?:[½\d./]{1,3}[x×] ?)+$|^[★☆\s]+$/i.test(text) || opensAsPage(undecorated(text))) return true
  // Buttons that stand side by side are copied with no space between them.
  const words =
    text
      .replace(/([a-z])([A-Z][a-zA-Z])/g, '$1 $2')
      .toLowerCase()
      .match(/\p{L}{2,}/gu) ?? []
  return (
    !text.endsWith('.') &&
    words.some(word => BUTTONS.has(word)) &&
    words.every(word => BUTTONS.has(word) || BUTTON_FILLERS.has(word))
  )
}

const PREPARATION = pattern(
  `^(?:\\(.*\\)|(?:${anyOfList('cut', 'asides', 'preparations', 'and')}[, ]{1,2}){0,4}${anyOfList('cut', 'asides', 'preparations')})$`,
)
/** Whether a text is only a remark on an ingredient: "finely chopped", "(about 200 g)". */
export const isPreparation = text => PREPARATION.test(text)

const APPEAL = pattern(`\\b${anyOfList('appeals')}|\\S@\\w+\\.\\w| @[a-z][\\w.]{6}`)
/** Whether a page speaks to its reader here: "Tried this recipe?" */
export const isAppeal = text => APPEAL.test(text)

const CREDIT = pattern(
  `^[(（[]?(?:${anyOfList('pictureLabels')}(?: ?[:：©] ?| ${anyOfList('creditedTo')} )|(?:\\S+ )?© ?)\\S|\\b${anyOfList('pictureAgencies')}\\)?$`,
)
const NAME = `\\p{Lu}[\\p{L}.'’-]*`
// "Daily Loaf / Ada Baker"
const PAPER_AND_NAME = new RegExp(`^${NAME}(?: ${NAME}){1,3} / ${NAME}(?: ${NAME}){1,3}$`, 'u')

/** Whether a line says whose a picture is. Two names with a slash could also be a choice of ingredients. */
export const isCredit = (text, isAmongSteps) =>
  text.length < 200 && (CREDIT.test(text) || (isAmongSteps && PAPER_AND_NAME.test(text)))

const STAMP = /^(?:([\p{L}\d\s,./[—–·-]{0,48})[\s[])?\d\d?:\d\d(?::\d\d)?(?:\s?[AP]M)?\]?:?$/iu

/** Whether a line says when a message was sent, as "Ann, [6 Mar at 18:02]" does and "Shape at 18:02" doesn't. */
export function isStamp(text, isFirst, isAmongSteps) {
  const [all, before] = STAMP.exec(text) ?? []
  return Boolean(all) && (isFirst || (before ? /[[—·]|\d\/\d/.test(all) : !isAmongSteps))
}

const MAIL_FIELD = pattern(`^${anyOfList('mailFields', 'mailSubjects')} ?: `)
const MAIL_OPENER = pattern(`^${anyOfList('mailOpeners')}:?$`)
// Each reply or forward puts its own "Re:" or "Fwd:" in front.
const SUBJECT = pattern(`^${anyOfList('mailSubjects')} ?: (?:[a-z]{2,3}: ?)*(.*)`)

export const readSubject = text => SUBJECT.exec(text)?.[1]

/** Whether the line `at` is of a mail's head. "From: Gran" on its own is none. */
export function isMailHead(lines, at) {
  const isField = line => Boolean(line) && MAIL_FIELD.test(line.text)
  const { text } = lines[at]
  if (!isField(lines[at])) return text.length < 80 && MAIL_OPENER.test(undecorated(text))
  return SUBJECT.test(text) || isField(lines[at - 1]) || isField(lines[at + 1])
}

const FAREWELL = pattern(`^(?:${anyOfList('farewells')}[,!.，！]?|${anyOfList('shortFarewells')}[,!]+)(?= |$)`)
const SIGNED = new RegExp(`^(?: ${NAME}){0,3}(?: x+)?$`, 'u')
const MAIL_FOOTER = pattern(`^(?:--|${anyOfList('mailFooters')}.{0,50})$`)

/** Whether a line opens a mail's signature: "Love, Mum", "--" or "Sent from my phone". */
export const signsOff = text =>
  MAIL_FOOTER.test(text) || (FAREWELL.test(text) && SIGNED.test(text.replace(FAREWELL, '')))

const BARE_LABEL = pattern(
  `^(?:${anyOfList('timeLabels', 'yieldLabels')}|${anyOfList('ingredientCaptions')} ${anyOfList('for')}):?$`,
)
const PEOPLE = pattern(`^${anyOfList('servings')}\\.?$`)

/** Whether a page has broken one label over these two lines, as "Servings" and "4", or "Serves 4" and "people". */
export const isOneLabel = (first, second) =>
  BARE_LABEL.test(first)
    ? /^\d.{0,34}$/.test(second)
    : PEOPLE.test(second) && BARE_LABEL.test(first.replace(/ \d+$/, ''))

const YIELD_LABEL = pattern(`^(?:(${anyOfList('yieldLabels')})|${anyOfList('for')})(?: ?[:：] ?| |(?=\\d))`)
const COUNT = pattern(
  `^(?:(${anyOfList('about')}|~) ?)?([\\d¼-¾⅐-⅞][\\d.,/¼-¾⅐-⅞]*(?: \\d+/\\d+)?)( ?(?:[-–~]|${anyOfList('to', 'or')}) ?\\d+)?(?:$| (.*)|(${anyOfList('servings')})$)`,
)

/**
 * The count in a yield such as "Serves 4" or "about 20 rolls", as `{ count, unit, isWhole }`, or null. Where `isWhole`
 * is false the text says more than these two. Unless it `isKnown` to be a yield, it has to say that it is one.
 */
export function readYieldLine(text, isKnown = false) {
  const [label = '', isLabelled] = YIELD_LABEL.exec(text) ?? []
  const [all, about, count, range, words = '', people] =
    COUNT.exec(text.slice(label.length).replace(YIELD_LABEL, '')) ?? []
  if (!all) return null
  if (isLabelled && words.startsWith('· ')) return { count, unit: words.slice(2), isWhole: true }
  const unit = words.replace(/[(,;].*|\.$/, '').trimEnd()
  const countsPeople = !unit || PEOPLE.test(unit)
  if (!isKnown && !isLabelled && !people && !(unit && countsPeople)) return null
  const isUnit = !countsPeople && unit.split(' ').length <= 4
  if (!countsPeople && !isUnit && !isKnown) return null
  return { count, unit: isUnit ? unit : '', isWhole: !about && !range && (countsPeople || isUnit) && unit === words }
}
