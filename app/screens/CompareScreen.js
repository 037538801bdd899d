import ComparisonView from '../components/compare/ComparisonView'
import Button from '../components/core/Button'
import EmptyState from '../components/core/EmptyState'
import RecipeLoader from '../components/core/RecipeLoader'
import Screen from '../components/core/Screen'
import { useStore } from '../context/StoreContext'
import { choosePair } from '../domain/compare'

export default function CompareScreen({ route, navigation }) {
  const { drafts } = useStore()
  const { recipeId, ...ids } = route.params

  function renderDocument(document) {
    const pair = choosePair(document, ids)
    if (pair) return <ComparisonView document={document} {...pair} onChoose={chosen => navigation.setParams(chosen)} />
    return (
      <Screen title='Compare' subtitle={document.title} scroll>
        <EmptyState
          icon='compare-horizontal'
          title='Nothing to compare yet'
          message='This recipe has one revision. Edit it and save, and every change will show here.'
        >
          <Button
            title='Edit the recipe'
            variant='primary'
            onPress={() => drafts.open({ recipeId, parentRevisionId: document.currentRevisionId })}
          />
        </EmptyState>
      </Screen>
    )
  }
  return <RecipeLoader recipeId={recipeId}>{renderDocument}</RecipeLoader>
}
