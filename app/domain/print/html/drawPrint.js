import { neededStyles } from './neededStyles.js'
import { escapeHtml, pageHtml } from './pageHtml.js'

/** Some of a print's pages, as `{ styles, pagesHtml }`: the style sheets that they need by name, and a drawing each. */
export function drawPages(print, from, to) {
  const pages = print.pages.slice(from, to)
  return { styles: neededStyles(pages), pagesHtml: pages.map(blocks => pageHtml(blocks, print)) }
}

/**
 * Adds `html`, a whole document that runs no script and loads nothing, to any laid-out print: that is,
 * `{ title, label, pages, pageCount, widthPt, heightPt, adjustments }`. Its `pictures` map the keys of `listCuts` to data URIs.
 */
export function drawPrint(print) {
  const { styles, pagesHtml } = drawPages(print)
  const html = `<!DOCTYPE html>
<html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml([print.title, print.label].filter(Boolean).join(' '))}</title>
<style>@page{size:${print.widthPt}pt ${print.heightPt}pt;margin:0}
${Object.values(styles).join('\n')}</style>
</head><body>${pagesHtml.join('')}</body></html>`
  return { ...print, html, styles, pagesHtml }
}
