export { applyChanges, areChanges, findChange, withoutChange, writtenRow } from './changes.js'
export { findTimers } from './findTimers.js'
export { keepChanges, moveChanges, planChanges } from './keepChanges.js'
export { correctCook, deleteCook, logCook, undoDeleteCook } from './log.js'
export {
  areNotesEdited,
  checkTasting,
  deleteTasting,
  draftNotes,
  draftTasting,
  isBlankOpinion,
  isNotesDraft,
  isTastingDraft,
  noteCook,
  readDay,
  saveTasting,
  skipNotes,
} from './notes.js'
export { planReminders } from './planReminders.js'
export { againstWritten, recallLastTime, sinceLastTime } from './remarks.js'
export { reminderTime } from './reminderTime.js'
export {
  abandonCook,
  findMissedOpenCook,
  findOpenSession,
  findSession,
  finishCook,
  finishedSessions,
  hasTick,
  recordCooked,
  recordTicks,
  startCook,
  tickedIds,
} from './sessions.js'
export { readSettings } from './settings.js'
export { stepInHand } from './steps.js'
export {
  addTime,
  formatCountdown,
  formatWait,
  hasRung,
  isPaused,
  isTimer,
  msLeft,
  pauseOrResume,
  restOfRange,
  startTimer,
} from './timers.js'
export { knownIngredients, readBatch, readChange, rowTexts, skipRow, typedAt } from './typing.js'
