import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { findHomeLine, findLine, revisionInWords, revisionLabel, revisionName } from '../../domain/history'
import { layout } from '../../style/layout'
import Icon from '../core/Icon'
import QuietLine, { LineAction } from '../core/QuietLine'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

const nameOf = (document, revision) => revisionName(document, revision) || revisionInWords(revision)

function KeeperLinks({ document, keepers, onPick }) {
  return (
    <View style={[layout.wrap, styles.links]}>
      {keepers.map(keeper => (
        <Touchable
          key={keeper.id}
          label={`Open the favourite, ${nameOf(document, keeper)}`}
          onPress={() => onPick(keeper.id)}
          style={[layout.row, styles.link]}
        >
          <Icon name='heart' size={18} tone='accent' />
          <Text variant='label' tone='accent' numberOfLines={2} style={styles.words}>
            {`Favourite: ${nameOf(document, keeper)}`}
          </Text>
          <Icon name='chevron-right' size={18} tone='accent' />
        </Touchable>
      ))}
    </View>
  )
}

/** Where the revision shown stands in its line, with the way back; on the current one, the way to the keeper. */
export default function WhereLine({ document, revision, onPick }) {
  const { history } = useStore()
  const line = findHomeLine(document, revision.id)
  const { current, keepers } = line
  if (revision === current && line.isPutAway) {
    return (
      <QuietLine icon='archive-outline' title='This variation is put away'>
        <LineAction title='Bring it back' onPress={() => history.bringBack(document, line)} />
      </QuietLine>
    )
  }
  if (revision === current) {
    const others = keepers.filter(keeper => keeper !== current)
    return others.length > 0 && <KeeperLinks document={document} keepers={others} onPick={onPick} />
  }
  const back = <LineAction title='Back to current' onPress={() => onPick(current.id)} />
  if (keepers.includes(revision)) {
    return (
      <QuietLine icon='heart' title='Favourite'>
        {back}
        <LineAction title='Compare with current' onPress={() => history.compare(document, [revision, current])} />
      </QuietLine>
    )
  }
  const isTry = findLine(document, revision.id).kind === 'try'
  return (
    <QuietLine
      icon={isTry ? 'flask-outline' : 'history'}
      title={isTry ? 'A one-off try' : `${revisionLabel(revision)} is read-only`}
    >
      {back}
      <LineAction title='Restore' onPress={() => history.restore(document, revision)} />
    </QuietLine>
  )
}

const styles = StyleSheet.create({
  links: { rowGap: 0 },
  link: { maxWidth: '100%', justifyContent: 'flex-start', gap: 6 },
  words: { flexShrink: 1 },
})
