import { useState } from 'react'

import { useStore } from '../../context/StoreContext'
import { readCookDay } from '../../domain/cooking'
import { cookedAt, cookedScale, findRevision, testerOf } from '../../domain/history'
import { calendarDay } from '../../domain/words'
import Button from '../core/Button'
import DateField from '../core/DateField'
import { TesterField, WhatWasCooked } from './SessionFields'

/** When a cook was, of which revision, how much and whose. Without a `session`, it starts on today and on `shownId`. */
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
  const [tester, setTester] = useState(session ? testerOf(session) : null)
  const [problem, setProblem] = useState()
  const [isSaving, setSaving] = useState(false)

  const chooseDay = chosen => {
    setDay(chosen)
    setProblem(undefined)
  }
  const submit = async () => {
    const read = readCookDay(day, first.at, now(), session)
    setProblem(read.problem)
    if (read.problem) return
    setSaving(true)
    await onSubmit({ date: read.date, revisionId, scale, ...(tester !== null && { tester }) })
    setSaving(false)
  }
  return (
    <>
      <DateField label='Cooked on' value={day} error={problem} onChange={chooseDay} />
      <WhatWasCooked {...{ document, revisionId, scale }} onRevision={setRevisionId} onScale={setScale} />
      {tester === null ? (
        <Button title='Someone else cooked it' icon='account-outline' variant='quiet' onPress={() => setTester('')} />
      ) : (
        <TesterField document={document} hint='Leave it empty if you did.' value={tester} onChange={setTester} />
      )}
      <Button title={action} variant='primary' busy={isSaving} onPress={submit} />
    </>
  )
}
