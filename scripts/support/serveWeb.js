import { once } from 'node:events'
import { createServer } from 'node:http'
import { join } from 'node:path'
import sirv from 'sirv'

import { ROOT } from './run.js'

const FOLDER = '/any/folder'

/** Serves the exported web build as plain files from a subfolder, the hardest case for its links. */
export async function serveWeb(folder = join(ROOT, 'dist')) {
  const files = sirv(folder, { dev: true, etag: true })
  const server = createServer((request, response) => {
    // Browsers ask for this by themselves.
    if (request.url === '/favicon.ico') return response.writeHead(204).end()
    request.url = request.url.startsWith(FOLDER) ? request.url.slice(FOLDER.length) : '/outside-the-folder'
    files(request, response)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const stop = () => server.close().closeAllConnections()
  return { url: `http://127.0.0.1:${server.address().port}${FOLDER}/`, stop }
}
