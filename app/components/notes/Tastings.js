import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { isYours } from '../../domain/files'
import { furtherTastings } from '../../domain/history'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import Card from '../core/Card'
import Sheet from '../core/Sheet'
import Tag from '../core/Tag'
import { describeTasting } from './describeCook'
import Tasting from './Tasting'
import TastingForm from './TastingForm'

const AT_A_TIME = 20

/** A cook's further tastings, and the `form` that is open: `{ tastingId }`, or `{}` for a new one. */
export default observer(function Tastings({ document, session, form, onForm }) {
  const { ownership, services, tastings } = useStore()
  const [shownCount, setShownCount] = useState(AT_A_TIME)
  const all = furtherTastings(session)
  const close = () => onForm(null)
  return (
    <>
      {all.slice(0, shownCount).map(tasting => {
        const caption = describeTasting(tasting, services.device)
        const [title, onPress] = isYours(document, tasting.id)
          ? ['Edit', () => onForm({ tastingId: tasting.id })]
          : ['This was me', () => ownership.claim(document.id, [tasting.id])]
        return (
          <Card key={tasting.id} style={styles.card}>
            <Tasting tasting={tasting} caption={caption} selectable />
            <View style={styles.actions}>
              {tastings.hasDraft(session, tasting.id) && <Tag title='Unsaved changes' highlighted />}
              <Button title={title} label={`${title}: ${caption}`} variant='quiet' onPress={onPress} />
            </View>
          </Card>
        )
      })}
      {all.length > shownCount && (
        <Button title='Show more tastings' variant='quiet' onPress={() => setShownCount(shownCount + AT_A_TIME)} />
      )}
      <Sheet visible={Boolean(form)} title={form?.tastingId ? 'Edit tasting' : 'New tasting'} onClose={close}>
        <TastingForm session={session} tastingId={form?.tastingId} onDone={close} />
      </Sheet>
    </>
  )
})

const styles = StyleSheet.create({
  card: { padding: space.md, paddingBottom: 0 },
  actions: { ...layout.wrap, justifyContent: 'flex-end', marginTop: -space.sm, marginRight: -space.sm },
})
