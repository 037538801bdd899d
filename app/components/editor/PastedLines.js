import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { sayCount } from '../../domain/words'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Button from '../core/Button'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import StepNumber from './StepNumber'

const PARTS = {
  title: 'Title',
  ingredient: 'Ingredients',
  step: 'Steps',
  note: 'For the description',
  dropped: 'Dropped',
}

/** What a cook calls each kind of line. */
export const KINDS = {
  title: 'Title',
  ingredient: 'Ingredient',
  heading: 'Heading',
  step: 'Step',
  note: 'Description',
  dropped: 'Dropped',
}

export const spellLine = ({ amount, text, note }) =>
  [[amount, text].filter(Boolean).join(' '), note].filter(Boolean).join(', ')

export const isLeftOut = ({ part }) => part in REVERSALS
const nameLines = lines => `${sayCount(lines.length, 'line')} from “${lines[0].text.slice(0, 40)}”`

const REVERSALS = { note: ['Drop', 'dropped'], dropped: ['Keep', 'kept'] }

/** Drops a run of lines that are in no list, or keeps them after all. */
function Reversal({ run: { part, lines }, onChange }) {
  const [verb, kind] = REVERSALS[part]
  const places = lines.map(line => line.at)
  return (
    <Button title={verb} label={`${verb} ${nameLines(lines)}`} variant='quiet' onPress={() => onChange(places, kind)} />
  )
}

/** What a run of lines was taken for. */
export const PartLabel = ({ run, onChange }) => (
  <View style={[layout.row, styles.label]}>
    <Text variant='label' tone={isLeftOut(run) ? 'muted' : 'accent'} role='heading' aria-level={2} style={layout.fill}>
      {PARTS[run.part]}
    </Text>
    {isLeftOut(run) && <Reversal run={run} onChange={onChange} />}
  </View>
)

/** A run of lines that are in no list, in the room of one. */
export function FoldedLines({ run, onOpen, onChange }) {
  const { part, lines } = run
  const preview = lines.slice(0, 8).map(line => line.text.slice(0, 80))
  return (
    <View style={styles.folded}>
      <Touchable label={`Show ${nameLines(lines)}`} onPress={() => onOpen(lines)} style={styles.fold}>
        <Icon name='chevron-down' size={20} tone='muted' />
        <View style={layout.fill}>
          <Text variant='caption' tone='muted'>
            {sayCount(lines.length, 'line')} {PARTS[part].toLowerCase()}
          </Text>
          <Text variant='small' tone='muted' numberOfLines={1} style={part === 'dropped' && styles.struck}>
            {preview.join(' · ')}
          </Text>
        </View>
      </Touchable>
      <Reversal run={run} onChange={onChange} />
    </View>
  )
}

const LOOKS = {
  title: { variant: 'title' },
  heading: { variant: 'heading' },
  step: { numberOfLines: 3 },
  note: { variant: 'small', tone: 'muted', numberOfLines: 3 },
  dropped: { variant: 'small', tone: 'muted', numberOfLines: 1 },
}

/** A line as the recipe will show it. */
export const PastedLine = memo(function PastedLine({ line, part, isFirst, isLast, onPress }) {
  const { kind, amount, text, note, number, isGuess } = line
  const panel = part === 'ingredient' && [styles.panel, isFirst && styles.first, isLast && styles.last]
  return (
    <View style={panel}>
      <Touchable
        label={`${KINDS[kind]}: ${spellLine(line)}`}
        aria-haspopup='dialog'
        onPress={() => onPress(line)}
        style={styles.line}
      >
        {number && <StepNumber number={number} style={styles.number} />}
        <Text {...LOOKS[kind]} style={[layout.fill, kind === 'dropped' && styles.struck]}>
          {amount ? <Text variant='strong'>{amount} </Text> : null}
          {text}
          {note ? <Text tone='muted'>, {note}</Text> : null}
        </Text>
        {isGuess && (
          <Text variant='caption' style={styles.guess}>
            Heading?
          </Text>
        )}
      </Touchable>
    </View>
  )
})

const styles = StyleSheet.create({
  label: { minHeight: 28, marginTop: space.md },
  fold: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  folded: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.md,
    paddingRight: space.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.rule,
    borderRadius: radius.card,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 6 },
  number: { alignSelf: 'flex-start' },
  panel: { paddingHorizontal: space.md, backgroundColor: colors.surface },
  first: { paddingTop: space.xs, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { paddingBottom: space.xs, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  struck: { textDecorationLine: 'line-through' },
  guess: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.card,
    backgroundColor: colors.changedTint,
  },
})
