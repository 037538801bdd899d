export const FORMAT_VERSION = 1

// Version 1.0 had none of these, so what it stored may be past them.
const ON_ARRIVAL = {
  tag: 100,
  author: 200,
  sessionNotes: 1e6,
  noteVersions: 1e4,
  ticks: 1000,
  revisions: 5e4,
  sessions: 5e4,
  revisionNumber: 1e6,
  quantity: 1e9,
  servings: 1e6,
  // An amount is 0, or at least one part in this many.
  fineness: 1e6,
  // The characters of title and tags that revisions without their own may take from the recipe, all told.
  inherited: 1e6,
}

/** What a file from elsewhere and typed input must meet. Text limits count Unicode code points. */
export const LIMITS = {
  importBytes: 5 * 1024 * 1024,
  nesting: 32,
  rows: 500,
  tags: 100,
  title: 300,
  description: 20000,
  source: 2000,
  changeSummary: 200,
  name: 120,
  unit: 60,
  group: 60,
  note: 2000,
  step: 2000,
  typedSessionNotes: 20000,
  ...ON_ARRIVAL,
}

/** What this device's own files must meet. */
export const STORED_LIMITS = { ...LIMITS, ...Object.fromEntries(Object.keys(ON_ARRIVAL).map(key => [key, Infinity])) }
