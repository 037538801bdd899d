import { fillColumns } from '../layout/fillColumns.js'
import { readySection } from '../layout/openFlow.js'
import { block, labelMarks, movedTo, textLines } from '../layout/textLines.js'
import { measureParagraph } from '../type/measureParagraph.js'
import { widestWord } from '../type/wrapParagraph.js'
import { byLetter, byTag } from './arrangeBook.js'
import { proseBlocks } from './authorPages.js'
import { openingBlock } from './displayPages.js'

// In ems. The room for a number doesn't depend on it, so the contents keep their length when the numbers arrive.
const NUMBER_ROOM = 3.6
const HANGING = 0.9
const EASY_LIST = 30
const NARROWEST_INDEX_COLUMN = 12
const COLUMN_GAP = 2
// So many titles stay in one column with their food.
const KEPT_UNDER_FOOD = 5
// In letters. A longer opening text would be tiring in centred italics.
const BRIEF_OPENING = 300

/** Lines that leave room for a number, all but the first indented. */
function hangingLines(text, width, style, size = style.size) {
  const lines = textLines(text, style, { width: width - style.size * NUMBER_ROOM, size, spacing: 1.25, align: 'left' })
  for (const { marks } of lines.slice(1)) marks[0].x += style.size * HANGING
  return lines
}

/** A name, and dots that lead from its last line to its page's number, if that is known yet. */
function entryBlock(role, name, number, width, style, { size = style.size, ...fields }) {
  const lines = hangingLines(name, width, style, size)
  const last = lines.at(-1)
  if (last && number) {
    const [{ x, y, width: inkWidth }] = last.marks
    const numeral = measureParagraph([style.voices.plain(String(number))])
    const [mark] = labelMarks(numeral, { x: width, y, size: Math.min(size, style.size), anchor: 'right' })
    const from = x + inkWidth + size * 0.5
    const length = mark.x - size * 0.4 - from
    if (length > size / 2) last.marks.push({ kind: 'dots', x: from, y: y - 0.5, width: length, height: 0.5 })
    last.marks.push(mark)
  }
  return block(role, lines, { gap: style.stepSpace * 0.7, ...fields })
}

const recipeEntries = (recipes, role, width, style) =>
  recipes.map(recipe => () => entryBlock(role, recipe.line, recipe.page, width, style, {}))

/** A list that the eye can cross, in the middle of the page. */
function listFrame({ sheets, style }, recipes, ems) {
  const { size, textWidth } = style
  const word = recipes.reduce((most, { line }) => widestWord(line, textWidth / size, most), ems - NUMBER_ROOM)
  const width = Math.min(sheets.width, (word + NUMBER_ROOM) * size)
  return () => ({ x: (sheets.width - width) / 2, width })
}

/** `chapters` are `{ title, page, items }`, and each item `{ line, page }`, as is any `first` or `last` part. */
export function pourContents(flow, chapters, { first, last }) {
  const { style } = flow
  const chapterEntry = ({ title, page }, width) =>
    entryBlock('contentsChapter', measureParagraph([style.voices.heading(title)]), page, width, style, {
      size: style.headingSize,
      gap: style.sectionSpace,
      keepsWithNext: true,
    })
  const partEntry = (part, width) =>
    part ? [() => entryBlock('contentsPart', part.line, part.page, width, style, { gap: style.sectionSpace })] : []
  flow.pour(readySection([openingBlock(flow, 'Contents')]))
  flow.pour({
    frameOn: listFrame(
      flow,
      chapters.flatMap(chapter => chapter.items),
      EASY_LIST,
    ),
    blocksAt: width => [
      ...partEntry(first, width),
      ...chapters.flatMap(chapter => [
        ...(chapter.title ? [() => chapterEntry(chapter, width)] : []),
        ...recipeEntries(chapter.items, 'contents', width, style),
      ]),
      ...partEntry(last, width),
    ],
  })
}

