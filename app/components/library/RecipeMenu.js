import { useStore } from '../../context/StoreContext'
import MenuButton from '../core/MenuButton'

/** `recipe` is a summary or a document. */
export default function RecipeMenu({ recipe, style }) {
  const { shelf } = useStore()
  const items = [
    { label: 'Duplicate', icon: 'content-copy', onPress: () => shelf.duplicate(recipe) },
    { label: 'Delete', icon: 'trash-can-outline', danger: true, onPress: () => shelf.remove(recipe) },
  ]
  return <MenuButton label={`More for ${recipe.title}`} title={recipe.title} items={items} style={style} />
}
