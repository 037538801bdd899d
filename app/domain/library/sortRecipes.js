import { ascending } from '../helpers.js'

let collator

// ISO dates in UTC sort as text.
const newestFirst = (a, b) => ascending(b, a)
const byUpdate = (a, b) => newestFirst(a.updatedAt, b.updatedAt)
const ratingOf = ({ rating }) => rating?.average ?? 0

const ORDERS = {
  updated: byUpdate,
  cooked: (a, b) => newestFirst(a.lastCookedAt ?? '', b.lastCookedAt ?? '') || byUpdate(a, b),
  title: (a, b) => (collator ??= new Intl.Collator(undefined, { numeric: true })).compare(a.title, b.title),
  rating: (a, b) => ratingOf(b) - ratingOf(a) || byUpdate(a, b),
}

export const SORT_ORDERS = Object.keys(ORDERS)

/** Recipes never cooked, or never rated, come last. */
export const sortRecipes = (summaries, order) => [...summaries].sort(ORDERS[order])
