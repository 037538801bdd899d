import { useMemo, useState } from 'react'

import { useStore } from '../../context/StoreContext'
import { cookedRevisionsOf, orderColumns, referenceOf, tableBasesOf, tableOf } from '../../domain/tries'

/** The sets of revisions on offer, the one to start on first. `pickedIds` are those ticked, with commas between. */
function scopesOf(document, pickedIds = '') {
  const ids = new Set(pickedIds.split(','))
  const cooked = cookedRevisionsOf(document)
  const scopes = {
    picked: document.revisions.filter(({ id }) => ids.has(id)),
    cooked: cooked.length < document.revisions.length ? cooked : [],
    all: document.revisions,
  }
  return new Map(Object.entries(scopes).filter(([, revisions]) => revisions.length))
}

/** The table, and what the cook has chosen of it. `choose` takes any of `scope`, `basis`, `order` and `referenceId`. */
export function useTriesView(document, pickedIds) {
  const { services, settings } = useStore()
  const { device } = services
  const units = settings.unitDisplay
  const display = useMemo(() => ({ ...device, units }), [device, units])
  const [chosen, setChosen] = useState({ order: 'date' })
  const { order } = chosen

  const offered = useMemo(() => scopesOf(document, pickedIds), [document, pickedIds])
  const scopes = [...offered.keys()]
  const scope = offered.has(chosen.scope) ? chosen.scope : scopes[0]
  const revisions = offered.get(scope)
  const { bases, fairest, portion } = useMemo(
    () => tableBasesOf(document, revisions, device.region),
    [document, revisions, device],
  )
  const basis = bases.includes(chosen.basis) ? chosen.basis : fairest
  const byDate = useMemo(() => tableOf(document, { ...device, revisions, basis }), [document, device, revisions, basis])
  const table = useMemo(() => ({ ...byDate, columns: orderColumns(byDate.columns, order) }), [byDate, order])
  const usual = useMemo(() => referenceOf(document, byDate.columns), [document, byDate])
  const reference = table.columns.find(({ id }) => id === chosen.referenceId) ?? usual

  const choose = changes => setChosen(before => ({ ...before, ...changes }))
  return { table, revisions, reference, display, scopes, scope, bases, basis, fairest, portion, order, choose }
}
