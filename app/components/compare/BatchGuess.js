import { useState } from 'react'

import { useStore } from '../../context/StoreContext'
import { formatFactor } from '../../domain/amounts'
import { batchesAmong, batchFromParent, findRevision, revisionLabel } from '../../domain/history'
import PagedList from '../core/PagedList'
import Guess from './Guess'

/** Whether the draft, or a `subject` such as "r3", is its `parent` times `factor`. Other props are a Guess's. */
export default function BatchGuess({ subject, parent, factor, ...props }) {
  const times = formatFactor(factor, useStore().services.device.decimalMark)
  const batch = `a ${factor > 1 ? 'bigger' : 'smaller'} batch of ${revisionLabel(parent)}`
  const [opening, within] = subject ? [subject, subject] : ['This', 'this']
  return (
    <Guess
      icon='scale-balance'
      question={`Is ${within} ${batch}, about ${times}?`}
      yes={`${opening} is ${batch}, ${times}.`}
      no={`${opening} isn’t ${batch}.`}
      {...props}
    />
  )
}

/** The same of each saved revision whose batch bears on how these `revisions` compare. Other props reach the buttons. */
export function Batches({ document, revisions, ...props }) {
  const { history } = useStore()
  const found = batchesAmong(document, revisions)
  // Open questions come first, and keep their place once they are answered.
  const [asked] = useState(
    () => new Set(found.filter(one => !batchFromParent(document, one).isSure).map(({ id }) => id)),
  )
  const renderBatch = revision => {
    const batch = batchFromParent(document, revision)
    const { factor } = batch.factor === 1 ? batch.guess : batch
    return (
      <BatchGuess
        key={revision.id}
        subject={revisionLabel(revision)}
        parent={findRevision(document, revision.parentRevisionId)}
        factor={factor}
        answer={batch.isSure ? batch.factor !== 1 : undefined}
        onAnswer={isSo => history.setBatch(document, revision, isSo ? factor : 1)}
        {...props}
      />
    )
  }
  const items = found.sort((a, b) => asked.has(b.id) - asked.has(a.id))
  return items.length > 0 && <PagedList items={items} noun='batch size' atFirst={2} renderItem={renderBatch} />
}
