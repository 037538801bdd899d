/** In a browser, Metro gives print this in place of its fonts, which come with the screens and sheets that print. */
export let FACES

export function providePrintFaces(faces) {
  FACES = faces
}
