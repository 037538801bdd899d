import { useStore } from '../../context/StoreContext'
import { findOpenOffer, whoCooked } from '../../domain/cooking'
import { formatScore, isCurrent } from '../../domain/history'
import LinkLine from '../core/LinkLine'

function sayOffer(document, { session, changes, isUndecided, scores }, decimalMark) {
  const what =
    changes.length === 1 ? changes[0].sentence : `${whoCooked(document, session)} changed ${changes.length} things.`
  if (isUndecided) return what
  const [tried, recipe] = [scores.tried, scores.recipe].map(score => formatScore(score, decimalMark))
  return `A try was rated ${tried}, above this recipe’s ${recipe}: ${changes.map(({ phrase }) => phrase).join(' · ')}.`
}

/** One line on a rated try that the current revision lacks, which asks whether to keep it. `screen` is the one showing. */
export default function OpenOffer({ document, revision, screen, lead = '', style }) {
  const { decisions, services } = useStore()
  const offer = isCurrent(document, revision.id) && findOpenOffer(document, revision.id, services.device)
  if (!offer) return null
  return (
    <LinkLine
      icon='flask-outline'
      text={lead + sayOffer(document, offer, services.device.decimalMark)}
      action={offer.changes.length === 1 ? 'Keep that?' : 'Keep them?'}
      isNews
      onPress={() => decisions.decideOn(screen, document, offer)}
      style={style}
    />
  )
}
