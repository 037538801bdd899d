import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { neighbouringPairs } from '../../domain/compare'
import {
  findLine,
  isCurrent,
  isKeeper,
  lineName,
  revisionLabel,
  revisionName,
  revisionSummary,
} from '../../domain/history'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import IconButton from '../core/IconButton'
import Select from '../core/Select'
import Text from '../core/Text'
import PairPhotos from '../photos/PairPhotos'
import RevisionFacts from './RevisionFacts'

const SIDES = [
  { side: 'left', label: 'Left revision' },
  { side: 'right', label: 'Right revision' },
]

function optionOf(revision, document) {
  const { id } = revision
  const line = findLine(document, id)
  const parts = [
    revisionLabel(revision),
    isKeeper(document, id) && 'favourite',
    line.kind !== 'main' && lineName(line),
    revisionName(document, revision),
    isCurrent(document, id) ? 'current' : revisionSummary(document, revision),
  ]
  return { value: id, label: parts.filter(Boolean).join(' · ') }
}

/** The two revisions, and every way of choosing two others. */
export default function PairPanel({ document, pair, count, onChoose }) {
  const options = useMemo(() => document.revisions.map(revision => optionOf(revision, document)).reverse(), [document])
  const ids = { leftId: pair.left.id, rightId: pair.right.id }
  const { earlier, later } = neighbouringPairs(document, pair)
  const moves = [
    { icon: 'swap-horizontal', label: 'Swap sides', to: { leftId: ids.rightId, rightId: ids.leftId } },
    { icon: 'chevron-left', label: 'Earlier pair', to: earlier },
    { icon: 'chevron-right', label: 'Later pair', to: later },
  ]
  return (
    <View style={styles.panel}>
      <View style={styles.sides}>
        {SIDES.map(({ side, label }) => (
          <View key={side} style={styles.side}>
            <Select
              label={label}
              options={options}
              value={pair[side].id}
              onChange={id => onChoose({ ...ids, [`${side}Id`]: id })}
            />
            <RevisionFacts key={pair[side].id} document={document} revision={pair[side]} />
          </View>
        ))}
      </View>
      <PairPhotos document={document} pair={pair} />
      <View style={styles.moves}>
        <Text variant='strong' role='status' style={layout.fill}>
          {count || 'No changes'}
        </Text>
        {moves.map(({ icon, label, to }) => (
          <IconButton key={label} icon={icon} tone='ink' label={label} disabled={!to} onPress={() => onChoose(to)} />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.card, backgroundColor: colors.surface },
  sides: { flexDirection: 'row', gap: space.md, padding: space.md, paddingBottom: space.sm },
  side: { flex: 1, gap: space.xs },
  moves: { ...layout.row, gap: 0, paddingLeft: space.md, borderTopWidth: 1, borderColor: colors.rule },
})
