import { observer } from 'mobx-react-lite'

import CookRows from '../components/cook/CookRows'
import Button from '../components/core/Button'
import EmptyState from '../components/core/EmptyState'
import RecipeLoader from '../components/core/RecipeLoader'
import Screen from '../components/core/Screen'
import { useStore } from '../context/StoreContext'
import { formatFactor } from '../domain/amounts'
import { findSession } from '../domain/cooking'
import { isYours } from '../domain/files'
import { cookedAt, cookedScale, findRevision, isFinished } from '../domain/history'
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
              title='No such session'
              message='Go back, and pick one of yours in Notes.'
            />
          </Screen>
        )
      }}
    </RecipeLoader>
  )
}

const Changes = observer(function Changes({ document, session }) {
  const { changes, decisions, notes, services } = useStore()
  const { locale, decimalMark } = services.device
  const revision = findRevision(document, session.revisionId)
  const scale = cookedScale(session)
  const facts = [`Cooked ${formatDate(cookedAt(session), locale)}`, scale !== 1 && formatFactor(scale, decimalMark)]
  // Notes that are still being written bring the question when they are saved.
  const save = async () =>
    (await changes.saveAfterwards(session)) && !notes.hasDraft(session) && decisions.followRating(session)
  const footer = (
    <Button
      title='Save changes'
      variant='primary'
      disabled={!changes.of(session).length}
      onPress={save}
      style={layout.fill}
    />
  )
  return (
    <Screen title='What was different?' subtitle={facts.filter(Boolean).join(' · ')} footer={footer}>
      <CookRows revision={revision} session={session} isChanging />
    </Screen>
  )
})
