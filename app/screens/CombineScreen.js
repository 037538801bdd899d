import { observer } from 'mobx-react-lite'
import { useMemo } from 'react'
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
import { canCombine, collisionChoices, combineRevisions } from '../domain/combine'
import { findRevision } from '../domain/history'
import { sayCount } from '../domain/words'
import { space } from '../style/tokens'

const Combine = observer(function Combine({ document, leftId, rightId }) {
  const { history } = useStore()
  const sides = [leftId, rightId].map(id => findRevision(document, id))
  const choices = history.choicesFor(document, sides)
  const { ancestors, batch, collisions, content } = useMemo(
    () => combineRevisions(document, leftId, rightId, choices),
    [document, leftId, rightId, choices],
  )
  const undecided = collisions.filter(collision => !collisionChoices(collision).includes(choices[collision.key])).length
  return (
    <Screen
      title='Combine'
      subtitle={document.title}
      footer={
        <>
          {!content && (
            <Text role='status' style={styles.status}>
              {sayCount(undecided, 'choice')} to make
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
            document={document}
            collision={item}
            sides={sides}
            choice={choices[item.key]}
            onChoose={side => history.chooseSide(document, sides, item.key, side)}
          />
        )}
        ListHeaderComponent={
          <CombineSides
            document={document}
            sides={sides}
            ancestors={ancestors}
            batch={batch}
            collisionCount={collisions.length}
          />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  )
})

export default function CombineScreen({ route: { params } }) {
  return (
    <RecipeLoader recipeId={params.recipeId}>
      {document =>
        canCombine(document, params.leftId, params.rightId) ? (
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
