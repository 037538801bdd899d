import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { findHomeLine, revisionAuthor, titleAt } from '../../domain/history'
import { formatDate } from '../../domain/words'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import BatchRows from '../batch/BatchRows'
import CookButton from '../cook/CookButton'
import UnderWay from '../cook/UnderWay'
import Button from '../core/Button'
import HeaderButton from '../core/HeaderButton'
import Screen from '../core/Screen'
import { useLargeText } from '../core/Text'
import DraftOffers from '../editor/DraftOffers'
import RevisionStrip from '../history/RevisionStrip'
import BranchBanner from '../lines/BranchBanner'
import LineSwitch from '../lines/LineSwitch'
import RevisionMenu from '../lines/RevisionMenu'
import WhereLine from '../lines/WhereLine'
import { nameRevision } from '../notes/describeCook'
import Cover from '../photos/Cover'
import RecipeHeading from './RecipeHeading'
import RecipeTools from './RecipeTools'
import Standing from './Standing'

// What the lines and the heading may take together, to leave a phone room for the tools, the last verdict and the first ingredients.
const HEADING_ROOM = 300

function AboveRows({ document, revision, isStripOpen, onPick }) {
  const [linesHeight, setLinesHeight] = useState(0)
  const isLarge = useLargeText()
  return (
    <View style={styles.header}>
      <View style={styles.lines} onLayout={event => setLinesHeight(event.nativeEvent.layout.height)}>
        <LineSwitch document={document} revision={revision} onPick={onPick} />
        <WhereLine document={document} revision={revision} onPick={onPick} />
        <BranchBanner document={document} revision={revision} />
        {!isStripOpen && <DraftOffers recipeId={document.id} />}
        {!isStripOpen && <UnderWay document={document} />}
      </View>
      {!isStripOpen && <Cover document={document} />}
      <RecipeHeading
        key={revision.id}
        document={document}
        revision={revision}
        isBrief={isStripOpen}
        room={isLarge ? Infinity : HEADING_ROOM - linesHeight}
      />
      <RecipeTools document={document} revision={revision} />
      {!isStripOpen && <Standing document={document} revision={revision} />}
    </View>
  )
}

/** One revision of a recipe, with all that can be done from it. */
export default function RecipeView({ document, revision, onPick }) {
  const { drafts, navigator } = useStore()
  const { locale } = useStore().services.device
  const [isStripOpen, setStripOpen] = useState(false)
  const recipeId = document.id
  const line = findHomeLine(document, revision.id)
  const isCurrent = revision === line.current
  const isLarge = useLargeText()
  const editLabel = isCurrent ? 'Edit' : 'Edit from this revision'
  const openStory = useCallback(
    row => navigator.navigate('Story', { recipeId, revisionId: revision.id, rowId: row.id }),
    [navigator, recipeId, revision.id],
  )

  const header = <AboveRows document={document} revision={revision} isStripOpen={isStripOpen} onPick={onPick} />
  const actions = (
    <>
      <HeaderButton
        icon='history'
        title='History'
        aria-expanded={isStripOpen}
        onPress={() => setStripOpen(!isStripOpen)}
      />
      <RevisionMenu document={document} revision={revision} />
    </>
  )
  const footer = (
    <>
      <Button
        title={isLarge && !isCurrent ? 'Edit from here' : editLabel}
        label={editLabel}
        icon={isCurrent ? 'pencil-outline' : undefined}
        onPress={() => drafts.open({ recipeId, parentRevisionId: revision.id })}
        style={isCurrent ? styles.main : styles.longer}
      />
      <CookButton recipeId={recipeId} revisionId={revision.id} style={styles.main} />
    </>
  )
  return (
    <Screen
      title={titleAt(document, revision)}
      titleLines={2}
      subtitle={[
        ...nameRevision(document, revision),
        formatDate(revision.createdAt, locale),
        revisionAuthor(document, revision),
      ]
        .filter(Boolean)
        .join(' · ')}
      actions={actions}
      wide
      footer={footer}
    >
      {isStripOpen && <RevisionStrip key={line.id} document={document} revision={revision} onPick={onPick} />}
      <View style={[layout.fill, layout.column]}>
        <BatchRows document={document} revision={revision} header={header} onPressRow={openStory} />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { gap: space.md, marginBottom: space.sm },
  lines: { marginTop: -space.md, marginBottom: -space.sm, minHeight: space.sm },
  main: { flexGrow: 1, flexBasis: 120 },
  longer: { flexGrow: 3, flexShrink: 1, flexBasis: 150 },
})
