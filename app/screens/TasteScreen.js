import EmptyState from '../components/core/EmptyState'
import RecipeLoader from '../components/core/RecipeLoader'
import Screen from '../components/core/Screen'
import BakeResults from '../components/versions/BakeResults'
import { PanelForm, PlateLabels } from '../components/versions/Panel'
import { useStore } from '../context/StoreContext'
import { cookedTogether, findSession } from '../domain/cooking'

/** Tastes the versions of one bake together. The route names any one of its cooks. */
export default function TasteScreen({ route: { params } }) {
  const { panels } = useStore()
  return (
    <RecipeLoader recipeId={params.recipeId}>
      {document => {
        const session = findSession(document, params.sessionId)
        const cooks = session ? cookedTogether(document, session) : []
        if (!cooks.length) {
          return (
            <Screen title={document.title}>
              <EmptyState
                icon='pot-steam-outline'
                title='Nothing to taste together'
                message='These versions are no longer here. Rate what is left in Notes.'
              />
            </Screen>
          )
        }
        const panel = panels.of(cooks)
        const Stage = !panel ? BakeResults : panel.stage === 'labelling' ? PlateLabels : PanelForm
        return <Stage {...{ document, cooks, panel }} />
      }}
    </RecipeLoader>
  )
}
