import { autorun, when } from 'mobx'

import { generateRecipe } from '../../../test/builders/generate'
import { memoryDevice } from '../../../test/memoryApp'
import { drawPrint, LOG_PARTS, renderLog } from '../../domain/print'
import { LogPrint } from './LogPrint'

const document = generateRecipe({ revisions: 30 })

let printing, print
beforeEach(async () => {
  const root = await memoryDevice().launch()
  ;[printing, print] = [root.printing, new LogPrint(root)]
})

const finished = () =>
  when(() => print.pages.get().progress === undefined).then(() => drawPrint(print.pages.get()).html)
const madeAtOnce = options => renderLog(document, printing.layout, { ...printing.options, ...options }).html

test('a long log shows its opening as unfinished, and ends as the one made at once', async () => {
  const shown = []
  autorun(() => shown.push(print.pages.get()))
  print.follow({ document }, LOG_PARTS)
  expect(await finished()).toBe(madeAtOnce())
  const opening = shown.find(({ pageCount }) => pageCount > 0)
  expect(opening.progress).toBeDefined()
  expect(opening.pageCount).toBeLessThan(shown.at(-1).pageCount)
  expect(drawPrint(opening).html).toContain('30 revisions')
})

test('the last choice wins over pages that were still being made', async () => {
  print.follow({ document }, LOG_PARTS)()
  const revisionIds = document.revisions.slice(0, 3).map(({ id }) => id)
  print.follow({ document, revisionIds }, { ...LOG_PARTS, hasTable: false })
  printing.change({ paper: 'A5' })
  await new Promise(resolve => setTimeout(resolve, 300))
  expect(await finished()).toBe(madeAtOnce({ revisionIds, hasTable: false }))
})
