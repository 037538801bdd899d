import { useStore } from '../../context/StoreContext'
import { yieldText } from '../../domain/content'
import Text from '../core/Text'

/** What a batch other than the recipe's own makes, and what it leaves unscaled. */
export default function BatchNote({ revision, scale }) {
  const { decimalMark } = useStore().services.device
  if (scale === 1) return null
  const makes = revision.servings ? `${yieldText(revision, { scale, decimalMark })} at this batch. ` : ''
  return (
    <Text variant='small' tone='muted'>
      {makes}Numbers in notes and steps aren’t scaled.
    </Text>
  )
}
