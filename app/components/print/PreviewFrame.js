import { useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { WebView } from 'react-native-webview'

import { colors } from '../../style/tokens'
import { previewPage } from './previewPage'
import { usePreviewFeed } from './usePreviewFeed'

// Never replaced, since that would reload the page.
const SOURCE = { html: previewPage }
// The library opens any address outside this list in the browser, so all are let through to be refused here.
const EVERY_ORIGIN = ['*']
// iOS asks about the inline page itself, under this address.
const isOwnPage = ({ url }) => url === 'about:blank'

export default function PreviewFrame({ pages, zoom }) {
  const webView = useRef(null)
  const { connect, follow } = usePreviewFeed(pages, zoom)
  // The system may end a web view's process to free memory, and Android's can't be used again.
  const [restarts, setRestarts] = useState(0)
  const restart = () => setRestarts(restarts + 1)
  return (
    <WebView
      key={restarts}
      ref={webView}
      source={SOURCE}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isOwnPage}
      onLoad={() => connect(message => webView.current?.postMessage(message))}
      onMessage={({ nativeEvent }) => follow(nativeEvent.data)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      domStorageEnabled={false}
      textZoom={100}
      aria-label='Page preview'
      style={styles.frame}
    />
  )
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.rule },
})
