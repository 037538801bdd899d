import { layOutPrint } from './renderPrint.js'

const INGREDIENTS = 'bread flour,warm water,fine sea salt,yeast,olive oil,honey,rolled oats,butter'.split(',')
const SENTENCE = 'Stir it all together, then cover the bowl and leave it somewhere warm. '

const SPECIMEN = {
  currentRevisionId: 'specimen',
  sessions: [],
  revisions: [
    {
      id: 'specimen',
      number: 1,
      changeSummary: '',
      createdAt: '2025-01-01T12:00:00Z',
      title: 'Oat and Honey Loaf',
      tags: ['bread', 'breakfast'],
      servings: 8,
      ingredients: INGREDIENTS.map((name, index) => ({ id: name, quantity: 900 >> index, unit: 'g', name, note: '' })),
      steps: [2, 1, 2, 1, 2].map((length, id) => ({ id, text: SENTENCE.repeat(length) })),
    },
  ],
}

const rectangle = (x, y, width, height) =>
  `M${x.toFixed(1)} ${y.toFixed(1)}h${width.toFixed(1)}v${height.toFixed(1)}h${-width.toFixed(1)}z`

/** A first page in this layout with a stroke for each line of text, as SVG path data for `strong`, `soft` and `accent` ink. */
export function sketchLayout(layout) {
  const { pages, widthPt, heightPt } = layOutPrint(SPECIMEN, 'specimen', layout)
  const paths = { strong: '', soft: '', accent: '' }
  for (const { kind, x, y, width, height, size, runs, ink } of pages[0].flatMap(block => block.marks)) {
    if (kind === 'text') {
      const { face, ink: textInk } = runs[0].style
      const tone = textInk === 'accent' ? 'accent' : face.endsWith('Bold') ? 'strong' : 'soft'
      paths[tone] += rectangle(x, y - size * 0.55, width, size * 0.55)
    } else {
      paths[ink === 'accent' ? 'accent' : 'soft'] += rectangle(x, y, width, height * (kind === 'bar' ? 2.5 : 1))
    }
  }
  return { width: widthPt, height: heightPt, paths }
}
