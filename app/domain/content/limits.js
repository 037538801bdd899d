export const FORMAT_VERSION = 1

/** Text limits count Unicode code points. */
export const LIMITS = {
  importBytes: 5 * 1024 * 1024,
  nesting: 32,
  rows: 500,
  tags: 100,
  title: 300,
  changeSummary: 200,
  name: 120,
  unit: 60,
  group: 60,
  note: 2000,
  step: 2000,
  typedSessionNotes: 20000,
}
