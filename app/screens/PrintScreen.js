import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'

import OpenOffer from '../components/cook/OpenOffer'
import RecipeLoader from '../components/core/RecipeLoader'
import CoverSettings from '../components/print/CoverSettings'
import PageSettings, { IngredientSettings } from '../components/print/PageSettings'
import PresetSettings from '../components/print/PresetSettings'
import PrintView from '../components/print/PrintView'
import ScaleSettings from '../components/print/ScaleSettings'
import ShowSettings, { hintsFor } from '../components/print/ShowSettings'
import TextSettings from '../components/print/TextSettings'
import { useStore } from '../context/StoreContext'
import { asCounted } from '../domain/compare'
import { currentRevision, findRevision, revisionInWords, titleAt } from '../domain/history'
import { coverOf } from '../domain/photos'
import { layOutPrint } from '../domain/print'

export default function PrintScreen({ route }) {
  const { recipeId, revisionId } = route.params
  return (
    <RecipeLoader recipeId={recipeId}>
      {document => (
        <RecipePrint document={document} revision={findRevision(document, revisionId) ?? currentRevision(document)} />
      )}
    </RecipeLoader>
  )
}

function RecipePrint({ document, revision }) {
  const { batches, printing } = useStore()
  const [scale, setScale] = useState(() => batches.scaleOf(document.id))
  // Only the preview reads this as it renders, so a changed setting redraws nothing else.
  const pages = useMemo(
    () => printing.pagesOf((layout, options) => layOutPrint(document, revision.id, layout, { ...options, scale })),
    [printing, document, revision, scale],
  )
  const tabs = {
    Presets: <PresetSettings printing={printing} />,
    Page: (
      <PageSettings printing={printing}>
        <IngredientSettings printing={printing} pages={pages} />
      </PageSettings>
    ),
    Text: <TextSettings printing={printing} canFit />,
    ...(coverOf(document) && { Cover: <CoverSettings printing={printing} /> }),
    Show: <ShowSettings printing={printing} hints={hintsFor(document, revision)} />,
    Batch: (
      <ScaleSettings printing={printing} revision={asCounted(document, revision)} scale={scale} onScale={setScale} />
    ),
  }
  return (
    <PrintView
      subtitle={`${titleAt(document, revision)} · ${revisionInWords(revision)}`}
      printing={printing}
      pages={pages}
      tabs={tabs}
      notice={
        <OpenOffer
          document={document}
          revision={revision}
          screen='Print'
          lead='Not in this copy: '
          style={styles.notice}
        />
      }
    />
  )
}

const styles = StyleSheet.create({ notice: { borderRadius: 0 } })
