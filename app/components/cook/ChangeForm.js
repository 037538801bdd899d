import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatFactor } from '../../domain/amounts'
import { findChange, rowTexts, writtenRow } from '../../domain/cooking'
import { groupRows, rowHeading, underHeading, yieldText } from '../../domain/recipe'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import Field from '../core/Field'
import Select from '../core/Select'
import Text from '../core/Text'
import { amountKeypad } from '../editor/amountKeypad'

const headingsOf = (revision, list) => [...new Set(groupRows(list, revision[list]).map(({ group }) => group))]

/**
 * What the cook really used or did for one row, which may be a new one. Amounts are typed as the row shows them.
 * `onTyped` hears of each keystroke, and what it heard can be handed back as `unsaved`.
 */
export default observer(function ChangeForm({ revision, cooked, session, list, row, unsaved, onTyped, onDone }) {
  const { changes, services } = useStore()
  const { device } = services
  const scale = changes.scaleOf(session)
  const change = findChange(changes.of(session), list, row.id)
  const isWritten = Boolean(writtenRow(revision, list, row.id))
  const headings = isWritten ? [] : headingsOf(revision, list)
  const [texts, setTexts] = useState(
    () => unsaved ?? rowTexts(cooked, { ...change, list, row }, changes.showingOf(session)),
  )
  const [heading, setHeading] = useState(change ? rowHeading(list, row) : headings.at(-1))
  const [problem, setProblem] = useState()
  const [hasNote, setHasNote] = useState(Boolean(texts.note))

  const settle = found => (found ? setProblem(found) : onDone())
  const placed = isWritten ? row : underHeading(list, row, heading ?? '')
  const save = () => settle(changes.type(revision, session, list, placed, texts))
  const undo = () => settle(changes.undo(session, list, row.id))
  const field = (key, label, props) => (
    <Field
      label={label}
      autoCapitalize='none'
      value={texts[key]}
      error={problem?.field === key ? problem.message : undefined}
      onChangeText={text => {
        const typed = { ...texts, [key]: text }
        setTexts(typed)
        onTyped(typed)
        setProblem(undefined)
      }}
      onSubmitEditing={save}
      {...props}
    />
  )
  const isStep = list === 'steps'
  const batch = [`For batch ${formatFactor(scale, device.decimalMark)}`, yieldText(revision, { ...device, scale })]
  return (
    <>
      <Text variant='small' tone='muted'>
        {batch.filter(Boolean).join(' · ')}
      </Text>
      {isStep ? (
        field('text', 'Step', {
          multiline: true,
          autoCapitalize: 'sentences',
          onSubmitEditing: undefined,
          inputStyle: styles.step,
        })
      ) : (
        <>
          <View style={styles.amount}>
            {field('quantity', 'Quantity', { ...amountKeypad, autoFocus: !change?.isSkipped, style: styles.quantity })}
            {field('unit', 'Unit', { autoCorrect: false, style: styles.unit })}
          </View>
          {field('name', 'Ingredient')}
          {hasNote ? (
            field('note', 'Note')
          ) : (
            <Button
              title='Add a note'
              icon='plus'
              variant='quiet'
              onPress={() => setHasNote(true)}
              style={styles.more}
            />
          )}
        </>
      )}
      {headings.length > 1 && (
        <Select
          label='Under the heading'
          options={headings.map(each => ({ value: each, label: each ? `Under “${each}”` : 'Under no heading' }))}
          value={heading}
          onChange={setHeading}
        />
      )}
      {problem && !(problem.field in texts) && (
        <Text role='alert' variant='small' tone='error'>
          {problem.message}
        </Text>
      )}
      <View style={layout.wrap}>
        {isWritten && !change?.isSkipped && (
          <Button
            title='Leave it out'
            onPress={() => settle(changes.skip(revision, session, list, row))}
            style={styles.action}
          />
        )}
        {change && <Button title={isWritten ? 'Undo change' : 'Remove'} onPress={undo} style={styles.action} />}
        <Button
          title={isWritten || change ? 'Use this' : 'Add'}
          variant='primary'
          onPress={save}
          style={styles.action}
        />
      </View>
    </>
  )
})

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  quantity: { flex: 3 },
  unit: { flex: 2 },
  // The text scrolls inside the field, so that the line being typed stays above the keyboard.
  step: { height: 136 },
  more: { alignSelf: 'flex-start', marginLeft: -space.sm, marginVertical: -space.sm },
  action: { flexGrow: 1 },
})
