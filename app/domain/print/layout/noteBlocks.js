import { POINTS_PER_MM } from '../presets/papers.js'
import { bar, block, findBaseline, textLines } from './textLines.js'

/** Handwriting is the same size whatever the type's. */
export const WRITING_LINE = 8 * POINTS_PER_MM

export const removedBlocks = (removed, width, style) =>
  removed.map(text => () => block('removed', textLines(text, style, { width }), { gap: style.stepSpace / 2 }))

function stars(rating, x, baseline, size) {
  const side = size * 0.85
  return [1, 2, 3, 4, 5].map(place => ({
    kind: 'star',
    x: x + (place - 1) * size,
    y: baseline - side * 0.88,
    width: side,
    height: side,
    isFilled: place <= rating,
  }))
}

/** A few words, with a rating's stars after them or, failing room, under them. */
export function bylineLines({ byline, rating }, width, style) {
  const { size } = style
  const lines = textLines(byline, style, { width })
  if (!rating) return lines
  const [{ x, width: inkWidth, y }] = lines.at(-1).marks
  const after = x + inkWidth + size * 0.7
  if (after + size * 5 <= width) {
    lines.at(-1).marks.push(...stars(rating, after, y, size))
    return lines
  }
  const height = size * style.spacing
  return [...lines, { height, marks: stars(rating, 0, findBaseline(height, size), size) }]
}

export const cookBlocks = (cooks, width, style) =>
  cooks.map(cook => () => {
    const lines = [...bylineLines(cook, width, style), ...textLines(cook.notes, style, { width })]
    return block('cook', lines, { id: cook.id, gap: style.stepSpace })
  })

/** The sections for what `describeIdeas` gave. */
export const ideaSections = ({ open, tried }, style) =>
  Object.entries({ 'To try next': open, 'Ideas tried': tried }).map(([heading, ideas]) => ({
    heading,
    blocksAt: width =>
      ideas.map(text => () => block('idea', textLines(text, style, { width }), { gap: style.stepSpace / 2 })),
  }))

export function writingBlock(count, width) {
  const line = { height: WRITING_LINE, marks: [bar(0, WRITING_LINE - 0.5, width, 0.5, 'line')] }
  return block('writing', Array(count).fill(line))
}

const LINES_FOR_AN_ANSWER = 2

/** A label, with the marks that `fill` gives for the room after it or, failing room, for a line of their own. */
function blankBlock(label, width, style, fill) {
  const lines = textLines(label, style, { width })
  const [{ x, width: inkWidth, y }] = lines.at(-1).marks
  const after = x + inkWidth + style.size * 0.7
  if (after + style.size * 8 <= width) lines.at(-1).marks.push(...fill(after, y))
  else lines.push({ height: WRITING_LINE, marks: fill(0, WRITING_LINE * 0.85) })
  return block('form', lines, { gap: Math.max(style.stepSpace, WRITING_LINE - lines[0].height) })
}

/** The section that a tester fills in by hand. */
export const testFormSection = ({ heading, blanks, rating, questions }, style) => ({
  heading,
  blocksAt: width => [
    ...blanks.map(label => () => blankBlock(label, width, style, (x, y) => [bar(x, y + 1, width - x, 0.5, 'line')])),
    () => blankBlock(rating, width, style, (x, y) => stars(0, x, y, Math.min(style.size, width / 5))),
    ...questions.map(label => () => {
      const lines = [...textLines(label, style, { width }), ...writingBlock(LINES_FOR_AN_ANSWER, width).lines]
      return block('form', lines, { gap: style.size })
    }),
  ],
})
