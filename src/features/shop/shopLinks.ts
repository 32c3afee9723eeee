import { openExternalUrl } from '@/components/openExternalUrl';
import { getLanguage } from '@/i18n';

const EXTERNAL_SCHEME = /^(https?|tel|mailto):/i;

export function addLanguageParameter(shopUrl: string): string {
  const url = new URL(shopUrl);
  url.searchParams.set('language', getLanguage());
  return url.toString();
}

/** Returns true for a page of the shop's origin. Any other web, phone or mail link opens outside. */
export function routeShopLink(url: string, shopUrl: string): boolean {
  if (`${url}/`.startsWith(`${new URL(shopUrl).origin}/`)) return true;
  if (EXTERNAL_SCHEME.test(url)) openExternalUrl(url);
  return false;
}
