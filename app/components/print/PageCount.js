import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { paperName } from '../../domain/print'
import { sayCount } from '../../domain/words'
import { layout } from '../../style/layout'
import Text from '../core/Text'
import { usePagesSoon } from './usePreviewFeed'

/** How many pages, on what paper, from which preset. */
export default observer(function PageCount({ printing, pages }) {
  const made = usePagesSoon(pages)
  const { pageCount, progress } = made.get()
  // The first count isn't a change, and isn't spoken over the screen's title.
  const key = String(made === pages)
  return (
    <View style={layout.fill}>
      <Text key={key} variant='label' aria-live={progress === undefined ? 'polite' : 'off'} maxFontSizeMultiplier={1.4}>
        {progress === undefined ? sayCount(pageCount, 'page') : `Making pages: ${Math.round(progress * 100)}%`}
      </Text>
      <Text variant='caption' tone='muted' numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {`${paperName(printing.layout)} · ${printing.isModified ? 'Edited from ' : ''}${printing.preset.name}`}
      </Text>
    </View>
  )
})
