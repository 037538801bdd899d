import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { countRows } from '../../store/editing/PasteStore'
import { layout } from '../../style/layout'
import { size, space } from '../../style/tokens'
import Button from '../core/Button'
import Chip from '../core/Chip'
import Field from '../core/Field'
import IconButton from '../core/IconButton'
import Screen from '../core/Screen'
import { useTapGuard } from '../core/TapGuard'
import Text from '../core/Text'
import ReplyOffer from '../replies/ReplyOffer'
import LineSheet from './LineSheet'
import { FoldedLines, isLeftOut, PartLabel, PastedLine } from './PastedLines'

const NEW = {
  title: 'Paste a recipe',
  about: 'Copy it from a web page, a note or a message. You’ll see how it was read before anything is saved.',
}
const OVER = {
  title: 'Paste a new version',
  about: 'Paste this recipe as someone has edited it. Compare will show just what they changed.',
}

// The least that the header, the count and the button take of the first screenful.
const AROUND_LINES = 200

const SWEEPS = { isButton: 'Drop the page’s buttons', isEnvelope: 'Drop senders and dates' }

export const pasteTitle = draft => (draft?.parent ? OVER : NEW).title

const PasteBox = observer(function PasteBox({ about, draft }) {
  const { pasting } = useStore()
  const lines = pasting.replied.isSure ? [] : pasting.outline.flatMap(run => run.lines)
  const [ingredients, steps] = ['ingredient', 'step'].map(kind => lines.filter(line => line.kind === kind).length)
  return (
    <View style={styles.top}>
      {pasting.text === '' && <Text tone='muted'>{about}</Text>}
      {pasting.showsBox && (
        <Field
          label='The recipe’s text'
          hideLabel
          placeholder='Paste the text here'
          multiline
          autoCorrect={false}
          value={pasting.text}
          error={pasting.problem}
          onChangeText={pasting.typeText}
          inputStyle={styles.box}
        />
      )}
      <ReplyOffer draft={draft} />
      {lines.length > 0 && (
        <View style={layout.row}>
          <View style={layout.fill}>
            <Text variant='strong' role='status'>
              {countRows(ingredients, steps) || 'No ingredients or steps were found'}
            </Text>
            <Text variant='small' tone='muted'>
              Tap a line to say what it is.
            </Text>
          </View>
          {!pasting.showsBox && <IconButton icon='pencil-outline' label='Edit the text' onPress={pasting.editText} />}
        </View>
      )}
      {Object.entries(SWEEPS).map(([isClutter, title]) => {
        const places = lines.filter(line => line[isClutter] && line.kind === 'note').map(line => line.at)
        const drop = () => pasting.correct(places, 'dropped')
        return places.length > 1 && <Chip key={title} title={title} icon='broom' onPress={drop} style={styles.sweep} />
      })}
    </View>
  )
})

/** Each run as its label and its lines. Lines that are in no list are folded, unless one of them has been `opened`. */
const itemsOf = (runs, opened) =>
  runs.flatMap(run => {
    const [{ at }] = run.lines
    if (isLeftOut(run) && runs.length > 2 && !run.lines.some(line => opened.has(line.at)))
      return { key: `folded ${at}`, run, isFolded: true }
    return [
      { key: `label ${at}`, run },
      ...run.lines.map((line, place) => ({ key: String(line.at), run, line, place })),
    ]
  })

/** The paste box, and what each of its lines was taken for. It stands in for the rows of a `draft`'s Editor. */
export default observer(function PasteReview({ draft }) {
  const { pasting } = useStore()
  const { title, about } = draft.parent ? OVER : NEW
  const [opened, setOpened] = useState(new Set())
  const [chosen, setChosen] = useState(null)
  const { height } = useWindowDimensions()
  const hasText = pasting.text.trim() !== ''
  const { outline, versions } = pasting
  useEffect(() => pasting.close, [pasting])
  useTapGuard(`${hasText} ${versions.length} ${opened.size}`)

  const unfold = lines => setOpened(new Set([...opened, ...lines.map(line => line.at)]))
  function renderItem({ item: { run, line, place, isFolded } }) {
    if (isFolded) return <FoldedLines run={run} onOpen={unfold} onChange={pasting.correct} />
    if (!line) return <PartLabel run={run} onChange={pasting.correct} />
    const edges = { isFirst: place === 0, isLast: place === run.lines.length - 1 }
    return <PastedLine line={line} part={run.part} {...edges} onPress={setChosen} />
  }
  const isReply = pasting.replied.isSure
  const next = isReply
    ? { title: 'Take in the reply', onPress: pasting.takeAsReply }
    : { title: 'Continue', onPress: () => pasting.use(draft) }
  const main = hasText
    ? next
    : { title: 'Paste from the clipboard', icon: 'content-paste', onPress: pasting.pasteClipboard }
  const hasRows = Boolean(draft.parent) || draft.holdsWork()
  return (
    <Screen
      title={title}
      leading={hasRows ? <IconButton icon='close' tone='ink' label='Back to the rows' onPress={pasting.close} /> : null}
      actions={
        <>
          {versions.length > 1 && (
            <IconButton icon='undo' label='Undo the correction' onPress={pasting.undoCorrection} />
          )}
          {hasText && <Button title='Clear' variant='quiet' onPress={pasting.discard} />}
        </>
      }
      footer={<Button variant='primary' {...main} style={layout.fill} />}
    >
      <FlatList
        data={isReply ? [] : itemsOf(outline, opened)}
        renderItem={renderItem}
        initialNumToRender={Math.max(1, Math.ceil((height - AROUND_LINES) / size.target))}
        ListHeaderComponent={<PasteBox about={about} draft={draft} />}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='on-drag'
        contentContainerStyle={styles.list}
      />
      <LineSheet line={chosen} onChange={pasting.correct} onClose={() => setChosen(null)} />
    </Screen>
  )
})

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingBottom: space.xl },
  top: { gap: space.sm },
  box: { height: 160 },
  sweep: { alignSelf: 'flex-start' },
})
