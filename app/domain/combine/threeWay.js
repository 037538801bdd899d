import { deepEqual } from 'fast-equals'

export const SIDES = ['left', 'right']
export const OPPOSITE = { left: 'right', right: 'left' }

const comparable = value => (typeof value === 'string' ? value.normalize() : (value ?? ''))

/** Blank and absent are the same, and so is text in any Unicode normal form. */
const same = (a, b) => deepEqual(comparable(a), comparable(b))

/** Whether the common ancestors all hold one value. When they don't, there is no telling which side changed it. */
export const isAgreed = bases => bases.length > 0 && bases.every(base => same(base, bases[0]))

/** The side to take, 'left' or 'right', or null when the two collide. */
export function sideToTake({ left, right, bases }) {
  if (same(left, right)) return 'left'
  if (!isAgreed(bases)) return null
  if (same(right, bases[0])) return 'left'
  return same(left, bases[0]) ? 'right' : null
}

/** The same part of both sides and of each ancestor. */
export const mapSides = ({ left, right, bases }, read) => ({
  left: read(left),
  right: read(right),
  bases: bases.map(read),
})
