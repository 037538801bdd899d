import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import {
  isSummaryEdited,
  listTastings,
  revisionAuthor,
  revisionLabel,
  revisionSummary,
  tallyForTry,
} from '../../domain/history'
import { formatDate, isolate, sayCount } from '../../domain/words'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Icon from '../core/Icon'
import Sheet from '../core/Sheet'
import Stars, { ratingLabel } from '../core/Stars'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import CookNotes from '../history/CookNotes'
import { describeOrigin } from '../notes/describeCook'

// Longer summaries are cut to two lines until pressed, so that the changes stay in sight.
const SHORT_SUMMARY = 32

/** A revision's rating, which opens what was said of its cooks: half a phone's width is too narrow to read in. */
function Verdict({ document, revision }) {
  const { decimalMark } = useStore().services.device
  const [isOpen, setOpen] = useState(false)
  const { sessions, ratings, average } = tallyForTry(document, revision.id)
  if (!sessions.some(session => listTastings(session).length)) return null
  const count = [average ? sayCount(ratings.length, 'session') : 'Not rated', describeOrigin(document, revision)]
  const caption = count.filter(Boolean).join(', ')
  const title = `Notes on ${revisionLabel(revision)}`
  return (
    <>
      <Touchable
        label={[title, average && ratingLabel(average, decimalMark), caption].filter(Boolean).join(', ')}
        aria-haspopup='dialog'
        onPress={() => setOpen(true)}
      >
        <View style={styles.line}>
          {average && <Stars rating={average} size={14} />}
          <Text variant='caption' tone='muted' style={styles.facts}>
            {caption}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant='label' tone='accent'>
            Notes
          </Text>
          <Icon name='chevron-right' size={16} tone='accent' />
        </View>
      </Touchable>
      <Sheet visible={isOpen} title={title} onClose={() => setOpen(false)}>
        <CookNotes sessions={sessions} document={document} revisionId={revision.id} />
      </Sheet>
    </>
  )
}

/** A revision's summary, date, author, rating and notes. */
export default function RevisionFacts({ document, revision }) {
  const author = revisionAuthor(document, revision)
  const { locale } = useStore().services.device
  const [isWhole, setWhole] = useState(false)
  const summary = revisionSummary(document, revision)
  const isLong = summary.length > SHORT_SUMMARY
  const Frame = isLong ? Touchable : View
  return (
    <View style={styles.facts}>
      <Frame {...(isLong && { 'aria-expanded': isWhole, onPress: () => setWhole(!isWhole) })}>
        <Text
          variant={summary ? 'label' : 'small'}
          tone={summary ? 'ink' : 'muted'}
          numberOfLines={isLong && !isWhole ? 2 : undefined}
        >
          {summary || 'No summary'}
        </Text>
        <Text variant='caption' tone='muted'>
          {formatDate(revision.createdAt, locale)}
          {author && ` · ${isolate(author)}`}
          {isSummaryEdited(document, revision) && ' · summary edited'}
        </Text>
      </Frame>
      <Verdict document={document} revision={revision} />
    </View>
  )
}

const styles = StyleSheet.create({
  facts: { flexShrink: 1 },
  line: { ...layout.wrap, rowGap: 0, columnGap: space.xs },
})
