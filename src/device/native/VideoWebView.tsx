import { WebView } from 'react-native-webview';
import type { VideoWebViewProps } from '../DeviceServices';
import { APPLICATION_ID } from './buildConfiguration';

// YouTube refuses an embed without a Referer (error 153), and a web view sends none by default.
const REQUEST_HEADERS = { Referer: `https://${APPLICATION_ID}` };

export function VideoWebView({ url, isNavigationAllowed, onLoad, onError }: VideoWebViewProps) {
  return (
    <WebView
      source={{ uri: url, headers: REQUEST_HEADERS }}
      // A URL outside this list would open in another app without reaching isNavigationAllowed.
      originWhitelist={['*']}
      // iOS also reports the player's own frames; Android omits `isTopFrame`.
      onShouldStartLoadWithRequest={(request) =>
        request.isTopFrame === false || isNavigationAllowed(request.url)
      }
      setSupportMultipleWindows={false}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      scrollEnabled={false}
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
