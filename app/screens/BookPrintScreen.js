import { useEffect, useState } from 'react'

import BookLoader from '../components/book/BookLoader'
import BookSettings from '../components/book/BookSettings'
import CoverSettings from '../components/print/CoverSettings'
import PageSettings, { IngredientSettings } from '../components/print/PageSettings'
import PresetSettings from '../components/print/PresetSettings'
import PrintView from '../components/print/PrintView'
import { BatchSettings } from '../components/print/ScaleSettings'
import ShowSettings from '../components/print/ShowSettings'
import TextSettings from '../components/print/TextSettings'
import { useStore } from '../context/StoreContext'
import { coveredRecipes } from '../domain/print'

// These are the book's own switches.
const NOT_THE_PRESETS = ['cookNotes', 'tags']
const HINTS = { headerFooter: 'The book’s or chapter’s name by each page number' }

export default function BookPrintScreen({ route }) {
  return <BookLoader bookId={route.params.bookId}>{book => <BookPages book={book} />}</BookLoader>
}

function BookPages({ book }) {
  const { books, library } = useStore()
  const [print] = useState(() => books.printOf(book.id))
  useEffect(() => print.start(), [print])
  const { printing, pages } = print
  const tabs = {
    Book: <BookSettings book={book} printing={printing} pages={pages} />,
    Presets: <PresetSettings printing={printing} />,
    Page: (
      <PageSettings printing={printing}>
        <IngredientSettings printing={printing} pages={pages} savesPages={books.bind(book, 'savesPages')} />
        <BatchSettings printing={printing} />
      </PageSettings>
    ),
    Text: <TextSettings printing={printing} canFit />,
    ...(coveredRecipes(book, library.summaries).length > 0 && { Covers: <CoverSettings printing={printing} /> }),
    Show: <ShowSettings printing={printing} hints={HINTS} without={NOT_THE_PRESETS} />,
  }
  return <PrintView subtitle={book.title} printing={printing} pages={pages} tabs={tabs} />
}
