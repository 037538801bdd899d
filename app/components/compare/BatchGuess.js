import { useStore } from '../../context/StoreContext'
import { formatFactor } from '../../domain/amounts'
import { batchFromParent, findRevision, revisionLabel } from '../../domain/history'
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

/** The same of a saved revision, if it looks like another batch. Where the answer ends the question, it `offersUndo`. */
export function RevisionBatch({ document, revision, offersUndo, ...props }) {
  const { history } = useStore()
  const batch = batchFromParent(document, revision)
  const { factor } = batch.factor === 1 && batch.isTold ? batch.guess : batch
  const parent = findRevision(document, revision.parentRevisionId)
  if (factor === 1 || !parent) return null
  return (
    <BatchGuess
      subject={revisionLabel(revision)}
      answer={batch.isSure ? batch.factor !== 1 : undefined}
      onAnswer={isSo => history.setBatch(document, revision, isSo ? factor : 1, { offersUndo })}
      {...{ parent, factor }}
      {...props}
    />
  )
}
