import { changeKey } from './sections.js'

// Fields that the app doesn't know stay, whichever side has them.
const restored = ({ left, right }) => {
  const { quantityMax, group, ...rest } = right ?? {}
  return { ...rest, ...left }
}

function takeBackRows(rows, isPicked) {
  const isReturning = row => isPicked(row) && (row.status === 'removed' || row.moved)
  const hasStayed = row => row.left && row.right && !row.moved

  // A returning row follows the last row before it, on the left, that never left its place.
  const followers = new Map([[null, []]])
  let anchor = null
  for (const row of rows.filter(({ left }) => left).sort((a, b) => a.leftIndex - b.leftIndex)) {
    if (hasStayed(row)) followers.set((anchor = row), [])
    else if (isReturning(row)) followers.get(anchor).push(restored(row))
  }

  const inPlace = row => {
    if (!isPicked(row)) return row.right ? [row.right] : []
    return hasStayed(row) ? [restored(row)] : []
  }
  return [...followers.get(null), ...rows.flatMap(row => [...inPlace(row), ...(followers.get(row) ?? [])])]
}

/** The right side's content with the changes named by `keys` undone. Rows keep their ids. */
export function takeBack(comparison, keys) {
  const picked = new Set(keys)
  const field = section => comparison[section][picked.has(section) ? 'left' : 'right']
  const rows = section => takeBackRows(comparison[section], row => picked.has(changeKey(section, row.id)))
  return {
    title: field('title'),
    tags: field('tags'),
    servings: field('servings'),
    ingredients: rows('ingredients'),
    steps: rows('steps'),
  }
}
