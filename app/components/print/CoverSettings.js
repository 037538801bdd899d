import { observer } from 'mobx-react-lite'

import Segmented from '../core/Segmented'
import Text from '../core/Text'

const CHOICES = [
  ['coverPlace', 'Place', { beside: 'By the title', above: 'Above', end: 'At the end', none: 'None' }],
  ['coverSize', 'Size', { small: 'Small', medium: 'Medium', large: 'Large' }],
  ['coverShape', 'Crop', { wide: 'Wide', square: 'Square', tall: 'Tall', whole: 'Uncropped' }],
  ['coverFocus', 'Part to keep', { start: 'Top or left', middle: 'Middle', end: 'Bottom or right' }],
]

/** The Print Layout tab for a recipe's cover. */
export default observer(function CoverSettings({ printing }) {
  const { coverPlace, coverShape } = printing.layout
  const count = coverPlace === 'none' ? 1 : coverShape === 'whole' ? 3 : 4
  return CHOICES.slice(0, count).flatMap(([name, heading, labels]) => [
    <Text key={heading} variant='label' tone='muted' aria-hidden>
      {heading}
    </Text>,
    <Segmented
      key={name}
      label={heading}
      options={Object.entries(labels).map(([value, label]) => ({ value, label }))}
      {...printing.bind(name)}
    />,
  ])
})
