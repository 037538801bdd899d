export const addressing = { prefixes: ['proofbook://'] }
