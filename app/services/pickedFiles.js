// A browser can only read a `blob:` URL by fetching it, which this app never does, so picked files wait here.
const waiting = new Map()

export function holdPickedFile({ uri, file }) {
  waiting.set(uri, file)
  return uri
}

export function takePickedFile(uri) {
  const file = waiting.get(uri)
  if (!file) throw new Error('The file is no longer open. Choose it again.')
  waiting.delete(uri)
  URL.revokeObjectURL(uri)
  return file
}

/** A Blob in the shape of `openExternal`. */
export const externalBlob = blob => ({
  name: blob.name,
  size: blob.size,
  slice: (start, end) => blob.slice(start, end),
  close() {},
})
