import { observer } from 'mobx-react-lite'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { listJottings, neededFor } from '../../domain/cooking'
import { groupRows, rowHeading } from '../../domain/recipe'
import { layout } from '../../style/layout'
import { colors, radius, size, space } from '../../style/tokens'
import Icon from '../core/Icon'
import { useTapGuard } from '../core/TapGuard'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import RowRemark from '../recipe/RowRemark'
import RowWords, { useShownRow } from '../recipe/RowWords'
import StepTimers from '../timers/StepTimers'
import CookRow, { useRemark } from './CookRow'
import { useListed } from './CookRows'
import { aside } from './LastTime'
import TickMark from './TickMark'
import TimeToRecord from '../jottings/TimeToRecord'

/** Whether this is a phone on its side, which has no height to spare. */
export const useIsLow = () => {
  const { width, height } = useWindowDimensions()
  return height < 480 && width > height
}

const Step = observer(function Step({ revision, cooked, session, lastTime, step, number, count }) {
  const { changes, cooking } = useStore()
  const { width, height } = useWindowDimensions()
  const { text } = useShownRow(cooked, 'steps', step, { scale: changes.scaleOf(session) })
  const remark = useRemark({ revision, session, lastTime }, 'steps', step)
  const jotted = lastTime ? listJottings(lastTime.session).filter(({ stepId }) => stepId === step.id) : []
  const ticked = cooking.isTicked(session, 'steps', step.id)
  const place = [`Step ${number} of ${count}`, rowHeading('steps', step)].filter(Boolean).join(' · ')
  return (
    <View style={styles.step}>
      <Touchable
        role='checkbox'
        label={place}
        aria-checked={ticked}
        onPress={() => cooking.toggle(session, 'steps', step.id)}
        style={layout.row}
      >
        <TickMark ticked={ticked} />
        <Text role='status' variant='strong' tone='accent' style={layout.fill}>
          {place}
        </Text>
      </Touchable>
      <Text variant={Math.min(width, height) >= size.tablet ? 'huge' : 'large'} maxFontSizeMultiplier={1.5}>
        <RowWords revision={revision} row={step} runs={text} />
      </Text>
      <RowRemark text={remark} variant='body' />
      {jotted.length > 0 && (
        <View style={aside}>
          <Text variant='label' tone='muted'>
            Last time
          </Text>
          {jotted.map(jotting => (
            <Text key={jotting.id} variant='medium'>
              {jotting.text}
            </Text>
          ))}
        </View>
      )}
      <StepTimers {...{ session, step, number }} isLarge />
    </View>
  )
})

function Needed({ rows, ...cook }) {
  if (!rows.length) return null
  return (
    <View role='group' aria-label='Ingredients of this step' style={styles.needed}>
      {groupRows('ingredients', rows).map(run => (
        <View key={run.rows[0].id}>
          {Boolean(run.group) && (
            <Text variant='strong' tone='accent' style={styles.heading}>
              {run.group}
            </Text>
          )}
          {run.rows.map(row => (
            <CookRow key={row.id} row={row} isLarge {...cook} />
          ))}
        </View>
      ))}
    </View>
  )
}

/** The step in hand, to read at arm's length, with the ingredients that it names. Next ticks it. */
export default observer(function StepView({ revision, cooked, session, lastTime, onChange, onFinish }) {
  const { cooking, steps } = useStore()
  const isLow = useIsLow()
  // A step that is left out is passed over, but keeps its number, as in the checklist.
  const listed = useListed(revision, session)
  const step = cooking.stepInHand(cooked, session)
  const at = cooked.steps.indexOf(step)
  const [previous, next] = [cooked.steps[at - 1], cooked.steps[at + 1]]
  const number = listed.steps.findIndex(({ id }) => id === step.id) + 1
  useTapGuard(step.id)

  const goOn = () => {
    cooking.moveOn(session, step.id, (next ?? step).id)
    if (!next) onFinish()
  }
  return (
    <View style={[layout.fill, isLow && styles.sideBySide]}>
      <View style={layout.fill}>
        <ScrollView key={step.id} contentContainerStyle={styles.page}>
          <Step cooked={listed} {...{ revision, session, lastTime, step, number }} count={listed.steps.length} />
          <Needed
            cooked={listed}
            {...{ revision, session, lastTime, onChange }}
            rows={neededFor(step, revision, listed)}
          />
        </ScrollView>
        <TimeToRecord cooked={cooked} session={session} />
      </View>
      <View style={[styles.buttons, isLow ? styles.beside : styles.below]}>
        <Touchable
          label='Previous step'
          disabled={!previous}
          onPress={() => steps.turnTo(session, previous.id)}
          style={[styles.button, styles.previous]}
        >
          <Icon name='chevron-left' size={32} tone='ink' />
        </Touchable>
        <Touchable label={next ? 'Next step' : 'Finish'} onPress={goOn} style={[styles.button, styles.next]}>
          <Text variant='large' tone='onAccent' maxFontSizeMultiplier={1.2}>
            {next ? 'Next' : 'Finish'}
          </Text>
        </Touchable>
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  page: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: space.xl,
    padding: space.lg,
    paddingTop: space.sm,
  },
  step: { flexGrow: 3, flexShrink: 1, flexBasis: 360, gap: space.gap },
  needed: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 260,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  heading: { paddingTop: space.xs },
  buttons: { gap: space.gap, padding: space.gap, borderColor: colors.rule },
  below: { flexDirection: 'row', paddingHorizontal: space.lg, borderTopWidth: 1 },
  beside: { width: 124, borderLeftWidth: 1 },
  button: { minHeight: 68, minWidth: 80, alignItems: 'center', borderRadius: radius.button },
  previous: { borderWidth: 1, borderColor: colors.rule, backgroundColor: colors.surface },
  next: { flex: 1, backgroundColor: colors.accent },
})
