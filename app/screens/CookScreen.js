import { observer } from 'mobx-react-lite'

import CookView from '../components/cook/CookView'
import NoCooks from '../components/cook/NoCooks'
import RecipeLoader from '../components/core/RecipeLoader'
import Screen from '../components/core/Screen'
import { useStore } from '../context/StoreContext'

export default function CookScreen({ route }) {
  return <RecipeLoader recipeId={route.params.recipeId}>{document => <Cook document={document} />}</RecipeLoader>
}

const Cook = observer(function Cook({ document }) {
  const session = useStore().cooking.sessionOf(document)
  if (session) return <CookView document={document} session={session} />
  return (
    <Screen title={document.title}>
      <NoCooks document={document} title='Nothing on the stove' message='You aren’t cooking this recipe just now.' />
    </Screen>
  )
})
