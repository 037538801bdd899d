import { Platform } from 'react-native'

import { printer } from '../../test/native/print'
import { createPrinter } from './printer'

const onePage = { html: '<p>Bread</p>', widthPt: 595, heightPt: 842, pageCount: 1 }
const { print, savePdf } = createPrinter({ shareFile() {} })

afterEach(() => jest.useRealTimers())

test.each(['Weekend loaf.pdf', 'Crème brûlée #2, 70% rye.pdf', 'Борщ.pdf'])('the print job is named %s', async name => {
  await print(onePage, name)
  expect(printer.jobs).toMatchObject([{ name }])
})

if (Platform.OS === 'ios') {
  test('iOS 16, which takes only an escaped name, still prints', async () => {
    printer.ios = 16
    expect(await print(onePage, 'Weekend loaf.pdf')).toBe(true)
    expect(printer.jobs).toHaveLength(1)
  })
}

test('a PDF that never finishes is given up, and a thick book gets longer', async () => {
  jest.useFakeTimers()
  printer.renderer = 'stuck'
  const failures = []
  for (const pageCount of [1, 200]) {
    savePdf({ ...onePage, pageCount }, 'Bread.pdf').catch(({ message }) => failures.push([pageCount, message]))
  }
  await jest.advanceTimersByTimeAsync(60_000)
  expect(failures).toEqual([[1, 'The device didn’t finish making it. Try again.']])
  await jest.advanceTimersByTimeAsync(200_000)
  expect(failures).toHaveLength(2)
})
