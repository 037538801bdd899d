import { execFileSync, spawnSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import { readPdf } from './pdf.js'

// The system's own Python, since that is where its packages put the GTK bindings.
const PYTHON = '/usr/bin/python3'
const SCRIPT = fileURLToPath(new URL('webkitPrint.py', import.meta.url))

export const hasWebKit = () =>
  spawnSync('xvfb-run', ['--help']).status === 0 &&
  spawnSync(PYTHON, ['-c', 'import gi; gi.require_version("WebKit2", "4.1")']).status === 0

/** Prints results of `renderPrint` with WebKitGTK, into files named by `pathFor`, and reads the PDFs. */
export function printWithWebKit(prints, pathFor) {
  const jobs = prints.map(({ html, widthPt, heightPt }, index) => ({
    html,
    pdf: pathFor(`webkit-${index}.pdf`),
    width: widthPt,
    height: heightPt,
  }))
  const env = { ...process.env, LC_ALL: 'C.UTF-8', GTK_PRINT_BACKENDS: 'file' }
  execFileSync('xvfb-run', ['-a', PYTHON, SCRIPT], { input: JSON.stringify(jobs), env, stdio: 'pipe', timeout: 200000 })
  return Promise.all(jobs.map(job => readPdf(readFileSync(job.pdf))))
}
