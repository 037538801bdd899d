import { generateSW } from 'workbox-build'

import { runOrExit } from './support/run.js'

runOrExit('expo export --platform web --output-dir dist', { WEB_EXPORT: '1' })

await generateSW({
  swDest: 'dist/offline.js',
  globDirectory: 'dist',
  globPatterns: ['**/*'],
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  // The query holds the route, and every route is the same page.
  ignoreURLParametersMatching: [/.*/],
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
})
