import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { revisionAuthor, revisionLabel } from '../../domain/history'
import { layout } from '../../style/layout'
import Text from '../core/Text'
import { byline } from './byline'

/** A revision's number, date and author, with its children (tags) beside them. */
export default function RevisionHeading({ document, revision, children, style }) {
  const { locale } = useStore().services.device
  return (
    <View style={[layout.wrap, styles.heading, style]}>
      <Text variant='heading'>{revisionLabel(revision)}</Text>
      <Text variant='caption' tone='muted' style={styles.byline}>
        {byline(revision.createdAt, revisionAuthor(document, revision), locale)}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ heading: { rowGap: 2 }, byline: { flexShrink: 1 } })
