import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { applyChanges } from '../../domain/cooking'
import { colors, space } from '../../style/tokens'
import ProgressBar from '../core/ProgressBar'

export const Progress = ({ done, total }) => (
  <ProgressBar
    glides
    label='Progress'
    done={done}
    total={total}
    words={`${done} of ${total} done`}
    style={styles.progress}
  />
)

export default observer(function CookProgress({ revision, session }) {
  const { changes, cooking } = useStore()
  const cooked = applyChanges(revision, changes.of(session))
  const { checkedIngredientIds, checkedStepIds } = cooking.ticksOf(cooked, session)
  const done = checkedIngredientIds.length + checkedStepIds.length
  const total = cooked.ingredients.length + cooked.steps.length
  return <Progress done={done} total={total} />
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingRight: space.xs,
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  progress: { flexGrow: 1, paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.sm },
})

/** The style of the line that holds the progress and the tools. */
export const progressRow = styles.row
