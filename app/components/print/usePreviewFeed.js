import { autorun } from 'mobx'
import { useEffect, useState } from 'react'

/** Sends a preview page what it doesn't hold yet. Fonts are most of the weight, and go only once. */
function createFeed(post) {
  const heldStyles = new Set()
  let heldPages = null
  return ({ styles, pagesHtml, widthPt, heightPt }, zoom) => {
    const newStyles = Object.keys(styles).filter(name => !heldStyles.has(name))
    newStyles.forEach(name => heldStyles.add(name))
    const pages = pagesHtml === heldPages ? undefined : (heldPages = pagesHtml)
    post(JSON.stringify({ styles: newStyles.map(name => styles[name]), pages, shape: widthPt / heightPt, zoom }))
  }
}

/** Keeps a preview page up to date. Returns the function to call, with a way to post to it, each time it has loaded. */
export function usePreviewFeed(pages, zoom) {
  const [feed, setFeed] = useState(null)
  // Not by way of a render, so that the page is already drawing while React updates the controls.
  useEffect(() => autorun(() => feed?.(pages.get(), zoom)), [feed, pages, zoom])
  return post => setFeed(() => createFeed(post))
}
