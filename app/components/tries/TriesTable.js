import { createContext, memo, use, useDeferredValue, useMemo, useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'

import { revisionLabel } from '../../domain/history'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import {
  CELL_MARKS,
  firstPhotoIn,
  lettersInNotes,
  lettersInValue,
  Marked,
  NotesCell,
  PhotoCell,
  ScoreCell,
  ValueCell,
} from './cells'
import PinnedGrid, { PinnedLeft } from './PinnedGrid'
import TryHead from './TryHead'
import { drawnFrom, MARGIN, useFrame, useSight } from './useFrame'

// The least height of what stands over the rows, and of a row.
const [ABOVE_ROWS, LEAST_ROW] = [200, 58]

// Only the cells hear of a scroll, so that the rows around them aren't drawn again.
const SightContext = createContext(null)

// It takes no room across, so that moving one moves no other, yet it gives its row its height.
const Slot = memo(function Slot({ Cell, left, width, ...props }) {
  return (
    <View style={[styles.slot, { left, width, marginRight: -width }]}>
      <Cell {...props} />
    </View>
  )
})

// A cell with no more letters than this keeps to one line.
const ONE_LINE = 10

/** The column whose cell is likely the tallest of its row, if any is taller than a line. */
function wordiestOf(columns, lettersIn) {
  const counts = columns.map(lettersIn)
  return columns[counts.indexOf(counts.reduce((most, count) => Math.max(most, count), ONE_LINE + 1))]
}

const Slots = memo(function Slots({ frame, first, lettersIn, ...props }) {
  const { columns, pinned, count, width } = frame
  const { row, reference } = props
  const { start, drawn } = drawnFrom(frame, first)
  // The column that comes takes over the views of the one that goes, which mostly say the same.
  const places = drawn.map((_, at) => start + at).sort((a, b) => (a % count) - (b % count))
  const isWindowed = columns.length > count
  // So that the table doesn't jump as columns come and go, a row holds its wordiest cell from the start, off to the
  // left. Should another prove taller, it keeps that height.
  const wordiest = useMemo(
    () => lettersIn && isWindowed && wordiestOf(columns, column => lettersIn(column, { row, reference })),
    [columns, isWindowed, lettersIn, reference, row],
  )
  const [minHeight, setMinHeight] = useState(0)
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setMinHeight(Math.max(minHeight, Math.floor(nativeEvent.layout.height)))}
      style={[styles.cells, { minHeight }]}
    >
      {pinned && (
        <PinnedLeft style={[styles.pinned, { width: MARGIN + width, marginRight: -MARGIN - width }]}>
          <Slot left={0} width={width} column={pinned} {...props} />
        </PinnedLeft>
      )}
      {places.map(at => (
        <Slot key={at % count} left={MARGIN + at * width} width={width} column={columns[at]} {...props} />
      ))}
      {wordiest && <Slot left={-width} width={width} column={wordiest} {...props} />}
    </View>
  )
})

/** A row's cells. Out of sight they stay as they are, and catch up when the row comes near. */
function Cells({ id, isOnTop, ...props }) {
  const sight = use(SightContext)
  // Those below the first screenful are drawn once it shows.
  const isDue = useDeferredValue(true, isOnTop)
  const [first, setFirst] = useState(sight.first)
  if (first !== sight.first && sight.rowIds.includes(id)) setFirst(sight.first)
  // Another width or reference gives the cells other heights.
  return isDue && <Slots key={`${props.frame.width} ${props.reference?.id}`} first={first} {...props} />
}

