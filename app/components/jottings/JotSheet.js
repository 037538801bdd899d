import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { captionJottings, checkJotting } from '../../domain/cooking'
import { seenVersions } from '../../domain/history'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import Button from '../core/Button'
import Field from '../core/Field'
import MenuButton from '../core/MenuButton'
import PagedList from '../core/PagedList'
import Segmented from '../core/Segmented'
import Sheet from '../core/Sheet'
import { useSheetForm } from '../core/useSheetForm'
import { Jotting } from './CounterNotes'
import ReadingsForm from './ReadingsForm'

const PARTS = [
  { value: 'jottings', label: 'A line' },
  { value: 'readings', label: 'Readings' },
]

/** Writes a new jotting, or rewords the one that has an `id`. */
function JottingForm({ session, jotting, label, onSaved }) {
  const { jottings } = useStore()
  const textIn = ({ text = jotting.text ?? '' }) => text
  const { typed, type, submit, isSaving, wasTried } = useSheetForm(`jotting/${jotting.id ?? session.id}`, {
    problemOf: fields => checkJotting(textIn(fields)),
    save: fields => jottings.save(session, { ...jotting, text: textIn(fields) }),
    close: onSaved,
  })
  return (
    <>
      <Field
        label={label}
        placeholder='Such as “stickier than usual”'
        value={textIn(typed)}
        error={wasTried ? checkJotting(textIn(typed)) : null}
        autoFocus
        returnKeyType='done'
        onChangeText={text => type({ text })}
        onSubmitEditing={submit}
      />
      <Button title={jotting.id ? 'Save' : 'Jot it down'} variant='primary' disabled={isSaving} onPress={submit} />
    </>
  )
}

function Jottings({ session, revision, stepId, onClose, children }) {
  const { jottings, services } = useStore()
  const [reworded, setReworded] = useState(null)
  const number = revision.steps.findIndex(({ id }) => id === stepId) + 1
  const renderJotting = jotting => {
    const reword = () => setReworded({ ...jotting, seen: seenVersions(session, 'jotting', jotting.id) })
    const items = [
      { label: 'Reword', icon: 'pencil-outline', onPress: reword },
      { label: 'Delete', icon: 'trash-can-outline', danger: true, onPress: () => jottings.remove(session, jotting) },
    ]
    return (
      <View key={jotting.id} style={styles.row}>
        <Jotting jotting={jotting} style={layout.fill} />
        <MenuButton label={`More for the jotting ${jotting.text}`} title={jotting.caption} items={items} />
      </View>
    )
  }
  return (
    <>
      <JottingForm
        key={reworded?.id}
        session={session}
        jotting={reworded ?? { stepId }}
        label={reworded ? `Jotted at ${reworded.caption}` : `What did you notice${number ? ` at step ${number}` : ''}?`}
        onSaved={reworded ? () => setReworded(null) : onClose}
      />
      {!reworded && children}
      <PagedList
        noun='jotting'
        items={captionJottings(session, revision, services.device.locale).reverse()}
        renderItem={renderJotting}
      />
    </>
  )
}

function Parts({ opensOn, ...props }) {
  const [part, setPart] = useState(opensOn)
  return (
    <>
      <Segmented label='Jot down' options={PARTS} value={part} onChange={setPart} />
      {part === 'jottings' ? <Jottings {...props} /> : <ReadingsForm {...props} />}
    </>
  )
}

/** A cook's jottings and readings. A new jotting goes to the step of `revision` that has this `stepId`, if any. */
export default function JotSheet({ visible, title = 'Jot something down', opensOn = 'jottings', ...props }) {
  return (
    <Sheet visible={visible} title={title} onClose={props.onClose}>
      <Parts opensOn={opensOn} {...props} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  row: { ...layout.row, borderTopWidth: 1, borderColor: colors.rule, paddingVertical: space.xs },
})
