import { observer } from 'mobx-react-lite'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import BatchButton from '../components/batch/BatchButton'
import OpenCook from '../components/cook/OpenCook'
import Button from '../components/core/Button'
import Card from '../components/core/Card'
import IconButton from '../components/core/IconButton'
import Screen from '../components/core/Screen'
import Select from '../components/core/Select'
import Text from '../components/core/Text'
import { revisionOptions } from '../components/notes/describeCook'
import { useVersions } from '../components/versions/useVersions'
import VersionHead from '../components/versions/VersionHead'
import { useStore } from '../context/StoreContext'
import { asCounted } from '../domain/compare'
import { LETTERS, openIdeas } from '../domain/cooking'
import { layout } from '../style/layout'
import { space } from '../style/tokens'

/** Chooses what an open cook makes side by side. */
export default function VersionsScreen({ route }) {
  return <OpenCook recipeId={route.params.recipeId}>{cook => <Versions {...cook} />}</OpenCook>
}

function VersionCard({ document, session, side, revisions }) {
  const { changes, versions } = useStore()
  const { version, cooked, showing, title, detail } = side
  const { letter } = version
  const ideas = openIdeas(document).map(({ id, text }) => ({ value: id, label: text }))
  return (
    <Card role='group' aria-label={`Version ${letter}`} style={styles.card}>
      <VersionHead {...{ letter, title, detail }}>
        <IconButton icon='close' label={`Remove version ${letter}`} onPress={() => versions.remove(session, version)} />
      </VersionHead>
      {revisions.length > 1 && (
        <Select
          label={`Revision of ${letter}`}
          options={revisions}
          value={version.revisionId}
          onChange={id => versions.setRevision(session, version, id)}
        />
      )}
      {ideas.length > 0 && (
        <Select
          label={`Idea that ${letter} tries`}
          options={[{ value: '', label: 'No idea from “To try next”' }, ...ideas]}
          value={version.ideaId ?? ''}
          onChange={id => versions.edit(session, version, { ideaId: id || undefined })}
        />
      )}
      {version.ideaId && !side.changes.length && (
        <Text variant='small' role='status'>
          Now make that change, so that the stars go to what you really cook.
        </Text>
      )}
      <View style={styles.actions}>
        <Button
          title='Change'
          label={`Change something in ${letter}`}
          icon='pencil-outline'
          variant='quiet'
          onPress={() => versions.change(version)}
        />
        <BatchButton
          revision={asCounted(document, cooked)}
          scale={showing.scale}
          waits={side.changes.length > 0}
          onScale={scale => changes.changeBatch(side.revision, version, scale)}
        />
      </View>
    </Card>
  )
}

const Versions = observer(function Versions({ document, session }) {
  const { navigator, versions } = useStore()
  const sides = useVersions(document, session)
  const revisions = useMemo(() => revisionOptions(document), [document])
  const cook = () => navigator.popTo('Cook', { recipeId: document.id })
  return (
    <Screen
      scroll
      title='Side by side'
      subtitle={document.title}
      footer={
        <Button title='Cook them' icon='pot-steam-outline' variant='primary' onPress={cook} style={layout.fill} />
      }
    >
      <Text variant='small' tone='muted'>
        Change one thing in each version, and mark its bowl with its letter.
      </Text>
      {sides.map(side => (
        <VersionCard key={side.version.id} {...{ document, session, side, revisions }} />
      ))}
      {sides.length < LETTERS.length && (
        <Button
          title='Add a version'
          icon='plus'
          onPress={() => versions.add(session, (sides[0]?.version ?? session).revisionId)}
        />
      )}
    </Screen>
  )
})

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.sm },
  actions: { ...layout.wrap, justifyContent: 'space-between', marginHorizontal: -space.sm },
})
