import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { revisionLabel } from '../../domain/history'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import { BasisButton } from './BasisSheet'
import ComparisonRow from './ComparisonRow'
import RevisionFacts from './RevisionFacts'

const SectionHeading = observer(function SectionHeading({ store, entry, onChooseBasis }) {
  // The title, servings and tags are one row each, and a full heading would outweigh it.
  if (!entry.isList) {
    return (
      <Text variant='label' tone='muted' role='heading' aria-level={2} style={styles.field}>
        {entry.text}
      </Text>
    )
  }
  return (
    <View style={styles.section}>
      <Text variant='heading' role='heading' aria-level={2} style={styles.title}>
        {entry.text}
      </Text>
      {entry.section === 'ingredients' && !store.isPicking && <BasisButton store={store} onPress={onChooseBasis} />}
    </View>
  )
})

const GroupHeading = ({ entry }) => (
  <Text variant='label' tone='accent' role='heading' aria-level={3} style={styles.group}>
    {entry.text}
  </Text>
)

const Fold = ({ store, entry }) => (
  <Touchable label={`Show ${entry.text}`} onPress={() => store.unfold(entry.key)} style={layout.row}>
    <View style={styles.rule} />
    <Icon name='unfold-more-horizontal' size={16} />
    <Text variant='small' tone='muted' style={styles.foldText}>
      {entry.text}
    </Text>
    <View style={styles.rule} />
  </Touchable>
)

const BetweenRevision = ({ store, entry: { revision } }) => (
  <View style={styles.between}>
    <Text variant='label' tone='accent' style={styles.label}>
      {revisionLabel(revision)}
    </Text>
    <RevisionFacts key={revision.id} document={store.document} revision={revision} />
  </View>
)

const ITEMS = {
  section: SectionHeading,
  group: GroupHeading,
  fold: Fold,
  row: ComparisonRow,
  revision: BetweenRevision,
}

/** Any `entry` of a OpenComparison's items. */
export default function OutlineItem(props) {
  const Item = ITEMS[props.entry.type]
  return <Item {...props} />
}

const styles = StyleSheet.create({
  section: { ...layout.wrap, justifyContent: 'space-between', rowGap: 0, paddingTop: space.xs },
  title: { paddingVertical: space.sm },
  field: { paddingTop: space.sm },
  group: { paddingVertical: space.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.rule },
  foldText: { flexShrink: 1 },
  between: { flexDirection: 'row', gap: space.sm, padding: space.sm, borderTopWidth: 1, borderColor: colors.rule },
  label: { minWidth: 36 },
})
