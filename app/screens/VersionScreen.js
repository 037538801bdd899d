import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import CookRows from '../components/cook/CookRows'
import { aside } from '../components/cook/LastTime'
import OpenCook from '../components/cook/OpenCook'
import Button from '../components/core/Button'
import EmptyState from '../components/core/EmptyState'
import Screen from '../components/core/Screen'
import IdeasAtHand from '../components/ideas/IdeasAtHand'
import { useStore } from '../context/StoreContext'
import { openIdeas } from '../domain/cooking'
import { findRevision } from '../domain/history'
import { layout } from '../style/layout'
import { space } from '../style/tokens'

/** Changes one of the versions that are cooked side by side. */
export default function VersionScreen({ route: { params } }) {
  return <OpenCook recipeId={params.recipeId}>{cook => <Version {...cook} versionId={params.versionId} />}</OpenCook>
}

const Version = observer(function Version({ document, session, versionId }) {
  const { navigator, versions } = useStore()
  const version = versions.of(session).find(each => each.versionId === versionId)
  const done = () => navigator.popTo('Versions', { recipeId: document.id })
  const ideas = openIdeas(document).filter(({ id }) => id === version?.ideaId)
  return (
    <Screen
      title={version ? `Version ${version.letter}` : 'Side by side'}
      subtitle={document.title}
      footer={<Button title='Done' variant='primary' onPress={done} style={layout.fill} />}
    >
      {version ? (
        <CookRows
          revision={findRevision(document, version.revisionId)}
          session={version}
          header={<IdeasAtHand ideas={ideas} style={[aside, styles.idea]} />}
          isChanging
        />
      ) : (
        <EmptyState icon='pot-steam-outline' title='No such version' message='Go back, and pick another.' />
      )}
    </Screen>
  )
})

const styles = StyleSheet.create({ idea: { marginBottom: space.md } })
