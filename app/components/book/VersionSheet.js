import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'

import { useStore } from '../../context/StoreContext'
import {
  findLine,
  isKeeper,
  listVariants,
  mainLine,
  revisionLabel,
  revisionSummary,
  revisionTitle,
} from '../../domain/history'
import { entriesPrinting, keeperOrCurrent } from '../../domain/print'
import { clip } from '../../domain/words'
import Button from '../core/Button'
import Loading from '../core/Loading'
import Select from '../core/Select'
import Sheet from '../core/Sheet'
import Text from '../core/Text'

const SUMMARY_LENGTH = 40
const MAIN = 'main'

/** The main recipe and each variant, which follow their keepers, and then every revision by itself. */
function versionsOf(document) {
  const following = [mainLine(document), ...listVariants(document)].map(line => {
    const revision = keeperOrCurrent(line)
    const state = `${isKeeper(document, revision.id) ? 'favourite' : 'current'}, now ${revisionLabel(revision)}`
    const choice = line.id ? { variantId: line.id, choiceLabel: line.name } : {}
    return { value: line.id ?? MAIN, label: `${line.name || 'Main recipe'} (${state})`, choice }
  })
  const fixed = [...document.revisions].reverse().map(revision => {
    const choiceLabel = [revisionTitle(document, revision), findLine(document, revision.id).name]
      .filter(Boolean)
      .join(' · ')
    const label = [choiceLabel, clip(revisionSummary(document, revision), SUMMARY_LENGTH)].filter(Boolean).join(' · ')
    return { value: revision.id, label, choice: { revisionId: revision.id, choiceLabel } }
  })
  return [...following, ...fixed]
}

/** Chooses what one of a book's rows prints. */
export default function VersionSheet({ bookId, row, onClose }) {
  return (
    <Sheet visible={Boolean(row)} title={row?.title} onClose={onClose}>
      {row && <VersionForm bookId={bookId} entry={row.entry} onClose={onClose} />}
    </Sheet>
  )
}

const VersionForm = observer(function VersionForm({ bookId, entry, onClose }) {
  const { books, documents, ui } = useStore()
  const [wanted, setWanted] = useState(entry.revisionId ?? entry.variantId ?? MAIN)
  const [isDone, setDone] = useState(false)
  const document = documents.get(entry.recipeId)
  useEffect(() => {
    ui.attempt('That recipe couldn’t be opened.', () => documents.open(entry.recipeId))
  }, [documents, entry.recipeId, ui])
  if (!document) return <Loading label='Opening the recipe' />

  const versions = versionsOf(document)
  const { value, choice } = versions.find(version => version.value === wanted) ?? versions[0]
  const printing = entriesPrinting(books.get(bookId).entries, document, choice)
  const isElsewhere = printing.length > 0 && printing.every(other => other.id !== entry.id)
  const finish = isAdded => () => {
    setDone(true)
    books.choose(bookId, entry, choice, isAdded)
    onClose()
  }
  return (
    <>
      <Select label='What to print' options={versions} value={value} onChange={setWanted} />
      <Text variant='small' tone='muted'>
        {choice.revisionId
          ? 'The book stays with this revision, whatever is saved later.'
          : 'The book follows the favourite, or the current revision where there is none.'}
      </Text>
      {printing.length > 0 && (
        <Text variant='small' role='status'>
          The book has this revision already.
        </Text>
      )}
      <Button title='Use this one' variant='primary' disabled={isDone || isElsewhere} onPress={finish(false)} />
      <Button title='Add it as well' disabled={isDone || printing.length > 0} onPress={finish(true)} />
    </>
  )
})
