import { revisionLabel } from '../../history/index.js'
import { sayCount } from '../../words/index.js'
import { describeRecipe } from '../content/describeRecipe.js'
import { makeVoices } from '../content/voices.js'
import { drawPrint } from '../html/drawPrint.js'
import { fitAdvice } from '../layout/fitAdvice.js'
import { layOutRecipe } from '../layout/layOutRecipe.js'
import { openFlow } from '../layout/openFlow.js'
import { ruleForWriting } from '../layout/pourRecipe.js'
import { addHeader } from '../layout/runningBlocks.js'
import { readLayout } from '../presets/layoutSchema.js'
import { POINTS_PER_MM } from '../presets/papers.js'
import { measureParagraph } from '../type/measureParagraph.js'
import { intoChapters } from './arrangeBook.js'
import { chosenRevision, listedName } from './bookEntries.js'
import { readBookOptions } from './bookSchema.js'
import { createBinder, liesOnRight } from './createBinder.js'
import { pourTitlePage } from './displayPages.js'
import { pourChapterOpening, pourContents, pourIndex } from './listPages.js'

const MOST_NAMED = 3

/** "“Soup”, “Stew” and 4 more". */
export function someTitles(titles) {
  const named = titles.slice(0, MOST_NAMED).map(title => `“${title}”`)
  const last = titles.length > MOST_NAMED ? `${titles.length - MOST_NAMED} more` : named.pop()
  return [named.join(', '), last].filter(Boolean).join(' and ')
}

const describerOf =
  ({ document, revision }, options) =>
  layout =>
    describeRecipe(document, revision.id, layout, { ...options, scale: 1 })

function adjustmentsOf(recipes, layout, fillerCount, adviceOn) {
  const isLong = ({ pageCount }) => pageCount > 1
  const firstLong = layout.fitToOnePage && recipes.find(isLong)
  const about = (isAffected, words) => {
    const titles = recipes.filter(isAffected).map(recipe => recipe.name)
    return titles.length > 0 && `${words} ${someTitles(titles)}.`
  }
  return [
    firstLong && `${about(isLong, 'One page is too small, even at 8 pt, for')} ${adviceOn(firstLong)}`,
    about(recipe => recipe.lostSide, 'There is no room for ingredients at the side in'),
    about(recipe => recipe.lostColumns, `There is no room for ${layout.ingredientColumns} columns in`),
    about(recipe => recipe.sideStrays, `The text needs a side width other than ${layout.sideWidthPercent}% in`),
    fillerCount > 0 && `Lying open takes ${sayCount(fillerCount, 'more page')}, ruled for writing on.`,
  ].filter(Boolean)
}

function listRecipes(entries, voices) {
  const recipes = entries.map(entry => {
    const { document, unread } = entry
    if (unread) return { name: unread.title, key: unread, tags: unread.tags }
    const revision = chosenRevision(entry)
    if (!revision) throw new Error(`“${document.title}” has no such revision.`)
    const name = listedName(document, revision)
    return { document, revision, name, key: document.id + name, tags: document.tags }
  })
  // Two revisions of one recipe are told apart by their numbers.
  const counts = new Map()
  for (const { key } of recipes) counts.set(key, (counts.get(key) ?? 0) + 1)
  return recipes.map(recipe => {
    const name = counts.get(recipe.key) > 1 ? `${recipe.name} (${revisionLabel(recipe.revision)})` : recipe.name
    return { ...recipe, name, line: measureParagraph([voices.plain(name)]) }
  })
}

const isOnCards = layout => layout.paper === 'Card4x6'

const setupOf = (book, layout) => ({
  hasHeader: false,
  hasFooter: !isOnCards(layout) || book.contents || book.index || layout.show.headerFooter,
  binding: isOnCards(layout) ? 0 : book.bindingMm * POINTS_PER_MM,
})

