import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { describeCollision } from '../../domain/combine'
import { diffText } from '../../domain/words'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Card from '../core/Card'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import { credit } from './byline'

const SIDES = [
  { side: 'left', own: 'removed' },
  { side: 'right', own: 'added' },
]

/** One collision, with both options in full. The words in which they differ are marked. */
export default function CollisionCard({ collision, sides, choice, onChoose }) {
  const { subject, was, ...texts } = describeCollision(collision, sides, useStore().services.device)
  // Two orders have the same words, so marks would only confuse.
  const words = collision.field === 'order' ? null : diffText(texts.left, texts.right)
  return (
    <Card role='radiogroup' aria-label={subject} style={styles.card}>
      <View>
        <Text variant='heading'>{subject}</Text>
        {was !== null && (
          <Text variant='small' tone='muted'>
            Was: {was}
          </Text>
        )}
      </View>
      {SIDES.map(({ side, own }, at) => (
        <Touchable
          key={side}
          role='radio'
          label={`${credit(sides[at])}: ${texts[side]}`}
          aria-checked={choice === side}
          onPress={() => onChoose(side)}
          style={[layout.row, styles.option, choice === side && styles.chosen]}
        >
          <Icon
            name={choice === side ? 'radiobox-marked' : 'radiobox-blank'}
            tone={choice === side ? 'accent' : 'muted'}
          />
          <View style={layout.fill}>
            <Text variant='caption' tone='muted'>
              {credit(sides[at])}
            </Text>
            <Text>
              {!words && texts[side]}
              {words?.map(({ status, text }, place) => {
                if (status !== own) return status === 'same' ? text : null
                return (
                  <Text key={place} variant='strong' style={styles.differs}>
                    {text}
                  </Text>
                )
              })}
            </Text>
          </View>
        </Touchable>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.sm, marginTop: space.gap, padding: space.md },
  option: {
    padding: space.sm,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.rule,
    backgroundColor: colors.page,
  },
  chosen: { borderColor: colors.accent },
  differs: { backgroundColor: colors.changedTint },
})
