import { StyleSheet, View } from 'react-native'

import { spell, wordsOn } from '../../domain/compare'
import { isRightToLeft, readableWords } from '../../domain/words'
import { colors, space } from '../../style/tokens'
import Text from '../core/Text'

// An old text and its replacement that are longer than this together go on separate lines.
const LONGEST_INLINE_REWRITE = 40
const PUNCTUATION = /^\p{P}$/u
const THIN_SPACE = '\u2009'
const BARE = /^( *)([^]*[^ ])( *)$/

/** A changed run as `[before, marked, after]`. White space has no ink, and a full stop hardly any, so they get a shape. */
function partsOf({ status, text }) {
  if (!text.trim()) return ['', text.replace(/[^\n]/g, '␣').replaceAll('\n', status === 'added' ? '↵\n' : '↵'), '']
  const [, before, bare, after] = BARE.exec(text)
  return [before, PUNCTUATION.test(bare) ? THIN_SPACE + bare + THIN_SPACE : bare.replaceAll('\n', '↵\n'), after]
}

function Runs({ words, isBlock, variant, style, ...props }) {
  const direction = isRightToLeft(spell(words)) && styles.rightToLeft
  return (
    <Text variant={variant} style={[direction, style]} {...props}>
      {words.flatMap((word, at) => {
        if (word.status === 'same') return word.text
        const [before, marked, after] = partsOf(word)
        // A line would hide the signs for white space, and make a whole new text hard to read.
        const isLined = word.text.trim() !== '' && !(isBlock && word.status === 'added')
        const run = (
          <Text key={at} variant={variant} style={[styles[word.status], !isLined && styles.unlined]}>
            {marked}
          </Text>
        )
        return [before, run, after || (words[at + 1]?.status === 'added' ? THIN_SPACE : '')]
      })}
    </Text>
  )
}

/**
 * The `words` of a comparison as running text: removed ones struck out, added ones underlined. With `side`, only that
 * side's text. Other props reach the Text.
 */
export default function WordDiff({ words, side, ...props }) {
  const shown = wordsOn(side, readableWords(words))
  const isRewrite = shown.length === 2 && shown.every(({ status }) => status !== 'same')
  if (!isRewrite || spell(shown).length <= LONGEST_INLINE_REWRITE) return <Runs words={shown} {...props} />
  return (
    <View style={styles.rewrite}>
      {shown.map(word => (
        <Runs key={word.status} words={[word]} isBlock {...props} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  added: { color: colors.added, backgroundColor: colors.addedTint, textDecorationLine: 'underline' },
  removed: { color: colors.removed, backgroundColor: colors.removedTint, textDecorationLine: 'line-through' },
  unlined: { textDecorationLine: 'none' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  rewrite: { flexShrink: 1, gap: space.sm },
})
