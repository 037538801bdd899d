import { serveWeb } from '../../scripts/support/serveWeb.js'

export default async function serve() {
  const { url, stop } = await serveWeb()
  process.env.APP_URL = url
  return stop
}
