import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatFactor } from '../../domain/amounts'
import { revisionLabel, spanRevisions } from '../../domain/history'
import { photosOfCooks } from '../../domain/photos'
import { columnNotes, listDifferences, markedAgainst, ratingText, wordingChange } from '../../domain/tries'
import { formatDate } from '../../domain/words'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import WordDiff from '../compare/WordDiff'
import Button from '../core/Button'
import Sheet from '../core/Sheet'
import Stars from '../core/Stars'
import Tag from '../core/Tag'
import Text from '../core/Text'
import PhotoStrip from '../photos/PhotoStrip'
import { Marked } from './cells'

function Differences({ column, reference, rows, display }) {
  const differences = listDifferences(column, rows, reference, display)
  return (
    <View style={styles.list}>
      <Text variant='label' tone='muted'>
        {differences.length ? 'Against' : 'Nothing here differs from'} {revisionLabel(reference.revision)}
      </Text>
      {differences.map(({ row, mark, text }) => (
        <View key={row.id} style={styles.difference}>
          <Marked mark={mark} variant='small'>
            {text}
          </Marked>
          {row.kind === 'step' && mark === 'changed' && (
            <WordDiff variant='small' words={wordingChange(row.cells[column.at], row.cells[reference.at])} />
          )}
        </View>
      ))}
    </View>
  )
}

const Note = ({ tastedAt, name, scale, rating, notes, decimalMark }) => (
  <View>
    <View style={layout.wrap}>
      {rating && <Stars rating={rating} size={14} />}
      <Text variant='caption' tone='muted'>
        {[formatDate(tastedAt), name, scale !== 1 && formatFactor(scale, decimalMark)].filter(Boolean).join(' · ')}
      </Text>
    </View>
    <Text>{notes}</Text>
  </View>
)

/** One try in full, and what can be done with its column. */
export default function TrySheet({ document, column, table, reference, display, onReference, onPick, onClose }) {
  const { history } = useStore()
  const { revision, repeats, cooks, name, line, date, isKeeper, isBest } = column
  const label = revisionLabel(revision)
  const against = markedAgainst(column, reference)
  const hasOther = against !== column
  const isTie = table.columns.filter(other => other.isBest).length > 1
  const closeThen = action => () => {
    onClose()
    action()
  }
  return (
    <Sheet visible title={[label, name].filter(Boolean).join(' · ')} onClose={onClose}>
      <View style={layout.wrap}>
        {isKeeper && <Tag title='Favourite' icon='heart' highlighted />}
        {isBest && <Tag title={isTie ? 'Tied for best here' : 'Best here'} icon='trophy-outline' highlighted />}
        {line ? <Tag title={line} icon='source-branch' /> : null}
        <Text variant='small' tone='muted'>
          {formatDate(date)} · {ratingText(cooks, display.decimalMark)}
          {repeats.length > 0 && `. The same recipe as ${spanRevisions(repeats)}.`}
        </Text>
      </View>
      <PhotoStrip document={document} photos={photosOfCooks(cooks.sessions)} />
      {hasOther && <Differences rows={table.rows} reference={against} {...{ column, display }} />}
      {columnNotes(column).map(note => (
        <Note key={note.id} {...note} decimalMark={display.decimalMark} />
      ))}
      {hasOther && (
        <Button
          title={`Compare with ${revisionLabel(against.revision)}`}
          variant='primary'
          onPress={closeThen(() => history.compare(document, [revision, against.revision]))}
        />
      )}
      {column !== reference && table.columns.length > 1 && (
        <Button title={`Mark the others against ${label}`} onPress={closeThen(onReference)} />
      )}
      {table.columns.length > (hasOther ? 2 : 1) && (
        <Button title='Compare with another try' onPress={closeThen(onPick)} />
      )}
      <Button title={`Open ${label}`} variant='quiet' onPress={closeThen(() => history.show(document, revision))} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  difference: { alignItems: 'flex-start', gap: space.xs },
})
