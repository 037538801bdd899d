import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'

import Loading from '../components/core/Loading'
import Screen from '../components/core/Screen'
import DraftEditor from '../components/editor/DraftEditor'
import { useStore } from '../context/StoreContext'

export default observer(function EditorScreen({ route }) {
  const { drafts } = useStore()
  const { params = {} } = route
  const draft = drafts.get(params.recipeId)
  const missing = !draft

  useEffect(() => {
    if (missing) drafts.attach(route.params ?? {})
  }, [drafts, missing, route.params])

  useEffect(() => () => draft && drafts.release(draft), [drafts, draft])

  if (draft) return <DraftEditor key={draft.key} draft={draft} />
  return (
    <Screen title='Edit recipe'>
      <Loading label='Opening the draft' />
    </Screen>
  )
})
