export { amountOf, findMeasures, inUnitOf, sameMeasure } from './findMeasures.js'
export { measuresIn } from './nameMeasures.js'
export { measureChange, pairMeasures } from './pairMeasures.js'
export { numbersIn } from './readNumber.js'
