import { findField, LIMITS } from '../../recipe/index.js'

/** Cuts a text into pieces within `limit`: after a sentence if one ends in the second half, or else after a word. */
function splitText(text, limit) {
  const pieces = []
  let from = 0
  while (text.length - from > limit) {
    const window = text.slice(from, from + limit + 1)
    const after = pattern => [...window.matchAll(pattern)].map(match => match.index + 1).findLast(end => end <= limit)
    const sentence = after(/[.!?](?=\s(?![\p{Ll}\d]))|[。！？\n]/gu)
    const end = sentence > limit / 2 ? sentence : (after(/\s/g) ?? limit - /[\ud800-\udbff]/.test(window[limit - 1]))
    pieces.push(window.slice(0, end).trim())
    from += end
    while (/\s/.test(text[from] ?? '')) from++
  }
  return [...pieces, text.slice(from).trim()].filter(Boolean)
}

/** The start of `text` that is within `limit`, and the rest. */
function cut(text, limit) {
  if ([...text.slice(0, 2 * limit + 1)].length <= limit) return [text, '']
  const [start] = splitText(text.slice(0, limit + 1), limit)
  return [start, text.slice(start.length).trim()]
}

const limitOf = key => findField('recipe', key).limit
const filled = fields => Object.fromEntries(Object.entries(fields).filter(([, value]) => value))

/**
 * A revision's content from what was read. Whatever is too long for its place moves on: a name to its note, a step to
 * the next, the rest to the description, and its own end to last steps. `idFor` gives a row its id, from a text that no other row shares.
 */
export function contentFrom(read, idFor) {
  const spilled = []
  const within = (text = '', limit) => {
    const [start, rest] = cut(text.trim(), limit)
    if (rest) spilled.push(rest)
    return start
  }
  const seen = new Map()
  const idOf = key => idFor(`${seen.set(key, (seen.get(key) ?? 0) + 1).get(key)} ${key}`)
  const groups = new Map()
  const grouped = group =>
    filled({ group: groups.get(group) ?? groups.set(group, within(group, LIMITS.group)).get(group) })

  const title = within(read.title, LIMITS.title)
  const ingredients = read.ingredients.map(({ group, ...row }) => {
    const [name, more] = cut(row.name, LIMITS.name)
    const note = within([more, row.note].filter(Boolean).join(', '), LIMITS.note)
    return { id: idOf(`ingredient ${name}`), ...row, name, note, ...grouped(group) }
  })
  const steps = read.steps.flatMap(({ text, group }) =>
    (cut(text, LIMITS.step)[1] ? splitText(text, LIMITS.step) : [text]).map(piece => ({
      id: idOf(`step ${piece}`),
      text: piece,
      ...grouped(group),
    })),
  )
  const allTags = [...new Set(read.tags.map(tag => within(tag, LIMITS.tag)).filter(Boolean))]
  if (allTags.length > LIMITS.tags) spilled.push(allTags.slice(LIMITS.tags).join(', '))
  const source = within(read.source, limitOf('source'))
  const yieldUnit = within(read.yieldUnit, LIMITS.unit)
  const [description, more] = cut([read.description, ...spilled].filter(Boolean).join('\n\n'), limitOf('description'))
  for (const text of splitText(more, LIMITS.step)) steps.push({ id: idOf(`step ${text}`), text, group: 'Notes' })
  const tags = allTags.slice(0, LIMITS.tags)
  return {
    title,
    tags,
    servings: read.servings ?? null,
    ...filled({ yieldUnit, description, source }),
    ingredients,
    steps,
  }
}
