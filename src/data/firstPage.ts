import type { InfiniteData } from '@tanstack/react-query';

/** Drops the later pages of an infinite query's data, and returns any other data unchanged. */
export function keepFirstPage<Data>(data: Data): Data {
  if (!isInfiniteData(data)) return data;
  return { ...data, pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}
