import { countDaysUntil } from '../calendar';

it('starts a new day at midnight in Amman', () => {
  expect(countDaysUntil('2027-01-10', '2027-01-09T20:59:59Z')).toBe(1);
  expect(countDaysUntil('2027-01-10', '2027-01-09T21:00:00Z')).toBe(0);
});
