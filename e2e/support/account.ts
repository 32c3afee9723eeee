import type { Page } from '@playwright/test';

import { t } from '@/i18n';
import type { Subscriber } from './control';
import { tapButton } from './steps';
import { API_URL } from './urls';

/** Gives the preview a biometric sensor, which the `page` fixture removes by default. */
export function addBiometricSensor(page: Page) {
  return page.addInitScript(() => localStorage.setItem('biometrics', 'faceId'));
}

export async function acceptBiometricOffer(page: Page) {
  await tapButton(page, t('lock.enable'));
  await tapButton(page, 'Recognized');
  await page.getByText(t('lock.enableResults.succeeded')).waitFor();
}

/** Signs in on another device and returns its token. */
export async function createSession(
  { email, password }: Subscriber,
  deviceName: string,
): Promise<string> {
  const response = await fetch(`${API_URL}/v1/sessions`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password, deviceName }),
  });
  return (await response.json()).token;
}

export async function isTokenValid(token: string) {
  return (await fetch(`${API_URL}/v1/me`, { headers: { Authorization: `Bearer ${token}` } })).ok;
}
