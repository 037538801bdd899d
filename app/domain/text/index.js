export { dayOf, formatDate, formatDateTime } from './dates.js'
export { ascending, fold, groupBy, remember } from './fold.js'
export { copyName, countOf, fromTo, isolate, isRightToLeft } from './wording.js'
