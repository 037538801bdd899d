/** There is no network: any attempt throws, and fails the test even if the app swallows the error. */
const attempts = []

for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
  globalThis[name] = function refuse(address) {
    attempts.push(`${name} ${address}`)
    throw new TypeError('Network request failed')
  }
}

afterEach(() => expect(attempts.splice(0)).toEqual([]))
