/**
 * Every route, with its parameters: those in its `path`, where "?" marks an optional one, and the optional ones in its
 * `query`. A screen that `holdsWork` is never closed from under another.
 */
export const ROUTES = {
  Library: { path: '' },
  Recipe: { path: 'recipe/:recipeId', query: ['revisionId'] },
  Compare: { path: 'recipe/:recipeId/compare', query: ['leftId', 'rightId'] },
  Timeline: { path: 'recipe/:recipeId/timeline' },
  Tries: { path: 'recipe/:recipeId/tries', query: ['revisionIds'] },
  Story: { path: 'recipe/:recipeId/story/:revisionId/:rowId', query: ['at'] },
  Combine: { path: 'recipe/:recipeId/combine/:leftId/:rightId' },
  Print: { path: 'recipe/:recipeId/print/:revisionId?' },
  LogPrint: { path: 'recipe/:recipeId/log', query: ['scope', 'revisionIds', 'person'] },
  ComparePrint: { path: 'recipe/:recipeId/compare/print', query: ['leftId', 'rightId'] },
  Presets: { path: 'presets' },
  Books: { path: 'books' },
  Book: { path: 'book/:bookId' },
  BookRecipes: { path: 'book/:bookId/recipes', query: ['chapterId'] },
  BookOpening: { path: 'book/:bookId/opening' },
  BookPrint: { path: 'book/:bookId/print' },
  Cook: { path: 'recipe/:recipeId/cook/:stepId?' },
  Versions: { path: 'recipe/:recipeId/versions' },
  Version: { path: 'recipe/:recipeId/version/:versionId' },
  Taste: { path: 'recipe/:recipeId/taste/:sessionId' },
  Changes: { path: 'recipe/:recipeId/changes/:sessionId' },
  Notes: { path: 'recipe/:recipeId/notes/:sessionId?', query: ['revisionId'] },
  Reply: { path: 'recipe/:recipeId/reply' },
  Photos: { path: 'recipe/:recipeId/photos', query: ['sessionId', 'photoId'] },
  PhotoPair: { path: 'recipe/:recipeId/compare/photos', query: ['leftId', 'rightId'] },
  Settings: { path: 'settings' },
  About: { path: 'about' },
  Editor: { path: 'edit/:recipeId?', query: ['parentRevisionId', 'sessionId', 'draftId'], holdsWork: true },
}

const PARAMETER = /\/:(\w+)(\?)?/g

/** `{ name, params }`. Throws on a name or parameter that the table lacks, and on a missing one. */
export function routeTo(name, params = {}) {
  if (!ROUTES[name]) throw new Error(`There is no route called ${name}.`)
  const { path, query = [] } = ROUTES[name]
  const inPath = [...path.matchAll(PARAMETER)]
  const known = [...inPath.map(([, key]) => key), ...query]
  const unknown = Object.keys(params).find(key => !known.includes(key))
  if (unknown) throw new Error(`${name} takes no ${unknown}.`)
  const missing = inPath.find(([, key, isOptional]) => !isOptional && !params[key])
  if (missing) throw new Error(`${name} needs its ${missing[1]}.`)
  return { name, params }
}

/** A route's path, as a reminder carries it. */
export function linkTo(name, given) {
  const { params } = routeTo(name, given)
  return `/${ROUTES[name].path.replace(PARAMETER, (_, key) => (params[key] ? `/${encodeURIComponent(params[key])}` : ''))}`
}
