import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { PAPERS } from '../../domain/print'
import { countOf } from '../../domain/text'
import { layout } from '../../style/layout'
import Text from '../core/Text'

/** How many pages, on what paper, from which preset. */
export default observer(function PageCount({ pages }) {
  const { printing } = useStore()
  return (
    <View style={layout.fill}>
      <Text variant='label' aria-live='polite' maxFontSizeMultiplier={1.4}>
        {countOf(pages.get().pageCount, 'page')}
      </Text>
      <Text variant='caption' tone='muted' numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {`${PAPERS[printing.layout.paper].name} · ${printing.isModified ? 'Edited from ' : ''}${printing.preset.name}`}
      </Text>
    </View>
  )
})
