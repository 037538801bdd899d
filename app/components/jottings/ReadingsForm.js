import { useId, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { readingFields, readReadingFields, spellReading } from '../../domain/cooking'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import Field from '../core/Field'
import Text from '../core/Text'
import { useSheetForm } from '../core/useSheetForm'

function Row({ field: { last, isTaken }, name, text, problem, onChange }) {
  const { device } = useStore().services
  const errorId = useId()
  const error = part => (problem?.part === part ? problem.message : null)
  return (
    <View>
      <View style={styles.row}>
        {last ? (
          <View aria-hidden style={styles.name}>
            <Text>{name}</Text>
            {!isTaken && (
              <Text variant='caption' tone='muted'>
                Before: {spellReading(last, device)}
              </Text>
            )}
          </View>
        ) : (
          <Field
            label='What you measured'
            hideLabel
            placeholder='Such as “room”'
            autoCapitalize='none'
            value={name}
            error={error('name')}
            errorId={errorId}
            onChangeText={typed => onChange({ name: typed, text })}
            style={styles.name}
          />
        )}
        <Field
          label={last ? name : 'Its value'}
          hideLabel
          placeholder={last ? '' : '21 °C'}
          autoCapitalize='none'
          autoCorrect={false}
          keyboardType='numbers-and-punctuation'
          value={text}
          error={error('text')}
          errorId={errorId}
          onChangeText={typed => onChange({ name, text: typed })}
          style={styles.value}
        />
      </View>
      {problem && (
        <Text id={errorId} role='alert' variant='small' tone='error'>
          {problem.message}
        </Text>
      )}
    </View>
  )
}

/** A field for each name that this recipe's cooks have used, and always a blank row for another. */
export default function ReadingsForm({ document, session, onClose }) {
  const { jottings, services } = useStore()
  const [known] = useState(() => readingFields(document, session, services.device))
  const { typed, type, submit, isSaving, wasTried } = useSheetForm(`readings/${session.id}`, {
    problemOf: fields => readReadingFields(known, fields).problems.size,
    save: fields => jottings.saveReadings(session, readReadingFields(known, fields).readings),
    close: onClose,
  })
  const { problems } = readReadingFields(known, typed)
  const added = Object.keys(typed).filter(key => !known.some(({ id }) => id === key))
  const fields = [...known, ...[...added, `new ${added.length}`].map(id => ({ id, name: '', text: '' }))]
  return (
    <>
      {!known.length && (
        <Text variant='small' tone='muted'>
          A reading is a number from your kitchen, such as room 21 °C or baked weight 840 g, or a score of your own,
          such as crumb 4 of 5. Tries sets them beside the stars.
        </Text>
      )}
      {fields.map(field => (
        <Row
          key={field.id}
          field={field}
          name={(typed[field.id] ?? field).name}
          text={(typed[field.id] ?? field).text}
          problem={wasTried ? problems.get(field.id) : null}
          onChange={row => type({ [field.id]: row })}
        />
      ))}
      <Button title='Save readings' variant='primary' disabled={isSaving} onPress={submit} />
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 3 },
  value: { flex: 2 },
})
