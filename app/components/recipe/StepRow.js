import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { spellRuns } from '../../domain/amounts'
import { colors, radius, space } from '../../style/tokens'
import LineMark from '../core/LineMark'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import RowRemark from './RowRemark'
import RowWords, { useShownRow } from './RowWords'

/**
 * A numbered step of a `revision` at a batch of `scale`, with any `remark`. `mark` replaces its circle; other props reach
 * the Touchable.
 */
export default observer(function StepRow({ revision, step, scale = 1, number, remark, mark, textStyle, ...props }) {
  const { text } = useShownRow(revision, 'steps', step, { scale })
  const Row = props.onPress ? Touchable : View
  const label = [`Step ${number}: ${spellRuns(text)}`, remark].filter(Boolean).join(' ')
  return (
    <Row accessible {...(props.onPress && { label })} style={styles.row} {...props}>
      <LineMark>
        {mark ?? (
          <View style={styles.circle}>
            <Text variant='label' tone='onAccent' maxFontSizeMultiplier={1.4}>
              {number}
            </Text>
          </View>
        )}
      </LineMark>
      <View style={styles.words}>
        <Text style={textStyle}>
          <RowWords revision={revision} row={step} runs={text} />
        </Text>
        <RowRemark text={remark} />
      </View>
    </Row>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingVertical: space.gap },
  circle: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  words: { flex: 1 },
})
