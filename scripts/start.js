import { runOrExit } from './support/run.js'

runOrExit(['expo start', ...process.argv.slice(2)].join(' '))
