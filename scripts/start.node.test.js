import { execFileSync } from 'node:child_process'
import path from 'node:path'

// Loaded into each Node process, it stands in for Expo's command line.
const REPORT = `if (process.argv[2] === 'start') process.exit(console.log(process.env.EXPO_OFFLINE ?? 'online'))`

const start = EXPO_OFFLINE =>
  execFileSync(process.execPath, [path.join(__dirname, 'start.js')], {
    env: { ...process.env, EXPO_OFFLINE, NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(REPORT)}` },
    encoding: 'utf8',
  }).trim()

test('npm start lets Expo see its sign-in, unless it is told to stay offline', () => {
  expect([start(undefined), start('1')]).toEqual(['online', '1'])
})
