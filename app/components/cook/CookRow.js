import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { againstWritten, findChange, sinceLastTime, typedAt } from '../../domain/cooking'
import { colors } from '../../style/tokens'
import IngredientRow from '../recipe/IngredientRow'
import StepRow from '../recipe/StepRow'
import StepTimers from '../timers/StepTimers'
import TickMark, { RowIcon } from './TickMark'

/** How a row differs from the recipe, or else from last time. Call it in an observer. */
export function useRemark({ revision, session, lastTime }, list, row) {
  const { changes, services, settings } = useStore()
  const change = findChange(changes.of(session), list, row.id)
  const options = { ...services.device, scale: changes.scaleOf(session), units: settings.unitDisplay }
  return change ? againstWritten(revision, change, options) : sinceLastTime(lastTime, list, row, options)
}

/**
 * An ingredient, or with a `number` a step, as it is being cooked. It is a checkbox, and alone observes its tick. While
 * the cook `isChanging` things, or if it was left out, it is a button that calls `onChange`, as holding it always does.
 */
export default observer(function CookRow({
  revision,
  cooked,
  session,
  lastTime,
  row,
  number,
  isLarge,
  isChanging,
  onChange,
}) {
  const { changes, cooking } = useStore()
  const list = number ? 'steps' : 'ingredients'
  const scale = changes.scaleOf(session)
  const change = findChange(changes.of(session), list, row.id)
  const ticked = !change?.isSkipped && cooking.isTicked(session, list, row.id)
  const remark = useRemark({ revision, session, lastTime }, list, row)
  const open = () => onChange(list, row)

  const asButton = {
    mark: <RowIcon name={isChanging ? 'pencil-outline' : 'minus'} />,
    'aria-haspopup': 'dialog',
    onPress: open,
  }
  const asCheckbox = {
    role: 'checkbox',
    'aria-checked': ticked,
    mark: <TickMark ticked={ticked} number={number} />,
    onPress: () => cooking.toggle(session, list, row.id),
    onLongPress: open,
  }
  const props = {
    revision: cooked,
    scale,
    ...(isChanging || change?.isSkipped ? asButton : asCheckbox),
    remark,
    textStyle: change?.isSkipped ? styles.skipped : ticked && !isChanging && styles.done,
  }
  if (number) {
    const isTimed = !isChanging && !change?.isSkipped
    return (
      <>
        <StepRow step={row} number={number} {...props} />
        {isTimed && <StepTimers {...{ session, number }} step={row} style={styles.timers} />}
      </>
    )
  }
  const showing = { used: typedAt(change, scale) }
  return <IngredientRow ingredient={row} isLarge={isLarge} showing={showing} {...props} />
})

const styles = StyleSheet.create({
  // Under the step's words, clear of its tick.
  timers: { marginLeft: 46 },
  done: { color: colors.muted },
  skipped: { color: colors.muted, textDecorationLine: 'line-through' },
})
