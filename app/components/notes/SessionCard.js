import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Card from '../core/Card'
import Stars, { ratingLabel } from '../core/Stars'
import Tag from '../core/Tag'
import Text from '../core/Text'
import { describeCook } from './describeCook'

// More than three lines can show; a screen reader gets the rest in the form.
const EXCERPT = 400

export default observer(function SessionCard({ document, session, onOpen }) {
  const { notes, services } = useStore()
  const [when, ...facts] = describeCook(document, session, services.device)
  const status = notes.hasDraft(session) ? 'Unsaved changes' : session.state === 'awaiting_notes' && 'Awaiting notes'
  const excerpt = session.notes.trim().slice(0, EXCERPT)
  const label = [when, ...facts, session.rating && ratingLabel(session.rating), status, excerpt]
    .filter(Boolean)
    .join(', ')
  return (
    <Card label={label} onPress={() => onOpen(session.id)} style={styles.card}>
      <Text variant='heading'>{when}</Text>
      <View style={layout.wrap}>
        {facts.map((fact, index) => (
          <Tag key={index} title={fact} />
        ))}
        {session.rating && <Stars rating={session.rating} size={18} />}
        {status && <Tag title={status} icon='pencil-outline' highlighted />}
      </View>
      {excerpt ? <Text numberOfLines={3}>{excerpt}</Text> : null}
    </Card>
  )
})

const styles = StyleSheet.create({ card: { gap: space.sm, marginBottom: space.gap } })
