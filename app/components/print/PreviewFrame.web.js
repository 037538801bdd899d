import { previewPage } from './previewPage'
import { usePreviewFeed } from './usePreviewFeed'

export default function PreviewFrame({ pages, zoom }) {
  const connect = usePreviewFeed(pages, zoom)
  return (
    <iframe
      title='Page preview'
      // It gets an origin of its own, with no way to the app's storage, window or address.
      sandbox='allow-scripts'
      srcDoc={previewPage}
      onLoad={({ target }) => connect(message => target.contentWindow.postMessage(message, '*'))}
      style={frameStyle}
    />
  )
}

const frameStyle = { position: 'absolute', width: '100%', height: '100%', border: 0 }
