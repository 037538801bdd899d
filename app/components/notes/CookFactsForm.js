import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { asCounted } from '../../domain/compare'
import { readCookDay } from '../../domain/cooking'
import { cookedAt, cookedScale, findRevision, isCurrent, revisionName, revisionSummary } from '../../domain/history'
import { calendarDay } from '../../domain/words'
import { space } from '../../style/tokens'
import BatchButton from '../batch/BatchButton'
import Button from '../core/Button'
import DateField from '../core/DateField'
import Select from '../core/Select'
import Text from '../core/Text'
import { nameRevision } from './describeCook'

function optionOf(document, revision) {
  const parts = [
    ...nameRevision(document, revision),
    revisionName(document, revision),
    isCurrent(document, revision.id) && 'current',
  ]
  return { value: revision.id, label: [...parts, revisionSummary(document, revision)].filter(Boolean).join(' · ') }
}

/** When a cook was, of which revision and how much. Without a `session`, it starts on today and on `shownId`. */
export default function CookFactsForm({ document, session, shownId, action, onSubmit }) {
  const { now } = useStore().services
  const [first] = useState(() => ({
    at: session ? cookedAt(session) : now().toISOString(),
    revisionId: session?.revisionId ?? findRevision(document, shownId)?.id ?? document.currentRevisionId,
    scale: session ? cookedScale(session) : 1,
  }))
  const [day, setDay] = useState(calendarDay(first.at))
  const [revisionId, setRevisionId] = useState(first.revisionId)
  const [scale, setScale] = useState(first.scale)
  const [problem, setProblem] = useState()
  const [isSaving, setSaving] = useState(false)
  const options = useMemo(() => document.revisions.map(revision => optionOf(document, revision)).reverse(), [document])

  const chooseDay = chosen => {
    setDay(chosen)
    setProblem(undefined)
  }
  const submit = async () => {
    const read = readCookDay(day, first.at, now(), session)
    setProblem(read.problem)
    if (read.problem) return
    setSaving(true)
    await onSubmit({ date: read.date, revisionId, scale })
    setSaving(false)
  }
  return (
    <>
      <DateField label='Cooked on' value={day} error={problem} onChange={chooseDay} />
      <View style={styles.field}>
        <Text variant='label' tone='muted' aria-hidden>
          Revision
        </Text>
        <Select label='Revision' options={options} value={revisionId} onChange={setRevisionId} />
      </View>
      <BatchButton
        revision={asCounted(document, findRevision(document, revisionId))}
        scale={scale}
        onScale={setScale}
        variant='secondary'
        icon='scale'
      />
      <Button title={action} variant='primary' busy={isSaving} onPress={submit} />
    </>
  )
}

const styles = StyleSheet.create({ field: { gap: space.xs } })
