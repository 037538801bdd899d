/** Texts count Unicode code points; `scale` is the largest batch, and its inverse the smallest. */
export const MARK_LIMITS = { name: 300, summary: 2000, notes: 200000, scale: 10000 }

const text = max => value => typeof value === 'string' && (value.length <= max || [...value].length <= max)
const isName = text(MARK_LIMITS.name)
export const UUID = /^[\da-f]{8}-[\da-f]{4}-[\da-f]{4}-[\da-f]{4}-[\da-f]{12}$/
/** Whether this is an id as the app keeps them, and so safe in a path. */
export const isId = value => typeof value === 'string' && UUID.test(value)
const isFlag = value => value === true
const isTime = value => typeof value === 'string' && value.length === 24 && new Date(value).toJSON() === value
const areTimes = value => Array.isArray(value) && value.every(isTime)
const isRating = value => value === null || [1, 2, 3, 4, 5].includes(value)
const isTasting = ({ name, tastedAt, rating, notes }) =>
  isName(name) && isTime(tastedAt) && isRating(rating) && text(MARK_LIMITS.notes)(notes)
const areAnswers = value =>
  typeof value === 'object' &&
  !Array.isArray(value) &&
  Object.entries(value).every(([key, answer]) => isName(key) && typeof answer === 'boolean')

const isIdea = ({ text: words, addedAt }) => isName(words) && Boolean(words.trim()) && isTime(addedAt)
const isJotting = ({ text: words, jottedAt, stepId = '' }) =>
  text(MARK_LIMITS.summary)(words) && isTime(jottedAt) && isName(stepId)
const isReading = ({ name, quantity, unit, outOf = 1 }) =>
  isName(name) && Number.isFinite(quantity) && isName(unit) && Number.isInteger(outOf) && outOf > 0

const isBake = ({ id, letter }) => isId(id) && typeof letter === 'string' && /^[A-Z]$/.test(letter)
const isVerdict = ({ tasterId, blindLabel = '', isPreferred = true }) =>
  isId(tasterId) && isName(blindLabel) && isFlag(isPreferred)

const isPhoto = ({ hash, width, height, position }) =>
  typeof hash === 'string' &&
  /^[\da-f]{64}$/.test(hash) &&
  [width, height].every(side => Number.isInteger(side) && side > 0 && side < 2 ** 16) &&
  Number.isFinite(position)

export const isScale = value =>
  typeof value === 'number' && value >= 1 / MARK_LIMITS.scale && value <= MARK_LIMITS.scale

const isTestSheet = ({ revisionId, scale, units, region = '', questions, sentAt }) =>
  isId(revisionId) &&
  isScale(scale) &&
  [units, region].every(isName) &&
  text(MARK_LIMITS.summary)(questions) &&
  isTime(sentAt)

export const splitParagraphs = notes => notes.split(/\n\s*\n/).filter(paragraph => paragraph.trim())

function everyParagraph(texts) {
  const seen = new Set()
  return texts
    .flatMap(notes => {
      const paragraphs = splitParagraphs(notes).filter(paragraph => !seen.has(paragraph.trim()))
      paragraphs.forEach(paragraph => seen.add(paragraph.trim()))
      return paragraphs
    })
    .join('\n\n')
}

// Each joins the values of edits that haven't seen each other, given oldest first.
const earliest = values => values[0]
const latest = values => values.at(-1)
const everyAnswer = values => Object.fromEntries(values.flatMap(Object.entries))
const everyTime = lists => [...new Set(lists.flat())].sort()
const everyName = names => [...new Set(names.filter(Boolean))].join(' / ')
const allNotes = values => ({
  notes: everyParagraph(values.map(({ notes }) => notes)),
  rating: values.findLast(({ rating }) => rating)?.rating ?? null,
})
const wholeTasting = values => ({
  ...latest(values),
  name: everyName(values.map(({ name }) => name)),
  ...allNotes(values),
})
const everyWording = values => ({ ...earliest(values), text: everyName(values.map(value => value.text)) })

