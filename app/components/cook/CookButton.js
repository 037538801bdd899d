import { useStore } from '../../context/StoreContext'
import Button from '../core/Button'

/** Starts or resumes a cook. */
export default function CookButton({ recipeId, revisionId, ...props }) {
  const { cooking } = useStore()
  return (
    <Button
      title='Cook'
      icon='pot-steam-outline'
      variant='primary'
      onPress={() => cooking.begin(recipeId, revisionId)}
      {...props}
    />
  )
}
