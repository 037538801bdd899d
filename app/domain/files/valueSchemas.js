import { parseISO } from 'date-fns/parseISO'
import * as v from 'valibot'

import { UUID } from '../history/index.js'
import { fits, LIMITS } from '../recipe/index.js'

// Each message finishes a sentence that starts with the field's name.
export const MISSING = 'is missing'

/** A limit as a message gives it: 2000, but 1,000,000. */
export const figure = limit => (limit < 1e4 ? String(limit) : String(limit).replace(/\B(?=(\d{3})+$)/g, ','))

export const string = v.string('is not text')

/** A field that may be null or absent, and then reads as `fallback`. */
export const optional = v.nullish

export const text = (max, ...rules) =>
  v.pipe(
    string,
    v.check(value => fits(value, max), `is longer than ${figure(max)} characters`),
    // The same limit, in the form that the generated JSON Schema takes.
    v.metadata({ maxLength: max }),
    ...rules,
  )

export const requiredText = max => text(max, v.regex(/\S/, MISSING))

const UUID_IN_ANY_CASE = new RegExp(UUID.source.replaceAll('a-f', 'a-fA-F'))

export const id = v.pipe(string, v.regex(UUID_IN_ANY_CASE, 'is not a UUID'), v.toLowerCase())

const number = v.number('is not a number')

// JSON reads 1e999 as Infinity and writes that as null, so even "no limit" stops short of it.
const atMost = max =>
  max < Infinity ? v.maxValue(max, `is above ${figure(max)}`) : v.maxValue(Number.MAX_VALUE, 'is too large')

/** 0, or from one part in `fineness` up to `max`. */
export const amount = (max, fineness) =>
  v.pipe(
    number,
    v.minValue(0, 'is below 0'),
    atMost(max),
    v.check(value => value <= 0 || value >= 1 / fineness, `is below ${1 / fineness}`),
  )

export const whole = max => v.pipe(number, v.integer('is not a whole number'), v.minValue(1, 'is below 1'), atMost(max))

export const picklist = v.picklist

const ISO_DATE = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d([.,]\d{1,9})?)?(Z|[+-]([01]\d|2[0-3])(:?[0-5]\d)?)$/

// Nearly every date is in UTC already, and the engine confirms that many times faster than parseISO reads it.
const inUtc = written => (new Date(written).toJSON() === written ? written : (parseISO(written).toJSON() ?? ''))

export const date = v.pipe(
  string,
  v.regex(ISO_DATE, 'is not an ISO date and time with a time zone'),
  v.transform(inUtc),
  v.length('2025-03-01T09:00:00.000Z'.length, 'is not a real date'),
)

export function list(item, max = Infinity) {
  const array = v.array(item, 'is not a list')
  return max < Infinity ? v.pipe(array, v.maxLength(max, `has more than ${figure(max)} entries`)) : array
}

const nestsWithin = (value, levels) =>
  typeof value !== 'object' ||
  value === null ||
  (levels > 0 && Object.values(value).every(inner => nestsWithin(inner, levels - 1)))

/** Any value in an object `depth` levels into the file. */
export const anything = depth =>
  v.pipe(
    v.unknown(),
    v.check(value => nestsWithin(value, LIMITS.nesting - depth), `nests over ${LIMITS.nesting} deep`),
  )

/** An object `depth` levels into the file, which keeps the fields that the app doesn't know. */
export const record = (depth, entries) =>
  v.objectWithRest(entries, anything(depth), issue => (issue.path ? MISSING : 'is not an object'))

export const absentWhenEmpty = (...keys) =>
  v.transform(fields => {
    for (const key of keys) if (key in fields && (fields[key] == null || fields[key].length === 0)) delete fields[key]
    return fields
  })