// A name stands over its cells, not beside them, so that a long one takes no room from the tries.
const RowName = memo(function RowName({ name, place, detail, leads, view }) {
  return (
    <PinnedLeft style={[styles.name, { width: view }]}>
      <View style={layout.row}>
        <Text variant='label' numberOfLines={2} style={styles.shrinks}>
          {name}
          {place ? <Text variant='caption' tone='muted'>{`  ${place}`}</Text> : null}
        </Text>
        {leads && <Icon name='chevron-right' size={16} style={styles.chevron} />}
      </View>
      {detail ? (
        <Text variant='caption' tone='muted' numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
    </PinnedLeft>
  )
})

const Row = memo(function Row({ row, isOnTop, frame, reference, display, onStory, onHeight }) {
  const { view } = frame
  const against = reference && row.cells[reference.at]
  const isStep = row.kind === 'step'
  const hasStory = Boolean(row.variable ?? row.lead)
  const name = against?.value?.row.name ?? row.name
  const content = (
    <>
      <RowName
        name={name}
        place={!isStep && row.detail}
        detail={isStep && (against?.text ?? row.detail)}
        leads={hasStory}
        view={view}
      />
      <Cells id={row.id} Cell={ValueCell} lettersIn={lettersInValue} {...{ isOnTop, frame, row, reference, display }} />
    </>
  )
  const onLayout = ({ nativeEvent }) => onHeight(row.id, nativeEvent.layout.height)
  if (!hasStory)
    return (
      <View onLayout={onLayout} style={styles.row}>
        {content}
      </View>
    )
  return (
    <Touchable
      label={`The story of ${name}${row.detail && !isStep ? ` (${row.detail})` : ''}`}
      onPress={() => onStory(row)}
      onLayout={onLayout}
      style={styles.row}
    >
      {content}
    </Touchable>
  )
})

const RESULTS = {
  Score: { isIn: ({ cooks }) => cooks.sessions.length, Cell: ScoreCell },
  Photo: { isIn: firstPhotoIn, Cell: PhotoCell },
  Notes: { isIn: lettersInNotes, Cell: NotesCell, lettersIn: lettersInNotes },
}

const Result = memo(function Result({ name, onHeight, ...props }) {
  const { Cell, lettersIn } = RESULTS[name]
  return (
    <View onLayout={({ nativeEvent }) => onHeight?.(name, nativeEvent.layout.height)} style={styles.row}>
      <RowName name={name} view={props.frame.view} />
      <Cells id={name} Cell={Cell} lettersIn={lettersIn} {...props} />
    </View>
  )
})

const Legend = memo(function Legend({ reference }) {
  // An older try didn't add what the reference has since dropped.
  const labels = reference && { added: `not in ${revisionLabel(reference.revision)}` }
  return (
    <View aria-hidden style={layout.wrap}>
      {Object.entries(CELL_MARKS).map(([mark, { label }]) => (
        <Marked key={mark} mark={mark} variant='caption'>
          {labels?.[mark] ?? label}
        </Marked>
      ))}
    </View>
  )
})

/**
 * A column for each try and a row for each thing that varied, marked against the `reference` or else the try before.
 * `children` stand over it, and `remark` ends it. It opens on its last columns if it `startsAtEnd`.
 */
export default function TriesTable({
  columns,
  rows,
  reference,
  display,
  remark,
  picked,
  startsAtEnd,
  onTry,
  onStory,
  children,
}) {
  const frame = useFrame(columns, reference)
  const [startX] = useState(startsAtEnd ? frame.whole - frame.view : 0)
  const rowIds = useMemo(() => [...new Set(['Photo', ...rows.map(({ id }) => id), ...Object.keys(RESULTS)])], [rows])
  const { sight, onScroll, onHeight } = useSight(frame, rowIds, startX)
  const { view, width, pinned } = frame
  const { indent, drawn } = drawnFrom(frame, sight.first)
  const top = <PinnedLeft style={[styles.caption, { width: view }]}>{children}</PinnedLeft>
  const renderHead = column => (
    <TryHead
      key={column.id}
      isPicked={column.id === picked?.id}
      onPress={onTry}
      {...{ column, rows, reference, display, width }}
    />
  )
  const head = (
    <View style={styles.heads}>
      {pinned && (
        <PinnedLeft style={[styles.pinned, { width: MARGIN + width, marginRight: -MARGIN - width }]}>
          {renderHead(pinned)}
        </PinnedLeft>
      )}
      <View style={{ width: indent }} />
      {drawn.map(renderHead)}
    </View>
  )
  const screenful = (frame.height - ABOVE_ROWS) / LEAST_ROW
  const results = useMemo(() => Object.keys(RESULTS).filter(name => columns.some(RESULTS[name].isIn)), [columns])
  return (
    <PinnedGrid width={frame.whole} startX={startX} top={top} head={head} onScroll={onScroll}>
      <SightContext value={sight}>
        <View>
          {reference && !pinned && (
            <View style={[styles.band, { left: MARGIN + columns.indexOf(reference) * width, width }]} />
          )}
          {results.includes('Photo') && <Result name='Photo' isOnTop frame={frame} onHeight={onHeight} />}
          {rows.map((row, at) => (
            <Row key={row.id} isOnTop={at < screenful} {...{ row, frame, reference, display, onStory, onHeight }} />
          ))}
          {results.map(
            name =>
              name !== 'Photo' && <Result key={name} name={name} isOnTop={rows.length < screenful} frame={frame} />,
          )}
        </View>
      </SightContext>
      <PinnedLeft style={[styles.end, { width: view }]}>
        {rows.length > 0 && <Legend reference={reference} />}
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
  row: {
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    // Spares a browser from painting the rows that a new column leaves as they are.
    ...Platform.select({ web: { contain: 'content' } }),
  },
  name: { paddingHorizontal: space.lg, paddingBottom: 2 },
  shrinks: { flexShrink: 1 },
  chevron: { marginLeft: -space.sm },
  pinned: {
    zIndex: 1,
    alignSelf: 'stretch',
    paddingLeft: MARGIN,
    backgroundColor: colors.surface,
    boxShadow: `1px 0 0 ${colors.rule}`,
  },
  cells: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    // A browser that looks for what is under the pointer passes over a transformed box whole.
    ...Platform.select({ web: { transform: [{ translateX: 0 }] } }),
  },
  slot: { alignItems: 'flex-start', paddingHorizontal: 2 },
  end: { gap: space.sm, padding: space.lg },
})
