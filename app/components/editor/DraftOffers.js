import { observer } from 'mobx-react-lite'

import { useStore } from '../../context/StoreContext'
import { formatDateTime } from '../../domain/text'
import Button from '../core/Button'
import Notice from '../core/Notice'
import QuietLine, { LineAction } from '../core/QuietLine'

/** Offers each unsaved draft again, or only one recipe's, and then quietly, since the recipe comes first. */
export default observer(function DraftOffers({ recipeId, style }) {
  const { drafts, services } = useStore()
  return drafts.offers
    .filter(offer => !recipeId || offer.recipeId === recipeId)
    .map(offer => {
      const title = offer.title || 'Untitled recipe'
      const keptAt = offer.keptAt && formatDateTime(offer.keptAt, services.device.locale)
      // Several drafts can share a title.
      const message = [!recipeId && title, keptAt].filter(Boolean).join(' · ') || undefined
      const [Frame, Action] = recipeId ? [QuietLine, LineAction] : [Notice, Button]
      return (
        <Frame key={offer.storedKey} icon='pencil-outline' title='Unsaved draft' message={message} style={style}>
          <Action
            title='Continue'
            label={`Continue the draft of ${title}`}
            variant='primary'
            onPress={() => drafts.resume(offer)}
          />
          <Action
            title='Discard'
            label={`Discard the draft of ${title}`}
            variant='quiet'
            onPress={() => drafts.discardOffer(offer)}
          />
        </Frame>
      )
    })
})
