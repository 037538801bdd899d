import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { cookScore, cookedAt, furtherTastings, listTastings } from '../../domain/history'
import { formatDate } from '../../domain/words'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Icon from '../core/Icon'
import Stars, { ratingLabel } from '../core/Stars'
import { useKeyboardState } from '../core/keyboard'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import IdeasAtHand from '../ideas/IdeasAtHand'
import { describeTasting } from '../notes/describeCook'
import Tasting from '../notes/Tasting'

function Said({ session }) {
  const { device } = useStore().services
  if (furtherTastings(session).length) {
    return listTastings(session).map(tasting => (
      <Tasting key={tasting.id} tasting={tasting} caption={describeTasting(tasting, device)} selectable />
    ))
  }
  return (
    <Text variant='small' selectable>
      {session.notes || 'Nothing was written down.'}
    </Text>
  )
}

function Toggle({ session, open, onPress }) {
  const { device } = useStore().services
  const title = session ? `Notes from ${formatDate(cookedAt(session), device.locale)}` : 'To try next'
  const score = session && cookScore(session)
  return (
    <Touchable
      label={score ? `${title}, ${ratingLabel(score, device.decimalMark)}` : title}
      aria-expanded={open}
      onPress={onPress}
      style={layout.row}
    >
      <Text variant='label' style={layout.fill}>
        {title}
      </Text>
      {score && <Stars rating={score} />}
      <Icon name={open ? 'chevron-up' : 'chevron-down'} tone='ink' />
    </Touchable>
  )
}

/** The `ideas` to try and any cook's notes, kept in sight while editing: `beside` the form, or pinned above it. */
export default function NotesAlongside({ session, ideas, beside }) {
  const [open, setOpen] = useState(true)
  const typing = useKeyboardState(keyboard => keyboard.isVisible)
  const above = typing ? styles.some : styles.most
  return (
    <View style={[styles.panel, beside ? styles.beside : open && above]}>
      {/* The title scrolls too: at large text it would leave the notes one line. */}
      <ScrollView tabIndex={0} keyboardShouldPersistTaps='handled'>
        <Toggle session={session} open={open} onPress={() => setOpen(!open)} />
        {open && (
          <View style={styles.notes}>
            {session && <Said session={session} />}
            <IdeasAtHand ideas={ideas} isHeaded={Boolean(session)} />
          </View>
        )}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.md, backgroundColor: colors.changedTint },
  most: { maxHeight: '28%' },
  some: { maxHeight: '17%' },
  beside: { alignSelf: 'flex-start', width: 260, maxHeight: '90%', margin: space.lg, borderRadius: radius.card },
  notes: { gap: space.sm, paddingBottom: space.md },
})
