import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { sayCount } from '../../domain/words'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Button from '../core/Button'
import Sheet from '../core/Sheet'
import Text from '../core/Text'
import JobProgress from './JobProgress'

const COUNTS = { added: 'Added', merged: 'Merged', copied: 'Added as copies', alreadyHere: 'Already here' }

function byCause(skipped) {
  const names = new Map(skipped.map(({ cause }) => [cause, []]))
  for (const { name, cause } of skipped) names.get(cause).push(name)
  return [...names]
}

function titleOf({ added, merged, copied, alreadyHere, skipped, isBackup, hasSettings, isStopped, lacksAPart }) {
  if (isStopped) return isBackup ? 'Restore stopped' : 'Import stopped'
  if (isBackup && !skipped.length) return lacksAPart ? 'Part of a backup restored' : 'Backup restored'
  if (isBackup)
    return added + merged + alreadyHere || hasSettings ? 'Backup only partly restored' : 'Nothing was restored'
  return added + merged + copied ? 'Import finished' : 'Nothing was imported'
}

const quoteAll = titles => titles.map(title => `“${title}”`).join(', ')

const remarksOn = ({ guessed, hasSettings, isStopped, keptHere, leftDeleted, leftOpen, withPictures, ...report }) =>
  [
    isStopped && 'What came in is whole. Import the same files again to finish.',
    hasSettings && 'Presets and books are back, and so is each setting that you hadn’t changed here.',
    report.lacksAPart && 'This backup was made in several files. Restore the others too, unless you already have.',
    report.picturesToCome > 0 &&
      !isStopped &&
      'The recipes are ready to use. Their pictures follow while the app stays open, and importing the same file again brings any that are missing.',
    withPictures > 0 && `The pictures of ${sayCount(withPictures, 'recipe')} were only links, and were left behind.`,
    report.photosLeftOut > 0 &&
      `Left out: ${sayCount(report.photosLeftOut, 'photo')} that couldn’t be read, or that a recipe had no room for.`,
    guessed.length > 0 && `Some lines had to be guessed at, so look over ${quoteAll(guessed)}.`,
    leftDeleted.length > 0 &&
      `Sessions or photos that you have deleted here stay deleted, in ${quoteAll(leftDeleted)}.`,
    keptHere.length > 0 && `Sessions or notes that are deleted in the backup were kept here, in ${quoteAll(keptHere)}.`,
    leftOpen.length > 0 &&
      `You are cooking ${quoteAll(leftOpen)} here, so the backup’s unfinished session was left out. Finish yours and restore again to get it.`,
  ].filter(Boolean)

function Report({ report, onClose }) {
  const counts = [
    ...Object.entries(COUNTS).map(([key, label]) => [label, report[key]]),
    ['Photos', report.photos],
    ['Skipped', report.skipped.length],
  ]
  return (
    <Sheet visible title={titleOf(report)} onClose={onClose}>
      <View style={styles.counts}>
        {counts
          .filter(([label, count]) => count > 0 || label === COUNTS.added)
          .map(([label, count]) => (
            <View key={label} role='group' accessible aria-label={`${label}: ${count}`} style={layout.row}>
              <Text style={layout.fill}>{label}</Text>
              <Text variant='strong'>{count}</Text>
            </View>
          ))}
      </View>
      {remarksOn(report).map(remark => (
        <Text key={remark} variant='small' tone='muted'>
          {remark}
        </Text>
      ))}
      {byCause(report.skipped).map(([cause, names]) => (
        <View key={cause}>
          <Text variant='label'>Skipped: {names.join(', ')}</Text>
          <Text variant='small' tone='muted'>
            {cause}
          </Text>
        </View>
      ))}
      <Button title='Done' variant='primary' onPress={onClose} />
    </Sheet>
  )
}

/** An import's or a backup's progress, and an import's summary. A file can be opened over any screen. */
export default observer(function MovingSheets() {
  const { backup, importing, ui } = useStore()
  const job = importing.job ?? backup.job
  if (job) {
    return (
      <Sheet visible={!ui.question && !job.isCancelled} title={job.title} onClose={job.cancel}>
        <JobProgress job={job} />
      </Sheet>
    )
  }
  return importing.report && <Report report={importing.report} onClose={importing.closeReport} />
})

const styles = StyleSheet.create({
  counts: { gap: space.sm, padding: space.lg, borderRadius: radius.card, backgroundColor: colors.surface },
})
