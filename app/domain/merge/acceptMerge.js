/** The document to store after a merge: cooks that arrived without notes are someone else's, so they raise no badge. */
export function acceptMerge({ document, newCooks }) {
  const quiet = newCooks.filter(({ state }) => state === 'awaiting_notes').map(({ id }) => id)
  return quiet.length ? { ...document, quietSessionIds: [...(document.quietSessionIds ?? []), ...quiet] } : document
}
