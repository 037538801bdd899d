import { colors, shadow } from '../../style/tokens'

const GAP = 12

// The drawings stop 4 pt short of the paper's foot; each sheet's own shape makes that up.
const CSS = `
html { background: ${colors.rule}; overflow-anchor: none; -webkit-text-size-adjust: none }
main {
  --across: calc(100vw - 40px);
  --whole: min(var(--across), (100vh - 36px) * var(--shape));
  --sheet: max(var(--whole), max(var(--across), var(--whole) * 1.3) * var(--zoom));
  display: flex; flex-direction: column; align-items: center; justify-content: center; gap: ${GAP}px;
  box-sizing: border-box; width: max-content; min-width: 100%; min-height: 100vh; padding: ${GAP}px;
}
section {
  width: var(--sheet); height: calc(var(--sheet) / var(--shape));
  background: white; box-shadow: ${shadow}; content-visibility: auto;
}`

// A string, because Hermes keeps no source for its functions. Messages come from `usePreviewFeed`.
const SCRIPT = `
const desk = document.querySelector('main')
const wanted = { count: 0, first: 0, pages: [] }
const shown = new Map()
const photos = new Map()

function showPhotos() {
  for (const image of desk.querySelectorAll('image:not([href])')) {
    if (photos.has(image.dataset.photo)) image.setAttribute('href', photos.get(image.dataset.photo))
  }
}

// Every page has its sheet, but only those near the view are drawn on.
function swapPages({ count, first, pages }) {
  if (desk.children.length !== count) {
    while (desk.children.length > count) desk.lastChild.remove()
    while (desk.children.length < count) desk.appendChild(document.createElement('section'))
    Array.from(desk.children).forEach((sheet, index) => sheet.setAttribute('aria-label', 'Page ' + (index + 1) + ' of ' + count))
  }
  const kept = new Map(pages.map((html, index) => [desk.children[first + index], html]))
  for (const sheet of shown.keys()) if (!kept.has(sheet) && shown.delete(sheet)) sheet.innerHTML = ''
  for (const [sheet, html] of kept) if (shown.get(sheet) !== html && shown.set(sheet, html)) sheet.innerHTML = html
  showPhotos()
}

let told = 0
function tellTopPage(index) {
  if (index === told) return
  told = index
  if (window.ReactNativeWebView) ReactNativeWebView.postMessage(String(index))
  else parent.postMessage(String(index), '*')
}

// Zooming or turning the paper keeps the view's top left corner on the same part of the same sheet.
const stride = () => desk.firstChild.getBoundingClientRect().height + ${GAP}
const place = { stride: 0, x: 0, y: 0 }
addEventListener('scroll', () => {
  if (stride() === place.stride) Object.assign(place, { x: scrollX / place.stride, y: scrollY / place.stride })
  tellTopPage(Math.max(0, Math.floor(scrollY / stride())))
})
new ResizeObserver(() => {
  if (!desk.firstChild || stride() === place.stride) return
  place.stride = stride()
  scrollTo(place.x * place.stride, place.y * place.stride)
}).observe(desk)

// iOS sends to the window and Android to the document; capturing hears both.
addEventListener('message', async ({ data, source }) => {
  if (source && source !== parent) return
  const { styles, photo, ...update } = JSON.parse(data)
  if (photo) return photos.set(photo.name, photo.address) && showPhotos()
  Object.assign(wanted, update)
  for (const css of styles) document.head.appendChild(document.createElement('style')).textContent = css
  // The old pages stay up until any new font is ready, so nothing flashes.
  await Promise.allSettled(Array.from(document.fonts, font => font.load()))
  desk.style.setProperty('--shape', wanted.shape)
  desk.style.setProperty('--zoom', wanted.zoom)
  swapPages(wanted)
}, true)`

const POLICY =
  "default-src 'none'; base-uri 'none'; form-action 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:; script-src 'nonce-desk'"

/** An empty desk that is loaded once and then handed the printed pages, a few at a time. It may load nothing and run nothing else. */
export const previewPage = `<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=6">
<meta name="format-detection" content="telephone=no">
<title>Page preview</title><style>${CSS}</style>
</head><body><main></main><script nonce="desk">${SCRIPT}</script></body></html>`
