import * as v from 'valibot'

import { flag, isLayout } from '../presets/layoutSchema.js'
import { chapterOfTag } from './bookChapters.js'

export const BOOK_LIMITS = {
  title: 100,
  subtitle: 200,
  author: 100,
  dedication: 500,
  copyright: 2000,
  introduction: 20_000,
  chapterText: 5000,
  bindingMm: { min: 0, max: 20, step: 2 },
}

// Each message finishes a sentence that starts with the option's name.
const text = (limit, fallback) =>
  v.nullish(v.pipe(v.string('is not text'), v.maxLength(limit, `is longer than ${limit} characters`)), fallback)
const { min, max } = BOOK_LIMITS.bindingMm
const outOfRange = `is not a number from ${min} to ${max}`

const chapter = v.looseObject(
  {
    id: v.string('is not text'),
    title: v.string('is not text'),
    text: text(BOOK_LIMITS.chapterText, ''),
    tag: v.optional(v.string('is not a tag')),
  },
  'is not a chapter with an id and a title',
)

const optionEntries = {
  title: text(BOOK_LIMITS.title, ''),
  subtitle: text(BOOK_LIMITS.subtitle, ''),
  author: text(BOOK_LIMITS.author, ''),
  dedication: text(BOOK_LIMITS.dedication, ''),
  copyright: text(BOOK_LIMITS.copyright, ''),
  introduction: text(BOOK_LIMITS.introduction, ''),
  titlePage: flag(true),
  contents: flag(true),
  index: flag(true),
  chapters: v.nullish(v.array(v.string('is not a tag'), 'is not a list of tags'), () => []),
  ownChapters: v.nullish(v.array(chapter, 'is not a list of chapters')),
  struckOut: v.nullish(v.array(v.string('is not text'), 'is not a list of keys'), () => []),
  bindingMm: v.nullish(v.pipe(v.number(outOfRange), v.minValue(min, outOfRange), v.maxValue(max, outOfRange)), 0),
  facingPages: flag(false),
  savesPages: flag(true),
  sharesPages: flag(false),
  notes: flag(false),
  tags: flag(false),
}

// A book from 1.1 has only `chapters`, which are tags.
const withOwnChapters = book => ({
  ...book,
  ownChapters: book.ownChapters ?? book.chapters.map((tag, at) => chapterOfTag(tag, `tag-${at}`)),
})

/** A book's own options, with what is left out filled in. Throws on a bad value. */
export function readBookOptions(given = {}) {
  const { success, output, issues } = v.safeParse(v.object(optionEntries), given)
  if (!success) throw new Error(`The book option ${v.getDotPath(issues[0]) ?? 'list'} ${issues[0].message}.`)
  return withOwnChapters(output)
}

// An entry keeps its recipe's title, to name it once the recipe has been deleted.
const entry = v.looseObject({
  id: v.string(),
  recipeId: v.string(),
  title: v.string(),
  revisionId: v.optional(v.string()),
  variantId: v.optional(v.string()),
  chapterId: v.nullish(v.string()),
  choiceLabel: v.optional(v.string()),
})

const savedBook = v.looseObject({
  id: v.string(),
  ...optionEntries,
  entries: v.array(entry),
  presetId: v.optional(v.string()),
  coverRecipeId: v.optional(v.string()),
  layout: v.fallback(v.optional(v.custom(isLayout)), undefined),
})

/** A saved book made complete, or null when it is damaged. */
export function readBook(stored) {
  const { success, output } = v.safeParse(savedBook, stored)
  return success ? withOwnChapters(output) : null
}
