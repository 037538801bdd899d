import { runOrExit } from './support/run.js'

runOrExit('expo export --platform web --output-dir dist', { WEB_EXPORT: '1' })
