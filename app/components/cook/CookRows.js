import { observer } from 'mobx-react-lite'
import { useCallback, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { asCounted } from '../../domain/compare'
import { applyChanges } from '../../domain/cooking'
import { testerOf } from '../../domain/history'
import { blankFields } from '../../domain/recipe'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import BatchButton from '../batch/BatchButton'
import ScaledAmounts from '../batch/ScaledAmounts'
import Button from '../core/Button'
import Sheet from '../core/Sheet'
import Text from '../core/Text'
import RecipeRows from '../recipe/RecipeRows'
import ChangeForm from './ChangeForm'
import CookRow from './CookRow'
import { useTarget } from './usePlace'

const DISCARD = {
  title: 'Discard what you typed?',
  choices: [{ value: true, label: 'Discard', variant: 'danger' }],
  cancelLabel: 'Keep editing',
}

const titleOf = ({ list, isNew }, who) =>
  isNew ? `Add ${list === 'steps' ? 'a step' : 'an ingredient'}` : `What did ${who} ${list === 'steps' ? 'do' : 'use'}?`

/** The revision with the cook's changes, and with the rows that were left out still in place. Call it in an observer. */
export function useListed(revision, session) {
  const { batches, changes, services } = useStore()
  const made = changes.of(session)
  const [choices, { decimalMark }] = [batches.choicesOf(session.recipeId), services.device]
  return useMemo(
    () => ({ ...revision, ...applyChanges(revision, made, { keepsSkipped: true, choices, decimalMark }) }),
    [revision, made, choices, decimalMark],
  )
}

/**
 * A cook's rows at its batch and with its changes. While it `isChanging`, a tap opens a row's form, and rows can be
 * added; `onChanged` follows each change. The list opens where the cook was, and goes to any `askedStepId`.
 */
export default observer(function CookRows({
  revision,
  session,
  who = testerOf(session) ? 'they' : 'you',
  lastTime,
  header,
  askedStepId,
  isChanging,
  onChanged,
}) {
  const { changes, cooking, documents, services, ui } = useStore()
  const [opened, setOpened] = useState(null)
  const typed = useRef(null)
  const [made, scale] = [changes.of(session), changes.scaleOf(session)]
  const shown = useListed(revision, session)
  const target = useTarget(() => cooking.rowToResume(revision, session), askedStepId)

  const open = useCallback((list, row, isNew) => {
    typed.current = null
    setOpened({ list, row, isNew })
  }, [])
  const close = async () => {
    const unsaved = typed.current
    setOpened(null)
    if (unsaved && !(await ui.ask(DISCARD))) setOpened({ ...opened, unsaved })
  }
  const add = list => open(list, { id: services.newId(), ...blankFields(list) }, true)
  const finishChange = () => {
    typed.current = null
    setOpened(null)
    onChanged?.()
  }
  const renderRow = useCallback(
    (row, number) => (
      <CookRow {...{ revision, session, lastTime, row, number, isChanging }} cooked={shown} onChange={open} />
    ),
    [revision, shown, session, lastTime, isChanging, open],
  )
  const batchButton = session.state === 'cooking' && !isChanging && (
    <BatchButton
      revision={asCounted(documents.get(session.recipeId), shown)}
      scale={scale}
      waits={made.length > 0}
      onScale={chosen => changes.changeBatch(revision, session, chosen)}
    />
  )
  return (
    <>
      {isChanging && (
        <View style={styles.bar}>
          <Text variant='small' role='status'>
            {session.letter
              ? `Tap what is different in ${session.letter}, or add:`
              : `Tap what ${who} did differently, or add:`}
          </Text>
          <View style={[layout.wrap, styles.adding]}>
            <Button
              title='Ingredient'
              label='Add an ingredient'
              icon='plus'
              variant='quiet'
              onPress={() => add('ingredients')}
            />
            <Button title='Step' label='Add a step' icon='plus' variant='quiet' onPress={() => add('steps')} />
          </View>
        </View>
      )}
      <RecipeRows
        revision={shown}
        header={header}
        panelAction={batchButton}
        footer={scale === 1 ? null : <ScaledAmounts revision={revision} />}
        renderRow={renderRow}
        target={target}
      />
      {opened && (
        <Sheet visible title={titleOf(opened, who)} onClose={close}>
          <ChangeForm
            revision={revision}
            cooked={shown}
            session={session}
            list={opened.list}
            row={opened.row}
            unsaved={opened.unsaved}
            onTyped={texts => (typed.current = texts)}
            onDone={finishChange}
          />
        </Sheet>
      )}
    </>
  )
})

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingTop: space.gap, borderBottomWidth: 1, borderColor: colors.rule },
  adding: { marginLeft: -space.sm },
})
