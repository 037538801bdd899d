import { observer } from 'mobx-react-lite'

import { useStore } from '../../context/StoreContext'
import { formatDateTime } from '../../domain/words'
import Button from '../core/Button'
import Notice from '../core/Notice'
import QuietLine, { LineAction } from '../core/QuietLine'

/** Offers each unsaved draft again, or only one recipe's, and then quietly, since the recipe comes first. */
export default observer(function DraftOffers({ recipeId, style }) {
  const { drafts, services } = useStore()
  const offers = drafts.offers.filter(offer => !recipeId || offer.recipeId === recipeId)
  return offers.map(offer => {
    const title = offer.title || 'Untitled recipe'
    // Several drafts can share a title, and even a minute.
    const namesakes = offers.filter(other => other.title === offer.title)
    const which = namesakes.length > 1 ? ` ${namesakes.length - namesakes.indexOf(offer)} of ${namesakes.length}` : ''
    const name = which ? `${title}, number${which}` : title
    const keptAt = offer.keptAt && formatDateTime(offer.keptAt, services.device.locale)
    const message = [!recipeId && title, keptAt].filter(Boolean).join(' · ') || undefined
    const [Frame, Action] = recipeId ? [QuietLine, LineAction] : [Notice, Button]
    return (
      <Frame
        key={offer.storedKey}
        icon='pencil-outline'
        title={`Unsaved draft${which}`}
        message={message}
        style={style}
      >
        <Action
          title='Continue'
          label={`Continue the draft of ${name}`}
          variant='primary'
          onPress={() => drafts.resume(offer)}
        />
        <Action
          title='Discard'
          label={`Discard the draft of ${name}`}
          variant='quiet'
          onPress={() => drafts.discardOffer(offer)}
        />
      </Frame>
    )
  })
})
