import RecipeLoader from '../components/core/RecipeLoader'
import RecipeView from '../components/recipe/RecipeView'
import { currentRevision, revisionOf } from '../domain'

export default function RecipeScreen({ route, navigation }) {
  const { recipeId, revisionId } = route.params
  return (
    <RecipeLoader recipeId={recipeId}>
      {document => (
        <RecipeView
          document={document}
          revision={revisionOf(document, revisionId) ?? currentRevision(document)}
          // Without a revision in the route, the screen follows whichever is current.
          onPick={id => navigation.setParams({ revisionId: id === document.currentRevisionId ? undefined : id })}
        />
      )}
    </RecipeLoader>
  )
}
