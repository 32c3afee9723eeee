import type { ComponentType, Ref } from 'react';

export type WebViewComponent = ComponentType<WebViewProps>;

export interface WebViewHandle {
  goBack(): void;
}

export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  /** The first page. */
  url: string;
  /** Called before each top-level navigation. Returning false cancels it. */
  onNavigationRequest(url: string): boolean;
  /** `fraction` runs from 0 to 1 for each page. */
  onProgress(fraction: number): void;
  onHistoryChange(canGoBack: boolean): void;
  onFailure(): void;
}
