import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedScrollHandler, useAnimatedStyle } from 'react-native-reanimated'
import ReorderableList from 'react-native-reorderable-list'
import Svg from 'react-native-svg'

import SheetCard from '../components/core/SheetCard'
import DraftEditor from '../components/editor/DraftEditor'
import RecipeView from '../components/recipe/RecipeView'
import { compareRevisions } from '../domain/compare'
import { readStoredDocument, writeStoredDocument } from '../domain/document'
import { checkForm, formOf } from '../domain/draft'
import { createDocument, currentRevision } from '../domain/history'

const PAUSE_MS = 16

/** Naming an import runs its module, and a first call builds its tables. Each `yield` lets a tap in. */
function* rehearse({ now, newId }) {
  const content = {
    title: 'Bread',
    tags: [],
    servings: 1,
    ingredients: [{ id: newId(), quantity: 500, unit: 'g', name: 'flour', note: '' }],
    steps: [{ id: newId(), text: 'Bake for 40 minutes.' }],
  }
  const document = createDocument(content, 'First version', { now: now(), newId })
  const revision = currentRevision(document)
  yield readStoredDocument(writeStoredDocument(document))
  yield RecipeView
  yield [useAnimatedStyle, useAnimatedScrollHandler, Animated.View]
  yield [GestureDetector, Gesture.Pan()]
  yield [ReorderableList, DraftEditor]
  yield SheetCard
  yield [checkForm(formOf(revision, newId), '.'), compareRevisions(revision, revision)]
  yield Svg
}

/** Does the one-off work of the main screens while the cook looks at the first. Returns the way to stop. */
export function getReady(services) {
  const steps = rehearse(services)
  let timer
  const next = () => (timer = setTimeout(() => steps.next().done || next(), PAUSE_MS))
  next()
  return () => clearTimeout(timer)
}
