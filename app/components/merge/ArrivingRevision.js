import { memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { compareRevisions, describeChanges } from '../../domain/compare'
import {
  findLine,
  findRevision,
  lineName,
  revisionAuthor,
  revisionLabel,
  revisionSummary,
  revisionTitle,
} from '../../domain/history'
import { NO_CONTENT } from '../../domain/recipe'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import ChangeList from '../compare/ChangeList'
import Icon from '../core/Icon'
import Tag from '../core/Tag'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import { byline } from '../history/byline'

/** A revision that a merge would bring, which opens to its comparison with the one that it was made from. */
export default memo(function ArrivingRevision({ document, revision }) {
  const { device } = useStore().services
  const [isOpen, setOpen] = useState(false)
  const parent = findRevision(document, revision.parentRevisionId)
  const line = findLine(document, revision.id)
  const place = line.kind !== 'main' ? lineName(line) : revision.id === document.currentRevisionId && 'Will be current'
  const [title, summary] = [revisionTitle(document, revision), revisionSummary(document, revision)]
  const credit = byline(revision.createdAt, revisionAuthor(document, revision), device.locale)
  const digest = describeChanges(document, parent, revision, device)
  const ownWords = summary !== digest && summary
  return (
    <View style={styles.card}>
      <Touchable
        label={[title, credit, place, ownWords, digest].filter(Boolean).join(', ')}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={[layout.row, styles.head]}
      >
        <View style={layout.fill}>
          <View style={[layout.wrap, styles.heading]}>
            <Text variant='strong'>{title}</Text>
            <Text variant='caption' tone='muted'>
              {credit}
            </Text>
            {place && <Tag title={place} />}
          </View>
          {ownWords ? <Text variant='small'>{ownWords}</Text> : null}
          <Text variant='small' tone='muted'>
            {digest}
          </Text>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isOpen && (
        <View style={styles.comparison}>
          <Text variant='caption' tone='muted'>
            {parent ? `Compared with ${revisionLabel(parent)}, which it was made from` : 'Made from no other revision'}
          </Text>
          <ChangeList isWhole comparison={compareRevisions(parent ?? NO_CONTENT, revision)} />
        </View>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.surface },
  head: { padding: space.md },
  heading: { rowGap: 0 },
  comparison: { gap: space.xs, paddingHorizontal: space.md, paddingBottom: space.md },
})
