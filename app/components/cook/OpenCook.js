import { useStore } from '../../context/StoreContext'
import RecipeLoader from '../core/RecipeLoader'
import Screen from '../core/Screen'
import NoCooks from './NoCooks'

/** Calls `children` with the `{ document, session }` of a recipe's open cook, or says that there is none. */
export default function OpenCook({ recipeId, children }) {
  const { cooking } = useStore()
  return (
    <RecipeLoader recipeId={recipeId}>
      {document => {
        const session = cooking.sessionOf(document)
        if (session) return children({ document, session })
        return (
          <Screen title={document.title}>
            <NoCooks
              document={document}
              title='Nothing on the stove'
              message='You aren’t cooking this recipe just now.'
            />
          </Screen>
        )
      }}
    </RecipeLoader>
  )
}
