import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { findOpenSession } from '../../domain/cooking'
import { findHomeLine, findRevision, isCurrent, revisionInWords } from '../../domain/history'
import { formatDateTime } from '../../domain/words'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

/** On the Recipe screen, says that a cook is under way and leads back to it. Nothing, if none is. */
export default function UnderWay({ document }) {
  const { cooking, services } = useStore()
  const session = findOpenSession(document)
  if (!session) return null
  const { revisionId } = session
  const title = isCurrent(document, revisionId)
    ? 'Cooking now'
    : `Cooking ${revisionInWords(findRevision(document, revisionId))} now`
  const started = `Since ${formatDateTime(session.startedAt, services.device.locale)}`
  const since = [started, findHomeLine(document, revisionId).name].filter(Boolean).join(' · ')
  return (
    <Touchable
      label={`${title}. ${since}`}
      onPress={() => cooking.resume(document.id)}
      style={[layout.row, styles.underWay]}
    >
      <Icon name='pot-steam-outline' tone='accent' />
      <View style={layout.fill}>
        <Text variant='strong' tone='accent'>
          {title}
        </Text>
        <Text variant='caption' tone='muted' numberOfLines={2}>
          {since}
        </Text>
      </View>
      <Icon name='chevron-right' />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  underWay: {
    marginVertical: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
})
