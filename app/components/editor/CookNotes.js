import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { formatDate, revisionLabel, revisionOf } from '../../domain'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Icon from '../core/Icon'
import Stars from '../core/Stars'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

/** A cook's notes, kept in sight while editing: `beside` the form, or pinned above it. */
export default function CookNotes({ document, session, beside }) {
  const [open, setOpen] = useState(true)
  const title = `Notes on ${revisionLabel(revisionOf(document, session.revisionId))}`
  return (
    <View style={[styles.panel, beside ? styles.beside : open && styles.above]}>
      <Touchable label={title} aria-expanded={open} onPress={() => setOpen(!open)} style={layout.row}>
        <Text variant='label' style={layout.fill}>
          {title} · {formatDate(session.finishedAt ?? session.startedAt)}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone='ink' />
      </Touchable>
      {open && (
        <ScrollView tabIndex={0} contentContainerStyle={styles.notes}>
          {session.rating && <Stars rating={session.rating} />}
          <Text variant='small' selectable>
            {session.notes || 'Nothing was written down.'}
          </Text>
        </ScrollView>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.md, backgroundColor: colors.changedTint },
  above: { maxHeight: '28%' },
  beside: { alignSelf: 'flex-start', width: 260, maxHeight: '90%', margin: space.lg, borderRadius: radius.card },
  notes: { gap: space.xs, paddingBottom: space.md },
})
