import { useLayoutEffect, useRef } from 'react'

import RecipeLoader from '../components/core/RecipeLoader'
import RecipeView from '../components/recipe/RecipeView'
import { currentRevision, findHomeLine, findRevision, linkedRevisionId } from '../domain/history'

export default function RecipeScreen({ route, navigation }) {
  const { recipeId, revisionId } = route.params
  return (
    <RecipeLoader recipeId={recipeId}>{document => <Shown {...{ document, revisionId, navigation }} />}</RecipeLoader>
  )
}

function Shown({ document, revisionId, navigation }) {
  const linked = findRevision(document, revisionId)
  const latestId = linked && findHomeLine(document, linked.id).current.id
  const seenAsLatest = useRef(null)

  // A variation's link names a revision, so it must move on when the variation does, as with a change kept in Notes.
  useLayoutEffect(() => {
    if (latestId && latestId !== revisionId && seenAsLatest.current === revisionId)
      navigation.setParams({ revisionId: linkedRevisionId(document, latestId) })
    seenAsLatest.current = latestId === revisionId ? revisionId : null
  }, [document, latestId, navigation, revisionId])

  return (
    <RecipeView
      document={document}
      revision={linked ?? currentRevision(document)}
      onPick={id => navigation.setParams({ revisionId: linkedRevisionId(document, id) })}
    />
  )
}
