import { useMemo, useState } from 'react'

import { useStore } from '../../context/StoreContext'
import { cookedBy, sessionsByCook } from '../../domain/cooking'
import { cookedRevisions, defaultReference, makeTable, orderColumns, tableBases } from '../../domain/tries'

/** The sets of revisions on offer, the one to start on first. `pickedIds` are those ticked, with commas between. */
function scopesOf(document, pickedIds = '') {
  const ids = new Set(pickedIds.split(','))
  const cooked = cookedRevisions(document)
  const scopes = {
    picked: document.revisions.filter(({ id }) => ids.has(id)),
    cooked: cooked.length < document.revisions.length ? cooked : [],
    all: document.revisions,
  }
  return new Map(Object.entries(scopes).filter(([, revisions]) => revisions.length))
}

/**
 * The table, and what the cook has chosen of it. `choose` takes one of `scope`, `basis` and `order`. With no
 * `reference` each try is marked against the one before it, and `usual` is the reference to offer. Narrowed to a
 * `person`, its `document` has only their sessions.
 */
export function useTriesView(whole, pickedIds) {
  const { services, settings, tries } = useStore()
  const { device } = services
  const units = settings.unitDisplay
  const display = useMemo(() => ({ ...device, units }), [device, units])
  // This depends on how the table was opened, so it goes with it.
  const [chosenScope, setScope] = useState()
  const chosen = tries.viewOf(whole.id)
  const [chosenPerson, choosePerson] = useState('')
  const byCook = useMemo(() => sessionsByCook(whole), [whole])
  const person = byCook.has(chosenPerson) ? chosenPerson : ''
  const document = useMemo(() => cookedBy(whole, person), [whole, person])

  const offered = useMemo(() => scopesOf(document, pickedIds), [document, pickedIds])
  const scopes = [...offered.keys()]
  const scope = offered.has(chosenScope) ? chosenScope : scopes[0]
  const revisions = offered.get(scope)
  const { bases, portion } = useMemo(
    () => tableBases(document, revisions, device.region),
    [document, revisions, device],
  )
  const basis = bases.includes(chosen.basis) ? chosen.basis : 'amount'
  const byDate = useMemo(
    () => makeTable(document, { ...device, revisions, basis, atOneBatch: true }),
    [document, device, revisions, basis],
  )
  const orders = [
    { value: 'date', label: 'By date' },
    { value: 'rating', label: 'By rating' },
    ...byDate.rows.flatMap(({ id, name, lead }) => (lead?.outOf ? { value: id, label: `By ${name}` } : [])),
  ]
  const order = orders.some(({ value }) => value === chosen.order) ? chosen.order : 'date'
  const table = useMemo(() => ({ ...byDate, columns: orderColumns(byDate.columns, order) }), [byDate, order])
  const usual = useMemo(() => defaultReference(document, byDate.columns), [document, byDate])
  // Ranked by rating, a try no longer stands beside the one before it.
  const reference = table.columns.find(({ id }) => id === chosen.referenceId) ?? (order === 'date' ? undefined : usual)

  const choose = change => (change.scope ? setScope(change.scope) : tries.setView(document.id, change))
  const chooseReference = id => choose(id ? { referenceId: id } : { referenceId: null, order: 'date' })
  return {
    document,
    people: [...byCook.keys()],
    person,
    choosePerson,
    table,
    revisions,
    reference,
    usual,
    display,
    scopes,
    scope,
    bases,
    basis,
    portion,
    orders,
    order,
    choose,
    chooseReference,
  }
}
