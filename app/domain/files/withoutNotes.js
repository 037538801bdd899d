import { describeChanges } from '../compare/index.js'
import { cached } from '../helpers.js'
import { findRevision, hasOwnWords, isId, isScale, readMarks, savedSummary, withoutOpinions } from '../history/index.js'
import { FIELDS, findField, LISTS, readField, REVISION_FACTS } from '../recipe/index.js'
import { withheldIn } from './mergeRevisions.js'
import { withoutImportedRating } from './olderData.js'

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

const FACT_KEYS = REVISION_FACTS.filter(key => !['withheld', 'madeSummary'].includes(key))

/**
 * The summary that the app makes from a revision's changes, if that is to stand in for the one saved. It has a field of
 * its own, since version 1.1 refuses two files whose `changeSummary` differs even when both are withheld.
 */
function standInSummary(document, revision, withOwnWords) {
  if (withheldIn(revision).includes('changeSummary') && savedSummary(revision)) return savedSummary(revision)
  if (!withheldIn(revision).includes('changeSummary') && (withOwnWords || !revision.changeSummary)) return undefined
  const made = describeChanges(document, findRevision(document, revision.parentRevisionId), revision)
  return made === revision.changeSummary ? undefined : made
}

function bareRevision(revision, madeSummary) {
  const facts = FACT_KEYS.filter(key => typeof revision[key] !== 'object' || revision[key] === null)
  const bare = only(revision, [...facts, ...writtenKeys('recipe', revision)])
  for (const list of LISTS) bare[list] = revision[list].map(bareRows[list])
  const description = readField(findField('recipe', 'description'), revision)
  const unrated = withoutImportedRating(description)
  const blanked = {
    ...(madeSummary && { changeSummary: '' }),
    ...((withheldIn(revision).includes('description') || unrated !== description) && { description: unrated.trim() }),
  }
  const withheld = Object.keys(blanked)
  const made = madeSummary || (revision.madeSummary === revision.changeSummary && revision.madeSummary)
  return { ...bare, ...blanked, ...(withheld.length > 0 && { withheld }), ...(made && { madeSummary: made }) }
}

const bareMarks = ({ markVersions }) =>
  markVersions && { markVersions: markVersions.map(version => only(version, VERSION_KEYS)) }

/**
 * The recipe to share without notes and ratings. Any summary or revision's name may quote one, so those go only
 * `withOwnWords`. Merging it into the whole recipe changes nothing, and merging the whole recipe into it fills in what is
 * missing.
 */
export function withoutNotes(document, { withOwnWords } = {}) {
  const facts = withoutOpinions(document, { withOwnWords })
  return {
    ...only(facts, RECIPE_KEYS),
    revisions: facts.revisions.map(each => bareRevision(each, standInSummary(document, each, withOwnWords))),
    sessions: facts.sessions.map(cook => ({
      ...only(cook, COOK_KEYS),
      ...(isScale(cook.scale) && { scale: cook.scale }),
      ...bareMarks(cook),
    })),
    ...bareMarks(facts),
  }
}

/** For a file without notes: the `variantNames` that it carries, and whether it `hasOwnWords` to offer as well. */
export const previewWithoutNotes = document => ({
  variantNames: [...readMarks(document, 'variantName').values()],
  hasOwnWords:
    hasOwnWords(document) ||
    document.revisions.some(each => each.changeSummary && each.changeSummary !== each.madeSummary),
})
