import { useMemo } from 'react'
import { View } from 'react-native'

import { revisionLabel } from '../../domain'
import { layout } from '../../style/layout'
import IconButton from '../core/IconButton'
import Select from '../core/Select'

function optionOf(revision, document) {
  const about = revision.id === document.currentRevisionId ? 'current' : revision.changeSummary
  return { value: revision.id, label: [revisionLabel(revision), about].filter(Boolean).join(' · ') }
}

export default function PairPickers({ document, pair, onChoose }) {
  const options = useMemo(() => document.revisions.map(revision => optionOf(revision, document)).reverse(), [document])
  const [leftId, rightId] = [pair.left.id, pair.right.id]
  return (
    <View style={layout.row}>
      <Select
        label='Left revision'
        options={options}
        value={leftId}
        onChange={id => onChoose({ leftId: id, rightId })}
        style={layout.fill}
      />
      <IconButton
        icon='swap-horizontal'
        tone='ink'
        label='Swap sides'
        onPress={() => onChoose({ leftId: rightId, rightId: leftId })}
      />
      <Select
        label='Right revision'
        options={options}
        value={rightId}
        onChange={id => onChoose({ leftId, rightId: id })}
        style={layout.fill}
      />
    </View>
  )
}
