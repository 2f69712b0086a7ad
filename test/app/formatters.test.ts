import { getLocality } from '@/features/locations/services/address';
import { createFormatters } from '@/lib/format/useFormatters';
import { sortRows } from '@/lib/sorting';

const british = createFormatters('en-GB', 'en');
const german = createFormatters('de-DE', 'de');
const NOW = '2027-01-07T14:20:00+05:30';

test.each([
  ['en-GB', '1,200.5', 1200.5],
  ['en-GB', '0,400', 0.4],
  ['en-GB', '1,5', 1.5],
  ['de-DE', '1.200,5', 1200.5],
  ['de-DE', '1.200', 1200],
  ['de-DE', '0.400', 0.4],
  ['fr-FR', '1 200,5', 1200.5],
  ['en-GB', ' ', null],
  ['ar-EG', '١٢٫٥', 12.5],
  ['en-GB', '1.2.3', NaN],
  ['en-GB', '12 kW', NaN],
])('in %s, "%s" parses as %s', (locale, text, expected) => {
  expect(createFormatters(locale, 'en').parseDecimal(text)).toBe(expected);
});

test('formats numbers with the marks of the locale', () => {
  expect(german.formatQuantity(1234.56, 'kWh', 1)).toBe('1.234,6 kWh');
});

test('formats a missing quantity as a dash without a unit', () => {
  expect(british.formatQuantity(null, 'kWh')).toBe('—');
});

test('drops the sign of a value that rounds to zero', () => {
  expect(british.formatNumber(-0.04, 1)).toBe('0.0');
});

test.each([
  ['2027-01-07T00:05:00+05:30', '00:05'],
  ['2027-01-08T08:00:00+05:30', 'Fri 08:00'],
  ['2026-12-24T18:00:00.000+05:30', '24 Dec 18:00'],
])('shows the wall clock of %s as "%s"', (timestamp, expected) => {
  expect(british.formatNearbyTime(timestamp, NOW)).toBe(expected);
});

test.each([
  ['2027-01-07T18:00:00+05:30', 'at 18:00'],
  ['2027-01-11T06:00:00+05:30', 'Mon at 06:00'],
])('phrases the time %s as "%s"', (timestamp, expected) => {
  expect(british.formatTimePhrase(timestamp, NOW)).toBe(expected);
});

test.each([
  ['2027-01-07T14:19:58+05:30', 'vor 2 s'],
  ['2027-01-06T14:00:00+05:30', 'vor 1 Tag'],
  ['2027-01-04T14:00:00+05:30', 'vor 3 Tagen'],
])('formats the age of %s as "%s"', (timestamp, expected) => {
  expect(german.formatAge(timestamp, NOW)).toBe(expected);
});

test('names weekdays in the language rather than the locale', () => {
  expect(createFormatters('de-DE', 'en').formatWeekday(1)).toBe('Monday');
});

test('sorts missing values last in descending order', () => {
  expect(sortRows([600, null, 1200], (value) => value, 'descending', 'en-GB')).toEqual([
    1200,
    600,
    null,
  ]);
});

test.each([
  ['Kaistrasse 1, 20457 Hamburg, Germany', 'Hamburg'],
  ['1 Main Street, Springfield, IL 62701', 'Springfield'],
  ['Sendlinger Str. 12a 80331 München', 'München'],
  ['1600 Main Street', '1600 Main Street'],
  ['Hamburg', 'Hamburg'],
])('the locality of "%s" is "%s"', (address, expected) => {
  expect(getLocality(address)).toBe(expected);
});
