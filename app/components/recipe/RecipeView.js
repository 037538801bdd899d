import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { revisionLabel } from '../../domain/history'
import { formatDate } from '../../domain/text'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import BatchRows from '../batch/BatchRows'
import CookButton from '../cook/CookButton'
import Button from '../core/Button'
import IconButton from '../core/IconButton'
import Screen from '../core/Screen'
import { useLargeText } from '../core/useLargeText'
import DraftOffers from '../editor/DraftOffers'
import BranchBanner from '../history/BranchBanner'
import OlderRevisionNotice from '../history/OlderRevisionNotice'
import RevisionStrip from '../history/RevisionStrip'
import RecipeMenu from '../library/RecipeMenu'
import RecipeHeading from './RecipeHeading'
import RecipeTools from './RecipeTools'

/** One revision of a recipe, with all that can be done from it. */
export default function RecipeView({ document, revision, onPick }) {
  const { drafts, navigator } = useStore()
  const { locale } = useStore().services.device
  const [isStripOpen, setStripOpen] = useState(false)
  const recipeId = document.id
  const isCurrent = revision.id === document.currentRevisionId
  const isLarge = useLargeText()
  const editLabel = isCurrent ? 'Edit' : 'Edit from this revision'
  const openStory = row => navigator.navigate('Story', { recipeId, revisionId: revision.id, rowId: row.id })

  const header = (
    <View style={styles.header}>
      <DraftOffers recipeId={recipeId} />
      <OlderRevisionNotice document={document} revision={revision} onPick={onPick} />
      <RecipeHeading document={document} revision={revision} />
      <BranchBanner document={document} revision={revision} />
      <RecipeTools document={document} revision={revision} />
    </View>
  )
  const actions = (
    <>
      <IconButton
        icon='history'
        label='History'
        active={isStripOpen}
        aria-expanded={isStripOpen}
        onPress={() => setStripOpen(!isStripOpen)}
      />
      <RecipeMenu recipe={document} />
    </>
  )
  const footer = (
    <>
      <Button
        title={isLarge && !isCurrent ? `Edit from ${revisionLabel(revision)}` : editLabel}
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
      title={`Revision ${revision.number}`}
      subtitle={[isCurrent && 'Current', formatDate(revision.createdAt, locale), revision.authorLabel]
        .filter(Boolean)
        .join(' · ')}
      actions={actions}
      wide
      footer={footer}
    >
      {isStripOpen && <RevisionStrip document={document} revision={revision} onPick={onPick} />}
      <View style={[layout.fill, layout.column]}>
        <BatchRows document={document} revision={revision} header={header} onPressRow={openStory} />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { gap: space.md, marginBottom: space.sm },
  main: { flexGrow: 1, flexBasis: 120 },
  longer: { flexGrow: 3, flexShrink: 1, flexBasis: 150 },
})
