import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import RecipeLoader from '../components/core/RecipeLoader'
import Screen from '../components/core/Screen'
import Sheet from '../components/core/Sheet'
import NotesForm from '../components/notes/NotesForm'
import SessionList from '../components/notes/SessionList'
import { useStore } from '../context/StoreContext'
import { sessionOf } from '../domain/cooking'
import { isFinished } from '../domain/history'

export default function NotesScreen({ route: { params } }) {
  return (
    <RecipeLoader recipeId={params.recipeId}>
      {document => <Notes document={document} sessionId={params.sessionId} />}
    </RecipeLoader>
  )
}

function Notes({ document, sessionId }) {
  const { notes } = useStore()
  const navigation = useNavigation()
  const session = sessionOf(document, sessionId)
  const found = Boolean(session) && isFinished(session)
  const lost = useIsFocused() && Boolean(sessionId) && !found
  const open = id => navigation.setParams({ sessionId: id })
  const close = () => open(undefined)

  useEffect(() => {
    if (lost) notes.leaveLostCook()
  }, [notes, lost])

  return (
    <Screen title='Notes' subtitle={document.title}>
      <SessionList document={document} onOpen={open} />
      <Sheet visible={found} title='How did it turn out?' onClose={close}>
        <NotesForm document={document} session={session} onSaved={close} />
      </Sheet>
    </Screen>
  )
}
