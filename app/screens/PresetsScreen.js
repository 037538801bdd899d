import { observer } from 'mobx-react-lite'

import Screen from '../components/core/Screen'
import Text from '../components/core/Text'
import PresetCard from '../components/print/PresetCard'
import { useStore } from '../context/StoreContext'

const cardsOf = presets => presets.map(preset => <PresetCard key={preset.id} preset={preset} />)

export default observer(function PresetsScreen() {
  const { presets } = useStore()
  return (
    <Screen scroll title='Print presets'>
      <Text variant='heading' role='heading' aria-level={2}>
        Yours
      </Text>
      {cardsOf(presets.own)}
      <Text variant='small' tone='muted'>
        To make or change one, open a recipe’s Print Layout, adjust the settings and save them on its Presets tab.
      </Text>
      <Text variant='heading' role='heading' aria-level={2}>
        Built in
      </Text>
      {cardsOf(presets.builtIn)}
    </Screen>
  )
})
