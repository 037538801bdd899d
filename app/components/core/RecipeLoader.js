import { useIsFocused } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'

import { useStore } from '../../context/StoreContext'
import Loading from './Loading'
import { useLagging } from './useLagging'

// Apart from the loader, so that a screen isn't drawn again just for being covered or uncovered.
const Loaded = observer(function Loaded({ document, children }) {
  return children(document)
})

/** Calls `children` with the document once it is open, and again when it changes. A lost recipe leads to the Library. */
export default observer(function RecipeLoader({ recipeId, children }) {
  const { documents, ownership } = useStore()
  const document = documents.get(recipeId)
  const isFocused = useIsFocused()
  const needed = isFocused && !document
  const shown = useLagging(document, !isFocused)

  useEffect(() => {
    if (needed) documents.openOrLeave(recipeId)
  }, [documents, recipeId, needed])
  useEffect(() => {
    if (document) ownership.claimNamed(document)
  }, [ownership, document])

  return document && shown ? <Loaded document={shown}>{children}</Loaded> : <Loading label='Opening the recipe' />
})
