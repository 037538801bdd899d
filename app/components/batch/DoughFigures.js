import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { guessParts } from '../../domain/amounts'
import { describeDough, explainTotal, listNames } from '../../domain/compare'
import { isolate } from '../../domain/words'
import { colors, space } from '../../style/tokens'
import Guess from '../compare/Guess'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

function Figure({ figure: { name, text }, onPress }) {
  const words = (
    <>
      <View style={styles.name}>
        <Text style={styles.words}>{name}</Text>
        {onPress && <Icon name='chevron-right' size={18} tone='accent' />}
      </View>
      <Text variant='strong'>{text}</Text>
    </>
  )
  return onPress ? (
    <Touchable label={`${name} ${text}`} accessibilityHint='Opens its story' onPress={onPress} style={styles.figure}>
      {words}
    </Touchable>
  ) : (
    <View accessible style={[styles.figure, styles.plain]}>
      {words}
    </View>
  )
}

/** The foot of the percentages: hydration, prefermented flour and total weight, with what they rest on. */
export default observer(function DoughFigures({ document, revision, scale, onStory }) {
  const { batches, services, settings } = useStore()
  const options = { ...services.device, scale, units: settings.unitDisplay }
  const { figures, remarks, parts, weight } = describeDough(document, revision, options)
  const guesses = guessParts(revision.ingredients)
  if (!figures.length && !guesses.length) return null
  const note = [...remarks, explainTotal(weight)].join(' ').trim()
  return (
    <View style={styles.foot}>
      {figures.map(figure => (
        <Figure key={figure.id} figure={figure} onPress={figure.id === 'hydration' && (() => onStory(figure))} />
      ))}
      {note !== '' && (
        <Text variant='small' tone='muted' style={styles.note}>
          {note}
        </Text>
      )}
      {guesses.map(({ row, heading }) => {
        const part = parts.find(one => one.row === row)
        const [name, group] = [listNames([row]), `“${isolate(heading)}”`]
        return (
          <Guess
            key={row.id}
            icon='scale-balance'
            yes={part?.text ?? `The ${name} is what ${group} makes.`}
            no={`The ${name} is counted as well as ${group}.`}
            actions={['Count once', 'Count both']}
            answer={Boolean(part)}
            onAnswer={isPart => batches.setPart(document, row, isPart)}
          />
        )
      })}
    </View>
  )
})

const styles = StyleSheet.create({
  foot: { marginTop: space.xs, paddingTop: space.xs, borderTopWidth: 1, borderColor: colors.outline },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignContent: 'center',
    columnGap: space.md,
  },
  plain: { paddingVertical: space.gap },
  name: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  words: { flexShrink: 1 },
  note: { paddingBottom: space.xs },
})
