import { revisionAuthor, revisionLabel } from '../../domain/history'
import { formatDate } from '../../domain/words'

/** "3 Mar 2025 · Home", for a revision or a cook. */
export const byline = (when, authorLabel, locale) => [formatDate(when, locale), authorLabel].filter(Boolean).join(' · ')

/** "r4 by Home", or "r4". */
export const credit = (document, revision) =>
  [revisionLabel(revision), revisionAuthor(document, revision)].filter(Boolean).join(' by ')
