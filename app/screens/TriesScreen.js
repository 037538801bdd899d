import { observer } from 'mobx-react-lite'
import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '../components/core/Button'
import IconButton from '../components/core/IconButton'
import QuietLine from '../components/core/QuietLine'
import RecipeLoader from '../components/core/RecipeLoader'
import Screen from '../components/core/Screen'
import Segmented from '../components/core/Segmented'
import Text, { useLargeText } from '../components/core/Text'
import PrintLogButton from '../components/print/PrintLogButton'
import Findings from '../components/tries/Findings'
import ReadingStory from '../components/tries/ReadingStory'
import TableTop from '../components/tries/TableTop'
import TriesTable from '../components/tries/TriesTable'
import TrySheet from '../components/tries/TrySheet'
import { useTriesView } from '../components/tries/useTriesView'
import ViewSheet from '../components/tries/ViewSheet'
import { useStore } from '../context/StoreContext'
import { revisionLabel } from '../domain/history'
import { tableRemark } from '../domain/tries'
import { sayCount } from '../domain/words'
import { layout } from '../style/layout'
import { space } from '../style/tokens'

const partsFor = isLarge => [
  { value: 'table', label: 'Table' },
  { value: 'findings', label: isLarge ? 'Findings' : 'What made a difference' },
]

const Tries = observer(function Tries({ document: whole, pickedIds }) {
  const { history, tries } = useStore()
  const view = useTriesView(whole, pickedIds)
  const { document, person, table, reference, display, revisions, basis, order, scope, choose, chooseReference } = view
  const parts = partsFor(useLargeText())
  const [part, setPart] = useState('table')
  const [isChoosing, setChoosing] = useState(false)
  const [reading, setReading] = useState(null)
  const [openId, setOpenId] = useState(null)
  const [pickedId, setPickedId] = useState(null)
  const [open, picked] = [openId, pickedId].map(wanted => table.columns.find(({ id }) => id === wanted))
  const pressTry = useCallback(
    column => {
      if (!picked) return setOpenId(column.id)
      setPickedId(null)
      if (column !== picked) history.compare(document, [picked.revision, column.revision])
    },
    [document, history, picked],
  )

  const isAlone = table.columns.length === 1
  const actions = (
    <>
      {(document.revisions.length > 1 || view.people.length > 1) && (
        <IconButton icon='tune' label='Table options' onPress={() => setChoosing(true)} />
      )}
      <PrintLogButton document={document} scope={scope} person={person} revisionIds={pickedIds} />
      <IconButton
        icon='tray-arrow-down'
        label='Export as CSV'
        onPress={() => tries.exportCsv(document, { revisions, basis, order, atOneBatch: true })}
      />
    </>
  )
  const footer = picked ? (
    <>
      <Text role='status' style={layout.fill}>
        Tap the try to compare with {revisionLabel(picked.revision)}
      </Text>
      <Button title='Cancel' variant='quiet' onPress={() => setPickedId(null)} />
    </>
  ) : (
    isAlone &&
    scope !== 'all' && (
      <Button title='Show all revisions' onPress={() => choose({ scope: 'all' })} style={layout.fill} />
    )
  )
  return (
    <Screen
      wide
      title='Tries'
      subtitle={`${sayCount(table.columns.length, 'try', 'tries')} · ${document.title}`}
      actions={actions}
      footer={part === 'table' && footer}
    >
      <View style={[styles.parts, layout.column]}>
        <Segmented label='Show' options={parts} value={part} onChange={setPart} />
        {person !== '' && (
          <QuietLine icon='account-outline' title={`Cooked by: ${person}`}>
            <Button title='Show everyone' variant='quiet' onPress={() => view.choosePerson('')} />
          </QuietLine>
        )}
      </View>
      {part === 'table' ? (
        <TriesTable
          // Other columns start afresh, and other cells from their own height.
          key={`${scope} ${order} ${basis}`}
          {...table}
          reference={reference}
          display={display}
          startsAtEnd={order === 'date'}
          remark={tableRemark(table)}
          picked={picked}
          onTry={pressTry}
          onStory={row => (row.lead ? setReading(row.lead) : tries.openStory(document, table, row))}
        >
          <TableTop document={document} view={view} />
        </TriesTable>
      ) : (
        <Findings document={document} columns={table.columns} display={display} onReading={setReading} />
      )}
      {reading && (
        <ReadingStory columns={table.columns} lead={reading} display={display} onClose={() => setReading(null)} />
      )}
      {isChoosing && <ViewSheet view={view} onClose={() => setChoosing(false)} />}
      {open && (
        <TrySheet
          {...{ document, table, reference, display }}
          column={open}
          onReference={() => chooseReference(open.id)}
          onPick={() => setPickedId(open.id)}
          onClose={() => setOpenId(null)}
        />
      )}
    </Screen>
  )
})

export default function TriesScreen({ route: { params } }) {
  return (
    <RecipeLoader recipeId={params.recipeId}>
      {document => <Tries document={document} pickedIds={params.revisionIds} />}
    </RecipeLoader>
  )
}

const styles = StyleSheet.create({ parts: { paddingHorizontal: space.lg, paddingVertical: space.sm } })
