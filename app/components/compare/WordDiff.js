import { StyleSheet, View } from 'react-native'

import { isRightToLeft, readableWords, spell, wordsOn } from '../../domain'
import { colors, space } from '../../style/tokens'
import Text from '../core/Text'

// An old text and its replacement that are longer than this together go on separate lines.
const LONGEST_INLINE_REWRITE = 40
const PUNCTUATION = /^\s*\p{P}\s*$/u
const THIN_SPACE = '\u2009'

/** White space has no ink, and a full stop hardly any, so a change of nothing else is given a shape. */
function visible({ status, text }) {
  if (!text.trim()) return text.replace(/[^\n]/g, '␣').replaceAll('\n', status === 'added' ? '↵\n' : '↵')
  const padded = PUNCTUATION.test(text) ? `${THIN_SPACE}${text}${THIN_SPACE}` : text
  return padded.replaceAll('\n', '↵\n')
}

function Runs({ words, variant, tone, style, ...props }) {
  const direction = isRightToLeft(spell(words)) ? styles.rightToLeft : null
  return (
    <Text variant={variant} tone={tone} style={[direction, style]} {...props}>
      {words.flatMap((word, at) => {
        if (word.status === 'same') return word.text
        const run = (
          <Text key={at} variant={variant} style={styles[word.status]}>
            {visible(word)}
          </Text>
        )
        return words[at + 1]?.status === 'added' ? [run, THIN_SPACE] : run
      })}
    </Text>
  )
}

/**
 * The `words` of a comparison as running text: removed ones struck out, added ones underlined. With `side`, only that
 * side's text. Other props reach the Text.
 */
export default function WordDiff({ words, side, ...props }) {
  const shown = readableWords(side ? wordsOn(side, words) : words)
  const isRewrite = shown.length === 2 && shown.every(({ status }) => status !== 'same')
  if (!isRewrite || spell(shown).length <= LONGEST_INLINE_REWRITE) return <Runs words={shown} {...props} />
  return (
    <View style={styles.rewrite}>
      {shown.map(word => (
        <Runs key={word.status} words={[word]} {...props} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  added: { color: colors.added, backgroundColor: colors.addedTint, textDecorationLine: 'underline' },
  removed: { color: colors.removed, backgroundColor: colors.removedTint, textDecorationLine: 'line-through' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  rewrite: { flexShrink: 1, gap: space.sm },
})
