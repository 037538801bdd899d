import { parseISO } from 'date-fns/parseISO'
import * as v from 'valibot'

import { LIMITS } from '../content/index.js'
import { shortcutOf, withShortcut } from './shortcuts.js'

// Each message finishes a sentence that starts with the field's name.
export const MISSING = 'is missing'

export const string = withShortcut(v.string('is not text'), value => typeof value === 'string')

// A character is one or two UTF-16 units, so only texts between those bounds need counting.
const fits = (value, max) => value.length <= max || (value.length <= max * 2 && [...value].length <= max)
const textSchema = (max, ...rules) =>
  v.pipe(
    string,
    v.check(value => fits(value, max), `is longer than ${max} characters`),
    // The same limit, in the form that the generated JSON Schema takes.
    v.metadata({ maxLength: max }),
    ...rules,
  )

export const text = max => withShortcut(textSchema(max), value => typeof value === 'string' && value.length <= max)

export const requiredText = max =>
  withShortcut(
    textSchema(max, v.regex(/\S/, MISSING)),
    value => typeof value === 'string' && value.length <= max && value.trim() !== '',
  )

const UUID = /^[\da-f]{8}-[\da-f]{4}-[\da-f]{4}-[\da-f]{4}-[\da-f]{12}$/
const UUID_IN_ANY_CASE = new RegExp(UUID.source.replaceAll('a-f', 'a-fA-F'))

/** Whether this is an id as the app keeps them, and so safe in a path. */
export const isId = value => typeof value === 'string' && UUID.test(value)

export const id = withShortcut(v.pipe(string, v.regex(UUID_IN_ANY_CASE, 'is not a UUID'), v.toLowerCase()), isId)

const number = v.number('is not a number')

export const amount = withShortcut(
  v.pipe(number, v.minValue(0, 'is below 0'), v.maxValue(Number.MAX_VALUE, 'is too large')),
  value => Number.isFinite(value) && value >= 0,
)

export const whole = max =>
  withShortcut(
    v.pipe(number, v.integer('is not a whole number'), v.minValue(1, 'is below 1'), v.maxValue(max, `is above ${max}`)),
    value => Number.isInteger(value) && value >= 1 && value <= max,
  )

export const oneOf = (options, message) => withShortcut(v.picklist(options, message), value => options.includes(value))

const ISO_DATE = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d([.,]\d{1,9})?)?(Z|[+-]([01]\d|2[0-3])(:?[0-5]\d)?)$/
// In UTC to the millisecond, on a day that every year has.
const USUAL_DATE =
  /^\d{4}-(?!02-(?:29|3)|(?:0[469]|11)-31)(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/

export const date = withShortcut(
  v.pipe(
    string,
    v.regex(ISO_DATE, 'is not an ISO date and time with a time zone'),
    v.transform(written => parseISO(written).toJSON() ?? ''),
    v.length('2025-03-01T09:00:00.000Z'.length, 'is not a real date'),
  ),
  value => typeof value === 'string' && USUAL_DATE.test(value),
)

export function list(item, max) {
  const isUsual = shortcutOf(item)
  const array = v.array(item, 'is not a list')
  return withShortcut(
    max ? v.pipe(array, v.maxLength(max, `has more than ${max} entries`)) : array,
    // `every` alone would skip a hole.
    value =>
      Array.isArray(value) && value.length <= (max ?? Infinity) && value.every(isUsual) && !value.includes(undefined),
  )
}

const nestsWithin = (value, levels) =>
  typeof value !== 'object' ||
  value === null ||
  (levels > 0 && Object.values(value).every(inner => nestsWithin(inner, levels - 1)))

/** An object `depth` levels into the file, which keeps the fields that the app doesn't know. */
export function record(depth, entries) {
  const shallow = v.check(value => nestsWithin(value, LIMITS.nesting - depth), `nests over ${LIMITS.nesting} deep`)
  return v.objectWithRest(entries, v.pipe(v.unknown(), shallow), issue => (issue.path ? MISSING : 'is not an object'))
}
