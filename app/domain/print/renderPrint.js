import { escapeHtml } from './html/escapeHtml.js'
import { pageHtml } from './html/pageHtml.js'
import { stylesOf } from './html/stylesOf.js'
import { layOutPrint } from './layOutPrint.js'

/**
 * A revision as printed pages. `html` is a whole document that runs no script and loads nothing; `styles` and
 * `pagesHtml` are its parts, for a preview that swaps only those that changed. The rest is `layOutPrint`'s.
 * `options` is `{ scale, units, locale, region, decimalMark }`, all optional.
 */
export function renderPrint(document, revisionId, preset, options) {
  const print = layOutPrint(document, revisionId, preset, options)
  const styles = stylesOf(print.pages)
  const pagesHtml = print.pages.map(blocks => pageHtml(blocks, print))
  const html = `<!DOCTYPE html>
<html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(`${print.title} ${print.label}`)}</title>
<style>@page{size:${print.widthPt}pt ${print.heightPt}pt;margin:0}
${Object.values(styles).join('\n')}</style>
</head><body>${pagesHtml.join('')}</body></html>`
  return { ...print, html, styles, pagesHtml }
}
