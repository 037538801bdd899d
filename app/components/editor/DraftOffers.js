import { observer } from 'mobx-react-lite'

import { useStore } from '../../context/StoreContext'
import { formatDateTime } from '../../domain/text'
import Button from '../core/Button'
import Notice from '../core/Notice'

/** Offers each unsaved draft again, or only one recipe's. */
export default observer(function DraftOffers({ recipeId, style }) {
  const { drafts, services } = useStore()
  return drafts.offers
    .filter(offer => !recipeId || offer.recipeId === recipeId)
    .map(offer => {
      const title = offer.title || 'Untitled recipe'
      // Several drafts can share a title.
      const message = offer.keptAt ? `${title} · ${formatDateTime(offer.keptAt, services.device.locale)}` : title
      return (
        <Notice key={offer.storedKey} icon='pencil-outline' title='Unsaved draft' message={message} style={style}>
          <Button
            title='Continue'
            label={`Continue the draft of ${title}`}
            variant='primary'
            onPress={() => drafts.resume(offer)}
          />
          <Button
            title='Discard'
            label={`Discard the draft of ${title}`}
            variant='quiet'
            onPress={() => drafts.discardOffer(offer)}
          />
        </Notice>
      )
    })
})
