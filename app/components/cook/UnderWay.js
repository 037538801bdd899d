import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { openSessionOf } from '../../domain/cooking'
import { revisionLabel, revisionOf } from '../../domain/history'
import { formatDateTime } from '../../domain/text'
import { colors, radius, space } from '../../style/tokens'
import Button from '../core/Button'

/** On the Recipe screen, says that a cook is under way and leads back to it. Nothing, if none is. */
export default function UnderWay({ document }) {
  const { cooking, services } = useStore()
  const session = openSessionOf(document)
  if (!session) return null
  const label = revisionLabel(revisionOf(document, session.revisionId))
  const title = `Cooking ${label} since ${formatDateTime(session.startedAt, services.device.locale)}`
  return (
    <Button
      title={title}
      label={`${title}. Go back to it`}
      icon='pot-steam-outline'
      variant='quiet'
      onPress={() => cooking.resume(document.id)}
      style={styles.underWay}
    />
  )
}

const styles = StyleSheet.create({
  underWay: {
    justifyContent: 'flex-start',
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
})
