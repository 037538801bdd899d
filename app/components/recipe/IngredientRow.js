import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { amountText } from '../../domain/compare'
import { colors, radius, space } from '../../style/tokens'
import LineMark from '../core/LineMark'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import RowRemark from './RowRemark'
import RowWords, { useShownRow } from './RowWords'

/**
 * An ingredient of a `revision` at a batch of `scale`, in the units chosen in Settings, with any baker's `percent` and
 * `remark`. `showing` has further options of `showRow`. `mark` replaces its dot; other props reach the Touchable.
 */
export default observer(function IngredientRow({
  revision,
  ingredient,
  scale = 1,
  showing,
  percent,
  remark,
  mark,
  isLarge,
  textStyle,
  ...props
}) {
  const { services } = useStore()
  const { amounts, name, note } = useShownRow(revision, 'ingredients', ingredient, { scale, ...showing })
  const [{ text, written }] = amounts
  const Row = props.onPress ? Touchable : View
  const [plain, strong] = isLarge ? ['medium', 'mediumStrong'] : ['body', 'strong']
  return (
    <Row accessible style={styles.row} {...props}>
      <LineMark variant={plain}>{mark ?? <View style={styles.dot} />}</LineMark>
      <View style={styles.words}>
        <Text variant={plain} style={textStyle}>
          {text !== '' && <Text variant={strong} tone='muted'>{`${text} `}</Text>}
          <RowWords revision={revision} row={ingredient} runs={name} />
          {written && <Text variant='small' tone='muted'>{` (${written.replace(/ /g, '\u00a0')})`}</Text>}
        </Text>
        {ingredient.note !== '' && (
          <Text variant='small' tone='muted'>
            <RowWords revision={revision} row={ingredient} runs={note} />
          </Text>
        )}
        <RowRemark text={remark} />
      </View>
      {percent && <Text tone='muted'>{amountText(percent, services.device)}</Text>}
    </Row>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingVertical: space.gap },
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.brand },
  words: { flex: 1 },
})
