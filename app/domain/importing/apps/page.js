import { DomUtils } from 'htmlparser2'

import { Refusal } from '../../files/index.js'
import { groupBy, remember } from '../../helpers.js'
import { rowKey } from '../../recipe/index.js'
import { linesInPage, parseHtml, textUnder, walk } from '../text/html.js'
import { markLines } from '../text/lines.js'
import { hasAmount, isProse } from '../text/looks.js'
import { partsFrom } from '../text/readRecipeText.js'
import { sortLines } from '../text/sortLines.js'
import { recipesIn } from './formats.js'

function itemOf(scope, depth = 0) {
  const values = new Map([['@type', [scope.attribs.itemtype]]])
  walk(scope, node => {
    const { itemprop, itemscope, content, datetime, href, src } = node.attribs ?? {}
    if (node === scope || (!itemprop && itemscope === undefined)) return true
    const isItem = itemscope !== undefined && depth < 3
    const value = isItem
      ? itemOf(node, depth + 1)
      : (content ?? datetime ?? src ?? (itemprop === 'url' && href ? href : textUnder(node)))
    if (isItem) value.text ??= textUnder(node)
    for (const key of new Set(itemprop?.match(/\b[a-z]\w+/gi))) remember(values, key, () => []).push(value)
    return false
  })
  return Object.fromEntries([...values].map(([key, all]) => [key, all.length > 1 ? all : all[0]]))
}

function parsed(script) {
  try {
    // Sites leave raw line breaks in their strings, which JSON forbids, and wrap it as CDATA.
    return JSON.parse(DomUtils.textContent(script).replace(/[\n\r\t]|(?:\/\/ ?)?(?:<!\[CDATA\[|\]\]>)/g, ' '))
  } catch {
    return null
  }
}

/** The recipes that a page declares: in JSON-LD, or else in microdata. */
function declaredIn(page) {
  const [linked, marked] = [[], []]
  walk(page, node => {
    if (node.name === 'script' && /ld\+json/i.test(node.attribs.type ?? '')) linked.push(parsed(node))
    return true
  })
  walk(page, node => {
    const isRecipe = /\/Recipe\/?$/i.test(node.attribs?.itemtype ?? '')
    if (isRecipe) marked.push(itemOf(node))
    return !isRecipe
  })
  const found = [linked, marked].map(data => recipesIn(data))
  const filled = found.map(recipes => recipes.filter(recipe => recipe.ingredients || recipe.steps.length))
  const recipes = filled.find(list => list.length) ?? found.flat().slice(0, 1)
  // Sites often say the same thing twice.
  return [...new Map(recipes.map(recipe => [`${recipe.title}\n${recipe.ingredients}`, recipe])).values()]
}

function addressOf(page) {
  let address
  walk(page, ({ name, attribs }) => {
    if (name === 'link' && attribs.rel === 'canonical') address ??= attribs.href
    return name !== 'body'
  })
  return address
}

const MOST_LINES = 10000

/** The recipe that a page shows, as `partsFrom` gives it, without the menus above it and the comments below. */
function shownIn(page) {
  const { lines, captions } = sortLines(markLines(linesInPage(page).slice(0, MOST_LINES)))
  const isPart = line => line.kind !== 'note'
  const near = lines.slice(lines.findIndex(isPart), lines.findLastIndex(isPart) + 10)
  const says = line => line.isFact || line.details || (!line.isAside && !line.isLinked && isProse(line))
  return { ...partsFrom(near.filter(line => isPart(line) || says(line))), captions, lines }
}

const lettersOf = text => text.toLowerCase().replace(/\P{L}/gu, '')

/** A declared list may hold its headings, and its equipment, as rows. They are what the page shows them as. */
export function sortedAsShown(declared, shown) {
  const alike = groupBy(
    shown.lines.filter(line => line.isRemark || line.section === 'ingredients'),
    line => lettersOf(line.text),
  )
  const sorted = declared.map(line => {
    const same = (line.kind === 'ingredient' && alike.get(lettersOf(line.text))) || []
    if (!same.length || same.some(({ kind }) => kind === 'ingredient')) return line
    if (same.some(({ kind, rank, isBold }) => kind === 'heading' && (rank || isBold)))
      return hasAmount(line) ? line : { ...line, kind: 'heading' }
    return same.some(({ isRemark }) => isRemark) ? { ...line, kind: 'note' } : line
  })
  // Only if the two lists then agree, as the page may have been misread.
  return sorted.filter(({ kind }) => kind === 'ingredient').length === shown.ingredients.length &&
    shown.ingredients.length
    ? sorted
    : declared
}

