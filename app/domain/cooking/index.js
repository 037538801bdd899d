export { areNotesEdited, draftNotes, isNotesDraft, noteCook } from './notes.js'
export { planReminders } from './planReminders.js'
export { reminderTime } from './reminderTime.js'
export {
  abandonCook,
  cookedAt,
  finishCook,
  finishedSessionsOf,
  openSessionOf,
  recordTicks,
  sessionOf,
  startCook,
} from './sessions.js'
export { readSettings } from './settings.js'
export { hasTick, ticksOf } from './ticks.js'
