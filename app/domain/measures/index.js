export { isReadable } from './actions.js'
export {
  amountOf,
  findMeasures,
  inUnitOf,
  isRestated,
  mayRestate,
  sameMeasure,
  sizesOf,
  textsAround,
  wordsAround,
} from './findMeasures.js'
export { measuresIn } from './nameMeasures.js'
export { measureChange, pairMeasures } from './pairMeasures.js'
export { numbersIn } from './readNumber.js'
export { AMOUNTS } from './readUnit.js'
