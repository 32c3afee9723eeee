import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { WebViewProps } from '@/device/webView';

/** A frame hides its navigation, so the sample shop posts each clicked link as a message. */
export function WebView({
  ref,
  url,
  onNavigationRequest,
  onProgress,
  onHistoryChange,
  onFailure,
}: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [visitedUrls, setVisitedUrls] = useState<string[]>([]);
  const currentUrl = visitedUrls.at(-1) ?? url;

  function changeHistory(urls: string[]) {
    setVisitedUrls(urls);
    onHistoryChange(urls.length > 0);
    onProgress(0.3);
  }

  const handleFailure = useEffectEvent(onFailure);
  const handleMessage = useEffectEvent(({ source, data }: MessageEvent) => {
    if (source !== frameRef.current?.contentWindow || !data.linkUrl) return;
    if (onNavigationRequest(data.linkUrl)) changeHistory([...visitedUrls, data.linkUrl]);
  });

  useImperativeHandle(ref, () => ({ goBack: () => changeHistory(visitedUrls.slice(0, -1)) }));

  useEffect(() => {
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  useEffect(() => {
    // A frame has no error event.
    fetch(currentUrl, { mode: 'no-cors' }).catch(() => handleFailure());
  }, [currentUrl]);

  return (
    <iframe
      key={visitedUrls.length}
      ref={frameRef}
      title="Web view"
      src={currentUrl}
      style={{ flex: 1, border: 0 }}
      onLoad={() => onProgress(1)}
    />
  );
}
