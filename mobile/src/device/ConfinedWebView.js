import { CLIPBOARD_GUARD, REFUSAL_REPORTER, SHARE_GUARD } from '@inro/rules/pageScripts.js';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

// Anything narrower makes the library open the other addresses in another app.
const EVERY_ORIGIN = ['*'];
const NO_MENU = [];
const LEAVES_THE_APP = ['share', 'lookup', 'translate'];
// iOS takes an empty `menuItems` for none given, so it needs each item named.
const WITH_CLIPBOARD = [...LEAVES_THE_APP, 'cut', 'copy', 'paste'];
const NO_DETECTORS = ['none'];

// Android names its TLS errors; iOS numbers them from -1200 to -1206.
const isCertificateError = ({ code, description }) =>
  /SSL|ERR_CERT/.test(description) || (code <= -1200 && code >= -1206);

function nativeSource({ windowKey, url, ticket, expiresAt }) {
  // The library ignores a source whose address is already showing, as it is after a refused ticket.
  return windowKey
    ? { uri: windowKey }
    : { uri: `${url}?${Date.parse(expiresAt)}`, method: 'POST', body: `ticket=${ticket}` };
}

/**
 * A web view that can neither save a file nor open another app. `source` is a ticket to post, or the `windowKey` that
 * `onOpenWindow` gave. Those keys, and the other `inro-view:` news, come from the patch in mobile/patches.
 */
export function ConfinedWebView({ ref, source, canCopy, ...events }) {
  const view = useRef(null);
  // A view whose page crashed cannot be used again, so it goes until there is another source.
  const [crashedSource, setCrashedSource] = useState(null);
  useImperativeHandle(ref, () => view.current);
  useEffect(() => void (canCopy || view.current?.injectJavaScript(CLIPBOARD_GUARD)), [canCopy]);
  if (source === crashedSource) return null;

  function report({ nativeEvent: { url, title, canGoBack, canGoForward } }, more) {
    // Android gives the address as the title of a page that has none.
    events.onState({ url, title: url?.includes(title) ? '' : (title ?? ''), canGoBack, canGoForward, ...more });
  }

  function onError(event) {
    event.preventDefault();
    const { nativeEvent } = event;
    events.onFailure({ url: nativeEvent.url, reason: isCertificateError(nativeEvent) ? 'certificate' : 'unreachable' });
  }

  function onCrash({ nativeEvent }) {
    setCrashedSource(source);
    events.onState({ url: nativeEvent.url, canGoBack: false, canGoForward: false });
    events.onFailure({ url: nativeEvent.url ?? 'about:blank', reason: 'crashed' });
  }

  const news = {
    'inro-view:close': events.onCloseWindow,
    'inro-view:download': events.onDownload,
    'inro-view:upload': events.onUpload,
  };

  return (
    <WebView
      ref={view}
      source={nativeSource(source)}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={events.onRequest}
      onOpenWindow={({ nativeEvent: { targetUrl } }) => (news[targetUrl] ?? events.onOpenWindow)(targetUrl)}
      javaScriptCanOpenWindowsAutomatically
      onFileDownload={events.onDownload}
      onMessage={({ nativeEvent }) => events.onMessage(nativeEvent.data)}
      onLoadStart={(event) => report(event)}
      onLoadProgress={(event) => report(event, { progress: event.nativeEvent.progress })}
      onLoad={(event) => report(event, { progress: 1 })}
      onError={onError}
      onRenderProcessGone={onCrash}
      onContentProcessDidTerminate={onCrash}
      injectedJavaScriptBeforeContentLoaded={(canCopy ? '' : CLIPBOARD_GUARD) + SHARE_GUARD + REFUSAL_REPORTER}
      injectedJavaScriptBeforeContentLoadedForMainFrameOnly={false}
      menuItems={canCopy ? undefined : NO_MENU}
      suppressMenuItems={canCopy ? LEAVES_THE_APP : WITH_CLIPBOARD}
      // On Android this would delete every tab's cookies, and still write to disk.
      incognito={Platform.OS === 'ios'}
      cacheEnabled={false}
      saveFormDataDisabled
      allowsLinkPreview={false}
      dataDetectorTypes={NO_DETECTORS}
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
      mediaCapturePermissionGrantType="deny"
    />
  );
}
