import { observer } from 'mobx-react-lite'

import { useStore } from '../../context/StoreContext'
import Button from '../core/Button'

/** Starts or resumes a cook. Starting writes the recipe's file, which can be felt when its history is long. */
export default observer(function CookButton({ recipeId, revisionId, ...props }) {
  const { cooking } = useStore()
  return (
    <Button
      title='Cook'
      icon='pot-steam-outline'
      variant='primary'
      busy={cooking.isStarting}
      onPress={() => cooking.begin(recipeId, revisionId)}
      {...props}
    />
  )
})
