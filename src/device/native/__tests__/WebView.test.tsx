import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import type { WebViewHandle } from '../../webView';
import { WebView } from '../WebView';

jest.mock('react-native-webview', () => ({ WebView: 'NativeWebView' }));

function renderWebView() {
  const nativeHandle = { goBack: jest.fn() };
  const props = {
    ref: createRef<WebViewHandle>(),
    url: 'https://shop.example/',
    onNavigationRequest: jest.fn(() => false),
    onProgress: jest.fn(),
    onHistoryChange: jest.fn(),
    onFailure: jest.fn(),
  };
  render(<WebView {...props} />, { createNodeMock: () => nativeHandle });
  return { ...props, nativeHandle };
}

it('requests the URL without headers', () => {
  renderWebView();
  expect(screen.root).toHaveProp('source', { uri: 'https://shop.example/' });
});

// Android omits isTopFrame from some requests.
it.each([
  [true, false],
  [undefined, false],
  [false, true],
])(
  'with isTopFrame %s, answers %s to a request that the app would cancel',
  (isTopFrame, expected) => {
    renderWebView();
    const request = { url: 'https://other.example/', isTopFrame };
    expect(fireEvent(screen.root, 'shouldStartLoadWithRequest', request)).toBe(expected);
  },
);

it.each([
  ['error', {}, 1],
  ['httpError', { statusCode: 503 }, 1],
  ['httpError', { statusCode: 404 }, 0],
  ['contentProcessDidTerminate', {}, 1],
  ['renderProcessGone', {}, 1],
])('reports the event %s %j as %d failures', (eventName, nativeEvent, expectedCount) => {
  const { onFailure } = renderWebView();
  fireEvent(screen.root, eventName, { nativeEvent });
  expect(onFailure).toHaveBeenCalledTimes(expectedCount);
});

it('reports progress', () => {
  const { onProgress } = renderWebView();
  fireEvent(screen.root, 'loadProgress', { nativeEvent: { progress: 0.4 } });
  expect(onProgress).toHaveBeenCalledWith(0.4);
});

it('reports whether it can go back', () => {
  const { onHistoryChange } = renderWebView();
  fireEvent(screen.root, 'navigationStateChange', { canGoBack: true });
  expect(onHistoryChange).toHaveBeenCalledWith(true);
});

it('goes back through its ref', () => {
  const { ref, nativeHandle } = renderWebView();
  ref.current?.goBack();
  expect(nativeHandle.goBack).toHaveBeenCalled();
});
