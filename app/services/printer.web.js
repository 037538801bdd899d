const FRAME_ID = 'printed-pages'

// It stays until the next print, since some browsers return from `print` while their dialog still reads it.
async function loadFrame(html) {
  document.getElementById(FRAME_ID)?.remove()
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, inert: true, srcdoc: html })
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals')
  frame.style.cssText = 'position:fixed;left:-2000px;top:0;width:800px;height:1px;border:0'
  await new Promise(resolve => {
    frame.addEventListener('load', resolve)
    document.body.append(frame)
  })
  await Promise.all(Array.from(frame.contentDocument.fonts, font => font.load()))
  return frame
}

async function openDialog({ html }, name) {
  const frame = await loadFrame(html)
  // Browsers name the file after the tab or after the frame.
  const tabTitle = document.title
  document.title = frame.contentDocument.title = name.replace(/\.pdf$/, '')
  try {
    frame.contentWindow.print()
  } finally {
    document.title = tabTitle
  }
  return true
}

/** expo-print would print the app's window. A browser saves a PDF from its print dialog, so both calls open that. */
export const createPrinter = () => ({
  mayPrint: typeof window.print === 'function',
  print: openDialog,
  savePdf: openDialog,
})
