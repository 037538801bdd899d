export function writeDocument({ filePath, ...document }) {
  return JSON.stringify(document, null, 2)
}
