import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { cookScore, findRevision, furtherTastings, listTastings, revisionLabel } from '../../domain/history'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Icon from '../core/Icon'
import Stars, { ratingLabel } from '../core/Stars'
import { useKeyboardState } from '../core/keyboard'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import { describeTasting } from '../notes/describeCook'
import Tasting from '../notes/Tasting'

/** A cook's notes and tastings, kept in sight while editing: `beside` the form, or pinned above it. */
export default function NotesAlongside({ document, session, beside }) {
  const { device } = useStore().services
  const [open, setOpen] = useState(true)
  const typing = useKeyboardState(keyboard => keyboard.isVisible)
  const title = `Notes on ${revisionLabel(findRevision(document, session.revisionId))}`
  const score = cookScore(session)
  const further = furtherTastings(session)
  return (
    <View style={[styles.panel, beside ? styles.beside : open && (typing ? styles.aboveKeyboard : styles.above)]}>
      <Touchable
        label={score ? `${title}, ${ratingLabel(score, device.decimalMark)}` : title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={layout.row}
      >
        <Text variant='label' style={layout.fill}>
          {title}
        </Text>
        {score && <Stars rating={score} />}
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone='ink' />
      </Touchable>
      {open && (
        <ScrollView tabIndex={0} contentContainerStyle={styles.notes}>
          {further.length > 0 ? (
            listTastings(session).map(tasting => (
              <Tasting key={tasting.id} tasting={tasting} caption={describeTasting(tasting, device)} selectable />
            ))
          ) : (
            <Text variant='small' selectable>
              {session.notes || 'Nothing was written down.'}
            </Text>
          )}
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
  notes: { gap: space.sm, paddingBottom: space.md },
})
