import { formatAmount } from '../../app/domain/amounts/index.js'

/** A book curls its quotation marks. */
export const straightened = text => text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"')

/** Text with nothing left that wrapping may add or take away. */
export const squeezed = text =>
  straightened(text)
    .normalize()
    .replace(/[\s\u00ad]/g, '')

/** Whether the amounts stand in columns of their own, apart from the names. */
export const isTable = ({ show, batches }) => show.percentages || batches.length > 0

/** What each ingredient and step should say in print, by id, in order. */
export const rowTexts = ({ ingredients, steps }, layout) =>
  new Map([
    ...ingredients.map(row => {
      const note = layout.show.notes && row.note.trim() ? `, ${row.note}` : ''
      return [row.id, `${isTable(layout) ? '' : formatAmount(row)} ${row.name}${note}`]
    }),
    ...steps.map((row, index) => [row.id, `${layout.show.stepNumbers ? index + 1 : ''} ${row.text}`]),
  ])

// Batch columns follow a “½” in a row's words with “| ⅙ | 6”, or with “[for ×1]” where they are unsure of it.
const OTHER_BATCHES = /(?:\|\s*[\d¼-¾⅐-⅞]\s*)+×?|\[for\s*×1\]/g

/** A printed row without what batch columns added to its words. */
export const atOneBatch = (text, { batches }) => (batches.length ? text.replace(OTHER_BATCHES, '') : text)
