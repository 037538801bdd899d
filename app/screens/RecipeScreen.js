import RecipeLoader from '../components/core/RecipeLoader'
import RecipeView from '../components/recipe/RecipeView'
import { currentRevision, findRevision, linkedRevisionId } from '../domain/history'

export default function RecipeScreen({ route, navigation }) {
  const { recipeId, revisionId } = route.params
  return (
    <RecipeLoader recipeId={recipeId}>
      {document => (
        <RecipeView
          document={document}
          revision={findRevision(document, revisionId) ?? currentRevision(document)}
          onPick={id => navigation.setParams({ revisionId: linkedRevisionId(document, id) })}
        />
      )}
    </RecipeLoader>
  )
}
