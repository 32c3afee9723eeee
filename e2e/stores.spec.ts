import { createSubscriber } from './support/control';
import { getVisibleText, openSignedIn, tapButton } from './support/steps';
import {
  allowLocation,
  denyLocation,
  readStoreRowLabels,
  searchStores,
  setAmmanTime,
} from './support/stores';
import { expect, test } from './support/test';
import { API_URL } from './support/urls';

// Opening hours follow the store's time zone, so the phone is put in a distant one.
test.use({ timezoneId: 'America/Los_Angeles' });
test.beforeEach(({ page }) => setAmmanTime(page, '2027-01-09T12:00'));

test('Acceptance 10: with location denied, Stores is alphabetical with an enable-location link', async ({
  page,
}) => {
  await denyLocation(page);
  await openSignedIn(page, await createSubscriber([{}]));

  await page.getByRole('tab', { name: 'Stores' }).click();

  await expect(page.getByRole('button', { name: 'Enable location' })).toBeInViewport();
  await expect
    .poll(() => readStoreRowLabels(page))
    .toEqual([
      'Abdali Store, Open now, until 10 PM',
      'Abdoun Store, Open now, until 1 AM',
      'Abu Nseir Store, Closes soon, 1 PM',
      'Ain Al-Basha Store, Open now, until 9 PM',
    ]);
});

test('with location allowed, stores are nearest first and the position is never sent', async ({
  page,
}) => {
  const requests: string[] = [];
  page.on('request', request => requests.push(`${request.url()} ${request.postData()}`));
  await allowLocation(page, { latitude: 29.5277, longitude: 35.0078 });

  await openSignedIn(page, await createSubscriber([{}]), '/stores');

  await expect
    .poll(() => readStoreRowLabels(page))
    .toEqual([
      expect.stringMatching(/^Aqaba Store, .* 0\.4\skm$/),
      expect.stringMatching(/^Aqaba Ninth District Store, .* 3\.9\skm$/),
      expect.stringMatching(/^Petra Store, .* 99\skm$/),
      expect.stringMatching(/^Ma'an Store, .* 102\skm$/),
    ]);
  expect(requests.join()).not.toContain('29.52');
});

test('signed out, a visitor finds a store and its hours from the sign-in screen', async ({
  page,
}) => {
  await page.goto('/');
  await tapButton(page, 'Find a store');

  await searchStores(page, 'الشميسانى');
  await tapButton(page, 'Shmeisani Store, Closed, opens Sun 8:30 AM');
  await tapButton(page, 'Details');

  await expect(page).toHaveURL('/store/amman_shmeisani');
  await expect(getVisibleText(page, '8:30 AM – 5 PM')).toBeVisible();
});

test('selecting a marker scrolls to its row', async ({ page }) => {
  await page.goto('/find-store');
  await tapButton(page, '3 stores, 3 open');

  await tapButton(page, 'Map marker: Tafilah Store, Open');

  await expect(page.getByRole('button', { name: /^Tafilah Store/, expanded: true })).toBeInViewport(
    { ratio: 0.9 },
  );
});

test('after a restart without a connection, cached stores are searchable and dated', async ({
  page,
}) => {
  await page.goto('/find-store');
  await page.waitForFunction(() => localStorage.queries?.includes('amman_airport'));
  await page.route(`${API_URL}/**`, route => route.abort());

  await page.reload();
  await searchStores(page, 'airport');

  await expect(getVisibleText(page, /No connection\. Last updated/)).toBeVisible();
  await expect
    .poll(() => readStoreRowLabels(page))
    .toEqual(['Queen Alia Airport Store, Open 24 hours']);
});