/**
 * Everything that can be edited later. `accepts` checks a value, and `join` makes one of several. A value of null is
 * a deletion, which neither sees.
 *
 * - `isOpinion`: it stays out of a file that is shared without notes, and goes when its cook is deleted.
 * - `isOwnWords`: it is typed freely and may hold an opinion, so it is in such a file only if the cook says so.
 */
export const KINDS = {
  // Held by the recipe, each on a revision, a variant, an ingredient or an idea.
  keeper: { label: 'keeper', accepts: isFlag, join: latest },
  revisionName: { label: 'revision name', accepts: isName, join: everyName, isOwnWords: true },
  summary: { label: 'corrected summary', accepts: text(MARK_LIMITS.summary), join: everyName, isOwnWords: true },
  author: { label: 'author', accepts: isName, join: earliest },
  variantName: { label: 'variation name', accepts: isName, join: everyName },
  putAway: { label: 'variation put away', accepts: isName, join: latest },
  line: { label: 'branch kept as a variation', accepts: isId, join: latest },
  batch: { label: 'size of batch', accepts: isScale, join: latest },
  countsFrom: { label: 'place among branches', accepts: isTime, join: latest },
  follows: { label: 'choice of what follows the batch', accepts: areAnswers, join: everyAnswer },
  flour: { label: 'choice of flour', accepts: value => typeof value === 'boolean', join: latest },
  notPart: { label: 'choice of what counts once', accepts: text(MARK_LIMITS.summary), join: latest },
  idea: { label: 'idea', accepts: isIdea, join: everyWording, isOpinion: true },
  ideaTried: { label: 'tried idea', accepts: isId, join: latest, isOpinion: true },
  testSheet: { label: 'test sheet', accepts: isTestSheet, join: latest, isOpinion: true },
  picture: { label: 'picture', accepts: isPhoto, join: latest },
  pictureCaption: { label: 'caption', accepts: isName, join: everyName, isOwnWords: true },
  cover: { label: 'cover', accepts: isId, join: latest },

  // Held by a cook. Its notes stand in its plain fields, and are checked there.
  notes: { label: 'note', accepts: () => false, join: allNotes, isOpinion: true },
  tasting: { label: 'tasting', accepts: isTasting, join: wholeTasting, isOpinion: true },
  tester: { label: 'name', accepts: isName, join: latest, isOpinion: true },
  jotting: { label: 'jotting', accepts: isJotting, join: everyWording, isOpinion: true },
  reading: { label: 'reading', accepts: isReading, join: latest, isOpinion: true },
  answered: { label: 'answer', accepts: areTimes, join: everyTime, isOpinion: true },
  decided: { label: 'answer about its changes', accepts: isId, join: latest, isOpinion: true },
  changedFrom: { label: 'revision followed', accepts: isId, join: latest },
  bake: { label: 'place in a bake', accepts: isBake, join: latest },
  verdict: { label: 'verdict', accepts: isVerdict, join: latest, isOpinion: true },
  ofVersion: { label: 'version meant', accepts: isId, join: latest, isOpinion: true },
  photo: { label: 'photo', accepts: isPhoto, join: latest, isOpinion: true },
  photoCaption: { label: 'caption', accepts: isName, join: everyName, isOpinion: true },
  date: { label: 'date', accepts: isTime, join: latest },
  revision: { label: 'revision', accepts: isName, join: latest },
  scale: { label: 'batch', accepts: isScale, join: latest },
  deleted: { label: 'deletion', accepts: areTimes, join: latest },
}

/** Nothing for a kind from a later version of the app, which is kept and merged but never read. */
export const markKind = name => (Object.hasOwn(KINDS, name) ? KINDS[name] : undefined)

/** What a mark's standing versions come to: null unless one of them is an edit, since an edit beats a deletion. */
export function joinedValue(versions) {
  const values = versions.map(({ value }) => value).filter(value => value !== null)
  if (!values.length) return null
  return versions.length > 1 ? KINDS[versions[0].kind].join(values) : values[0]
}

/** Whether a version in `markVersions` holds a value of its kind. */
export const isSound = ({ kind, value }) =>
  value === null ? kind !== 'notes' : (markKind(kind)?.accepts(value) ?? true)
