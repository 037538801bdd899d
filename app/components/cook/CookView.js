import { useFocusEffect, useIsFocused } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatFactor } from '../../domain/amounts'
import { applyChanges, openIdeas, recallLastTime } from '../../domain/cooking'
import { findHomeLine, findRevision, isCurrent, revisionInWords, titleAt } from '../../domain/history'
import { readYieldUnit, yieldText } from '../../domain/recipe'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import HeaderButton from '../core/HeaderButton'
import { useBackButton } from '../core/LeaveModeButton'
import Screen from '../core/Screen'
import Sheet from '../core/Sheet'
import { useTapGuard } from '../core/TapGuard'
import IdeasAtHand from '../ideas/IdeasAtHand'
import IdeasSheet from '../ideas/IdeasSheet'
import JotSheet from '../jottings/JotSheet'
import TimeToRecord from '../jottings/TimeToRecord'
import { CookPhotos } from '../photos/CookPhotos'
import Headnote from '../recipe/Headnote'
import CookActions from './CookActions'
import CookProgress, { progressRow } from './CookProgress'
import CookRows from './CookRows'
import CookTools, { MoreToAdd } from './CookTools'
import FinishForm from './FinishForm'
import LastTime, { aside } from './LastTime'
import StepView, { useIsLow } from './StepView'
import { useAskedStep } from './usePlace'

export default observer(function CookView({ document, session }) {
  const { changes, cooking, services, steps } = useStore()
  const { decimalMark } = services.device
  const [finishing, setFinishing] = useState(false)
  const [showsIdeas, setShowsIdeas] = useState(false)
  const [jot, setJot] = useState(null)
  const [isChanging, setChanging] = useState(false)
  const revision = findRevision(document, session.revisionId)
  const scale = changes.scaleOf(session)
  const cooked = applyChanges(revision, changes.of(session))
  const lastTime = useMemo(() => recallLastTime(document, revision), [document, revision])
  const isOneAtATime = steps.isOneAtATime(session) && cooked.steps.length > 0 && !isChanging
  const isLow = useIsLow()
  const askedStepId = useAskedStep(session)
  const stopChanging = () => setChanging(false)
  useFocusEffect(services.keepAwake)
  useTapGuard(isChanging)
  useBackButton(useIsFocused() && isChanging && stopChanging)

  const subtitle = [
    isCurrent(document, revision.id) ? 'Cooking' : `Cooking ${revisionInWords(revision)}`,
    findHomeLine(document, revision.id).name,
    scale !== 1 && formatFactor(scale, decimalMark),
    (scale !== 1 || readYieldUnit(revision)) && yieldText(revision, { scale, decimalMark }),
  ]
  const changeButton = (
    <HeaderButton
      title='Change'
      icon='pencil-outline'
      label='Change something'
      aria-expanded={isChanging}
      onPress={() => setChanging(!isChanging)}
    />
  )
  const jotButton = (
    <HeaderButton
      title='Jot'
      icon='note-plus-outline'
      label='Jot something down'
      onPress={() => setJot({ stepId: cooking.stepInHand(cooked, session)?.id })}
    />
  )
  const tools = !isChanging && <CookTools {...{ revision, cooked, session }} />
  const header = (
    <>
      <CookPhotos document={document} session={session} style={styles.headnote} />
      <Headnote revision={revision} style={styles.headnote} />
      {lastTime && <LastTime lastTime={lastTime} scale={scale} />}
      <IdeasAtHand ideas={openIdeas(document)} style={[aside, styles.headnote]} />
    </>
  )
  const footer = isChanging ? (
    <Button title='Back to cooking' onPress={stopChanging} style={styles.action} />
  ) : (
    <CookActions document={document} onFinish={() => setFinishing(true)} />
  )
  return (
    <Screen
      title={titleAt(document, revision)}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      actions={
        <>
          {isLow && tools}
          {!isChanging && jotButton}
          {changeButton}
        </>
      }
      footer={!isOneAtATime && footer}
      wide={isOneAtATime}
    >
      {!isChanging && !(isLow && isOneAtATime) && (
        <View style={progressRow}>
          <CookProgress revision={revision} session={session} />
          {!isLow && tools}
        </View>
      )}
      {isOneAtATime ? (
        <StepView
          {...{ revision, cooked, session, lastTime }}
          onChange={() => setChanging(true)}
          onFinish={() => setFinishing(true)}
        />
      ) : (
        <CookRows {...{ revision, session, lastTime, header, askedStepId, isChanging }} onChanged={stopChanging} />
      )}
      {!isOneAtATime && <TimeToRecord cooked={cooked} session={session} />}
      <JotSheet
        visible={Boolean(jot)}
        {...{ document, session, ...jot }}
        revision={cooked}
        onClose={() => setJot(null)}
      >
        <MoreToAdd {...{ revision, cooked, session }} onLeave={() => setJot(null)} onIdea={() => setShowsIdeas(true)} />
      </JotSheet>
      <IdeasSheet visible={showsIdeas} document={document} onClose={() => setShowsIdeas(false)} />
      <Sheet visible={finishing} title='Done cooking?' onClose={() => setFinishing(false)}>
        {/* Here Finish ticks the last step, and the sheet would cover what that offers. */}
        {isOneAtATime && <TimeToRecord cooked={cooked} session={session} style={null} />}
        <FinishForm document={document} session={session} />
      </Sheet>
    </Screen>
  )
})

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: 120 },
  headnote: { marginBottom: space.md },
})
