/**
 * Stands in for react-native-webview. As on a phone, a page loads a moment after mounting and again whenever `source`
 * changes, what is posted before then is lost, and navigations pass through the library's own whitelist.
 *
 *   webView.messages        what the loaded page has been posted, parsed
 *   webView.loads           how many times a page has loaded
 *   webView.navigate(url)   → whether the page would be let go there
 *   webView.say(text)       the page posts to the app
 *   webView.endProcess()    the system ends the page's process
 */
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react'
import { Platform, View } from 'react-native'
import { createOnShouldStartLoadWithRequest, defaultOriginWhitelist } from 'react-native-webview/lib/WebViewShared'

export const webView = { messages: [], loads: 0 }

function mayLoad(url, { originWhitelist = defaultOriginWhitelist, onShouldStartLoadWithRequest }) {
  let isAllowed
  const decide = answer => (isAllowed = answer)
  createOnShouldStartLoadWithRequest(decide, originWhitelist, onShouldStartLoadWithRequest)({ nativeEvent: { url } })
  return isAllowed
}

export function WebView({ ref, ...props }) {
  const isLoaded = useRef(false)
  useImperativeHandle(ref, () => ({ postMessage: text => isLoaded.current && webView.messages.push(JSON.parse(text)) }))

  useEffect(() => {
    webView.navigate = url => mayLoad(url, props)
    webView.say = data => props.onMessage({ nativeEvent: { data } })
    webView.endProcess = () => {
      isLoaded.current = false
      props[Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone']?.({ nativeEvent: {} })
    }
  })

  const load = useEffectEvent(() => {
    if (Platform.OS === 'ios' && !mayLoad('about:blank', props)) return
    isLoaded.current = true
    Object.assign(webView, { messages: [], loads: webView.loads + 1 })
    props.onLoad?.({ nativeEvent: { url: 'about:blank' } })
  })
  useEffect(() => {
    isLoaded.current = false
    queueMicrotask(load)
  }, [props.source.html])

  return <View aria-label={props['aria-label']} />
}
