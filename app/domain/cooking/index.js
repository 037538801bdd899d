export { applyChanges, areChanges, findChange, problemWith, withChange, withoutChange, writtenRow } from './changes.js'
export { findTimers } from './findTimers.js'
export {
  closeLoop,
  decideChanges,
  findFollowed,
  findOpenOffer,
  isUndecided,
  markDecided,
  offerChanges,
  withKept,
} from './decide.js'
export { checkIdea, deleteIdea, ideasInNotes, listIdeas, openIdeas, saveIdeas, tickIdeas } from './ideas.js'
export { moveChanges, recordChanges } from './recordChanges.js'
export { correctCook, deleteCook, findOwnTry, logCook, undoDeleteCook } from './log.js'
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
  readCookDay,
  saveTasting,
  skipNotes,
} from './notes.js'
export { planReminders } from './planReminders.js'
export { againstWritten, findLastCooks, recallLastTime, sinceLastTime } from './remarks.js'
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
  sessionsByCook,
  cookedBy,
  startCook,
  tickedIds,
  whoCooked,
} from './sessions.js'
export { captionJottings, checkJotting, deleteJotting, listJottings, saveJotting } from './jottings.js'
export {
  findReading,
  inUnitOf,
  latestReadings,
  listReadings,
  saveReadings,
  sayReadings,
  spellReading,
} from './readings.js'
export { readingFields, readReadingFields } from './readingsForm.js'
export { readSettings } from './settings.js'
export { findTimeToRecord, neededFor, stepInHand } from './steps.js'
export { formHeading, listTestSheets, questionsOf, sendOut, sheetCode, takeReply, TEST_FORM } from './testSheets.js'
export {
  addTime,
  formatCountdown,
  formatWait,
  hasRung,
  isPaused,
  isTimer,
  msLeft,
  pauseOrResume,
  readWait,
  restOfRange,
  sayRung,
  sayTimerPlace,
  startTimer,
} from './timers.js'
export { knownIngredients, knownWeights, readBatch, readChange, rowTexts, skipRow } from './typing.js'
export { changesBetween, keepCooked, keepUsed, listUsed, typedAt, withAmountUsed } from './usedAmounts.js'
export {
  areVersions,
  assignToVersion,
  finishVersions,
  LETTERS,
  lineUpVersions,
  narrowToVersion,
  sharedByVersions,
  versionAsCook,
  versionReadingId,
} from './versions.js'
export {
  addTaster,
  bakeOf,
  cookedTogether,
  hasOpinions,
  isPanel,
  isPanelSaved,
  listVerdicts,
  oncePerBake,
  savePanel,
  sayBake,
  sayPreference,
  servingsFor,
  startPanel,
  tiedForBest,
} from './bakes.js'
