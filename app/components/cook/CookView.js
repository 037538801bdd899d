import { useFocusEffect, useIsFocused } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatFactor } from '../../domain/amounts'
import { recallLastTime } from '../../domain/cooking'
import { findRevision, labelInLine, titleAt } from '../../domain/history'
import { readYieldUnit, yieldText } from '../../domain/recipe'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import IconButton from '../core/IconButton'
import { useBackButton } from '../core/LeaveModeButton'
import Screen from '../core/Screen'
import Sheet from '../core/Sheet'
import { useTapGuard } from '../core/TapGuard'
import Headnote from '../recipe/Headnote'
import CookProgress from './CookProgress'
import CookRows from './CookRows'
import FinishForm from './FinishForm'
import LastTime from './LastTime'

export default observer(function CookView({ document, session }) {
  const { changes, cooking, services } = useStore()
  const { decimalMark } = services.device
  const [finishing, setFinishing] = useState(false)
  const [isChanging, setChanging] = useState(false)
  const revision = findRevision(document, session.revisionId)
  const scale = changes.scaleOf(session)
  const lastTime = useMemo(() => recallLastTime(document, revision), [document, revision])
  const stopChanging = () => setChanging(false)
  useFocusEffect(services.keepAwake)
  useTapGuard(isChanging)
  useBackButton(useIsFocused() && isChanging && stopChanging)

  const subtitle = [
    `Cooking ${labelInLine(document, revision)}${scale === 1 ? '' : ` ${formatFactor(scale, decimalMark)}`}`,
    (scale !== 1 || readYieldUnit(revision)) && yieldText(revision, { scale, decimalMark }),
  ]
  const changeButton = (
    <IconButton
      icon='pencil-outline'
      label='Change something'
      active={isChanging}
      aria-expanded={isChanging}
      onPress={() => setChanging(!isChanging)}
    />
  )
  const header = (
    <>
      <Headnote revision={revision} style={styles.headnote} />
      {lastTime && <LastTime lastTime={lastTime} scale={scale} />}
    </>
  )
  const footer = isChanging ? (
    <Button title='Back to cooking' onPress={stopChanging} style={styles.action} />
  ) : (
    <>
      <Button title='Abandon' onPress={() => cooking.abandon(document)} style={styles.action} />
      <Button title='Finish' icon='check' variant='primary' onPress={() => setFinishing(true)} style={styles.action} />
    </>
  )
  return (
    <Screen
      title={titleAt(document, revision)}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      actions={changeButton}
      footer={footer}
    >
      {!isChanging && <CookProgress revision={revision} session={session} />}
      <CookRows {...{ revision, session, lastTime, header, isChanging }} onChanged={stopChanging} />
      <Sheet visible={finishing} title='Done cooking?' onClose={() => setFinishing(false)}>
        <FinishForm document={document} session={session} />
      </Sheet>
    </Screen>
  )
})

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 120 }, headnote: { marginBottom: space.md } })
