import { cookedAt, revisionLabel, revisionOf } from '../../domain/history'
import { formatDateTime } from '../../domain/text'

/** The phrases that tell one cook from another: when, from which revision and, if known, by whom. */
export const describeCook = (document, session, locale) =>
  [
    formatDateTime(cookedAt(session), locale),
    revisionLabel(revisionOf(document, session.revisionId)),
    session.authorLabel,
  ].filter(Boolean)
