import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedScrollHandler, useAnimatedStyle } from 'react-native-reanimated'
import ReorderableList from 'react-native-reorderable-list'
import Svg from 'react-native-svg'

import CookView from '../components/cook/CookView'
import ProgressBar from '../components/core/ProgressBar'
import SheetCard from '../components/core/SheetCard'
import DraftEditor from '../components/editor/DraftEditor'
import { AboveIngredients } from '../components/editor/ListParts'
import RecipeView from '../components/recipe/RecipeView'
import { showAmount } from '../domain/amounts'
import { compareRevisions } from '../domain/compare'
import { startCook } from '../domain/cooking'
import { checkForm, makeForm } from '../domain/editing'
import { readStoredDocument, writeStoredDocument } from '../domain/files'
import { createDocument, currentRevision } from '../domain/history'
import { tryKey } from '../domain/recipe'
import { formatDateTime } from '../domain/words'
import { DraftForm } from '../store/editing/DraftForm'

const PAUSE_MS = 16

/** Naming an import runs its module, and a first call builds its tables. Each `yield` lets a tap in. */
function* rehearse({ device, now, newId }) {
  const content = {
    title: 'Bread',
    tags: [],
    servings: 1,
    ingredients: [{ id: newId(), quantity: 500, unit: 'g', name: 'flour', note: '' }],
    steps: [{ id: newId(), text: 'Bake for 40 minutes.' }],
  }
  const document = createDocument(content, 'First version', { now: now(), newId })
  const revision = currentRevision(document)
  const longer = { ...revision, steps: [{ ...revision.steps[0], text: 'Bake for 45 minutes.' }] }
  yield readStoredDocument(writeStoredDocument(document))
  yield [RecipeView, tryKey(document, revision), showAmount(content.ingredients[0], device)]
  yield [useAnimatedStyle, useAnimatedScrollHandler, Animated.View]
  yield [GestureDetector, Gesture.Pan()]
  yield [ReorderableList, DraftEditor, AboveIngredients]
  yield SheetCard
  yield checkForm(new DraftForm(makeForm(revision, newId), { ...device, newId }).toPlain(), device.decimalMark)
  yield compareRevisions(revision, longer)
  yield [CookView, ProgressBar, Svg, formatDateTime(now(), device.locale)]
  yield writeStoredDocument(startCook(document, revision.id, { now: now(), newId }))
}

/** Does the one-off work of the main screens while the cook looks at the first. Returns the way to stop. */
export function getReady(services) {
  const steps = rehearse(services)
  let timer
  const next = () => (timer = setTimeout(() => steps.next().done || next(), PAUSE_MS))
  next()
  return () => clearTimeout(timer)
}
