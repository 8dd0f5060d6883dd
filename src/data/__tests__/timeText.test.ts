import { formatEditTime } from '../timeText';

const NOW = new Date('2027-01-10T14:30:00').getTime();

it.each([
  ['2027-01-10T14:29:30', 'Just now'],
  ['2027-01-10T14:30:20', 'Just now'],
  ['2027-01-10T14:28:00', '2 min ago'],
  ['2027-01-10T08:12:00', 'Today 08:12'],
  ['2027-01-10T16:00:00', 'Today 16:00'],
  ['2027-01-09T23:59:00', 'Yesterday'],
  ['2027-01-04T12:00:00', '4 Jan'],
  ['2026-12-04T12:00:00', '4 Dec 2026'],
])('formats %s as "%s"', (time, expected) => {
  expect(formatEditTime(new Date(time).getTime(), NOW)).toBe(expected);
});
