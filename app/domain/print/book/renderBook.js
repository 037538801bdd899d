import { lastStep } from '../../helpers.js'
import { revisionLabel } from '../../history/index.js'
import { sayCount } from '../../words/index.js'
import { describeRecipe } from '../content/describeRecipe.js'
import { makeVoices } from '../content/voices.js'
import { drawPrint } from '../html/drawPrint.js'
import { fitAdvice } from '../layout/fitAdvice.js'
import { openFlow } from '../layout/openFlow.js'
import { pourPlate } from '../layout/photoBlocks.js'
import { ruleForWriting } from '../layout/pourRecipe.js'
import { addHeader } from '../layout/runningBlocks.js'
import { breaksAWord } from '../layout/textLines.js'
import { PRINT_RANGES, readLayout } from '../presets/layoutSchema.js'
import { measurePage, PAPERS, POINTS_PER_MM } from '../presets/papers.js'
import { measureParagraph } from '../type/measureParagraph.js'
import { pourCopyright, pourDedication, pourIntroduction } from './authorPages.js'
import { chapterIdOf, intoChapters } from './bookChapters.js'
import { listIndex, withoutStruckOut } from './bookIndex.js'
import { mainIngredients } from './mainIngredients.js'
import { inSpreads, placeRecipe, settleRecipe } from './placeRecipe.js'
import { chosenRevision, listedName, titleToday } from './bookEntries.js'
import { readBookOptions } from './bookSchema.js'
import { createBinder, liesOnRight } from './createBinder.js'
import { pourTitlePage } from './displayPages.js'
import { pourChapterOpening, pourContents, pourIndex } from './listPages.js'

const MOST_NAMED = 3
const BOOK_TYPE_PT = 11
const INDEX_SCALE = 0.85

/** "“Soup”, “Stew” and 4 more". */
export function someTitles(titles) {
  const named = titles.slice(0, MOST_NAMED).map(title => `“${title}”`)
  const last = titles.length > MOST_NAMED ? `${titles.length - MOST_NAMED} more` : named.pop()
  return [named.join(', '), last].filter(Boolean).join(' and ')
}

const describerOf =
  ({ document, revision, title, tags }, options) =>
  layout =>
    describeRecipe(document, revision.id, layout, { ...options, scale: 1, isInBook: true, names: { title, tags } })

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
    about(recipe => recipe.breaksAWord, 'A word is wider than the page, and so is broken with a hyphen, in'),
    about(recipe => recipe.isRepeated, 'The same revision is chosen more than once, and prints once, for'),
    recipes.filter(isLong).length > recipes.length / 2 &&
      measurePage(layout).width <= PAPERS.Book7x10.width &&
      !layout.fitToOnePage &&
      layout.fontPt > BOOK_TYPE_PT &&
      'Most recipes run past one page. The Paperback preset’s type and margins suit small paper better.',
    fillerCount > 0 && `Lying open takes ${sayCount(fillerCount, 'more page')}, ruled for writing on.`,
  ].filter(Boolean)
}

function listRecipes(entries, chapters, voices) {
  const byRevision = new Map()
  for (const entry of entries) {
    const { document, unread } = entry
    if (unread) {
      byRevision.set(unread, { name: unread.title, key: unread, chapterId: unread.chapterId })
      continue
    }
    const revision = chosenRevision(entry)
    if (!revision) throw new Error(`“${document.title}” has no such revision.`)
    const name = listedName(document, revision)
    const { id, tags } = document
    const earlier = byRevision.get(id + revision.id)
    byRevision.set(
      id + revision.id,
      earlier
        ? { ...earlier, isRepeated: true }
        : {
            document,
            revision,
            name,
            tags,
            title: titleToday(document, revision),
            key: id + name,
            indexKey: entry.id ?? revision.id,
            chapterId: chapterIdOf(entry, tags, chapters),
          },
    )
  }
  const recipes = [...byRevision.values()]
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
  isInBook: true,
  hasHeader: false,
  hasFooter: !isOnCards(layout) || book.contents || book.index || layout.show.headerFooter,
  binding: isOnCards(layout) ? 0 : book.bindingMm * POINTS_PER_MM,
})

