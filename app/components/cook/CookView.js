import { useFocusEffect } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { yieldText, yieldUnitOf } from '../../domain/content'
import { revisionLabel, revisionOf } from '../../domain/history'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import Screen from '../core/Screen'
import Sheet from '../core/Sheet'
import Headnote from '../recipe/Headnote'
import RecipeRows from '../recipe/RecipeRows'
import CookProgress from './CookProgress'
import FinishForm from './FinishForm'
import TickableRow from './TickableRow'

export default function CookView({ document, session }) {
  const { cooking, services } = useStore()
  const [finishing, setFinishing] = useState(false)
  const revision = revisionOf(document, session.revisionId)
  useFocusEffect(services.keepAwake)

  const subtitle = [`Cooking ${revisionLabel(revision)}`, yieldUnitOf(revision) && yieldText(revision, services.device)]
  const renderRow = (row, number) => <TickableRow session={session} row={row} number={number} />
  const footer = (
    <>
      <Button title='Abandon' onPress={() => cooking.abandon(document)} style={styles.action} />
      <Button title='Finish' icon='check' variant='primary' onPress={() => setFinishing(true)} style={styles.action} />
    </>
  )
  return (
    <Screen title={revision.title} subtitle={subtitle.filter(Boolean).join(' · ')} footer={footer}>
      <CookProgress revision={revision} session={session} />
      <RecipeRows
        revision={revision}
        header={<Headnote revision={revision} style={styles.headnote} />}
        renderIngredient={renderRow}
        renderStep={renderRow}
      />
      <Sheet visible={finishing} title='Done cooking?' onClose={() => setFinishing(false)}>
        <FinishForm document={document} />
      </Sheet>
    </Screen>
  )
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 120 }, headnote: { marginBottom: space.md } })
