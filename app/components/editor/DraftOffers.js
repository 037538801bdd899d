import { observer } from 'mobx-react-lite'

import { useStore } from '../../context/StoreContext'
import Button from '../core/Button'
import Notice from '../core/Notice'

/** Offers each unsaved draft again, or only one recipe's. */
export default observer(function DraftOffers({ recipeId, style }) {
  const { drafts } = useStore()
  return drafts.offers
    .filter(offer => !recipeId || offer.recipeId === recipeId)
    .map(offer => {
      const title = offer.title || 'Untitled recipe'
      return (
        <Notice key={offer.recipeId ?? 'new'} icon='pencil-outline' title='Unsaved draft' message={title} style={style}>
          <Button
            title='Continue'
            label={`Continue the draft of ${title}`}
            variant='primary'
            onPress={() => drafts.resume(offer.recipeId)}
          />
          <Button
            title='Discard'
            label={`Discard the draft of ${title}`}
            variant='quiet'
            onPress={() => drafts.discardOffer(offer.recipeId)}
          />
        </Notice>
      )
    })
})
