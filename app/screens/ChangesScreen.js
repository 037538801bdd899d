import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import CookRows from '../components/cook/CookRows'
import KeepChoice, { useChangePlan } from '../components/cook/KeepChoice'
import Button from '../components/core/Button'
import EmptyState from '../components/core/EmptyState'
import RecipeLoader from '../components/core/RecipeLoader'
import Screen from '../components/core/Screen'
import Sheet from '../components/core/Sheet'
import { useStore } from '../context/StoreContext'
import { formatFactor } from '../domain/amounts'
import { findSession } from '../domain/cooking'
import { isYours } from '../domain/files'
import { cookedAt, cookedScale, findRevision, isFinished, revisionLabel } from '../domain/history'
import { formatDate } from '../domain/words'
import { layout } from '../style/layout'

/** Says afterwards what was done differently in a finished cook. */
export default function ChangesScreen({ route }) {
  const { recipeId, sessionId } = route.params
  return (
    <RecipeLoader recipeId={recipeId}>
      {document => {
        const session = findSession(document, sessionId)
        if (session && isFinished(session) && isYours(document, sessionId)) {
          return <Changes document={document} session={session} />
        }
        return (
          <Screen title={document.title}>
            <EmptyState
              icon='pot-steam-outline'
              title='No such cook'
              message='Go back, and pick one of yours in Notes.'
            />
          </Screen>
        )
      }}
    </RecipeLoader>
  )
}

const Changes = observer(function Changes({ document, session }) {
  const { changes, services } = useStore()
  const { locale, decimalMark } = services.device
  const [isSaving, setSaving] = useState(false)
  const [asCurrent, setAsCurrent] = useState(false)
  const plan = useChangePlan(document, session)
  const revision = findRevision(document, session.revisionId)
  const scale = cookedScale(session)
  const cooked = `${revisionLabel(revision)}${scale === 1 ? '' : ` ${formatFactor(scale, decimalMark)}`}`
  const footer = (
    <Button
      title='Save changes'
      variant='primary'
      disabled={!plan}
      onPress={() => setSaving(true)}
      style={layout.fill}
    />
  )
  return (
    <Screen
      title='What was different?'
      subtitle={`Cooked ${cooked} · ${formatDate(cookedAt(session), locale)}`}
      footer={footer}
    >
      <CookRows revision={revision} session={session} isChanging />
      {plan && (
        <Sheet visible={isSaving} title='Keep the changes' onClose={() => setSaving(false)}>
          <KeepChoice plan={plan} scale={scale} asCurrent={asCurrent} onChange={setAsCurrent} />
          <Button title='Save' variant='primary' onPress={() => changes.saveAfterwards(session, asCurrent)} />
        </Sheet>
      )}
    </Screen>
  )
})
