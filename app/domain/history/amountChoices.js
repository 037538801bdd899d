import { cached } from '../helpers.js'
import { readMark, readMarks, setMark } from './marks/marks.js'

/** What cooks have said of the amounts in each row's words: the `choices` of `amountsInWords`. */
export const amountChoices = cached(document => readMarks(document, 'follows'))

/** The recipe, knowing whether the amount with this `key` follows the batch. That holds in every revision with the row. */
export const chooseFollows = (document, { rowId, key, follows }, stamp) =>
  setMark(
    document,
    { kind: 'follows', on: rowId, value: { ...readMark(document, 'follows', rowId), [key]: follows } },
    stamp,
  )
