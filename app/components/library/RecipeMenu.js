import { useStore } from '../../context/StoreContext'
import MenuButton from '../core/MenuButton'

/** `recipe` is a summary or a document. `firstItems` come before the recipe's own. */
export default function RecipeMenu({ recipe, firstItems = [], style }) {
  const { navigator, shelf } = useStore()
  const items = [
    ...firstItems,
    {
      heading: firstItems.length ? 'The whole recipe' : null,
      label: 'Photos and cover',
      icon: 'image-outline',
      onPress: () => navigator.navigate('Photos', { recipeId: recipe.id }),
    },
    { label: 'Duplicate', icon: 'content-copy', onPress: () => shelf.duplicate(recipe) },
    { label: 'Delete', icon: 'trash-can-outline', danger: true, onPress: () => shelf.remove(recipe) },
  ]
  return <MenuButton label={`More for ${recipe.title}`} title={recipe.title} items={items} style={style} />
}
