export { calendarDay, formatDate, formatDateTime, formatDayAndTime, formatSoon, formatTime } from './dates.js'
export { diffText, readableWords } from './diffText.js'
export { clip, makeExcerpt } from './excerpt.js'
export { fold } from './fold.js'
export { keyTerms, likeness, plainTerms, sharedCount } from './likeness.js'
export { longestRise } from './longestRise.js'
export {
  capitalized,
  copyName,
  fromTo,
  isolate,
  isRightToLeft,
  oneLine,
  sayCount,
  sayList,
  sayTimes,
} from './phrases.js'
export { splitSentences, splitSurely } from './sentences.js'
export { tokenize } from './tokenize.js'
export {
  anyOfFolded,
  anyOfList,
  LANGUAGES,
  LETTER,
  listWords,
  matchAt,
  pattern,
  patternFor,
  readEntries,
} from './vocabulary.js'
