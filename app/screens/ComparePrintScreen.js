import { useMemo, useState } from 'react'
import { View } from 'react-native'

import RecipeLoader from '../components/core/RecipeLoader'
import SwitchRow from '../components/core/SwitchRow'
import PageSettings from '../components/print/PageSettings'
import PresetSettings from '../components/print/PresetSettings'
import PrintView from '../components/print/PrintView'
import ShowSettings from '../components/print/ShowSettings'
import TextSettings from '../components/print/TextSettings'
import { useStore } from '../context/StoreContext'
import { choosePair } from '../domain/compare'
import { currentRevision, revisionLabel } from '../domain/history'
import { photosOfTry } from '../domain/photos'
import { layOutComparison } from '../domain/print'

// Any other switch could hide a change.
const PRESET_SWITCHES = ['headerFooter', 'writingLines']

export default function ComparePrintScreen({ route }) {
  const { recipeId, ...ids } = route.params
  function renderDocument(document) {
    const only = currentRevision(document)
    return <ComparisonPrint document={document} {...(choosePair(document, ids) ?? { left: only, right: only })} />
  }
  return <RecipeLoader recipeId={recipeId}>{renderDocument}</RecipeLoader>
}

function ComparisonPrint({ document, left, right }) {
  const root = useStore()
  const { printing } = root
  const [changesOnly, setChangesOnly] = useState(false)
  const [hasNotes, setNotes] = useState(false)
  const [hasPhotos, setPhotos] = useState(true)
  const view = useMemo(() => root.openComparison(document, { left, right }), [root, document, left, right])
  const pages = useMemo(
    () =>
      printing.pagesOf((layout, options) =>
        layOutComparison(view, layout, { ...options, changesOnly, hasNotes, hasPhotos }),
      ),
    [printing, view, changesOnly, hasNotes, hasPhotos],
  )
  const tabs = {
    Show: (
      <View>
        <SwitchRow label='Changes only' value={changesOnly} onChange={setChangesOnly} />
        <SwitchRow label='Tasting notes' hint='What was said of each side' value={hasNotes} onChange={setNotes} />
        {[left, right].some(({ id }) => photosOfTry(document, id).length) && (
          <SwitchRow
            label='Photos'
            hint='Captions print with the tasting notes'
            value={hasPhotos}
            onChange={setPhotos}
          />
        )}
        <ShowSettings printing={printing} only={PRESET_SWITCHES} />
      </View>
    ),
    Presets: <PresetSettings printing={printing} />,
    Page: <PageSettings printing={printing} />,
    Text: <TextSettings printing={printing} />,
  }
  const subtitle = `${revisionLabel(left)} beside ${revisionLabel(right)} · ${document.title}`
  return <PrintView subtitle={subtitle} printing={printing} pages={pages} tabs={tabs} />
}
