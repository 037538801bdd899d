import { useMemo, useState } from 'react'

import RecipeLoader from '../components/core/RecipeLoader'
import LogSettings from '../components/print/LogSettings'
import PageSettings, { IngredientSettings } from '../components/print/PageSettings'
import PresetSettings from '../components/print/PresetSettings'
import PrintView from '../components/print/PrintView'
import ShowSettings from '../components/print/ShowSettings'
import TextSettings from '../components/print/TextSettings'
import { useStore } from '../context/StoreContext'
import { gatherLog, layOutLog, LOG_PARTS } from '../domain/print'

// The log tells these itself.
const NOT_THE_PRESETS = ['changes', 'cookNotes', 'testForm', 'revisionLabel']

export default function LogPrintScreen({ route }) {
  const { recipeId, ...asked } = route.params
  return <RecipeLoader recipeId={recipeId}>{document => <LogPrint document={document} {...asked} />}</RecipeLoader>
}

function LogPrint({ document, scope: firstScope, revisionIds }) {
  const { printing, services } = useStore()
  const [scope, setScope] = useState(firstScope)
  const [parts, setParts] = useState({ ...LOG_PARTS, hasPhotos: true })
  // Apart from the pages, since no print setting changes it.
  const log = useMemo(
    () => gatherLog(document, { ...services.device, scope, revisionIds: revisionIds?.split(',') }),
    [document, services, scope, revisionIds],
  )
  const pages = useMemo(
    () => printing.pagesOf((layout, options) => layOutLog(log, layout, { ...options, ...parts })),
    [printing, log, parts],
  )
  const tabs = {
    Log: <LogSettings log={log} parts={parts} onParts={setParts} onScope={setScope} />,
    Presets: <PresetSettings printing={printing} />,
    Page: (
      <PageSettings printing={printing}>
        {parts.hasKeeper && <IngredientSettings printing={printing} pages={pages} />}
      </PageSettings>
    ),
    Text: <TextSettings printing={printing} />,
    Show: (
      <ShowSettings
        printing={printing}
        without={NOT_THE_PRESETS}
        only={parts.hasKeeper ? undefined : ['headerFooter']}
      />
    ),
  }
  return <PrintView subtitle={`Development log · ${document.title}`} printing={printing} pages={pages} tabs={tabs} />
}
