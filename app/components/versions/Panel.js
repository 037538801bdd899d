import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { hasOpinions, servingsFor, tiedForBest } from '../../domain/cooking'
import { MARK_LIMITS } from '../../domain/history'
import { clip } from '../../domain/words'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import Card from '../core/Card'
import Chip from '../core/Chip'
import Field from '../core/Field'
import HeaderButton from '../core/HeaderButton'
import Screen from '../core/Screen'
import Segmented from '../core/Segmented'
import Text from '../core/Text'
import { describeVersion } from '../notes/describeCook'
import OpinionFields from '../notes/OpinionFields'
import VersionHead from './VersionHead'

function Discard({ cooks }) {
  const { panels } = useStore()
  return (
    <HeaderButton
      title='Discard'
      label='Discard this tasting'
      icon='trash-can-outline'
      onPress={() => panels.discard(cooks)}
    />
  )
}

/** The key to a blind tasting, for whoever serves. There is no way back to it once the tasting has begun. */
export function PlateLabels({ document, cooks, panel }) {
  const { panels, services } = useStore()
  const begin = () => panels.edit(cooks, { stage: 'tasting' })
  return (
    <Screen scroll title='Number the plates' subtitle='Only for whoever serves' actions={<Discard cooks={cooks} />}>
      <Text>Out of the tasters’ sight, put each version on a plate with its number, and take the letters away.</Text>
      {cooks.map(session => (
        <Card key={session.id}>
          <VersionHead {...describeVersion(document, session, services.device)}>
            <Text variant='large'>{panel.labels[session.id]}</Text>
          </VersionHead>
        </Card>
      ))}
      <Text variant='small' tone='muted'>
        You won’t see this again until every verdict is in. To taste blind yourself, have someone else serve.
      </Text>
      {/* Under the last plate, so that no number is hidden unseen. */}
      <Button title='Hide this and start tasting' variant='primary' onPress={begin} />
    </Screen>
  )
}

/** One taster at a time rates every version. In a blind panel, nothing here is drawn from a cook but its number. */
export function PanelForm({ document, cooks, panel }) {
  const { panels, services } = useStore()
  const taster = panel.tasters.find(({ id }) => id === panel.tasterId)
  const servings = servingsFor(panel, taster, cooks)
  const tied = tiedForBest(servings)
  const footer = (
    <>
      <Button
        title='Next taster'
        icon='account-plus-outline'
        disabled={!hasOpinions(taster)}
        onPress={() => panels.addTaster(cooks)}
        style={styles.action}
      />
      <Button
        title={panel.labels ? 'Reveal' : 'Save tasting'}
        variant='primary'
        disabled={!panel.tasters.some(hasOpinions)}
        onPress={() => panels.save(cooks)}
        style={styles.action}
      />
    </>
  )
  return (
    // Each taster starts at the top.
    <Screen
      key={taster.id}
      scroll
      title={panel.labels ? 'Blind tasting' : 'Tasting'}
      subtitle='Taste them in this order'
      actions={<Discard cooks={cooks} />}
      footer={footer}
    >
      {panel.tasters.length > 1 && (
        <View role='radiogroup' aria-label='Taster' style={[layout.wrap, styles.tasters]}>
          {panel.tasters.map(({ id, name }, at) => (
            <Chip
              key={id}
              role='radio'
              title={clip(name.trim()) || `Taster ${at + 1}`}
              selected={id === taster.id}
              onPress={() => panels.turnTo(cooks, panel.tasters[at])}
            />
          ))}
        </View>
      )}
      <Field
        label='Who is tasting'
        placeholder='Name (optional)'
        autoCapitalize='words'
        maxLength={MARK_LIMITS.name}
        value={taster.name}
        onChangeText={name => panels.editTaster(cooks, () => ({ name }))}
      />
      {servings.map(serving => {
        const name = `${panel.labels ? 'Number' : 'Version'} ${serving.label}`
        return (
          <Card key={serving.label} role='group' aria-label={name} style={styles.card}>
            {panel.labels ? (
              <Text variant='mediumStrong'>{name}</Text>
            ) : (
              <VersionHead
                {...describeVersion(
                  document,
                  cooks.find(({ id }) => id === serving.id),
                  services.device,
                )}
              />
            )}
            <OpinionFields
              isBrief
              draft={serving.opinion}
              savedNotes=''
              onChange={fields => panels.rate(cooks, serving, fields)}
            />
          </Card>
        )
      })}
      {tied.length > 0 && servings.every(({ opinion }) => opinion.rating) && (
        <>
          <Text>These have the same stars. Which would you rather have?</Text>
          <Segmented
            label='Preferred'
            options={[...tied.map(({ id, label }) => ({ value: id, label })), { value: '', label: 'No preference' }]}
            value={tied.find(({ id }) => id === taster.preferredId)?.id ?? ''}
            onChange={preferredId => panels.editTaster(cooks, () => ({ preferredId }))}
          />
        </>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  tasters: { rowGap: 0 },
  action: { flexGrow: 1 },
})
