export { countOf } from './countOf.js'
export { dayOf, formatDate, formatDateTime } from './dates.js'
export { fromTo, isolate, isRightToLeft } from './direction.js'
export { ascending, fold } from './fold.js'
