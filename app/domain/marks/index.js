export {
  allSessionsOf,
  authorsIn,
  furtherTastingsOf,
  isDeleted,
  markDeleted,
  opinionsOf,
  recordedAt,
  withCorrections,
  withoutOpinions,
  withSessions,
} from './cookMarks.js'
export { isId, isScale, isSound, MARK_LIMITS, paragraphsOf, UUID } from './kinds.js'
export {
  changedMarks,
  joinMarks,
  markOf,
  marksOf,
  seenOf,
  setMark,
  setMarks,
  versionsOf,
  withMarksOf,
  withNewIds,
} from './marks.js'
export { fingerprintOf } from './versions.js'
