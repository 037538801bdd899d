import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { collisionChoices, describeCollision } from '../../domain/combine'
import { diffText } from '../../domain/words'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Card from '../core/Card'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import { credit } from './byline'

// Of the words in which the two sides differ, each option marks its own.
const OWN_WORDS = { left: 'removed', right: 'added' }
// Two orders have the same words, and an amount is read whole, so marks would only confuse.
const UNMARKED = ['order', 'batch', 'amount', 'twice']

function Option({ caption, text, words, own, isChosen, onPress }) {
  return (
    <Touchable
      role='radio'
      label={caption ? `${caption}: ${text}` : text}
      aria-checked={isChosen}
      onPress={onPress}
      style={[layout.row, styles.option, isChosen && styles.chosen]}
    >
      <Icon name={isChosen ? 'radiobox-marked' : 'radiobox-blank'} tone={isChosen ? 'accent' : 'muted'} />
      <View style={layout.fill}>
        {caption && (
          <Text variant='caption' tone='muted'>
            {caption}
          </Text>
        )}
        <Text>
          {words && own
            ? words.map((word, place) => {
                if (word.status !== own) return word.status === 'same' ? word.text : null
                return (
                  <Text key={place} variant='strong' style={styles.differs}>
                    {word.text}
                  </Text>
                )
              })
            : text}
        </Text>
      </View>
    </Touchable>
  )
}

/** One collision, with each option in full. The words in which the sides differ are marked. */
export default function CollisionCard({ document, collision, sides, choice, onChoose }) {
  const { subject, was, captions, ...texts } = describeCollision(collision, sides, useStore().services.device)
  const words = UNMARKED.includes(collision.field) || collision.substitute ? null : diffText(texts.left, texts.right)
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
      {collisionChoices(collision).map((name, at) => (
        <Option
          key={name}
          caption={captions?.[name] ?? (sides[at] && credit(document, sides[at]))}
          text={texts[name]}
          words={words}
          own={OWN_WORDS[name]}
          isChosen={choice === name}
          onPress={() => onChoose(name)}
        />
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
