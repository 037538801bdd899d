import { cached } from '../helpers.js'
import { isId, isScale, listOpinions, withoutOpinions } from '../history/index.js'
import { FIELDS, findField, LISTS, readField, REVISION_FACTS } from '../recipe/index.js'
import { fold } from '../words/index.js'

// Only what this app knows goes out, since another may have kept an opinion under any name.
const RECIPE_KEYS = 'formatVersion id title tags createdAt updatedAt currentRevisionId'.split(' ')
const COOK_KEYS = `id recipeId revisionId authorLabel startedAt finishedAt firstFinishedAt checkedIngredientIds
  checkedStepIds state reminderAt notificationId notes rating`.split(/\s+/)
const VERSION_KEYS = 'kind on at supersedes authorLabel value'.split(' ')

function only(holder, keys) {
  const kept = {}
  for (const key of keys) if (key in holder) kept[key] = holder[key]
  return kept
}

const writtenKeys = (owner, holder) =>
  FIELDS[owner].filter(field => !field.late || readField(field, holder)).map(({ key }) => key)

const idKeys = row => (isId(row.unlikeId) ? ['id', 'unlikeId'] : ['id'])

// Most rows are shared by many revisions.
const bareRows = Object.fromEntries(
  LISTS.map(list => [list, cached(row => only(row, [...idKeys(row), ...writtenKeys(list, row)]))]),
)

const RATING =
  /[★☆⭐]|\b[1-5](?:[.,]\d)? ?(?:(?:\/|of|out of) ?5\b(?![ -]?\p{L}*\d)|[ -]?(?:stars?|sterne?)\b)|\brat(?:ed|ing):? [1-5]\b/iu
// How Import writes another app's rating into a description.
const RATING_LINE = /^Rating(?: in Paprika| at the source)?: .*\n?/gm
const QUOTED_WORDS = 3

// Chinese, Japanese and Thai have no spaces, so there each character counts as a word.
const WORD =
  /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]|(?:(?![\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff])[\p{L}\p{M}\p{N}])+/gu
const CLAUSE_END = /[.,;:!?](?!\d)|[\n·—。，、！？()“”"]/

const clausesOf = text => text.split(CLAUSE_END).map(clause => fold(clause).match(WORD) ?? [])

function* runsOf(words, length) {
  for (let at = 0; at + length <= words.length; at++) yield words.slice(at, at + length).join(' ')
}

/**
 * Returns a test of whether a text quotes one of the `notes`: they have three words in a row in common, or a clause of
 * two words of either stands in the other, or the text holds a note of one word.
 */
function quoteFinder(notes) {
  const [runs, shortClauses] = [new Set(), new Set()]
  for (const clauses of notes.map(clausesOf)) {
    const words = clauses.flat()
    for (const length of [2, QUOTED_WORDS]) for (const run of runsOf(words, length)) runs.add(run)
    for (const clause of clauses) if (clause.length === 2) shortClauses.add(clause.join(' '))
    if (words.length === 1) shortClauses.add(words[0])
  }
  return text => {
    const clauses = clausesOf(text)
    const words = clauses.flat()
    return (
      [...runsOf(words, QUOTED_WORDS)].some(run => runs.has(run)) ||
      [...words, ...runsOf(words, 2)].some(run => shortClauses.has(run)) ||
      clauses.some(clause => clause.length === 2 && runs.has(clause.join(' ')))
    )
  }
}

function bareRevision(revision, isOpinion) {
  const facts = REVISION_FACTS.filter(key => typeof revision[key] !== 'object' || revision[key] === null)
  const bare = only(revision, [...facts, ...writtenKeys('recipe', revision)])
  for (const list of LISTS) bare[list] = revision[list].map(bareRows[list])
  const description = readField(findField('recipe', 'description'), revision)
  const unrated = description.replace(RATING_LINE, '')
  const lacks = key => Array.isArray(revision.withheld) && revision.withheld.includes(key)
  const blanked = {
    ...((lacks('changeSummary') || isOpinion(revision.changeSummary)) && { changeSummary: '' }),
    ...((lacks('description') || unrated !== description) && { description: unrated.trim() }),
  }
  const withheld = Object.keys(blanked)
  return withheld.length ? { ...bare, ...blanked, withheld } : bare
}

/**
 * The recipe to share without notes and ratings, nor any summary or revision's name that quotes one. Merging it into
 * the whole recipe changes nothing, and merging the whole recipe into it fills in what is missing.
 */
export function withoutNotes(document) {
  const quotesNote = quoteFinder(document.sessions.flatMap(listOpinions).map(({ value }) => value.notes))
  const isOpinion = text => RATING.test(text) || quotesNote(text)
  const isSpoken = ({ kind, value }) => ['summary', 'revisionName'].includes(kind) && value && isOpinion(value)
  const factMarksOf = ({ markVersions = [] }) => {
    const kept = markVersions.filter(version => !isSpoken(version)).map(version => only(version, VERSION_KEYS))
    return kept.length > 0 && { markVersions: kept }
  }
  const facts = withoutOpinions(document)
  return {
    ...only(facts, RECIPE_KEYS),
    revisions: facts.revisions.map(revision => bareRevision(revision, isOpinion)),
    sessions: facts.sessions.map(cook => ({
      ...only(cook, COOK_KEYS),
      ...(isScale(cook.scale) && { scale: cook.scale }),
      ...factMarksOf(cook),
    })),
    ...factMarksOf(facts),
  }
}