/** A chapter's title, its opening text, and a list of its recipes if that needs no further page. */
export function pourChapterOpening(flow, { title, text, items }) {
  const { sheets, style } = flow
  flow.pour(readySection([openingBlock(flow, title, true)]))
  const isBrief = text.length < BRIEF_OPENING
  const type = isBrief ? { voice: style.voices.aside, align: 'middle', ems: EASY_LIST * 0.8 } : {}
  flow.pour(readySection(proseBlocks(text, style, type)))
  const one = listFrame(flow, items, EASY_LIST * 0.8)()
  const columnGap = style.size * COLUMN_GAP
  const half = Math.min(one.width, (sheets.width - columnGap) / 2)
  const span = half * 2 + columnGap
  const two = { x: (sheets.width - span) / 2, width: span, columns: 2, columnGap }
  const listAt = width => recipeEntries(items, 'chapterContents', width, style).map(make => make())
  const gap = style.sectionSpace * 1.5
  const pourIfWhole = (list, frame) => {
    const rows = { count: list.length, at: index => list[index], splits: () => false }
    const room = { count: frame.columns ?? 1, height: sheets.bottom - flow.end.y - gap }
    const fits = fillColumns(rows, { index: 0, line: 0 }, room).next.index === list.length
    return fits && flow.pour({ ...readySection(list), frameOn: () => frame }, { gap })
  }
  const hasRoomForTwo = half >= listFrame(flow, items, EASY_LIST * 0.6)().width
  if (!pourIfWhole(listAt(one.width), one) && hasRoomForTwo) pourIfWhole(listAt(half), two)
}

/** The lines of `listIndex` under their letters, and then each tag with the pages of its recipes. */
export function pourIndex(flow, index, recipes, { showsTags, locale }) {
  const { style, sheets } = flow
  const { voices, size } = style
  const tags = (showsTags ? byTag(recipes, recipe => recipe.tags) : []).map(({ tag, items }) => ({
    name: tag,
    line: measureParagraph([
      voices.aside(`${tag}, `),
      voices.plain([...new Set(items.map(item => item.page))].join(', ')),
    ]),
  }))
  const narrowest = [...recipes, ...tags].reduce(
    (most, { line }) => widestWord(line, sheets.width / size, most),
    NARROWEST_INDEX_COLUMN - NUMBER_ROOM,
  )
  const columns = ((narrowest + NUMBER_ROOM) * 2 + COLUMN_GAP) * size <= sheets.width ? 2 : 1
  const frameOn = () => ({ x: 0, width: sheets.width, columns, columnGap: size * COLUMN_GAP })
  const gap = style.rowSpace * 1.5
  const letterBlock = (letter, width) =>
    block('letter', textLines(measureParagraph([voices.heading(letter)]), style, { width, size: style.headingSize }), {
      gap: style.stepSpace * 1.4,
      keepsWithNext: true,
    })
  const titleBlock = (role, { name, page }, width) =>
    entryBlock(role, measureParagraph([voices.plain(name)]), page, width, style, { gap })
  const foodBlocks = ({ name, recipes }, width) => [
    () =>
      block('indexFood', textLines(measureParagraph([voices.strong(name)]), style, { width, spacing: 1.25 }), {
        gap,
        keepsWithNext: true,
      }),
    ...recipes.map((recipe, at) => () => {
      const under = titleBlock('indexUnderFood', recipe, width - size * HANGING)
      const keepsWithNext = recipes.length <= KEPT_UNDER_FOOD && at < recipes.length - 1
      return { ...under, lines: movedTo(size * HANGING, under.lines), gap: 0, keepsWithNext }
    }),
  ]

  flow.pour(readySection([openingBlock(flow, 'Index')]))
  flow.pour({
    frameOn,
    blocksAt: width =>
      byLetter(index, locale).flatMap(({ letter, items }) => [
        () => letterBlock(letter, width),
        ...items.flatMap(item => (item.recipes ? foodBlocks(item, width) : [() => titleBlock('index', item, width)])),
      ]),
  })
  const tagsInOrder = byLetter(tags, locale).flatMap(group => group.items)
  flow.pour(
    {
      heading: 'By tag',
      frameOn,
      blocksAt: width => tagsInOrder.map(tag => () => block('indexTag', hangingLines(tag.line, width, style), { gap })),
    },
    { gap: style.sectionSpace * 1.6 },
  )
}
