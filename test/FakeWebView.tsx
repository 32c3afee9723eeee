import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from '@/device/webView';

/** Tests read its props and fire its events. Going back returns to the first page. */
export function FakeWebView({ ref, ...props }: WebViewProps) {
  useImperativeHandle(ref, () => ({ goBack: () => props.onHistoryChange(false) }));
  return <View aria-label="Web view" {...props} />;
}
