import { useEffect, useRef } from 'react'

import { previewPage } from './previewPage'
import { usePreviewFeed } from './usePreviewFeed'

export default function PreviewFrame({ pages, zoom }) {
  const frame = useRef(null)
  const { connect, follow } = usePreviewFeed(pages, zoom)
  useEffect(() => {
    const listen = ({ source, data }) => source === frame.current?.contentWindow && follow(data)
    window.addEventListener('message', listen)
    return () => window.removeEventListener('message', listen)
  }, [follow])
  return (
    <iframe
      ref={frame}
      title='Page preview'
      // It gets an origin of its own, with no way to the app's storage, window or address.
      sandbox='allow-scripts'
      srcDoc={previewPage}
      onLoad={({ target }) => connect(message => target.contentWindow?.postMessage(message, '*'))}
      style={frameStyle}
    />
  )
}

const frameStyle = { position: 'absolute', width: '100%', height: '100%', border: 0 }
