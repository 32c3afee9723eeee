import { parse } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useSessionStore } from '@/data/session';
import { ACTION_REGISTRY, isActionKey } from './actions';

const APP_URL_PREFIX = 'sila://';

const PUBLIC_PATHS = [
  /^\/$/,
  /^\/find-store$/,
  /^\/store\/\w[\w.-]*$/,
  /^\/help((\/topic)?\/\w[\w.-]*)?$/,
];

const ACCOUNT_PATHS = [
  /^\/(history|bills|offers|stores|more)$/,
  /^\/(search|line|lines|add-line|recharge|pay-bill|pay-all|services|gifts|shop)$/,
  /^\/(transactions|invoices|device-offers|shortcuts|repeats|notifications|settings)$/,
  /^\/(transactions|invoices)\/[\w-]+$/,
  /^\/repeats\/[\w-]+\/run$/,
  /^\/settings\/(cards|notifications|devices)$/,
];

// `to` and `amount` are absent, so a link from outside cannot fill in a payment.
const ALLOWED_PARAMETERS = ['lineId', 'sheet', 'tab', 'service', 'offer', 'method', 'q'];

let pendingRoute: string | null = null;

/**
 * Returns the route of a `sila://` URL or of a path, or null when the allowlist lacks it.
 * `/action/KEY` is the route of that action.
 */
export function getAllowedRoute(link: string): string | null {
  const url = link.startsWith('/') ? APP_URL_PREFIX + link : link;
  if (!url.startsWith(APP_URL_PREFIX)) return null;

  const { hostname, path, queryParams } = parse(url);
  const segments = [hostname, ...(path ?? '').split('/')].filter(Boolean);
  const pathname = `/${segments.join('/')}`;
  const actionKey = pathname.replace('/action/', '');
  if (isActionKey(actionKey)) return ACTION_REGISTRY[actionKey].route;
  if (![...PUBLIC_PATHS, ...ACCOUNT_PATHS].some(pattern => pattern.test(pathname))) return null;

  const parameters = ALLOWED_PARAMETERS.flatMap(name => {
    const value = queryParams?.[name];
    return typeof value === 'string' ? [`${name}=${encodeURIComponent(value)}`] : [];
  });
  return parameters.length > 0 ? `${pathname}?${parameters.join('&')}` : pathname;
}

/**
 * Maps a URL from the system to a route, or to null to stay on the current screen. A route that
 * needs a session is deferred until there is one, after sign-in or after start-up restores it.
 */
export function resolveSystemLink(link: { path: string; initial?: boolean }): string | null {
  const route = getAllowedRoute(link.path);
  if (route && (useSessionStore.getState().session || isPublicRoute(route))) return route;
  if (route) pendingRoute = route;
  return link.initial ? '/' : null;
}

/** Opens the deferred route, once. Call it from the layout of the signed-in screens. */
export function usePendingLink() {
  useEffect(() => openPendingRoute(), []);
}

function openPendingRoute() {
  if (pendingRoute) router.navigate(pendingRoute);
  pendingRoute = null;
}

export function isPublicRoute(route: string): boolean {
  return PUBLIC_PATHS.some(pattern => pattern.test(route.replace(/\?.*/, '')));
}
