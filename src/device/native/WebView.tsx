import { useImperativeHandle, useRef } from 'react';
import { WebView as NativeWebView } from 'react-native-webview';
import type { WebViewProps } from '../webView';

export function WebView({
  ref,
  url,
  onNavigationRequest,
  onProgress,
  onHistoryChange,
  onFailure,
}: WebViewProps) {
  const nativeRef = useRef<NativeWebView>(null);
  useImperativeHandle(ref, () => ({ goBack: () => nativeRef.current?.goBack() }));

  return (
    <NativeWebView
      ref={nativeRef}
      source={{ uri: url }}
      // The library opens a URL outside this list itself, whatever its scheme.
      originWhitelist={['*']}
      // iOS also asks for frames, such as a payment provider's card form.
      onShouldStartLoadWithRequest={request =>
        request.isTopFrame === false || onNavigationRequest(request.url)
      }
      onLoadProgress={event => onProgress(event.nativeEvent.progress)}
      onNavigationStateChange={state => onHistoryChange(state.canGoBack)}
      onError={onFailure}
      onHttpError={event => event.nativeEvent.statusCode >= 500 && onFailure()}
      onContentProcessDidTerminate={onFailure}
      onRenderProcessGone={onFailure}
    />
  );
}
