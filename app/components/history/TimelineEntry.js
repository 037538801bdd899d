import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { describeChanges } from '../../domain/compare'
import {
  findHomeLine,
  findLine,
  findRevision,
  isKeeper,
  isSummaryEdited,
  lineName,
  listLines,
  revisionLabel,
  revisionName,
  revisionSummary,
  tallyForRevision,
} from '../../domain/history'
import { markMatches, matchesIn } from '../../domain/tries'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import Button from '../core/Button'
import Card from '../core/Card'
import IconButton from '../core/IconButton'
import Tag from '../core/Tag'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import Average from './Average'
import BranchLines from './BranchLines'
import CookNotes from './CookNotes'
import Matches, { Marked } from './Matches'
import RevisionHeading from './RevisionHeading'

function Origin({ document, revision }) {
  const { number, parentRevisionId, mergedRevisionId, restoredFromId } = revision
  const labelOf = id => revisionLabel(findRevision(document, id))
  if (!parentRevisionId) return null
  // The former main recipe names its successor as a second parent, but takes nothing from it.
  const startsLine = findLine(document, revision.id).revisions[0] === revision
  if (mergedRevisionId && !startsLine)
    return <Tag icon='source-merge' title={`Joins ${labelOf(parentRevisionId)} and ${labelOf(mergedRevisionId)}`} />
  if (restoredFromId) return <Tag icon='restore' title={`Restores ${labelOf(restoredFromId)}`} />
  if (findRevision(document, parentRevisionId).number === number - 1) return null
  return <Tag icon='source-branch' title={`From ${labelOf(parentRevisionId)}`} />
}

/** The main line is named only beside a variant. */
function LineTag({ document, revision }) {
  const line = findLine(document, revision.id)
  if (line.kind === 'main' && !listLines(document).some(({ kind }) => kind === 'variant')) return null
  return <Tag icon={line.kind === 'try' ? 'flask-outline' : undefined} title={lineName(line)} />
}

/** One revision in the timeline. Its digest is worked out here, so only for the entries in sight. */
export default memo(function TimelineEntry({
  document,
  entry,
  laneCount,
  standing,
  query,
  isOpenBranch,
  isPicked,
  onPick,
}) {
  const { history, services } = useStore()
  const { revision } = entry
  const label = revisionLabel(revision)
  const line = findHomeLine(document, revision.id)
  const isCurrent = revision === line.current && !line.isPutAway
  const name = revisionName(document, revision)
  const digest = describeChanges(document, findRevision(document, revision.parentRevisionId), revision, services.device)
  const summary = revisionSummary(document, revision) || (revision.parentRevisionId ? '' : 'First revision')
  return (
    <View role='group' aria-label={label} style={styles.entry}>
      {laneCount > 0 && <BranchLines entry={entry} laneCount={laneCount} isCurrent={isCurrent} />}
      <Card style={[styles.card, isPicked && styles.picked]}>
        <Touchable
          accessibilityHint='Opens this revision'
          onPress={() => history.show(document, revision)}
          style={styles.words}
        >
          <RevisionHeading document={document} revision={revision} style={styles.heading}>
            <LineTag document={document} revision={revision} />
            {isCurrent && <Tag title='Current' highlighted />}
            {isKeeper(document, revision.id) && <Tag title='Favourite' icon='heart' highlighted />}
            {standing && <Tag title={standing} icon='trophy-outline' highlighted />}
            <Origin document={document} revision={revision} />
            {isSummaryEdited(document, revision) && <Tag title='Summary edited' icon='pencil-outline' />}
          </RevisionHeading>
          {name !== '' && (
            <Text variant='heading'>
              <Marked runs={markMatches(name, query)} variant='heading' />
            </Text>
          )}
          {summary !== '' && summary !== digest && (
            <Text variant='strong'>
              <Marked runs={markMatches(summary, query)} variant='strong' />
            </Text>
          )}
          <Text variant='small'>
            <Marked runs={markMatches(digest, query)} variant='small' />
          </Text>
        </Touchable>
        {onPick && (
          <IconButton
            role='checkbox'
            aria-checked={isPicked}
            label={`Pick ${label} to compare`}
            icon={isPicked ? 'check-circle' : 'circle-outline'}
            tone={isPicked ? 'accent' : 'outline'}
            onPress={() => onPick(revision.id)}
            style={styles.pick}
          />
        )}
        <Matches matches={matchesIn(document, revision, query, `${summary}\n${digest}`)} />
        <Average document={document} revision={revision} />
        <CookNotes
          sessions={tallyForRevision(document, revision.id).sessions}
          document={document}
          revisionId={revision.id}
        />
        {isOpenBranch && (
          <View style={[layout.wrap, styles.branch]}>
            <Text variant='small' tone='muted'>
              Open branch
            </Text>
            <Button
              title='Combine'
              label={`Combine ${label} with the current revision`}
              icon='source-merge'
              variant='quiet'
              onPress={() => history.beginCombine(document, revision)}
            />
          </View>
        )}
      </Card>
    </View>
  )
})

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.xs },
  card: {
    flex: 1,
    gap: space.sm,
    marginVertical: space.gap / 2,
    padding: space.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  picked: { borderColor: colors.accent },
  words: { gap: 2 },
  heading: { marginRight: space.xl + space.sm },
  pick: { position: 'absolute', top: 2, right: 0 },
  branch: { justifyContent: 'space-between', marginBottom: -space.md, borderTopWidth: 1, borderColor: colors.rule },
})
