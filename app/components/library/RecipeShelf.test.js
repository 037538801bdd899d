import { FlashList } from '@shopify/flash-list'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { runInAction } from 'mobx'

import { bread } from '../../../test/builders'
import { renderApp } from '../../../test/renderApp'
import { summarizeDocument } from '../../domain/library'

test('the list can be measured again in the middle of drawing recipes that have just come', async () => {
  const { library } = await renderApp({ recipes: [bread()] })
  await screen.findByText('Bread')
  const frame = screen.UNSAFE_getByType(FlashList.type).find(({ props }) => props.onLayout)
  const arrivals = ['Rye', 'Spelt', 'Wheat'].map(title => summarizeDocument(bread({ title })))
  // React takes a break after a card that is this slow to draw, if it may, and another recipe and a resize come then.
  function drawSlowly() {
    for (const end = Date.now() + 30; Date.now() < end;);
    queueMicrotask(() => {
      library.show(bread({ title: 'Barley' }))
      fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 1, height: 1 } } })
    })
    return 1
  }
  Object.defineProperty(arrivals[0], 'revisionCount', { get: jest.fn(() => 1).mockImplementationOnce(drawSlowly) })

  runInAction(() => (library.summaries = [...arrivals, ...library.summaries]))
  await waitFor(() => expect(screen.getAllByText(/^1 revision/)).toHaveLength(5))
})
