import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { colors, radius, space } from '../../style/tokens'
import { useRemark } from '../cook/CookRow'
import TickMark from '../cook/TickMark'
import Text, { useLargeText } from '../core/Text'
import Touchable from '../core/Touchable'
import IngredientRow from '../recipe/IngredientRow'
import RowRemark from '../recipe/RowRemark'
import StepRow from '../recipe/StepRow'
import StepTimers from '../timers/StepTimers'

const SharedRow = observer(function SharedRow({ session, sides, row: { list, cells }, number }) {
  const { cooking } = useStore()
  const places = cells.map(({ row }, at) => [sides[at].version, row.id])
  const ticked = places.every(([version, rowId]) => cooking.isTicked(version, list, rowId))
  const [[{ row, used }], [{ cooked, showing }]] = [cells, sides]
  const props = {
    revision: cooked,
    scale: showing.scale,
    role: 'checkbox',
    'aria-checked': ticked,
    mark: <TickMark ticked={ticked} number={number} />,
    textStyle: ticked && styles.done,
    onPress: () => cooking.toggleAll(list, places),
  }
  if (!number) return <IngredientRow ingredient={row} showing={{ used }} {...props} />
  return (
    <>
      <StepRow step={row} number={number} {...props} />
      <StepTimers {...{ session, number }} step={row} style={styles.timers} />
    </>
  )
})

/** One version's share of a row. Where the row's `name` stands above, it shows only the amount. */
const Cell = observer(function Cell({ side: { version, revision }, list, cell, name, number }) {
  const { cooking } = useStore()
  const { row, amount, words } = cell
  const ticked = cooking.isTicked(version, list, row.id)
  const remark = useRemark({ revision, session: version }, list, row)
  const tone = ticked ? 'muted' : 'ink'
  return (
    <>
      <Touchable
        role='checkbox'
        label={`${version.letter}: ${[amount, words].filter(Boolean).join(' ')}`}
        aria-checked={ticked}
        onPress={() => cooking.toggle(version, list, row.id)}
        style={number ? styles.across : styles.down}
      >
        <TickMark ticked={ticked} number={version.letter} />
        {ticked && (
          <Text variant='label' tone='muted' maxFontSizeMultiplier={1.2} style={styles.corner}>
            {version.letter}
          </Text>
        )}
        <View style={number ? styles.words : styles.centred}>
          {Boolean(amount) && (
            <Text variant='strong' tone={tone} style={styles.middle}>
              {amount}
            </Text>
          )}
          {!(name && amount) && (
            <Text variant={number ? 'body' : 'small'} tone={tone} style={!number && styles.middle}>
              {words}
            </Text>
          )}
          {number && <RowRemark text={remark} />}
        </View>
      </Touchable>
      {number && <StepTimers session={version} number={number} step={row} style={styles.ownTimers} />}
    </>
  )
})

function Columns({ sides, row: { list, cells }, number }) {
  const isLarge = useLargeText()
  const names = [...new Set(cells.flatMap(cell => cell?.words ?? []))]
  const name = !number && names.length === 1 && names[0]
  const flexBasis = number ? 200 : (name ? 52 : 88) * (isLarge ? 2 : 1)
  // At different batches every row has columns, which would hide the few that the experiment is about.
  const isMarked = at => cells[at]?.isChanged && sides.some(({ showing }) => showing.scale !== sides[0].showing.scale)
  return (
    <View style={styles.differing}>
      {(number || name) && (
        <Text variant={number ? 'label' : 'body'} tone={number ? 'accent' : 'ink'}>
          {name || `Step ${number}`}
        </Text>
      )}
      <View style={styles.columns}>
        {sides.map((side, at) => (
          <View
            key={side.version.id}
            style={[styles.column, { flexBasis }, !cells[at] && styles.empty, isMarked(at) && styles.changed]}
          >
            {cells[at] ? (
              <Cell {...{ side, list, name, number }} cell={cells[at]} />
            ) : (
              <Text variant='small' tone='muted' style={styles.middle}>
                Not in {side.version.letter}
              </Text>
            )}
            {isMarked(at) && (
              <Text variant='label' style={styles.middle}>
                Differs
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  )
}

/** A row of `lineUpVersions`: one checkbox if the versions share it, and else a column for each. A step has a `number`. */
export default function VersionsRow(props) {
  return props.row.isShared ? <SharedRow {...props} /> : <Columns {...props} />
}

const styles = StyleSheet.create({
  done: { color: colors.muted },
  timers: { marginLeft: 46 },
  ownTimers: { marginLeft: 46 + space.md },
  differing: { gap: space.xs, paddingVertical: space.sm },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  column: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  changed: { backgroundColor: colors.changedTint },
  empty: { justifyContent: 'center', borderStyle: 'dashed', backgroundColor: 'transparent' },
  down: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-start', gap: space.xs },
  across: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingHorizontal: space.md },
  words: { flex: 1, paddingTop: space.xs },
  corner: { position: 'absolute', top: -space.sm, left: space.xs },
  centred: { alignSelf: 'stretch', alignItems: 'center', paddingHorizontal: 2 },
  middle: { textAlign: 'center' },
})
