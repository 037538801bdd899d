import { computed } from 'mobx'
import { useMemo } from 'react'

import { useStore } from '../../context/StoreContext'
import { describeChanges } from '../../domain/compare'
import { applyChanges } from '../../domain/cooking'
import { findRevision } from '../../domain/history'
import { describeBatch, nameRevision } from '../notes/describeCook'

/**
 * An open cook's versions, as `{ version, revision, changes, cooked, showing, title, detail }`. Call it in an observer: a
 * tick leaves the answer as it is.
 */
export function useVersions(document, session) {
  const store = useStore()
  return useMemo(() => {
    const describe = version => {
      const revision = findRevision(document, version.revisionId)
      const [changes, showing] = [store.changes.of(version), store.changes.showingOf(version)]
      const { choices, decimalMark } = showing
      const cooked = { ...revision, ...applyChanges(revision, changes, { choices, decimalMark }) }
      const unsaved = { ...cooked, id: undefined, parentRevisionId: revision.id }
      const [title, ...rest] = [
        changes.length > 0 && describeChanges(document, revision, unsaved, store.services.device),
        ...nameRevision(document, revision).reverse(),
        describeBatch(showing, showing),
      ].filter(Boolean)
      return { version, revision, changes, cooked, showing, title, detail: rest.join(' · ') }
    }
    return computed(() => store.versions.of(session).map(describe))
  }, [store, document, session]).get()
}
