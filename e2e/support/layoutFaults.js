/** Runs in the page. Lists what is cut off, spilt, overlaid or squeezed on the top sheet, or else on the screen. */
export function layoutFaults() {
  const SLACK = 1.5
  const LONGEST_WHOLE_WORD = 12
  const isShown = element =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) && !element.closest('[inert]')
  const styleOf = element => getComputedStyle(element)
  const ancestorsOf = element => (element === document.body ? [] : [element, ...ancestorsOf(element.parentElement)])
  const scrolls = overflow => overflow === 'auto' || overflow === 'scroll'
  const isPainted = element => styleOf(element).backgroundColor !== 'rgba(0, 0, 0, 0)'
  const floats = element => ancestorsOf(element).some(outer => styleOf(outer).boxShadow !== 'none')
  const overlap = (a, b) => ({
    left: Math.max(a.left, b.left),
    right: Math.min(a.right, b.right),
    top: Math.max(a.top, b.top),
    bottom: Math.min(a.bottom, b.bottom),
  })
  const hasArea = box => box.right - box.left > SLACK && box.bottom - box.top > SLACK
  const faults = new Set()
  const report = (what, { name }) => faults.add(`${what}: ${name.trim().slice(0, 40)}`)

  // A line's box is taller than its letters.
  function linesOf(node, start, end) {
    const range = new Range()
    range.setStart(node, start)
    range.setEnd(node, end)
    const half = parseFloat(styleOf(node.parentElement).fontSize) * 0.4
    return [...range.getClientRects()].map(({ left, right, y, height }) => ({
      left,
      right,
      top: y + height / 2 - half,
      bottom: y + height / 2 + half,
    }))
  }

  const pieces = []
  const texts = document.createTreeWalker(document.querySelector('#root'), NodeFilter.SHOW_TEXT)
  while (texts.nextNode()) {
    const { currentNode: node } = texts
    const element = node.parentElement
    if (!isShown(element) || element.closest('textarea, select')) continue
    const piece = { element, name: node.data, block: element.closest('[dir], text') }
    for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
      const lines = linesOf(node, index, index + word.length)
      pieces.push(...lines.map(box => ({ ...piece, box })))
      const isSplit = lines.length > 1 && lines.at(-1).top > lines[0].bottom
      if (isSplit && /^\p{L}+\W?$/u.test(word) && word.length <= LONGEST_WHOLE_WORD) report('Split', { name: word })
    }
  }
  for (const element of [...document.querySelectorAll('#root [tabindex="0"], input, textarea, select')].filter(
    isShown,
  )) {
    const name = element.ariaLabel ?? element.textContent
    pieces.push({ element, name, block: element, box: element.getBoundingClientRect(), isControl: true })
  }

  // Up to whatever scrolls it or ends it with "…", a piece must lie inside each box that clips it or is painted round it.
  for (const piece of pieces) {
    const free = { x: false, y: false }
    piece.seen = piece.box
    for (const outer of ancestorsOf(piece.isControl ? piece.element.parentElement : piece.element)) {
      const { display, overflowX, overflowY, textOverflow } = styleOf(outer)
      if (display === 'inline' || display === 'contents') continue
      free.x ||= scrolls(overflowX) || textOverflow === 'ellipsis'
      free.y ||= scrolls(overflowY) || textOverflow === 'ellipsis'
      const clips = overflowX !== 'visible'
      if (!clips && !isPainted(outer)) continue
      if (overflowY === 'hidden' && outer.scrollTop > 0) report('Pushed out of place', { name: outer.textContent })
      const box = outer.getBoundingClientRect()
      const isOutside =
        (!free.x && (piece.box.left < box.left - SLACK || piece.box.right > box.right + SLACK)) ||
        (!free.y && (piece.box.top < box.top - SLACK || piece.box.bottom > box.bottom + SLACK))
      if (isOutside) report(clips ? 'Clipped' : 'Outside its box', piece)
      if (clips) piece.seen = overlap(piece.seen, box)
    }
  }

  const inSight = pieces.filter(({ seen, element }) => hasArea(seen) && !floats(element))
  for (const [index, a] of inSight.entries()) {
    for (const b of inSight.slice(0, index)) {
      if (a.isControl && b.isControl) continue
      if (a.block.contains(b.block) || b.block.contains(a.block)) continue
      // A small control may sit in the corner of a card that is one large control, if it covers none of its text.
      if (a.isControl && a.block.parentElement.contains(b.block) && /^\p{Co}$/u.test(b.name)) continue
      if (hasArea(overlap(a.seen, b.seen))) report(`Overlaps “${b.name.slice(0, 20)}”`, a)
    }
  }

  for (const list of [...document.querySelectorAll('[role=main] *')].filter(isShown)) {
    const isCramped = list.scrollHeight > list.clientHeight + SLACK && list.clientHeight < innerHeight / 5
    if (isCramped && scrolls(styleOf(list).overflowY)) report('No room', { name: list.textContent })
  }
  return [...faults]
}
