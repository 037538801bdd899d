import { observer } from 'mobx-react-lite'
import { useEffect, useMemo, useState } from 'react'

import RecipeLoader from '../components/core/RecipeLoader'
import LogSettings from '../components/print/LogSettings'
import PageSettings, { IngredientSettings } from '../components/print/PageSettings'
import PresetSettings from '../components/print/PresetSettings'
import PrintView from '../components/print/PrintView'
import ShowSettings from '../components/print/ShowSettings'
import TextSettings from '../components/print/TextSettings'
import { useStore } from '../context/StoreContext'
import { LOG_PARTS } from '../domain/print'
import { LogPrint } from '../store/print/LogPrint'

// The log tells these itself.
const NOT_THE_PRESETS = ['changes', 'cookNotes', 'testForm', 'revisionLabel']

export default function LogPrintScreen({ route }) {
  const { recipeId, ...asked } = route.params
  return <RecipeLoader recipeId={recipeId}>{document => <LogView document={document} {...asked} />}</RecipeLoader>
}

const LogTab = observer(function LogTab({ log, ...props }) {
  return log.get() && <LogSettings log={log.get()} {...props} />
})

function LogView({ document, scope: firstScope, revisionIds, person }) {
  const { printing, services, ui } = useStore()
  const [scope, setScope] = useState(firstScope)
  const [parts, setParts] = useState({ ...LOG_PARTS, hasPhotos: true })
  const [print] = useState(() => new LogPrint({ printing, ui }))
  const request = useMemo(
    () => ({ ...services.device, document, scope, person, revisionIds: revisionIds?.split(',') }),
    [document, services, scope, person, revisionIds],
  )
  useEffect(() => print.follow(request, parts), [print, request, parts])
  const { log, pages } = print
  const tabs = {
    Log: <LogTab log={log} parts={parts} onParts={setParts} onScope={setScope} />,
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
