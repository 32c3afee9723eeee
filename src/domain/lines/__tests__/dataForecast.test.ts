import { forecastData } from '../dataForecast';

// Noon in Amman: 10.5 days before the end of 19 January.
const NOW = '2027-01-09T09:00:00Z';

function buildLine(data: object, overrides: object = {}) {
  return {
    expiryDate: '2027-01-19',
    dataUsageRateMB: 100,
    units: [
      {
        kind: 'data',
        unlimited: false,
        remaining: 500,
        expiresAt: '2027-01-19T21:00:00Z',
        ...data,
      },
    ],
    ...overrides,
  };
}

it.each([
  [1050, { outcome: 'sufficient' }],
  [1049, { outcome: 'insufficient', dayCount: 11 }],
  [250, { outcome: 'insufficient', dayCount: 3 }],
  [1, { outcome: 'insufficient', dayCount: 1 }],
  [0, { outcome: 'exhausted' }],
])('forecasts %d MB at 100 MB a day as %j', (remaining, expected) => {
  expect(forecastData(buildLine({ remaining }), NOW)).toEqual(expected);
});

it('uses the expiry of the data as the renewal of a billed line', () => {
  const line = buildLine({ expiresAt: '2027-01-14T09:00:00Z' }, { expiryDate: undefined });
  expect(forecastData(line, NOW)).toEqual({ outcome: 'sufficient' });
});

it.each([
  ['unlimited data', buildLine({ unlimited: true, remaining: 0 })],
  ['no data bundle', buildLine({ remaining: 0, expiresAt: undefined })],
  ['no recent usage', buildLine({}, { dataUsageRateMB: 0 })],
  ['an expired plan', buildLine({}, { expiryDate: '2027-01-08' })],
])('makes no forecast for a line with %s', (_, line) => {
  expect(forecastData(line, NOW)).toEqual({ outcome: 'unknown' });
});
