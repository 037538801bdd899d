import { memo } from 'react'
import { PixelRatio, StyleSheet, View } from 'react-native'

import { testerOf } from '../../domain/history'
import { photosOfCooks } from '../../domain/photos'
import { columnNotes, markCell, markedAgainst, showCell, wordingChange } from '../../domain/tries'
import { makeExcerpt, sayCount } from '../../domain/words'
import { colors, radius, space } from '../../style/tokens'
import WordDiff from '../compare/WordDiff'
import Icon from '../core/Icon'
import Stars from '../core/Stars'
import Text from '../core/Text'
import { quoteTasting } from '../notes/describeCook'
import Photo from '../photos/Photo'

/** How a cell is marked against the reference's: by a sign as well as a colour. */
export const CELL_MARKS = {
  more: { icon: 'arrow-up', label: 'more', tone: 'ink', ground: 'changed' },
  less: { icon: 'arrow-down', label: 'less', tone: 'ink', ground: 'changed' },
  changed: { icon: 'not-equal-variant', label: 'different', tone: 'ink', ground: 'changed' },
  // A plus would make "100 g" read as 100 g more.
  added: { icon: 'check', label: 'added', tone: 'added', ground: 'added' },
  removed: { icon: 'close', label: 'left out', tone: 'removed', ground: 'removed' },
}

const CONTEXT = 10
const EDIT_LINES = 5
const NOTE_LINES = 8

/** Words with a mark's sign and colours. Other props reach the Text. There are many, so each has as few views as it can. */
export const Marked = memo(function Marked({ mark, ...props }) {
  const { icon, tone, ground } = CELL_MARKS[mark] ?? {}
  if (!icon) return <Text {...props} style={styles.inset} />
  // The sign carries the meaning, so it grows with the words.
  const fontScale = Math.min(PixelRatio.getFontScale(), 1.5)
  return (
    <View style={[styles.inset, styles.mark, styles[ground]]}>
      <Icon name={icon} size={13 * fontScale} tone={tone} style={{ marginTop: 3 * fontScale }} />
      <Text {...props} tone={tone} style={styles.words} />
    </View>
  )
})

const Edit = memo(function Edit({ cell, against }) {
  return (
    <WordDiff
      words={makeExcerpt(wordingChange(cell, against), CONTEXT)}
      variant='caption'
      numberOfLines={EDIT_LINES}
      style={styles.edit}
    />
  )
})

/** Under "bake, minutes", "45" says as much as "45 minutes", and keeps to one line. */
function figuresOf({ name }, cell) {
  const { kind, unitId, figures } = cell?.value?.measure ?? {}
  return kind === 'time' && unitId === 'minutes' && name.endsWith(unitId) ? figures : null
}

/** What a step's cell says, unless it shows an edit. The reference's words stand over the row, or else the latest. */
function stepText(row, column, reference) {
  if (column === reference) return 'As above'
  if (reference || column.before) return reference ? 'Same' : 'No change'
  return row.cells[column.at].key === row.cells.findLast(Boolean).key ? 'As above' : 'Earlier words'
}

export const ValueCell = memo(function ValueCell({ row, column, reference, display }) {
  const [cell, against] = [column, markedAgainst(column, reference)].map(({ at }) => row.cells[at])
  const mark = markCell(cell, against)
  const isReference = column === reference
  const isStep = cell && row.kind === 'step'
  if (isStep && mark === 'changed') return <Edit cell={cell} against={against} />
  const marked = CELL_MARKS[mark]
  const isReworded = cell?.value && against?.value && cell.wording !== against.wording
  // An edit shows the name and note itself, and the reference's name stands over the row.
  const isSaid = cell && against?.value && (isReworded || reference)
  const own = isSaid ? { ...cell, detail: isReference && cell.wording ? cell.value.row.note : '' } : cell
  const { text, detail } = isStep
    ? { text: marked ? 'Added' : stepText(row, column, reference) }
    : showCell(own, display)
  return (
    <>
      <Marked mark={mark} variant={marked ? 'label' : 'small'} tone={isReference && cell ? 'ink' : 'muted'}>
        {cell || marked ? (figuresOf(row, cell) ?? text) : '–'}
      </Marked>
      {detail ? (
        <Text variant='caption' tone='muted' numberOfLines={EDIT_LINES} style={styles.edit}>
          {detail}
        </Text>
      ) : null}
      {isReworded && <Edit cell={cell} against={against} />}
    </>
  )
})

