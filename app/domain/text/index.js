export { dayOf, formatDate, formatDateTime } from './dates.js'
export { ascending, fold, groupBy } from './fold.js'
export { copyName, countOf, fromTo, isolate, isRightToLeft } from './wording.js'