function headedPages({ flow, pageCount }, name, layout) {
  // Cards come apart, so each says which of its recipe's it is.
  const placeOf = page => (isOnCards(layout) ? `${page + 1} of ${pageCount}` : '')
  for (let page = 1; page < pageCount; page++) addHeader(flow, page, name, placeOf(page))
  return flow.sheets.pages
}

/** What `placeRecipe` gives. Notes on the recipe what the book will have to say of it. */
function setRecipe(recipe, layout, setup, options, place) {
  const content = describerOf(recipe, options)(layout)
  const placed = placeRecipe(content, layout, setup, place)
  const { flow, plan, change, pageCount } = placed
  const hasColumns = content.groups.length > 0 && !content.batches && !change.ingredientPlacement
  Object.assign(recipe, {
    pageCount,
    shape: placed.shape,
    follows: place.lastPage,
    sideStrays: plan.strays && !layout.savesPages,
    breaksAWord: breaksAWord(flow.sheets.pages),
    foods: mainIngredients({ ...recipe.revision, title: recipe.title }),
    lostSide: hasColumns && content.steps.length > 0 && plan.placement !== layout.ingredientPlacement,
    lostColumns: hasColumns && plan.columns < layout.ingredientColumns,
  })
  return placed
}

const hasWords = text => /[^\s\p{C}]/u.test(text)

/**
 * Lays a book out a part at a time. It yields the pages so far, as a print with a `progress` from 0 to 1, and returns the
 * finished print. `entries` isn't read until the title page has been yielded. An entry that is only `{ unread: row }`
 * takes its place in the contents, and the book stops short of it, unfinished. The finished print's `closerOrder`, if any, lists
 * the entries' ids in an order that needs fewer ruled pages.
 */
