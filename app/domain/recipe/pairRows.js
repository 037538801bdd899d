import { amountKey } from '../amounts/index.js'
import { fold } from '../words/index.js'
import { rowHeading } from './content.js'
import { compareProfiles, isSubstitution, rowProfile } from './sameRow.js'

// A row is compared only with the few that share its rarest words, which keeps the work in step with the lists' length.
const RAREST = 8
const COMMONEST = 30
const CANDIDATES = 6
const TOO_CLOSE = 0.04

const placeOf = ({ heading }) => heading
const amountOf = ({ amount }) => amount

/** Whether the cook said, when the later of two rows was saved, that they are two things. */
export const areToldApart = (left, right) =>
  Boolean(left.id) && (right.unlikeId === left.id || left.unlikeId === right.id)

function indexBy(profiles, keysOf) {
  const index = new Map()
  for (const profile of profiles) {
    for (const key of keysOf(profile)) {
      if (index.has(key)) index.get(key).push(profile)
      else index.set(key, [profile])
    }
  }
  return index
}

const noteOf = ({ row }) => row.note

// Rows with one name are told apart by all else that they share. A round that `guesses` then goes by their order.
const EXACT_ROUNDS = [
  { shared: [placeOf, amountOf, noteOf], guesses: true },
  { shared: [placeOf, noteOf] },
  { shared: [placeOf, amountOf] },
  { shared: [placeOf], guesses: true },
  { shared: [amountOf] },
  { shared: [], guesses: true },
]

const unpaired = profiles => profiles.filter(profile => !profile.pair)

function join(left, right, { alike, score }, isInDoubt) {
  // The salt of the dough may not be the salt of the topping.
  const isElsewhere = left.heading && right.heading && left.heading !== right.heading
  left.pair = right.pair = {
    left: left.row,
    right: right.row,
    alike: isInDoubt || isElsewhere ? 'related' : alike,
    score,
  }
}

function pairExactly(lefts, rights) {
  EXACT_ROUNDS.forEach(({ shared, guesses }, round) => {
    const keyOf = profile => [profile.key, ...shared.map(read => read(profile))].join('\n')
    const [byLeft, byRight] = [lefts, rights].map(side => indexBy(unpaired(side), profile => [keyOf(profile)]))
    for (const [key, namesakes] of byLeft) {
      const others = byRight.get(key) ?? []
      const isInDoubt = round > 0 && namesakes.length !== others.length
      if (isInDoubt && !guesses) continue
      others
        .slice(0, namesakes.length)
        .forEach(
          (right, at) =>
            areToldApart(namesakes[at].row, right.row) ||
            join(namesakes[at], right, { alike: 'same', score: 1 }, isInDoubt),
        )
    }
  })
}

// An ingredient is also found by how its words start and end, for compounds and slips of the pen.
const cluesOf = (list, { terms }) =>
  list === 'steps' ? terms : new Set([...terms].flatMap(term => [term, `${term.slice(0, 3)}-`, `-${term.slice(-3)}`]))

function candidatesFor(clues, index) {
  const lists = [...clues].map(clue => index.get(clue)).filter(found => found && found.length <= COMMONEST)
  const votes = new Map()
  for (const found of lists.sort((a, b) => a.length - b.length).slice(0, RAREST)) {
    for (const profile of found) votes.set(profile, (votes.get(profile) ?? 0) + 1 / found.length)
  }
  return [...votes.keys()].sort((a, b) => votes.get(b) - votes.get(a)).slice(0, CANDIDATES)
}

