import { convert } from 'convert'

import { tidy } from './tidy.js'
import { sameUnitWord, unitInfo } from './units.js'

/** The quantity in another unit, or null where the two don't convert. Mass never converts to volume. */
export function convertQuantity(quantity, fromUnit, toUnit) {
  if (quantity == null) return null
  const from = unitInfo(fromUnit)
  const to = unitInfo(toUnit)
  if (!from || !to) return sameUnitWord(fromUnit, toUnit) ? quantity : null
  if (from.kind !== to.kind) return null
  return from === to ? quantity : tidy(convert(quantity, from.id).to(to.id))
}
