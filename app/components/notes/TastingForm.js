import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { checkTasting } from '../../domain/cooking'
import { MARK_LIMITS } from '../../domain/history'
import { layout } from '../../style/layout'
import Button from '../core/Button'
import DateField from '../core/DateField'
import Field from '../core/Field'
import Text from '../core/Text'
import OpinionFields from './OpinionFields'

/** A further tasting of a cook: a new one, unless `tastingId` names it. */
export default observer(function TastingForm({ session, tastingId, onDone }) {
  const { services, tastings } = useStore()
  const [untouched] = useState(() => tastings.begin(session, tastingId))
  const [wasTried, setTried] = useState(false)
  const draft = tastings.draftOf(session, tastingId) ?? untouched
  const problems = wasTried ? checkTasting(draft, session, services.now()).problems : {}
  const edit = changes => tastings.edit(session, tastingId, { ...draft, ...changes })
  const save = async () => {
    if (await tastings.save(session, tastingId, draft)) onDone()
    else setTried(true)
  }
  return (
    <>
      <Text variant='small' tone='muted'>
        A tasting is a further opinion: someone else’s, or yours on another day.
      </Text>
      <Field
        label='Who tasted it'
        autoCapitalize='words'
        maxLength={MARK_LIMITS.name}
        value={draft.name}
        onChangeText={name => edit({ name })}
      />
      <DateField label='Tasted on' value={draft.day} error={problems.day} onChange={day => edit({ day })} />
      <OpinionFields draft={draft} savedNotes={untouched.notes} error={problems.notes} onChange={edit} />
      <Button title='Save tasting' variant='primary' onPress={save} />
      {/* Always there, so that the sheet doesn't jump at the first keystroke. */}
      <View style={styles.lesser}>
        <Button
          title='Discard'
          label='Discard changes'
          variant='quiet'
          disabled={!tastings.hasDraft(session, tastingId)}
          onPress={async () => (await tastings.askToDiscard(session, tastingId)) && onDone()}
        />
        {draft.rating && <Button title='Clear rating' variant='quiet' onPress={() => edit({ rating: null })} />}
        {tastingId && (
          <Button
            title='Delete tasting'
            variant='quiet'
            onPress={async () => (await tastings.remove(session, tastingId)) && onDone()}
          />
        )}
      </View>
    </>
  )
})

const styles = StyleSheet.create({ lesser: { ...layout.wrap, justifyContent: 'space-around' } })