/** A page seldom declares the headings over its ingredients, so they are taken from the rows that it shows. */
function withHeadings(rows, shown) {
  if (rows.length === shown.length) return rows.map((row, at) => ({ ...row, group: shown[at].group || row.group }))
  const names = shown.map(row => lettersOf(row.unit + row.name + row.note))
  let [next, found] = [0, 0]
  const grouped = rows.map(row => {
    const ahead = names.slice(next, next + 4).findIndex(name => name.includes(lettersOf(row.name)))
    if (ahead >= 0) [next, found] = [next + ahead + 1, found + 1]
    return { ...row, group: shown[Math.max(0, next - 1)]?.group || row.group }
  })
  return found >= rows.length * 0.7 ? grouped : rows
}

const countAmounts = rows => rows.filter(row => row.quantity !== null).length
const lengthOf = steps => steps.reduce((sum, step) => sum + step.text.length, 0)

/** Rows that are declared by name alone, with the amounts that the page shows for them. */
function withShownAmounts(rows, shown) {
  const byName = groupBy(shown, row => lettersOf(row.name))
  return rows.map(row => byName.get(lettersOf(row.name))?.shift() ?? row)
}

/** A page may hold its whole list twice, for a wide screen and a narrow one. */
function saidOnce(rows) {
  const keys = rows.map(row => rowKey('ingredients', row))
  const half = keys.length / 2
  return half > 1 && keys.every((key, at) => key === keys[at % half]) ? rows.slice(0, half) : rows
}

/** The `declared` lists, with the `shown` one in the place of any that is missing or a stub. `isGuessed` if one is. */
export function withShown({ ingredients: declared, steps }, shown) {
  const ingredients = saidOnce(declared)
  const isCaptioned = shown.captions === 2
  const [isBare, headings] = [!countAmounts(ingredients), new Set(shown.ingredients.map(row => row.group))]
  const rows = isBare ? withShownAmounts(ingredients, shown.ingredients) : ingredients
  const lacksIngredients =
    (isBare && ingredients.length > 0 && ingredients.every(row => headings.has(row.name))) ||
    (countAmounts(shown.ingredients) > ingredients.length * 2.2 && (isCaptioned || ingredients.length < 2))
  const lacksSteps =
    lengthOf(shown.steps) > lengthOf(steps) * 5 && (!steps.length || (shown.captions > 0 && lengthOf(steps) < 300))
  return {
    ingredients: lacksIngredients ? saidOnce(shown.ingredients) : withHeadings(rows, shown.ingredients),
    steps: lacksSteps ? shown.steps : steps,
    isGuessed: lacksIngredients || lacksSteps,
  }
}

/** The recipes in a saved page, as `recipesIn` gives them. One that is alone there also has what is `shown`. */
export function recipesInPage(html) {
  const page = parseHtml(html)
  const recipes = declaredIn(page)
  if (recipes.length > 1) return recipes
  const shown = shownIn(page)
  const [declared] = recipes
  if (declared?.ingredients || declared?.steps.length)
    return [{ ...declared, title: declared.title || shown.title, shown }]
  if (countAmounts(shown.ingredients) < (shown.captions ? 1 : 3) || !shown.steps.length)
    throw new Refusal('It is a web page, but no recipe was found in it. Copy the recipe’s text and paste it.')
  const recipeYield = shown.servings && `${shown.servings} ${shown.yieldUnit}`.trim()
  const bare = declared ?? recipesIn({ '@type': 'Recipe', recipeYield, url: addressOf(page) })[0]
  const title = bare.title || shown.title
  return [
    {
      ...bare,
      title,
      key: bare.key && bare.key + (bare.title ? '' : title),
      paragraphs: [bare.paragraphs[0] || shown.description],
      shown,
    },
  ]
}
