import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { revisionLabel, revisionOf } from '../../domain/history'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Icon from '../core/Icon'
import Stars, { ratingLabel } from '../core/Stars'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

/** A cook's notes, kept in sight while editing: `beside` the form, or pinned above it. */
export default function NotesAlongside({ document, session, beside }) {
  const [open, setOpen] = useState(true)
  const typing = useKeyboardState(keyboard => keyboard.isVisible)
  const title = `Notes on ${revisionLabel(revisionOf(document, session.revisionId))}`
  return (
    <View style={[styles.panel, beside ? styles.beside : open && (typing ? styles.aboveKeyboard : styles.above)]}>
      <Touchable
        label={session.rating ? `${title}, ${ratingLabel(session.rating)}` : title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={layout.row}
      >
        <Text variant='label' style={layout.fill}>
          {title}
        </Text>
        {session.rating && <Stars rating={session.rating} />}
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone='ink' />
      </Touchable>
      {open && (
        <ScrollView tabIndex={0} contentContainerStyle={styles.notes}>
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
  aboveKeyboard: { maxHeight: '17%' },
  beside: { alignSelf: 'flex-start', width: 260, maxHeight: '90%', margin: space.lg, borderRadius: radius.card },
  notes: { paddingBottom: space.md },
})
