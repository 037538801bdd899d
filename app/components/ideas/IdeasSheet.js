import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { checkIdea, finishedSessions, ideasInNotes, listIdeas } from '../../domain/cooking'
import { revisionInWords, seenVersions } from '../../domain/history'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import Button from '../core/Button'
import Field from '../core/Field'
import MenuButton from '../core/MenuButton'
import Sheet from '../core/Sheet'
import Stars from '../core/Stars'
import Text from '../core/Text'
import { useSheetForm } from '../core/useSheetForm'

const AT_A_TIME = 20

/** Writes a new idea, or rewords the `idea` given. */
function IdeaField({ recipeId, idea, onSaved }) {
  const { ideas } = useStore()
  const textIn = ({ text = idea?.text ?? '' }) => text
  const { typed, type, submit, isSaving, wasTried } = useSheetForm(`idea/${idea?.id ?? recipeId}`, {
    problemOf: fields => checkIdea(textIn(fields)),
    save: fields => ideas.save(recipeId, { ...idea, text: textIn(fields) }),
    close: onSaved,
  })
  return (
    <View style={styles.form}>
      <Field
        label={idea ? 'Idea' : 'New idea'}
        hideLabel
        placeholder='Such as “less sugar”'
        value={textIn(typed)}
        error={wasTried ? checkIdea(textIn(typed)) : null}
        autoFocus={Boolean(idea)}
        returnKeyType='done'
        submitBehavior='submit'
        onChangeText={text => type({ text })}
        onSubmitEditing={submit}
        style={layout.fill}
      />
      <Button
        title={idea ? 'Save' : 'Add'}
        label={idea ? 'Save the idea' : 'Add the idea'}
        variant='primary'
        disabled={isSaving}
        onPress={submit}
      />
    </View>
  )
}

function Idea({ document, shown, idea }) {
  const { ideas } = useStore()
  const [reworded, setReworded] = useState(null)
  if (reworded) return <IdeaField recipeId={document.id} idea={reworded} onSaved={() => setReworded(null)} />
  const items = [
    idea.revision
      ? { label: 'Try it again', icon: 'restore', onPress: () => ideas.tick(document.id, idea) }
      : shown && {
          label: `Tick it off: ${revisionInWords(shown)} has it`,
          icon: 'check',
          onPress: () => ideas.tick(document.id, idea, shown),
        },
    {
      label: 'Reword',
      icon: 'pencil-outline',
      onPress: () => setReworded({ ...idea, seen: seenVersions(document, 'idea', idea.id) }),
    },
    { label: 'Delete', icon: 'trash-can-outline', danger: true, onPress: () => ideas.remove(document.id, idea) },
  ]
  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <Text>{idea.text}</Text>
        {idea.revision && (
          <View style={[layout.wrap, styles.result]}>
            {idea.score !== null && <Stars rating={idea.score} size={14} />}
            <Text variant='caption' tone='muted'>
              {`In ${revisionInWords(idea.revision)}${idea.score === null ? ', not rated yet' : ''}`}
            </Text>
          </View>
        )}
      </View>
      <MenuButton label={`More for the idea ${idea.text}`} title={idea.text} items={items.filter(Boolean)} />
    </View>
  )
}

function Part({ heading, items, renderItem }) {
  const [count, setCount] = useState(AT_A_TIME)
  if (!items.length) return null
  return (
    <View>
      {heading && (
        <Text variant='label' tone='muted' role='heading' aria-level={3} style={styles.heading}>
          {heading}
        </Text>
      )}
      {items.slice(0, count).map(renderItem)}
      {items.length > count && <Button title='Show more' variant='quiet' onPress={() => setCount(count + AT_A_TIME)} />}
    </View>
  )
}

function Ideas({ document, revision, session = finishedSessions(document)[0] }) {
  const { ideas } = useStore()
  // A fresh field follows each idea that is added.
  const [added, setAdded] = useState(0)
  const all = [...listIdeas(document)].reverse()
  const row = idea => <Idea key={idea.id} document={document} shown={revision} idea={idea} />
  const offer = idea => (
    <View key={idea.id} style={styles.row}>
      <Text style={layout.fill}>{idea.text}</Text>
      <Button
        title='Add'
        label={`Add “${idea.text}”`}
        icon='plus'
        variant='quiet'
        onPress={() => ideas.save(document.id, idea)}
      />
    </View>
  )
  return (
    <>
      {!all.length && (
        <Text variant='small' tone='muted'>
          Ideas wait here, and show when you next cook or edit this recipe.
        </Text>
      )}
      <IdeaField key={added} recipeId={document.id} onSaved={() => setAdded(added + 1)} />
      <Part items={all.filter(idea => !idea.revision)} renderItem={row} />
      <Part heading='From your notes' items={session ? ideasInNotes(document, session) : []} renderItem={offer} />
      <Part heading='Tried' items={all.filter(idea => idea.revision)} renderItem={row} />
    </>
  )
}

/**
 * A recipe's ideas, newest first. One can be ticked off for the `revision` shown, if there is one. The notes of `session`,
 * or else of the last cook, offer theirs.
 */
export default function IdeasSheet({ visible, onClose, ...props }) {
  return (
    <Sheet visible={visible} title='To try next' onClose={onClose}>
      <Ideas {...props} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  row: { ...layout.row, paddingVertical: space.xs, borderBottomWidth: 1, borderColor: colors.rule },
  result: { rowGap: 0 },
  heading: { marginTop: space.sm },
})
