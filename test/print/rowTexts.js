import { formatAmount } from '../../app/domain/quantity/index.js'

/** Text with nothing left that wrapping may add or take away. */
export const squeezed = text => text.normalize().replace(/[\s\u00ad]/g, '')

/** What each ingredient and step should say in print, by id, in order. */
export const rowTexts = ({ ingredients, steps }, { show }) =>
  new Map([
    ...ingredients.map(row => {
      const note = show.notes && row.note.trim() ? `, ${row.note}` : ''
      return [row.id, squeezed(formatAmount(row) + row.name + note)]
    }),
    ...steps.map((row, index) => [row.id, squeezed((show.stepNumbers ? index + 1 : '') + row.text)]),
  ])
