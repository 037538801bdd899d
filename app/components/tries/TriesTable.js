import { createContext, memo, startTransition, use, useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { revisionLabel } from '../../domain/history'
import { showCell } from '../../domain/tries'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import { CELL_MARKS, Marked, NotesCell, ScoreCell, ValueCell } from './cells'
import PinnedGrid, { PinnedLeft } from './PinnedGrid'
import TryHead from './TryHead'

const MARGIN = 10
const NARROWEST = 92
const WIDEST = 300
// Up to this many columns are all drawn. Of more, only those in sight are, and this many to either side.
const FEW = 16
const SPARE = 2

/** Where the columns go, and which are drawn. A part of one shows at the edge whenever there are more. */
function useFrame(columns) {
  const { width: windowWidth, fontScale } = useWindowDimensions()
  const { left, right } = useSafeAreaInsets()
  const view = windowWidth - left - right
  const narrowest = NARROWEST * Math.min(Math.max(fontScale, 1), 1.46)
  const shared = (view - 2 * MARGIN) / columns.length
  const peeking = (view - MARGIN) / (Math.max(Math.floor((view - MARGIN) / narrowest - 0.3), 2) + 0.3)
  const width = Math.floor(shared >= narrowest ? Math.min(shared, WIDEST * fontScale) : peeking)
  const [leftmost, setLeftmost] = useState(0)
  const first = columns.length > FEW ? Math.max(Math.min(leftmost, columns.length) - SPARE, 0) : 0
  const count = columns.length > FEW ? Math.ceil(view / width) + 2 * SPARE : FEW
  const frame = useMemo(
    () => ({
      view,
      width,
      whole: Math.max(view, columns.length * width + 2 * MARGIN),
      indent: MARGIN + first * width,
      drawn: columns.slice(first, first + count),
    }),
    [columns, count, first, view, width],
  )
  // The spare columns give the next ones time to be drawn between frames.
  return [frame, x => startTransition(() => setLeftmost(columns.length > FEW ? Math.floor(x / width) : 0))]
}

// Only the cells hear of a scroll, so that the rows around them aren't drawn again.
const FrameContext = createContext(null)

const Slot = memo(function Slot({ Cell, width, ...props }) {
  return (
    <View style={[styles.slot, { width }]}>
      <Cell {...props} />
    </View>
  )
})

function Cells(props) {
  const frame = use(FrameContext)
  // A row keeps the height of its tallest cell, so that the table doesn't jump as columns come and go.
  const [minHeight, setMinHeight] = useState(0)
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setMinHeight(Math.max(minHeight, Math.floor(nativeEvent.layout.height)))}
      style={[styles.cells, { minHeight, paddingLeft: frame.indent }]}
    >
      {frame.drawn.map(column => (
        <Slot key={column.id} width={frame.width} column={column} {...props} />
      ))}
    </View>
  )
}

// A name stands over its cells, not beside them, so that a long one takes no room from the tries.
const RowName = memo(function RowName({ name, place, detail, beside, leads, view }) {
  return (
    <PinnedLeft style={[styles.name, { width: view }]}>
      <View style={layout.row}>
        <Text variant='label' numberOfLines={2} style={styles.shrinks}>
          {name}
          {place ? <Text variant='caption' tone='muted'>{`  ${place}`}</Text> : null}
        </Text>
        {leads && <Icon name='chevron-right' size={16} style={styles.chevron} />}
        {Boolean(beside) && (
          <Text variant='caption' tone='muted' numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.beside}>
            {beside}
          </Text>
        )}
      </View>
      {detail ? (
        <Text variant='caption' tone='muted' numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
    </PinnedLeft>
  )
})

const Row = memo(function Row({ row, view, scrolls, reference, display, onStory }) {
  const against = row.cells[reference.at]
  const isStep = row.kind === 'step'
  const name = against?.value?.row.name ?? row.name
  // The reference's column may have scrolled out of sight.
  const recalls = !isStep && against?.key && scrolls
  const content = (
    <>
      <RowName
        name={name}
        place={!isStep && row.detail}
        detail={isStep && (against?.text ?? row.detail)}
        beside={recalls && `${revisionLabel(reference.revision)}: ${showCell(against, display).text}`}
        leads={Boolean(row.variable)}
        view={view}
      />
      <Cells Cell={ValueCell} {...{ row, reference, display }} />
    </>
  )
  if (!row.variable) return <View style={styles.row}>{content}</View>
  return (
    <Touchable
      label={`The story of ${name}${row.detail && !isStep ? ` (${row.detail})` : ''}`}
      onPress={() => onStory(row)}
      style={styles.row}
    >
      {content}
    </Touchable>
  )
})

const Legend = memo(function Legend() {
  return (
    <View aria-hidden style={layout.wrap}>
      {Object.entries(CELL_MARKS).map(([mark, { label }]) => (
        <Marked key={mark} mark={mark} variant='caption'>
          {label}
        </Marked>
      ))}
    </View>
  )
})

/** A column for each try and a row for each thing that varied. `caption` says what is shown, and `remark` ends it. */
export default function TriesTable({ columns, rows, reference, display, caption, remark, picked, onTry, onStory }) {
  const [frame, onScrollX] = useFrame(columns)
  const { view, width, indent, drawn } = frame
  const top = (
    <PinnedLeft style={[styles.caption, { width: view }]}>
      <Text variant='caption' tone='muted'>
        {caption}
      </Text>
    </PinnedLeft>
  )
  const head = (
    <View style={[styles.heads, { paddingLeft: indent }]}>
      {drawn.map(column => (
        <TryHead
          key={column.id}
          isPicked={column.id === picked?.id}
          onPress={onTry}
          {...{ column, rows, reference, display, width }}
        />
      ))}
    </View>
  )
  const result = (name, Cell) => (
    <View style={styles.row}>
      <RowName name={name} view={view} />
      <Cells Cell={Cell} />
    </View>
  )
  const isCooked = columns.some(({ cooks }) => cooks.sessions.length)
  return (
    <PinnedGrid width={frame.whole} top={top} head={head} onScrollX={onScrollX}>
      <FrameContext value={frame}>
        <View>
          <View style={[styles.band, { left: MARGIN + columns.indexOf(reference) * width, width }]} />
          {rows.map(row => (
            <Row key={row.id} scrolls={frame.whole > view} {...{ row, view, reference, display, onStory }} />
          ))}
          {isCooked && result('Score', ScoreCell)}
          {isCooked && result('Notes', NotesCell)}
        </View>
      </FrameContext>
      <PinnedLeft style={[styles.end, { width: view }]}>
        {rows.length > 0 && <Legend />}
        <Text variant='small' tone='muted'>
          {remark}
        </Text>
      </PinnedLeft>
    </PinnedGrid>
  )
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  heads: { flexDirection: 'row', backgroundColor: colors.surface, boxShadow: `0 1px 2px ${colors.outline}` },
  band: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.surface, opacity: 0.6 },
  row: { paddingVertical: 6, borderBottomWidth: 1, borderColor: colors.rule },
  name: { paddingHorizontal: space.lg, paddingBottom: 2 },
  shrinks: { flexShrink: 1 },
  chevron: { marginLeft: -space.sm },
  beside: { flexShrink: 0, maxWidth: '40%', marginLeft: 'auto' },
  cells: { flexDirection: 'row' },
  slot: { alignItems: 'flex-start', paddingHorizontal: 2 },
  end: { gap: space.sm, padding: space.lg },
})
