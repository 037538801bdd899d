import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { describeRow, speakRow } from '../../domain/compare'
import { revisionLabel, revisionSummary } from '../../domain/history'
import { compareChapter, remarksOn } from '../../domain/tries'
import { space } from '../../style/tokens'
import RowCard from '../compare/RowCard'
import Card from '../core/Card'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import CookNotes from './CookNotes'
import RevisionHeading from './RevisionHeading'

/** One revision's change to the row, and the cooks made while it stayed that way. */
export default function StoryChapter({ document, list, chapter, display }) {
  const { history } = useStore()
  const { revision, cooks } = chapter
  const change = compareChapter(list, chapter)
  const summary = revisionSummary(document, revision)
  const line = describeRow(list, change, display)
  const remarks = remarksOn(document, list, chapter, display)
  const speech = [revisionLabel(revision), summary, speakRow(list, change, display), ...remarks]
  return (
    <Card style={styles.card}>
      <Touchable
        label={speech.filter(Boolean).join(', ')}
        accessibilityHint='Opens this revision'
        onPress={() => history.show(document, revision)}
        style={styles.words}
      >
        <RevisionHeading document={document} revision={revision} />
        {summary !== '' && <Text variant='small'>{summary}</Text>}
        <RowCard line={{ ...line, remarks: [...line.remarks, ...remarks] }} />
      </Touchable>
      <CookNotes sessions={cooks.sessions} document={document} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.sm, marginBottom: space.gap, padding: space.md },
  words: { gap: space.xs },
})
