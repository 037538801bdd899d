import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'

import Button from '../components/core/Button'
import RecipeLoader from '../components/core/RecipeLoader'
import Screen from '../components/core/Screen'
import Sheet from '../components/core/Sheet'
import { useLagging } from '../components/core/useLagging'
import CookFactsForm from '../components/notes/CookFactsForm'
import NotesForm from '../components/notes/NotesForm'
import SessionList from '../components/notes/SessionList'
import TheirCook from '../components/notes/TheirCook'
import { useStore } from '../context/StoreContext'
import { findSession } from '../domain/cooking'
import { isYours } from '../domain/files'
import { cookName, isFinished, testerOf } from '../domain/history'
import { layout } from '../style/layout'

export default function NotesScreen({ route: { params } }) {
  return (
    <RecipeLoader recipeId={params.recipeId}>
      {document => <Notes document={document} sessionId={params.sessionId} shownId={params.revisionId} />}
    </RecipeLoader>
  )
}

function Notes({ document, sessionId, shownId }) {
  const { navigator, notes } = useStore()
  const navigation = useNavigation()
  const [isLogging, setLogging] = useState(false)
  const session = findSession(document, sessionId)
  const found = Boolean(session) && isFinished(session)
  const isOwn = isYours(document, sessionId)
  const cookedBy = `Cooked by ${(found && cookName(session)) || 'someone else'}`
  const lost = useIsFocused() && Boolean(sessionId) && !found
  const listed = useLagging(document, found)
  const open = useCallback(id => navigation.setParams({ sessionId: id }), [navigation])
  const close = () => open(undefined)
  const log = async facts => {
    const loggedId = await notes.log(document.id, facts)
    if (!loggedId) return
    setLogging(false)
    open(loggedId)
  }
  const takeReply = () => {
    setLogging(false)
    navigator.navigate('Reply', { recipeId: document.id })
  }

  useEffect(() => {
    if (lost) notes.leaveLostCook()
  }, [notes, lost])

  return (
    <Screen
      title='Notes'
      subtitle={document.title}
      footer={<Button title='Log a past session' icon='plus' onPress={() => setLogging(true)} style={layout.fill} />}
    >
      <SessionList document={listed} onOpen={open} />
      <Sheet
        visible={found && isOwn}
        title={found && testerOf(session) ? cookedBy : 'How did it turn out?'}
        onClose={close}
      >
        <NotesForm key={sessionId} document={document} session={session} onSaved={close} />
      </Sheet>
      <Sheet visible={found && !isOwn} title={cookedBy} onClose={close}>
        <TheirCook key={sessionId} document={document} session={session} onLeave={close} />
      </Sheet>
      <Sheet visible={isLogging} title='Log a past session' onClose={() => setLogging(false)}>
        <CookFactsForm document={document} shownId={shownId} action='Log session' onSubmit={log} />
        <Button title='Take in a tester’s reply' icon='content-paste' variant='quiet' onPress={takeReply} />
      </Sheet>
    </Screen>
  )
}
