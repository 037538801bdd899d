import * as v from 'valibot'

// A long history holds tens of thousands of rows, and running each through the validator is slow without a JIT.
// A shortcut recognises a value that is already valid and in its usual form, and passes it on uncopied.
// It never refuses: whatever it doesn't recognise goes to the schema, which alone decides and words the fault.

const shortcuts = new WeakMap()
const never = () => false

export const shortcutOf = schema => shortcuts.get(schema) ?? never

export function withShortcut(schema, isUsual) {
  const quick = {
    ...schema,
    '~run'(dataset, config) {
      if (!isUsual(dataset.value)) return schema['~run'](dataset, config)
      dataset.typed = true
      return dataset
    },
  }
  shortcuts.set(quick, isUsual)
  return quick
}

/** A field that may be null or absent, and then reads as `fallback`. Without one, it is usually absent if empty. */
export function optional(schema, fallback) {
  const isUsual = shortcutOf(schema)
  const nullish = v.nullish(schema, fallback)
  if (fallback === null) shortcuts.set(nullish, value => value === null || isUsual(value))
  else shortcuts.set(nullish, fallback === undefined ? value => isUsual(value) && value.length !== 0 : isUsual)
  return nullish
}

/** Gives an object schema the shortcut that follows from those of its fields. */
export function withFieldShortcuts(schema) {
  const fields = Object.create(null)
  let neededCount = 0
  for (const [key, field] of Object.entries(schema.entries)) {
    const needed = field.type === 'nullish' && field.default === undefined ? 0 : 1
    fields[key] = { isUsual: shortcutOf(field), needed }
    neededCount += needed
  }
  return withShortcut(schema, input => {
    if (typeof input !== 'object') return false
    let found = 0
    for (const key in input) {
      const field = fields[key]
      if (field ? !field.isUsual(input[key]) : typeof input[key] === 'object') return false
      if (field) found += field.needed
    }
    return found === neededCount
  })
}
