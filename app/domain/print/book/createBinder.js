import { finishPrint, openFlow } from '../layout/openFlow.js'
import { addFooter, runningTitle } from '../layout/runningBlocks.js'
import { findBaseline, labelMarks } from '../layout/textLines.js'
import { measureParagraph } from '../type/measureParagraph.js'

/** Pages are numbered from the first sheet, so a PDF reader's numbers are the book's. Odd ones lie on the right. */
export const liesOnRight = number => number % 2 === 1

function footLine(number, words, isAtRight, style) {
  const { runningSize: size, textWidth: width, voices } = style
  const height = size * 1.45
  const from = inset => ({
    x: isAtRight ? width - inset : inset,
    y: findBaseline(height, size),
    size,
    anchor: isAtRight ? 'right' : 'left',
  })
  const numeral = measureParagraph([voices.heading(String(number))])
  const inset = (numeral.width + 1.2) * size
  const name = labelMarks(runningTitle(words, (width - inset) / size, voices.aside), from(inset))
  return { height, marks: [...name, ...labelMarks(numeral, from(0))] }
}

/**
 * Gathers parts that were laid out by themselves into one run of `pages`, numbered and moved clear of the binding.
 * A part is given as its pages and the words for their feet; with `words` null they get no foot at all.
 */
export function createBinder(content, layout, setup, { title, isTwoSided }) {
  const book = openFlow(content, layout, setup)
  const { pages } = book.sheets

  function clearBinding(blocks, number) {
    if (!setup.binding || !liesOnRight(number)) return
    for (const block of blocks) {
      block.x += setup.binding
      for (const mark of block.marks) mark.x += setup.binding
    }
  }

  /** Adds a part whose first page is the rest of the last one. That is replaced, since the preview may have drawn it. */
  function runOn([first, ...rest], words) {
    clearBinding(first, pages.length)
    const last = pages.pop()
    const isFoot = block => block.role === 'footer'
    pages.push([...last.filter(block => !isFoot(block)), ...first, ...last.filter(isFoot)])
    putAt(pages.length, rest, words)
  }

  function putAt(start, part, words) {
    part.forEach((blocks, offset) => {
      const number = start + offset + 1
      const isAtRight = !isTwoSided || liesOnRight(number)
      pages[start + offset] = blocks
      if (setup.hasFooter && words !== null) {
        const named = layout.show.headerFooter ? (isAtRight && words) || title : ''
        addFooter(book, start + offset, footLine(number, named, isAtRight, book.style))
      }
      clearBinding(blocks, number)
    })
  }

  return {
    pages,
    putAt,
    runOn,
    soFar: fields => finishPrint(book, { title, label: '', ...fields }),
    add: (part, words) => putAt(pages.length, part, words),
  }
}
