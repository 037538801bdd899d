import { useFocusEffect } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useCallback, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { lineUpVersions, sharedByVersions } from '../../domain/cooking'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import CookActions from '../cook/CookActions'
import { Progress, progressRow } from '../cook/CookProgress'
import FinishForm from '../cook/FinishForm'
import { useAskedStep, useTarget } from '../cook/usePlace'
import HeaderButton from '../core/HeaderButton'
import Screen from '../core/Screen'
import Sheet from '../core/Sheet'
import JotSheet from '../jottings/JotSheet'
import { AddPhoto, CookPhotos } from '../photos/CookPhotos'
import Headnote from '../recipe/Headnote'
import RecipeRows from '../recipe/RecipeRows'
import { useVersions } from './useVersions'
import VersionHead from './VersionHead'
import VersionsRow from './VersionsRow'

const RowsDone = observer(function RowsDone({ rows, isDone }) {
  return <Progress done={rows.filter(isDone).length} total={rows.length} />
})

/** Cook Mode for several versions at once. */
export default observer(function SideBySideView({ document, session }) {
  const { cooking, navigator, services, timers, versions } = useStore()
  const [finishing, setFinishing] = useState(false)
  const [jottedId, setJottedId] = useState()
  const sides = useVersions(document, session)
  const rows = useMemo(() => lineUpVersions(sides), [sides])
  const isDone = ({ list, cells }) =>
    cells.every((cell, at) => !cell || cooking.isTicked(sides[at].version, list, cell.row.id))
  const stepInHand = () => rows.steps[rows.steps.findLastIndex(isDone) + 1] ?? rows.steps.at(-1)
  const askedStepId = useAskedStep(session)
  const asked = askedStepId && rows.steps.find(({ cells }) => cells.some(cell => cell?.row.id === askedStepId))
  const target = useTarget(() => rows.steps.some(isDone) && stepInHand(), asked?.id)
  useFocusEffect(services.keepAwake)

  const cooks = [sharedByVersions(session), ...sides.map(({ version }) => version)]
  const jotted = cooks.find(({ id }) => id === jottedId)
  const sideOf = cook => sides.find(({ version }) => version.id === cook.id) ?? sides[0]
  const stepIdOf = cook => stepInHand()?.cells[sides.indexOf(sideOf(cook))]?.row.id
  const setTimer = async () => {
    const cook = await versions.askWhich(session, 'What is the timer for?')
    const stepNumber = rows.steps.indexOf(stepInHand()) + 1
    if (cook) timers.openSheet({ session: cook, about: { stepId: stepIdOf(cook), stepNumber } })
  }
  const jot = async () => setJottedId((await versions.askWhich(session, 'What is it about?'))?.id)
  const renderRow = useCallback((row, number) => <VersionsRow {...{ session, sides, row, number }} />, [session, sides])
  const header = (
    <View style={styles.key}>
      {sides.map(({ version, title, detail }) => (
        <VersionHead key={version.id} letter={version.letter} {...{ title, detail }} />
      ))}
      <CookPhotos document={document} session={session} />
      <Headnote revision={sides[0].revision} />
    </View>
  )
  return (
    <Screen
      title={document.title}
      subtitle={`Cooking ${sides.length} versions`}
      actions={
        <>
          <HeaderButton title='Jot' icon='note-plus-outline' label='Jot something down' onPress={jot} />
          <HeaderButton
            title='Change'
            icon='pencil-outline'
            label='Change the versions'
            onPress={() => navigator.navigate('Versions', { recipeId: document.id })}
          />
        </>
      }
      footer={
        <CookActions document={document} onFinish={() => setFinishing(true)}>
          <AddPhoto
            document={document}
            sessionId={session.id}
            onAdded={photos => versions.placePhotos(session, photos)}
          />
        </CookActions>
      }
    >
      <View style={progressRow}>
        <RowsDone rows={[...rows.ingredients, ...rows.steps]} isDone={isDone} />
        <HeaderButton title='Timer' label='Set a timer' icon='timer-outline' onPress={setTimer} />
      </View>
      <RecipeRows revision={rows} panelNote='Amounts are for each version.' {...{ header, renderRow, target }} />
      {jotted && (
        <JotSheet
          visible
          title={jotted.letter ? `For version ${jotted.letter}` : 'For all versions'}
          document={{ ...document, sessions: [...document.sessions.filter(({ id }) => id !== session.id), ...cooks] }}
          session={jotted}
          revision={sideOf(jotted).cooked}
          stepId={stepIdOf(jotted)}
          onClose={() => setJottedId(undefined)}
        />
      )}
      <Sheet visible={finishing} title='Done cooking?' onClose={() => setFinishing(false)}>
        <FinishForm document={document} session={session} />
      </Sheet>
    </Screen>
  )
})

const styles = StyleSheet.create({ key: { ...layout.stack, marginBottom: space.lg } })
