export { applyChanges, areChanges, changeOf, withoutChange, writtenRow } from './changes.js'
export { keepChanges, planChanges } from './keepChanges.js'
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
export { againstWritten, lastTimeOf, sinceLastTime } from './remarks.js'
export { reminderTime } from './reminderTime.js'
export {
  abandonCook,
  finishCook,
  finishedSessionsOf,
  hasTick,
  openSessionOf,
  recordCooked,
  recordTicks,
  sessionOf,
  startCook,
  ticksOf,
} from './sessions.js'
export { readSettings } from './settings.js'
export { pantryOf, readBatch, readChange, rowTexts, skipRow, typedAt } from './typing.js'