/** Lays a recipe out on pages of its own, and notes on it what the book will have to say. */
function pagesOfRecipe(recipe, layout, setup, options) {
  const content = describerOf(recipe, options)(layout)
  const { flow, plan, change, pageCount } = layOutRecipe(content, layout, { ...setup, hasHeader: true })
  // Cards come apart, so each says which of its recipe's it is.
  const placeOf = page => (isOnCards(layout) ? `${page + 1} of ${pageCount}` : '')
  for (let page = 1; page < pageCount; page++) addHeader(flow, page, recipe.name, placeOf(page))
  const hasColumns = content.groups.length > 0 && !content.batches && !change.ingredientPlacement
  Object.assign(recipe, {
    pageCount,
    sideStrays: plan.strays && !layout.savesPages,
    lostSide: hasColumns && content.steps.length > 0 && plan.placement !== layout.ingredientPlacement,
    lostColumns: hasColumns && plan.columns < layout.ingredientColumns,
  })
  return flow.sheets.pages
}

/**
 * Lays a book out a part at a time. It yields the pages so far, as a print with a `progress` from 0 to 1, and returns the
 * finished print. `entries` isn't read until the title page has been yielded. An entry that is only `{ unread: { title, tags } }`
 * takes its place in the contents, and the book stops short of it, unfinished.
 */
export function* layOutBook(entries, preset, options = {}) {
  const book = readBookOptions(options)
  const title = book.title.trim() || 'Recipes'
  const settings = readLayout(preset)
  const isCards = isOnCards(settings)
  const show = { ...settings.show, cookNotes: book.notes }
  const layout = { ...settings, show, savesPages: book.savesPages, fitToOnePage: isCards || settings.fitToOnePage }
  const facingPages = book.facingPages && !isCards
  const setup = setupOf(book, layout)
  const content = { voices: makeVoices(layout.typeface) }
  const binder = createBinder(content, layout, setup, { title, isTwoSided: setup.binding > 0 || facingPages })
  const { pages, soFar } = binder
  const pagesOf = pour => {
    const flow = openFlow(content, layout, setup)
    pour(flow)
    return flow.sheets.pages
  }
  // Lists take their pages at once, and are laid out again when the numbers in them are known.
  const lists = []
  const addList = (pour, words) => {
    const start = pages.length
    lists.push(() => binder.putAt(start, pagesOf(pour), words))
    lists.at(-1)()
  }

  if (book.titlePage) {
    binder.add(
      pagesOf(flow => pourTitlePage(flow, { ...book, title })),
      null,
    )
  }
  yield soFar({ progress: 0 })

  if (!entries.length) throw new Error('A book needs at least one recipe.')
  const chapters = intoChapters(listRecipes(entries, content.voices), book.chapters, recipe => recipe.tags)
  const recipes = chapters.flatMap(chapter => chapter.items)
  if (book.contents) addList(flow => pourContents(flow, chapters), 'Contents')

  let done = 0
  let fillerCount = 0
  for (const chapter of chapters) {
    chapter.page = pages.length + 1
    if (chapter.title) addList(flow => pourChapterOpening(flow, chapter), '')
    for (const recipe of chapter.items) {
      if (!recipe.document) return soFar({ progress: 0 })
      const own = pagesOfRecipe(recipe, layout, setup, options)
      if (facingPages && own.length === 2 && liesOnRight(pages.length + 1)) {
        binder.add(pagesOf(ruleForWriting), chapter.title ?? '')
        fillerCount++
      }
      recipe.page = pages.length + 1
      binder.add(own, chapter.title ?? '')
      yield soFar({ progress: ++done / (recipes.length + 1) })
    }
  }

  lists.forEach(layOutAgain => layOutAgain())
  if (book.index) {
    binder.add(
      pagesOf(flow => pourIndex(flow, recipes, { showsTags: show.tags, locale: options.locale })),
      'Index',
    )
  }
  return soFar({
    recipes: recipes.map(({ document, revision, name, page, pageCount }) => ({
      recipeId: document.id,
      revisionId: revision.id,
      title: name,
      page,
      pageCount,
    })),
    adjustments: adjustmentsOf(recipes, layout, fillerCount, recipe =>
      fitAdvice(layout, describerOf(recipe, options), {
        name: someTitles([recipe.name]),
        setupFor: changed => setupOf(book, changed),
      }),
    ),
  })
}

/**
 * Recipes as one book, as `renderPrint` gives one. An entry is `{ document, revisionId?, variantId? }`. `options` are those of
 * `renderPrint`, but for `scale`, and of `readBookOptions`.
 */
export function renderBook(entries, preset, options) {
  const steps = layOutBook(entries, preset, options)
  let step = steps.next()
  while (!step.done) step = steps.next()
  return drawPrint(step.value)
}
