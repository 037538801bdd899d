import { formatQuantity } from '../../amounts/index.js'
import { escapeMarkup, splitLines } from './markup.js'
import { STARTS_PART } from './readIngredientLine.js'
import { readParts } from './readRecipeText.js'

// Each part is written in the plainest of its forms that reads back as it is. The last form always does.
const plainest = (forms, readsBack) => forms.find(form => form && readsBack(readParts(form))) ?? forms.at(-1)
const within = (before, forms, readsBack) =>
  plainest(
    forms.map(form => form && before + form),
    readsBack,
  ).slice(before.length)

const textOf = value =>
  typeof value === 'string'
    ? splitLines(value)
        .map(line => line.trim())
        .join('\n')
        .trim()
    : ''
const oneLine = value => textOf(value).replace(/\n+/g, ' ')
const escapeStart = line => line.replace(/^[^\p{L}\\\u{10000}-\u{10ffff}]|(?<=^\p{L}+ ?)\d/u, '\\$&')
const escaped = text => escapeMarkup(text).split('\n').map(escapeStart).join('\n')
const indented = text => text.replace(/\n(?=.)/g, '\n   ')

function writeIngredient(row, options) {
  const [unit, name, note] = [oneLine(row.unit), oneLine(row.name), textOf(row.note).replace(/\n{3,}/g, '\n\n')]
  const number = formatQuantity(row, options)
  const measured = options.measure?.(row)
  if (measured && measured.text !== `${number} ${unit}`.trim()) {
    const line = [`${measured.text} ${name}`, note].filter(Boolean).join(', ')
    return `- ${indented(line)}${measured.written ? ` (${measured.written})` : ''}`
  }
  const plain = [number, unit, name].filter(Boolean).join(' ')
  const amount = number ? `${number} ${escaped(unit)}`.trim() : unit && `(${escaped(unit)})`
  const apart = [amount, escapeMarkup(name), ...(note ? [escaped(note)] : [])].join(' · ').trim()
  const words = [name, note].flatMap(text => (text ? STARTS_PART + text : [])).join(', ')
  const marked = [number, unit, words].filter(Boolean).join(' ')
  const forms = [...(note ? [`${plain}, ${note}`, `${plain} (${note})`] : [plain]), marked, apart]
  const readsBack = ({ ingredients: [read, more] }) =>
    !more && read?.unit === unit && read.name === name && read.note === note && formatQuantity(read, options) === number
  return within(
    'Ingredients\n',
    forms.map(form => `- ${indented(form)}`),
    readsBack,
  )
}

function writeStep(step, at) {
  const text = textOf(step.text).replace(/\n{3,}/g, '\n\n')
  const forms = [text, escaped(text)].map(indented)
  return `${at + 1}. ${within('Method\n1. ', forms, ({ steps }) => steps.length === 1 && steps[0].text === text)}`
}

const hasDetails = read =>
  read.title || read.description || read.source || read.servings || read.yieldUnit || read.tags[0]

function writeList(heading, rows, writeRow) {
  const lines = [heading]
  let current = ''
  for (const [at, row] of rows.entries()) {
    const group = oneLine(row.group)
    const written = writeRow(row, at)
    if (group !== current) {
      const forms = [`${group}:`, `[${escaped(group)}]:`].map(form => `${form}\n${written.replace(/^\d+/, '1')}`)
      const readsBack = read =>
        !hasDetails(read) && (heading === 'Method' ? read.steps : read.ingredients)[0]?.group === group
      // The list's own heading again ends a group.
      lines.push(...(at ? [''] : []), group ? within(`${heading}\n`, forms, readsBack).split('\n')[0] : heading)
    }
    current = group
    lines.push(written)
  }
  return rows.length ? lines.join('\n') : ''
}

function writeDetails(content, options) {
  const [unit, source] = [oneLine(content.yieldUnit), oneLine(content.source)]
  const tags = (content.tags ?? []).map(oneLine)
  const count = content.servings ? formatQuantity({ quantity: content.servings, unit: '' }, options) : ''
  const makes = unit => (count ? `Makes ${count} ${unit}` : `Makes: ${unit}`)
  const yields = [makes(unit), count ? `Makes ${count} · ${escapeMarkup(unit)}` : makes(escaped(unit))]
  const tagList = tags.map(tag => escapeMarkup(tag).replace(/[,;#]/g, '\\$&')).join(', ')
  return [
    unit ? plainest(yields, read => read.yieldUnit === unit && !read.description) : count && `Serves ${count}`,
    source && plainest([`Source: ${source}`, `Source: ${escapeMarkup(source)}`], read => read.source === source),
    tagList && `Tags: ${tagList}`,
  ]
    .filter(Boolean)
    .join('\n')
}

/**
 * A revision's content as text for someone without the app, which `readRecipeText` reads back the same. Amounts are
 * written in full, unless `exact` is false, which suits a batch that was scaled. `measure(row)` may word an amount
 * for the kitchen instead, as `showAmount` does; such a line is for people, and needn't read back.
 */
export function writeRecipeText(content, { exact = true, measure } = {}) {
  const options = { exact, measure }
  const [title, description] = [oneLine(content.title), textOf(content.description)]
  const details = writeDetails(content, options)
  const lists = [
    writeList('Ingredients', content.ingredients, row => writeIngredient(row, options)),
    writeList('Method', content.steps, writeStep),
  ]
  const quoted = description && escapeMarkup(description).replace(/^/gm, '> ').replace(/^> $/gm, '>')
  const texts = [title, `Title: ${escapeMarkup(title)}`].flatMap(first =>
    [description, quoted].map(about => `${[first, details, about, ...lists].filter(Boolean).join('\n\n')}\n`),
  )
  const groupsOf = ({ ingredients, steps }) => [...ingredients, ...steps].map(row => oneLine(row.group)).join('\n')
  return plainest(
    texts,
    read => read.title === title && read.description === description && groupsOf(read) === groupsOf(content),
  )
}
