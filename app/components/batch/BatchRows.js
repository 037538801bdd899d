import { observer } from 'mobx-react-lite'
import { useCallback, useMemo } from 'react'

import { useStore } from '../../context/StoreContext'
import { bakersPercentages, isFlour } from '../../domain/amounts'
import { asCounted, chosenBaseIds, spellBase } from '../../domain/compare'
import { hasStory } from '../../domain/tries'
import SwitchRow from '../core/SwitchRow'
import IngredientRow from '../recipe/IngredientRow'
import RecipeRows from '../recipe/RecipeRows'
import StepRow from '../recipe/StepRow'
import BatchButton from './BatchButton'
import DoughFigures from './DoughFigures'
import ScaledAmounts from './ScaledAmounts'

function explainPercentages(revision, shares, baseIds) {
  if (!shares) {
    return revision.ingredients.some(isFlour)
      ? 'No percentages: the flours have no amounts that add up.'
      : 'No percentages: there is no amount to start from.'
  }
  return `100% is ${spellBase(revision, baseIds)}${shares.isByVolume ? ', by volume' : ''}.`
}

/** A revision's rows on the Recipe screen, at the batch that the cook chose and with any baker's percentages. */
export default observer(function BatchRows({ document, revision, header, onPressRow }) {
  const { batches, services } = useStore()
  const { device } = services
  const scale = batches.scaleOf(document.id)
  const hasPercentages = batches.hasPercentages(document.id)
  const [baseIds, shares] = useMemo(() => {
    if (!hasPercentages) return []
    const ids = chosenBaseIds(document, revision)
    return [ids, bakersPercentages(asCounted(document, revision), ids, device.region)]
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
    <BatchButton
      revision={asCounted(document, revision)}
      scale={scale}
      onScale={chosen => batches.setScale(document.id, chosen)}
    >
      <SwitchRow
        label='Baker’s percentages'
        value={hasPercentages}
        onChange={isOn => batches.setPercentages(document.id, isOn)}
      />
    </BatchButton>
  )
  return (
    <RecipeRows
      revision={revision}
      header={header}
      footer={scale === 1 ? null : <ScaledAmounts revision={revision} />}
      panelAction={button}
      panelNote={hasPercentages && explainPercentages(revision, shares, baseIds)}
      panelFoot={shares && <DoughFigures {...{ document, revision, scale }} onStory={onPressRow} />}
      renderRow={renderRow}
    />
  )
})
