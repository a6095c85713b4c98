import { expect, it } from 'vitest';
import { formatAge } from './format-age';
import { i18n } from './i18n';

const NOW = Date.parse('2027-03-10T12:00');

it.each([
  ['2027-03-10T12:30', 'Just now'],
  ['2027-03-10T11:59:30', 'Just now'],
  ['2027-03-10T11:58', '2 min ago'],
  ['2027-03-10T10:30', '1 hour ago'],
  ['2027-03-09T23:00', 'Yesterday'],
  ['2027-03-08T23:00', '2 days ago'],
  ['2027-01-01T12:00', '2 months ago'],
  ['2026-03-01T12:00', '1 year ago'],
])('formatAge words %s as "%s"', (localTime, words) => {
  expect(formatAge(i18n.t, new Date(localTime).toISOString(), NOW)).toBe(words);
});
