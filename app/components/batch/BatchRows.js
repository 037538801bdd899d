import { observer } from 'mobx-react-lite'
import { useCallback, useMemo } from 'react'

import { useStore } from '../../context/StoreContext'
import { bakersPercentages, isFlour, showAmount, totalWeight } from '../../domain/amounts'
import { chosenBaseIds } from '../../domain/compare'
import { hasStory } from '../../domain/tries'
import { clip } from '../../domain/words'
import SwitchRow from '../core/SwitchRow'
import IngredientRow from '../recipe/IngredientRow'
import RecipeRows from '../recipe/RecipeRows'
import StepRow from '../recipe/StepRow'
import BatchButton from './BatchButton'
import ScaledAmounts from './ScaledAmounts'

const LONGEST_NAMES = 120
const namesOf = (rows, joint) => clip([...new Set(rows.map(row => row.name))].join(joint), LONGEST_NAMES)

function explainPercentages(revision, shares, baseIds, options) {
  if (!shares) {
    return revision.ingredients.some(isFlour)
      ? 'No percentages: the flours have no amounts that add up.'
      : 'No percentages: there is no amount to start from.'
  }
  const base = revision.ingredients.filter(row => baseIds.includes(row.id))
  const start = `100% is ${namesOf(base, ' + ')}${shares.isByVolume ? ', by volume' : ''}.`
  const { leftOut, ...weight } = totalWeight(revision, options.region)
  if (shares.isByVolume || !weight.quantity) return start
  const without = leftOut.length ? `, without ${namesOf(leftOut, ', ')}` : ''
  return `${start} It all weighs ${showAmount(weight, options).text}${without}.`
}

/** A revision's rows on the Recipe screen, at the batch that the cook chose and with any baker's percentages. */
export default observer(function BatchRows({ document, revision, header, onPressRow }) {
  const { batches, services, settings } = useStore()
  const { device } = services
  const scale = batches.scaleOf(document.id)
  const hasPercentages = batches.hasPercentages(document.id)
  const [baseIds, shares] = useMemo(() => {
    if (!hasPercentages) return []
    const ids = chosenBaseIds(document, revision)
    return [ids, bakersPercentages(revision, ids, device.region)]
  }, [hasPercentages, document, revision, device])

  const { revisions } = document
  const renderRow = useCallback(
    (row, number) => {
      const onPress = hasStory({ revisions }, number ? 'steps' : 'ingredients', row.id)
        ? () => onPressRow(row)
        : undefined
      return number ? (
        <StepRow revision={revision} step={row} scale={scale} number={number} onPress={onPress} />
      ) : (
        <IngredientRow
          revision={revision}
          ingredient={row}
          scale={scale}
          percent={shares?.percents.get(row.id)}
          onPress={onPress}
        />
      )
    },
    [revisions, onPressRow, revision, scale, shares],
  )
  const button = (
    <BatchButton revision={revision} scale={scale} onScale={chosen => batches.setScale(document.id, chosen)}>
      <SwitchRow
        label='Baker’s percentages'
        value={hasPercentages}
        onChange={isOn => batches.setPercentages(document.id, isOn)}
      />
    </BatchButton>
  )
  const options = { ...device, scale, units: settings.unitDisplay }
  return (
    <RecipeRows
      revision={revision}
      header={header}
      footer={scale === 1 ? null : <ScaledAmounts revision={revision} />}
      panelAction={button}
      panelNote={hasPercentages && explainPercentages(revision, shares, baseIds, options)}
      renderRow={renderRow}
    />
  )
})
