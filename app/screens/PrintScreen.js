import RecipeLoader from '../components/core/RecipeLoader'
import PrintView from '../components/print/PrintView'
import { currentRevision, revisionOf } from '../domain/history'

export default function PrintScreen({ route }) {
  const { recipeId, revisionId } = route.params
  return (
    <RecipeLoader recipeId={recipeId}>
      {document => (
        <PrintView document={document} revision={revisionOf(document, revisionId) ?? currentRevision(document)} />
      )}
    </RecipeLoader>
  )
}