export const ScoreCell = memo(function ScoreCell({ column: { cooks } }) {
  const [count, rated] = [cooks.sessions.length, cooks.ratings.length]
  return (
    <View style={[styles.inset, styles.score]}>
      {rated > 0 && <Stars rating={cooks.average} size={14} />}
      <Text variant='caption' tone='muted'>
        {count ? sayCount(count, 'session') : 'Not cooked'}
        {rated < count && `, ${rated || 'not'} rated`}
      </Text>
    </View>
  )
})

export const firstPhotoIn = ({ cooks }) => photosOfCooks(cooks.sessions)[0]

export const PhotoCell = ({ column }) => (
  <View style={styles.photoCell}>
    {firstPhotoIn(column) ? (
      <Photo hash={firstPhotoIn(column).hash} style={styles.photo} />
    ) : (
      <Marked tone='muted'>–</Marked>
    )}
  </View>
)

export const NotesCell = memo(function NotesCell({ column }) {
  const cookIds = new Set(column.cooks.sessions.filter(cook => !testerOf(cook)).map(({ id }) => id))
  const notes = columnNotes(column).map(tasting => quoteTasting(tasting, cookIds.has(tasting.id)))
  return (
    <Marked variant='caption' numberOfLines={NOTE_LINES}>
      {notes.join('\n\n')}
    </Marked>
  )
})

/** The length of the stretch in which two texts differ, in both together. */
function differingLength(one, other) {
  const shorter = Math.min(one.length, other.length)
  let [head, tail] = [0, 0]
  while (head < shorter && one[head] === other[head]) head++
  while (head + tail < shorter && one[one.length - 1 - tail] === other[other.length - 1 - tail]) tail++
  return one.length + other.length - 2 * (head + tail)
}

/** Roughly how many letters a `ValueCell` holds besides an amount. It is far cheaper than drawing it. */
export function lettersInValue(column, { row, reference }) {
  const [cell, against] = [row.cells[column.at], row.cells[markedAgainst(column, reference).at]]
  if (!cell) return 0
  const editOf = key => (cell[key] === against[key] ? 0 : CONTEXT + differingLength(cell[key], against[key]))
  if (row.kind === 'step') return against && cell.key !== against.key ? editOf('text') : 0
  if (cell.values) return cell.text.split('\n').length * CONTEXT
  // "Maybe" and an amount as written have a second line.
  if (cell.key === null) return 2 * CONTEXT
  if (row.kind === 'ingredient') return (against?.value && editOf('wording')) || cell.detail.length
  return (cell.value?.measure?.text ?? cell.text ?? '').length
}

export const lettersInNotes = column => columnNotes(column).reduce((sum, { notes }) => sum + notes.length, 0)

const styles = StyleSheet.create({
  inset: { maxWidth: '100%', paddingHorizontal: space.xs, paddingVertical: 2 },
  mark: { flexDirection: 'row', gap: 2, borderRadius: radius.button },
  words: { flexShrink: 1 },
  photoCell: { width: '100%', aspectRatio: 1.2 },
  photo: { flex: 1, borderRadius: radius.button },
  score: { gap: 2 },
  edit: { paddingHorizontal: space.xs, paddingTop: 3 },
  changed: { backgroundColor: colors.changedTint },
  added: { backgroundColor: colors.addedTint },
  removed: { backgroundColor: colors.removedTint },
})