function pairNearly(list, lefts, rights) {
  const index = indexBy(rights, profile => cluesOf(list, profile))
  const offers = lefts
    .flatMap(left =>
      candidatesFor(cluesOf(list, left), index).map(right => {
        const found = compareProfiles(list, left, right)
        const shares = [placeOf, amountOf].filter(read => read(left) === read(right)).length
        return { left, right, found, rank: found.score + 0.05 * shares }
      }),
    )
    .filter(({ left, right, found }) => found.alike !== 'other' && !areToldApart(left.row, right.row))
    .sort((a, b) => b.rank - a.rank)
  const offersTo = indexBy(offers, ({ left, right }) => [left, right])
  const isOpen = ({ left, right }) => !left.pair && !right.pair
  for (const offer of offers) {
    if (!isOpen(offer)) continue
    const rivals = [...offersTo.get(offer.left), ...offersTo.get(offer.right)]
    const isInDoubt = rivals.some(rival => rival !== offer && isOpen(rival) && offer.rank - rival.rank < TOO_CLOSE)
    join(offer.left, offer.right, offer.found, isInDoubt)
  }
}

/**
 * The rows of two lists that are one row, whatever their ids, as `{ left, right, alike, score }` in the order of
 * `rights`. No row is in two pairs. `alike` is as for `howAlike`, but never `other`, and only `related` where another
 * row would fit as well or the two stand under different headings.
 */
export function pairByWording(list, leftRows, rightRows) {
  if (!leftRows.length || !rightRows.length) return []
  const placed = row => ({
    ...rowProfile(list, row),
    row,
    amount: list === 'ingredients' && amountKey(row),
    heading: fold(rowHeading(list, row)).trim(),
  })
  const [lefts, rights] = [leftRows, rightRows].map(rows => rows.map(placed))
  pairExactly(lefts, rights)
  pairNearly(list, unpaired(lefts), unpaired(rights))
  return rights.flatMap(({ pair }) => pair ?? [])
}

/**
 * The one answer to "the same row?" for two versions of a list, as `{ left, right, how }`:
 *
 * - `kept`: it has one id, and is the same thing.
 * - `retyped`: it was deleted and typed again, or it changed places with another by being typed over.
 * - `unsure`: it may have been, as "flour" and "bread flour".
 * - `substituted`: it has one id, but is another food now.
 */
export function matchRows(list, leftRows, rightRows) {
  const unmatched = new Map(leftRows.map(row => [row.id, row]))
  const [kept, strangers] = [[], []]
  for (const right of rightRows) {
    const left = unmatched.get(right.id)
    if (!left || isSubstitution(list, left, right)) strangers.push(right)
    else if (unmatched.delete(right.id)) kept.push({ left, right, how: 'kept' })
  }
  const pairs = pairByWording(list, [...unmatched.values()], strangers)
    // An id says more than a doubt does.
    .filter(
      ({ left, right, alike }) =>
        alike !== 'related' || !(unmatched.has(right.id) || strangers.some(({ id }) => id === left.id)),
    )
    .map(({ left, right, alike }) => ({ left, right, how: alike === 'related' ? 'unsure' : 'retyped' }))
  const paired = new Set(pairs.flatMap(({ left, right }) => [left, right]))
  const substituted = strangers
    .map(right => ({ left: unmatched.get(right.id), right, how: 'substituted' }))
    .filter(({ left, right }) => left && !paired.has(left) && !paired.has(right))
  return [...kept, ...pairs, ...substituted]
}

/** The rows, with the right one of each of these `pairs` under its left one's id. A row that had that id gets the other. */
export function withLeftIds(rows, pairs) {
  const ids = new Map(pairs.map(({ left, right }) => [right.id, left.id]))
  const takers = new Map(pairs.map(({ left, right }) => [left.id, right.id]))
  const freeId = id => (takers.has(id) ? freeId(takers.get(id)) : id)
  return pairs.length ? rows.map(row => ({ ...row, id: ids.get(row.id) ?? freeId(row.id) })) : rows
}

/** The `right` content with each row of a list that was surely typed again under the id that it has on the `left`. */
export function withRetypedRows(list, left, right) {
  const retyped = matchRows(list, left[list], right[list]).filter(({ how }) => how === 'retyped')
  return { ...right, [list]: withLeftIds(right[list], retyped) }
}
