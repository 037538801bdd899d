import { memo, useMemo } from 'react'
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native'

import { groupRows } from '../../domain/recipe'
import { colors, radius, size, space } from '../../style/tokens'
import Text from '../core/Text'
import { useRowInView } from './useRowInView'

// The least that the header, the title and the buttons take of the first screenful.
const AROUND_ROWS = 280

const HEADING = { 'aria-level': 2, variant: 'title' }
const SUBHEADINGS = {
  group: { 'aria-level': 3, variant: 'label', tone: 'accent' },
  stepGroup: { 'aria-level': 3, variant: 'heading', tone: 'accent' },
}

const headingOf = (kind, text) => (
  <Text role='heading' {...(SUBHEADINGS[kind] ?? HEADING)}>
    {text}
  </Text>
)

function entriesOf({ ingredients, steps }) {
  const panel = groupRows('ingredients', ingredients).flatMap(run => [
    ...(run.group ? [{ kind: 'group', key: `group ${run.rows[0].id}`, text: run.group }] : []),
    ...run.rows.map(row => ({ kind: 'ingredient', key: `ingredient ${row.id}`, row })),
  ])
  let number = 0
  const method = groupRows('steps', steps).flatMap(run => [
    ...(run.group ? [{ kind: 'stepGroup', key: `step group ${run.rows[0].id}`, text: run.group }] : []),
    ...run.rows.map(row => ({ kind: 'step', key: `step ${row.id}`, row, number: ++number })),
  ])
  return [
    ...(panel.length ? [{ kind: 'panelTop', key: 'top' }, ...panel, { kind: 'panelFoot', key: 'foot' }] : []),
    ...(method.length ? [{ kind: 'method', key: 'method', text: 'Steps' }, ...method] : []),
  ]
}

// The list draws all its cells again whenever it adds some, or its header changes.
const Entry = memo(function Entry({ entry: { kind, row, number, text }, renderRow }) {
  return <View style={styles[kind]}>{row ? renderRow(row, number) : text && headingOf(kind, text)}</View>
})

const PanelTop = ({ action, note }) => (
  <View style={styles.panelTop}>
    <View style={styles.panelHeading}>
      {headingOf('panelTop', 'Ingredients')}
      <View style={styles.panelAction}>{action}</View>
    </View>
    {Boolean(note) && (
      <Text variant='small' tone='muted' style={styles.panelNote}>
        {note}
      </Text>
    )}
  </View>
)

/**
 * A revision's ingredients on their cream panel, then its steps, as one virtualised list. `panelAction` stands beside
 * the panel's heading, the text `panelNote` under it, and `panelFoot` after its rows. `renderRow(row, number)` draws an
 * ingredient, or with a `number` a step; rows are drawn again only when it changes. The list scrolls to each new `target`,
 * which has a row's `id`.
 */
export default function RecipeRows({ revision, header, footer, panelAction, panelNote, panelFoot, renderRow, target }) {
  const { height } = useWindowDimensions()
  const entries = useMemo(() => entriesOf(revision), [revision])
  const targetAt = target ? entries.findIndex(({ row }) => row?.id === target.id) : -1
  const inView = useRowInView(target, targetAt)

  const renderEntry = ({ item }) =>
    item.kind === 'panelTop' ? (
      <PanelTop action={panelAction} note={panelNote} />
    ) : item.kind === 'panelFoot' ? (
      <View style={styles.panelFoot}>{panelFoot}</View>
    ) : (
      <Entry entry={item} renderRow={renderRow} />
    )
  return (
    <FlatList
      {...inView}
      data={entries}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      initialNumToRender={targetAt + 1 + Math.max(1, Math.ceil((height - AROUND_ROWS) / size.target))}
      windowSize={5}
      contentContainerStyle={styles.list}
    />
  )
}

// Rows overlap by a pixel, so that rounding leaves no seam in the panel.
const panel = { marginTop: -1, paddingHorizontal: space.lg, backgroundColor: colors.surface }

const styles = StyleSheet.create({
  list: { padding: space.lg },
  panelTop: {
    ...panel,
    paddingTop: space.gap,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  panelHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: size.target,
  },
  panelAction: { maxWidth: '100%', marginHorizontal: -space.sm },
  panelNote: { marginTop: -space.xs, marginBottom: space.sm },
  group: { ...panel, paddingTop: space.gap },
  ingredient: panel,
  panelFoot: {
    ...panel,
    paddingBottom: space.md,
    marginBottom: space.xl,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  method: { paddingBottom: space.xs },
  stepGroup: { paddingTop: space.gap },
})