export function* layOutBook(entries, preset, options = {}) {
  const book = readBookOptions(options)
  const title = book.title.trim() || 'Recipes'
  const settings = readLayout(preset)
  const isCards = isOnCards(settings)
  const show = { ...settings.show, cookNotes: book.notes, tags: book.tags }
  const layout = { ...settings, show, savesPages: book.savesPages, fitToOnePage: isCards || settings.fitToOnePage }
  const facingPages = book.facingPages && !isCards
  const setup = setupOf(book, layout)
  const content = { voices: makeVoices(layout.typeface, setup) }
  const binder = createBinder(content, layout, setup, { title, isTwoSided: setup.binding > 0 || facingPages })
  const { pages, soFar } = binder
  const pagesOf = (pour, { size, isTight }) => {
    const flow = openFlow(content, { ...layout, isTight }, { ...setup, size })
    pour(flow)
    return flow.sheets.pages
  }
  // Lists take their pages at once, and are laid out again when the numbers in them are known.
  const lists = []
  const addList = (pour, words) => {
    const start = pages.length
    const roomy = pagesOf(pour, {})
    const tight = roomy.length > 1 ? pagesOf(pour, { isTight: true }) : roomy
    const isTight = tight.length < roomy.length
    binder.add(isTight ? tight : roomy, words)
    lists.push(() => binder.putAt(start, pagesOf(pour, { isTight }), words))
  }

  const turnToRight = () => facingPages && liesOnRight(pages.length) && binder.add([[]], null)
  const addPart = (pour, words, size) => binder.add(pagesOf(pour, { size }), words)

  if (book.titlePage) addPart(flow => pourTitlePage(flow, { ...book, title, picture: options.titlePicture }), null)
  yield soFar({ progress: 0 })

  if (!entries.length) throw new Error('A book needs at least one recipe.')
  const arranged = intoChapters(listRecipes(entries, book.ownChapters, content.voices), book.ownChapters)
  const chapters = arranged.filter(chapter => chapter.items.length)
  const recipes = chapters.flatMap(chapter => chapter.items)
  const [introductionLine, indexLine] = ['Introduction', 'Index'].map(name => ({
    line: measureParagraph([content.voices.aside(name)]),
  }))
  const ends = { first: hasWords(book.introduction) && introductionLine, last: book.index && indexLine }
  if (hasWords(book.copyright)) addPart(flow => pourCopyright(flow, book.copyright), null)
  if (hasWords(book.dedication)) {
    turnToRight()
    addPart(flow => pourDedication(flow, book.dedication), null)
  }
  if (book.contents) {
    turnToRight()
    addList(flow => pourContents(flow, chapters, ends), 'Contents')
  }
  if (hasWords(book.introduction)) {
    turnToRight()
    introductionLine.page = pages.length + 1
    addPart(flow => pourIntroduction(flow, book.introduction), 'Introduction')
  }

  let done = 0
  let fillerCount = 0
  const recipeSetup = { ...setup, hasHeader: true }
  /** Gives the `last` recipe its final pages. Returns whether its cover has filled the spare page. */
  function settle(last, words, hasSparePage) {
    if (!last || !facingPages) return false
    const { recipe, placed } = last
    const settled = settleRecipe(placed, layout, recipeSetup, hasSparePage)
    if (settled !== placed) binder.putAt(recipe.page - 1, headedPages(settled, recipe.name, layout), words)
    if (settled.plate) addPart(flow => pourPlate(flow, settled.plate, layout), words)
    return Boolean(settled.plate)
  }
  for (const chapter of chapters) {
    const words = chapter.title ?? ''
    if (chapter.title) {
      turnToRight()
      chapter.page = pages.length + 1
      addList(flow => pourChapterOpening(flow, chapter), '')
    }
    let last = null
    for (const recipe of chapter.items) {
      if (!recipe.document) return soFar({ progress: 0 })
      const above = book.sharesPages && !isCards && last?.placed.flow
      const placed = setRecipe(recipe, layout, recipeSetup, options, { above, lastPage: pages.length, facingPages })
      const { sharesPage, needsFiller } = placed
      const hasPlate = !sharesPage && settle(last, words, needsFiller)
      if (needsFiller && !hasPlate) {
        chapter.hasFiller = true
        addPart(ruleForWriting, words)
        fillerCount++
      }
      recipe.page = pages.length + (sharesPage ? 0 : 1)
      binder[sharesPage ? 'runOn' : 'add'](headedPages(placed, recipe.name, layout), words)
      last = { recipe, placed }
      yield soFar({ progress: ++done / (recipes.length + 1) })
    }
    settle(last, words, false)
  }

  const index = listIndex(recipes, options.locale)
  if (book.index) {
    indexLine.page = pages.length + 1
    const standing = withoutStruckOut(index, book.struckOut)
    const size = Math.max(PRINT_RANGES.fontPt.min, Math.round(layout.fontPt * INDEX_SCALE))
    addPart(flow => pourIndex(flow, standing, recipes, { showsTags: show.tags, locale: options.locale }), 'Index', size)
  }
  lists.forEach(layOutAgain => layOutAgain())
  const unprinted = arranged.filter(({ items, text }) => !items.length && hasWords(text)).map(({ title }) => title)
  const closer = chapters.flatMap(({ items, hasFiller }) => (hasFiller ? inSpreads(items) : items))
  return soFar({
    closerOrder: closer.some((recipe, at) => recipe !== recipes[at]) ? closer.map(recipe => recipe.indexKey) : null,
    recipes: recipes.map(({ document, revision, name, page, pageCount }) => ({
      recipeId: document.id,
      revisionId: revision.id,
      title: name,
      page,
      pageCount,
    })),
    index,
    adjustments: [
      ...(unprinted.length ? [`A chapter with no recipes is left out: ${someTitles(unprinted)}.`] : []),
      ...adjustmentsOf(recipes, layout, fillerCount, recipe =>
        fitAdvice(layout, describerOf(recipe, options), {
          name: someTitles([recipe.name]),
          setupFor: changed => setupOf(book, changed),
        }),
      ),
    ],
  })
}

/**
 * Recipes as one book, as `renderPrint` gives one. An entry is `{ document, revisionId?, variantId?, chapterId? }`. `options` are those of
 * `renderPrint`, but for `scale`, and of `readBookOptions`.
 */
export function renderBook(entries, preset, options) {
  return drawPrint(lastStep(layOutBook(entries, preset, options)))
}
