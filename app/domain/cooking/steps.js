/**
 * The step that a cook is at. Its `place` is the step last turned to or ticked, if any. After a tick, that is the next
 * one left to do, and with none left below, the last.
 */
export function stepInHand(steps, place, isTicked) {
  const at = steps.findIndex(({ id }) => id === place?.stepId)
  if (at >= 0 && !place.isDone) return steps[at]
  return steps.slice(at + 1).find(({ id }) => !isTicked(id)) ?? steps.at(-1)
}
