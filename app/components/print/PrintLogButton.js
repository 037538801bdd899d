import { useStore } from '../../context/StoreContext'
import IconButton from '../core/IconButton'

/**
 * Opens a recipe's development log on the revisions that a screen shows. `scope` and `person` are as for
 * `gatherLog`, and `revisionIds` are any that were ticked, with commas between.
 */
export default function PrintLogButton({ document, scope, revisionIds, person }) {
  const { navigator } = useStore()
  const params = { recipeId: document.id, scope, ...(revisionIds && { revisionIds }), ...(person && { person }) }
  return (
    <IconButton
      icon='printer-outline'
      label='Print the development log'
      onPress={() => navigator.navigate('LogPrint', params)}
    />
  )
}
