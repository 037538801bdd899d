import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'

import Button from '../components/core/Button'
import EmptyState from '../components/core/EmptyState'
import RecipeLoader from '../components/core/RecipeLoader'
import RecycledList from '../components/core/RecycledList'
import Screen from '../components/core/Screen'
import Text from '../components/core/Text'
import CollisionCard from '../components/history/CollisionCard'
import CombineSides from '../components/history/CombineSides'
import { useStore } from '../context/StoreContext'
import { combineRevisions } from '../domain/combine'
import { ancestryOf, revisionOf } from '../domain/history'
import { countOf } from '../domain/text'
import { space } from '../style/tokens'

function Combine({ document, leftId, rightId }) {
  const { history } = useStore()
  const [choices, setChoices] = useState({})
  const { ancestors, collisions, content } = useMemo(
    () => combineRevisions(document, leftId, rightId, choices),
    [document, leftId, rightId, choices],
  )
  const sides = [leftId, rightId].map(id => revisionOf(document, id))
  const undecided = collisions.filter(({ key }) => !choices[key]).length
  return (
    <Screen
      title='Combine'
      subtitle={document.title}
      footer={
        <>
          {!content && (
            <Text role='status' style={styles.status}>
              {countOf(undecided, 'choice')} to make
            </Text>
          )}
          <Button
            title='Review and save'
            variant='primary'
            disabled={!content}
            onPress={() => history.reviewCombined(document, sides, content)}
            style={styles.review}
          />
        </>
      }
    >
      <RecycledList
        data={collisions}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <CollisionCard
            collision={item}
            sides={sides}
            choice={choices[item.key]}
            onChoose={side => setChoices(made => ({ ...made, [item.key]: side }))}
          />
        )}
        ListHeaderComponent={<CombineSides sides={sides} ancestors={ancestors} collisionCount={collisions.length} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  )
}

// A reloaded or kept address may name branches that have been combined since.
const isOpen = (document, { leftId, rightId }) =>
  leftId === document.currentRevisionId && revisionOf(document, rightId) && !ancestryOf(document, leftId).has(rightId)

export default function CombineScreen({ route: { params } }) {
  return (
    <RecipeLoader recipeId={params.recipeId}>
      {document =>
        isOpen(document, params) ? (
          <Combine key={params.leftId + params.rightId} document={document} {...params} />
        ) : (
          <Screen title='Combine'>
            <EmptyState
              icon='source-merge'
              title='The recipe has moved on'
              message='Go back to it to see whether a branch is still open.'
            />
          </Screen>
        )
      }
    </RecipeLoader>
  )
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
  status: { flexGrow: 2 },
  review: { flexGrow: 1 },
})
