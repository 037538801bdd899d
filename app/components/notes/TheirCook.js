import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'

import { useStore } from '../../context/StoreContext'
import { isBlankOpinion } from '../../domain/cooking'
import Button from '../core/Button'
import Stars from '../core/Stars'
import Text from '../core/Text'
import CounterNotes from '../jottings/CounterNotes'
import { CookPhotos } from '../photos/CookPhotos'
import { describeCook } from './describeCook'
import Tastings from './Tastings'

/** Someone else's cook, which can be read and tasted but not changed. */
export default observer(function TheirCook({ document, session, onLeave }) {
  const { notes, ownership, services, tastings } = useStore()
  const [form, setForm] = useState(null)
  useEffect(() => void tastings.adoptNotes(session), [tastings, session])
  return (
    <>
      <Text variant='small' tone='muted'>
        {describeCook(document, session, services.device).join(' · ')}
      </Text>
      {session.rating && <Stars rating={session.rating} size={24} />}
      <CounterNotes session={session} />
      {session.notes.trim() !== '' && <Text selectable>{session.notes}</Text>}
      {isBlankOpinion(session) && <Text tone='muted'>They wrote no notes and gave no rating.</Text>}
      <CookPhotos document={document} session={session} />
      <Tastings document={document} session={session} form={form} onForm={setForm} />
      <Button
        title={tastings.hasDraft(session) ? 'Finish your tasting' : 'Add your tasting'}
        icon='plus'
        variant='primary'
        onPress={() => setForm({})}
      />
      <Button
        title='Apply to new revision'
        icon='pencil-outline'
        onPress={() => notes.apply(document, session, onLeave)}
      />
      <Button title='This was me' variant='quiet' onPress={() => ownership.claimCook(document, session)} />
    </>
  )
})
