import CookView from '../components/cook/CookView'
import OpenCook from '../components/cook/OpenCook'
import SideBySideView from '../components/versions/SideBySideView'
import { useStore } from '../context/StoreContext'

export default function CookScreen({ route }) {
  const { versions } = useStore()
  return (
    <OpenCook recipeId={route.params.recipeId}>
      {cook => (versions.of(cook.session).length ? <SideBySideView {...cook} /> : <CookView {...cook} />)}
    </OpenCook>
  )
}
