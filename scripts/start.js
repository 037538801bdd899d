import { runOrExit } from './support/run.js'

// Expo Go on an iPhone opens a project only for the account that is signed in here, and offline Expo ignores that.
const env = { EXPO_OFFLINE: process.env.EXPO_OFFLINE, EXPO_NO_DEPENDENCY_VALIDATION: '1' }

runOrExit(['expo start', ...process.argv.slice(2)].join(' '), env)
