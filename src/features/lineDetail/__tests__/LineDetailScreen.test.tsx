import { fireEvent, screen } from 'expo-router/testing-library';

import { buildLineDetail, buildLineService, createOrderServer } from '@test/orderRecords';
import { buildLine } from '@test/records';
import { pressButton, renderApp } from '@test/renderApp';

const EXPIRES_AT = '2027-01-21T21:00:00Z';

function buildLineWithUsageRate(dataUsageRateMB: number) {
  const units = buildLine().units.map(unit => ({ ...unit, expiresAt: EXPIRES_AT }));
  return buildLine({ units, dataUsageRateMB });
}

function renderDetail(overrides: object) {
  const server = createOrderServer();
  server.setResponse('get', '/v1/lines/{id}', () => buildLineDetail(overrides));
  return renderApp({ path: '/line', server });
}

it("opens from Home's forecast", async () => {
  await renderApp({ server: createOrderServer([buildLineWithUsageRate(100)]) });
  await pressButton('At this pace, data lasts until renewal');
  expect(screen).toHavePathname('/line');
});

it.each(['/', '/line'])('offers data bundles on %s when data will not last', async path => {
  await renderApp({ path, server: createOrderServer([buildLineWithUsageRate(2048)]) });
  expect(screen.getByText('At this pace, data runs out within 3 days')).toBeVisible();
  await pressButton('Add data');
  expect(screen.getByRole('radio', { name: 'Data' })).toBeChecked();
});

it('dates a bundle that expires at midnight with its last valid day', async () => {
  const bundle = {
    id: 'bundle-1',
    kind: 'data',
    name: { en: 'Lamma 5' },
    remaining: 1300,
    total: 8192,
    startsAt: '2026-12-22T21:00:00Z',
    expiresAt: EXPIRES_AT,
  };
  await renderDetail({ bundles: [bundle] });
  expect(screen.getByText(/of 8 GB.*until 21 Jan.*100 MB a day/)).toBeVisible();
});

it('shows the usage of the selected day', async () => {
  await renderDetail({
    dailyUsage: [
      { date: '2027-01-08', dataMB: 300, minutes: 1, sms: 4 },
      { date: '2027-01-09', dataMB: 20, minutes: 9, sms: 0 },
    ],
  });
  fireEvent.press(screen.getByRole('radio', { name: /^Yesterday/ }));
  expect(screen.getByText(/300 MB.*1 minute\b.*4 SMS/)).toBeVisible();
});

it('opens the detail sheet of an active service', async () => {
  await renderDetail({ services: [buildLineService()] });
  await pressButton(/Night internet/);
  expect(screen.getByRole('button', { name: 'Deactivate' })).toBeVisible();
});

it.each(['/line?sheet=renew', '/services', '/gifts'])(
  '%s asks a user without a line to add one',
  async path => {
    await renderApp({ path, server: createOrderServer([]) });
    expect(screen.getByRole('button', { name: 'Add line' })).toBeVisible();
  },
);
