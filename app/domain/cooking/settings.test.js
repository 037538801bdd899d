import { readSettings } from './settings.js'

const DEFAULTS = {
  defaultReminder: '1h',
  unitDisplay: 'asWritten',
  authorLabel: '',
  wasAskedForName: false,
  lastPresetId: null,
}

test.each([null, undefined, 7, 'metric', {}])('%p reads as the defaults', stored => {
  expect(readSettings(stored)).toEqual(DEFAULTS)
})

test('a damaged value costs only itself, and an unknown one is kept', () => {
  const stored = { defaultReminder: 'weekly', unitDisplay: 'us', authorLabel: 12, lastPresetId: 'card', later: true }
  expect(readSettings(stored)).toEqual({ ...DEFAULTS, unitDisplay: 'us', lastPresetId: 'card', later: true })
})
