import { action, autorun, observable } from 'mobx'
import { useDeferredValue, useEffect, useState } from 'react'

import { useStore } from '../../context/StoreContext'
import { drawPages, listPreviewPhotos } from '../../domain/print'

// The preview holds one run of pages and the runs on either side of it.
const RUN = 5

/** Sends a preview page what it doesn't hold yet. Fonts and photos are most of the weight, and go only once. */
function createFeed(post, photoFiles) {
  const [heldStyles, heldPhotos] = [new Set(), new Set()]
  const run = observable.box(0)
  let held = null

  // One at a time, and only for as long as these are the pages in view.
  async function sendPhotos(view) {
    for (const { name, hash, isSmall } of listPreviewPhotos(view.print.pages.slice(view.first, view.end))) {
      if (view !== held) return
      if (heldPhotos.has(name)) continue
      heldPhotos.add(name)
      const address = await photoFiles.preview(hash, { isSmall }).catch(() => null)
      if (address) post(JSON.stringify({ photo: { name, address } }))
    }
  }

  function send(print, zoom) {
    const { pageCount: count, progress } = print
    const at = Math.min(run.get(), Math.floor((count - 1) / RUN))
    // While a book is made again, the old pages stay until the new ones reach the view.
    if (!count || (progress !== undefined && run.get() > 0 && count < (run.get() + 2) * RUN)) return
    const first = Math.max(0, at - 1) * RUN
    const end = Math.min(count, (at + 2) * RUN)
    // Progress alone changes no page.
    const isSame = held?.print === print || (progress !== undefined && held?.print.pages === print.pages)
    const isHeld = isSame && held.first === first && held.end === end
    held = { print, first, end }
    const { styles = {}, pagesHtml } = isHeld ? {} : drawPages(print, first, end)
    const newStyles = Object.keys(styles).filter(name => !heldStyles.has(name))
    newStyles.forEach(name => heldStyles.add(name))
    const shape = print.widthPt / print.heightPt
    post(JSON.stringify({ styles: newStyles.map(name => styles[name]), count, first, pages: pagesHtml, shape, zoom }))
    sendPhotos(held)
  }

  return {
    send,

    follow: action(topPage => run.set(Math.floor(Number(topPage) / RUN) || 0)),
  }
}

/**
 * Keeps a preview page up to date. Call `connect` with a way to post to it each time it has loaded, and `follow` with
 * what it posts back: the index of the page at the top of its view.
 */
export function usePreviewFeed(pages, zoom) {
  const { photoFiles } = useStore().services
  const [feed] = useState(() => observable.box(null, { deep: false }))
  // Not by way of a render, so that the page is already drawing while React updates the controls.
  useEffect(() => autorun(() => feed.get()?.send(pages.get(), zoom)), [feed, pages, zoom])
  return {
    connect: action(post => feed.set(createFeed(post, photoFiles))),
    follow: topPage => feed.get()?.follow(topPage),
  }
}

const NO_PAGES_YET = { get: () => ({ pageCount: 0, progress: 0, adjustments: [] }) }

/** `pages` for the controls round a preview: none at first, so that the screen shows while they are laid out. */
export const usePagesSoon = pages => (useDeferredValue(true, false) ? pages : NO_PAGES_YET)
