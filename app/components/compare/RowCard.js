import { StyleSheet, View } from 'react-native'

import { besideAmount, spell, wordsOn } from '../../domain/compare'
import { isRightToLeft } from '../../domain/words'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'
import AmountDiff from './AmountDiff'
import { MARKS } from './marks'
import WordDiff from './WordDiff'

// Tags are runs too, but each stands apart.
const spaced = words => words.flatMap((word, at) => (at ? [{ status: 'same', text: ' · ' }, word] : word))

/** One row as `describeRow` gives it, or with `side` that side's half. `heading` stands above it, inside the card. */
export default function RowCard({ line, side, heading, numberOfLines }) {
  const { mark, numbers, amount, words, noteWords, remarks, isList } = line
  const { icon, tone, gutter, ground } = MARKS[mark]
  const number = numbers && (numbers[side] ?? numbers.right ?? numbers.left)
  const captions = side === 'left' ? [] : remarks
  return (
    <View style={[styles.card, { backgroundColor: ground }, ground === colors.field && styles.outlined]}>
      <View style={[styles.gutter, { backgroundColor: gutter }]}>
        {number && (
          <Text variant='label' tone={tone} style={[styles.number, mark === 'removed' && styles.former]}>
            {number}
          </Text>
        )}
        {icon && <Icon name={icon} size={16} tone={tone} style={number ? null : styles.sign} />}
      </View>
      <View style={styles.body}>
        {heading && (
          <Text variant='label' tone={tone}>
            {heading}
          </Text>
        )}
        <View style={[styles.words, isRightToLeft(spell(words)) && styles.rightToLeft]}>
          {amount && <AmountDiff amount={amount} side={side} tone={tone} />}
          <View style={styles.text}>
            <WordDiff
              words={isList ? spaced(wordsOn(side, words)) : words}
              side={side}
              tone={tone}
              numberOfLines={numberOfLines}
            />
          </View>
          {besideAmount(amount, side) ? (
            <Text variant='label' tone='muted' style={styles.difference}>
              {besideAmount(amount, side)}
            </Text>
          ) : null}
        </View>
        {noteWords.length > 0 && (
          <WordDiff
            words={noteWords}
            side={side}
            variant='small'
            tone={tone === 'ink' ? 'muted' : tone}
            numberOfLines={numberOfLines}
          />
        )}
        {captions.map(caption => (
          <Text key={caption} variant='caption' tone={tone === 'ink' ? 'muted' : tone}>
            {caption}
          </Text>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', borderRadius: radius.button, overflow: 'hidden' },
  outlined: { borderWidth: 1, borderColor: colors.rule },
  gutter: { minWidth: 28, alignItems: 'center', paddingVertical: space.sm, paddingHorizontal: 2 },
  number: { lineHeight: 23 },
  former: { textDecorationLine: 'line-through' },
  sign: { marginTop: 3 },
  body: { ...layout.fill, gap: 2, padding: space.sm },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  rightToLeft: { flexDirection: 'row-reverse' },
  text: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  difference: { flexShrink: 1 },
})
